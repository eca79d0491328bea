import { expect, type Page } from '@playwright/test'
import { button, field, title } from './steps'

/** For `visit`, in a browser that was started with fake devices. */
export const WITH_DEVICES = { permissions: ['camera', 'microphone'] }

export const joinLink = (code: string) => `/join#${code}`

/** Fills the first page, whose code the link has filled unless one is given. */
export async function introduce(page: Page, firstName = 'Odette', code?: string) {
  if (code) await field(page, 'Your code').fill(code)
  await field(page, 'Your first name').fill(firstName)
  await page.getByRole('checkbox', { name: /^I agree/ }).setChecked(true)
  await button(page, 'Continue').click()
}

export const waitingRoom = (page: Page) => page.getByRole('heading', { name: /^You are in the right place/ })
export const guestCall = (page: Page) => page.getByRole('heading', { name: /^Call with/ })

/** From the page that explains the prompt, through the check, to the request to enter. */
export async function passCheck(page: Page, { soundOnly = false } = {}) {
  await button(page, soundOnly ? 'Continue with sound only' : 'Turn on camera and microphone').click()
  await expect(title(page, 'Check your picture and sound')).toBeVisible()
  await expect(page.getByRole('meter')).toBeVisible()
  await button(page, /^(Go to the waiting room|Continue with sound only)$/).click()
}

/** Brings a page that was opened at its link into the waiting room. Without a camera, it goes on with sound only. */
export async function enterWaitingRoom(page: Page, { firstName = 'Odette', soundOnly = false } = {}) {
  await introduce(page, firstName)
  await passCheck(page, { soundOnly })
  await expect(waitingRoom(page)).toBeVisible()
}
