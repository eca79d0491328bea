import type { Locator, Page } from '@playwright/test'
import { PASSWORD, QUESTION } from '../../apps/server/testing/clinic'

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

export const title = (page: Page, name: string) => page.getByRole('heading', { level: 1, name, exact: true })
export const dialog = (page: Page) => page.getByRole('dialog')
export const choose = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('radio', { name }).click()
export const openTab = (page: Page, name: string) => button(page.getByRole('navigation'), name).click()

export async function fill(within: Page | Locator, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(within, name).fill(value)
}

/** Presses a button, then the one that goes ahead in the dialog that it opens. */
export async function confirmed(page: Page, name: string, goAhead = name) {
  await button(page, name).click()
  await button(dialog(page), goAhead).click()
}

/** Fills the request form for a colleague who is found by `search`. */
export async function writeRequest(page: Page, search: string, colleague: string, question = QUESTION) {
  await field(page, 'Search by competence or name').fill(search)
  await button(page, new RegExp(`^${colleague}`)).click()
  await field(page, 'Question').fill(question)
  await choose(page, 'Urgent')
  await page.getByRole('checkbox', { name: 'The patient consents to this request' }).click()
}

/** The rows of the audit trail of the act in front, as "Created: Dr Ana Test". */
export async function auditTrail(page: Page) {
  const trail = button(page, /^Audit trail/)
  if ((await trail.getAttribute('aria-expanded')) !== 'true') await trail.click()
  const rows = await trail.locator('..').getByRole('listitem').allInnerTexts()
  return rows.map((row) => row.split('\n').slice(0, 2).join(': '))
}

/**
 * Breaks the browser's requests to `path` until the function that it returns is called.
 * With `lose: 'answer'` the server does get them.
 */
export async function cutOff(page: Page, path = '/api/**', lose: 'request' | 'answer' = 'request') {
  let isCut = true
  await page.context().route(`**${path}`, async (route) => {
    if (!isCut) return route.fallback()
    if (lose === 'answer') await route.fetch()
    await route.abort()
  })
  return () => {
    isCut = false
  }
}
