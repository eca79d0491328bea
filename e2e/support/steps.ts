import type { Locator, Page } from '@playwright/test'
import { PASSWORD } from '../../apps/server/testing/clinic'

/** Pages behind the one in front stay in the document, so these look at what is visible. */
export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true })
export const field = (within: Page | Locator, name: string) =>
  within.getByLabel(name, { exact: true }).filter({ visible: true })
export const text = (within: Page | Locator, shown: string | RegExp) =>
  within.getByText(shown).filter({ visible: true })

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'E-mail').fill(email)
  await field(page, 'Password').fill(password)
  await button(page, 'Sign in').click()
}
