import type { Locator, Page } from '@playwright/test'
import { must } from '@telemed/client/result'
import { button, cutOff, dialog, field, text, title } from './support/steps'
import { expect, test } from './support/test'

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible()
  for (let stop = 0; stop < 60 && !(await control.evaluate((it) => it === document.activeElement)); stop++)
    await page.keyboard.press('Tab')
  await expect(control).toBeFocused()
}

async function type(page: Page, label: string, typed: string) {
  await tabTo(page, field(page, label))
  await page.keyboard.type(typed)
}

async function press(page: Page, control: Locator, key = 'Enter') {
  await tabTo(page, control)
  await page.keyboard.press(key)
}

/** Opens a dialog, sees that it holds the focus and that Escape gives it back, then opens it again and goes ahead. */
async function throughDialog(page: Page, opener: string, goAhead: string, inside = async () => {}) {
  await press(page, button(page, opener))
  await expect(button(dialog(page), goAhead)).toBeInViewport({ ratio: 1 })
  for (let stop = 0; stop < 4; stop++) {
    await expect(dialog(page).locator(':focus')).toHaveCount(1)
    await page.keyboard.press('Tab')
  }
  await page.keyboard.press('Escape')
  await expect(dialog(page)).toHaveCount(0)
  await expect(button(page, opener)).toBeFocused()

  await page.keyboard.press('Space')
  await inside()
  await press(page, button(dialog(page), goAhead))
  await expect(dialog(page)).toHaveCount(0)
}

test('the dialogs of an act work by keyboard alone', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const asked = await clinic.expertise({ from: gp, to: ana })
  const page = await visit(ana, `/acts/${asked.actId}`)
  await press(page, button(page, 'Answer'))
  await type(page, 'Your opinion', 'No.')
  await throughDialog(page, 'Discard draft', 'Discard draft')
  await press(page, button(page, 'Answer'))
  await type(page, 'Your opinion', 'Yes.')
  await throughDialog(page, 'Sign and send', 'Sign')
  await expect(text(page, 'Your opinion was sent')).toBeVisible()
  expect(await must(gp.acts.get(asked))).toMatchObject({ report: 'Yes.' })

  await page.goto(`/acts/${(await clinic.expertise({ from: gp, to: ana })).actId}`)
  await throughDialog(page, 'Decline…', 'Decline request', () => type(page, 'Reason', 'Away'))
  await expect(text(page, 'Reason: Away')).toBeVisible()

  await page.goto(`/acts/${(await clinic.expertise({ from: ana, to: gp })).actId}`)
  await throughDialog(page, 'Cancel…', 'Cancel request')
  await expect(text(page, 'You cancelled this request')).toBeVisible()
})

test('the dialogs of a patient file, and of signing out, work by keyboard alone', async ({
  clinic,
  visit,
}) => {
  const gp = await clinic.professional('paul')
  const { id } = await clinic.patient(gp)
  const page = await visit(gp, '/patients/new')
  await type(page, 'Last name', 'Bernard')
  await type(page, 'First name', 'Louis')
  await type(page, 'Birth date', '12/03/1952')
  await press(page, page.getByRole('radio', { name: 'Female' }), 'Space')
  await throughDialog(page, 'Save', 'Save anyway')

  await press(page, button(page, 'Edit'))
  await type(page, 'Phone', '06')
  await throughDialog(page, 'Back', 'Leave')
  await throughDialog(page, 'Delete', 'Delete file')
  await expect(page.getByRole('listitem')).toHaveText([/^BERNARD LouisMale/])

  await page.goto(`/new-act/expertise/${id}`)
  await type(page, 'Question', 'A')
  await cutOff(page, '/api/drafts/*')
  await page.keyboard.type('n unsent question')
  await press(page, button(page, 'Profile'))
  await throughDialog(page, 'Sign out', 'Sign out')
  await expect(title(page, 'Sign in')).toBeVisible()
})

test('the operator’s dialogs work by keyboard alone', async ({ clinic, visit }) => {
  const ana = await clinic.professional('ana', { status: 'pending' })
  const page = await visit(await clinic.operator())
  await throughDialog(page, 'Verify', 'Verify')
  await expect(text(page, 'Nobody here')).toBeVisible()
  await press(page, page.getByRole('radio', { name: 'To review' }), 'ArrowRight')
  await throughDialog(page, 'Suspend', 'Suspend')
  await expect.poll(async () => (await must(ana.sessions.current())).professional.status).toBe('suspended')
})
