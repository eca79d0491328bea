import { must } from '@telemed/client/result'
import { after, MINUTE } from '@telemed/domain/time'
import { PASSWORD, QUESTION } from '../../apps/server/testing/clinic'
import { codeOf } from '../../apps/server/testing/features/second-factor'
import { png } from '../../apps/server/testing/files'
import { csv } from '../../apps/server/testing/lists'
import { expectFocusKept, pickFile, press, tabTo, throughDialog, type } from '../support/keyboard'
import { button, cutOff, dialog, field, signIn, text, title } from '../support/steps'
import { expect, test } from '../support/test'

test.describe.configure({ mode: 'parallel' })

const radio = (page, name: string | RegExp) => page.getByRole('radio', { name, exact: true })
const NARROW = { viewport: { width: 390, height: 700 } }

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

test('the focus and the title follow each move, and the navigation can be skipped', async ({
  clinic,
  visit,
}) => {
  const gp = await clinic.professional('paul')
  await clinic.patient(gp)
  const page = await visit(gp, '/profile')
  await expect(title(page, 'Profile')).toBeVisible()
  await page.keyboard.press('Tab')
  await expect(button(page, 'Skip to content')).toBeFocused()
  await expect(button(page, 'Skip to content')).toBeInViewport({ ratio: 1 })
  await page.keyboard.press('Enter')
  await expect(title(page, 'Profile')).toBeFocused()

  await press(page, button(page.getByRole('navigation'), 'Patients'))
  await expect(title(page, 'Patients')).toBeFocused()
  await expect(page).toHaveTitle('Patients · Telemed')
  await press(page, button(page, /^BERNARD Louis/))
  await expect(title(page, 'BERNARD Louis')).toBeFocused()
  await expect(page).toHaveTitle('Patient file · Telemed')
  await press(page, button(page, 'Edit'))
  await expect(page).toHaveTitle('Edit patient · Telemed')

  await press(page, radio(page, 'Male'), 'ArrowLeft')
  await expect(radio(page, 'Female')).toBeChecked()
  await page.keyboard.press('ArrowUp')
  await expect(radio(page, 'Other')).toBeFocused()
  await page.keyboard.press('ArrowLeft')
  await page.keyboard.press('Tab')
  await expect(page.locator('[role=radio]:focus')).toHaveCount(0)
  await press(page, button(page, 'Back'))
  await expect(button(page, 'Edit')).toBeFocused()
})

test('a request is written, its photo read, and a consultation booked, by keyboard alone', async ({
  clinic,
  visit,
}) => {
  const [gp] = await clinic.verified('paul', 'ana')
  const { id } = await clinic.patient(gp)
  const page = await visit(gp, `/patients/${id}`, NARROW)
  await press(page, button(page, 'Ask for an opinion'))
  await type(page, 'Search by competence or name', 'ana')
  await press(page, button(page, /^Dr Ana Test/))
  await type(page, 'Question', QUESTION)
  await pickFile(page, 'Add files', 'Mole.png', await png())
  await expect(text(page, 'Documents · 1 of 10')).toBeVisible()
  await press(page, page.getByRole('checkbox', { name: /^The patient consents/ }), 'Space')
  await press(page, button(page, 'Send request'))
  await expect(text(page, 'Waiting for Dr Ana Test')).toBeVisible()
  await expect(title(page, 'BERNARD Louis')).toBeFocused()

  await press(page, button(page, /^Mole\.png/))
  await press(page, button(page, 'Zoom in'))
  await expect(text(page, '150%')).toBeVisible()

  await page.goto(`/new-act/teleconsultation/${id}`)
  await press(page, button(page, 'In 30 min'))
  await press(page, page.getByRole('radio', { checked: true }), 'End')
  await press(page, button(page, 'Schedule'))
  await throughDialog(page, 'Reschedule…', 'Reschedule')
  expect((await must(gp.acts.list())).items).toContainEqual(expect.objectContaining({ durationMin: 45 }))
})

test('a network is made, renamed and written to by keyboard alone, and Escape warns of typed text', async ({
  clinic,
  visit,
}) => {
  const [gp] = await clinic.verified('paul', 'ana')
  const page = await visit(gp, '/networks', NARROW)
  await press(page, button(page, 'Create a network'))
  await type(page, 'Name', 'Wounds')
  await type(page, 'Search by competence or name', 'ana')
  await press(page, button(page, /^Dr Ana/))
  await press(page, button(page, 'Create network'))
  await throughDialog(page, 'Rename', 'Save', async () => {
    await type(page, 'Description', 'Ulcers')
    await page.keyboard.press('Escape')
    await expect(text(page, 'what you typed is lost')).toBeInViewport()
  })
  await press(page, button(page, 'Open channel'))
  await type(page, 'Message', 'Welcome\n')
  await expect(page.getByRole('log')).toContainText('Welcome')
})

test('a list is imported by keyboard alone', async ({ clinic, visit }) => {
  const page = await visit(await clinic.professional('paul'), '/patients/import', NARROW)
  await pickFile(page, 'Choose a file', 'list.csv', csv('Surname;Called;DOB;Sex', 'Roux;Léa;24/05/1970;F'))
  await press(page, button(page, /^Called/))
  // Choosing closes this dialog, so the arrows must be able to pass over the other options.
  await press(page, radio(page, 'Not imported'), 'Home')
  await page.keyboard.press('ArrowDown')
  await expect(radio(page, 'First name')).toBeFocused()
  await page.keyboard.press('Space')
  await expect(text(page, '1 patient to add')).toBeVisible()
  await press(page, button(page, 'Import'))
  await expect(text(page, '1 patient added')).toBeVisible()
  await expectFocusKept(page)
})

test('signing in and the second factor work by keyboard alone, and news is announced', async ({
  clinic,
  visit,
}) => {
  const ana = await clinic.professional('ana')
  const page = await visit(null, 'about:blank', { ...NARROW, reducedMotion: 'reduce' })
  await page.addInitScript(() => {
    const { attachShadow } = Element.prototype
    window.heard = []
    Element.prototype.attachShadow = function (options) {
      const root = attachShadow.call(this, options)
      const hear = () => window.heard.push(root.querySelector('[aria-live=polite]')?.textContent)
      new MutationObserver(hear).observe(root, { childList: true, subtree: true })
      return root
    }
  })
  await page.goto('/')
  await expect(button(page, 'Français').locator('[lang=fr]')).toBeVisible()
  await type(page, 'E-mail', ana.email)
  await type(page, 'Password', `${PASSWORD}\n`)
  await expect(title(page, 'Today')).toBeFocused()

  await press(page, button(page, 'Profile'))
  await press(page, button(page, 'Set up two-step verification'))
  await type(page, 'Current password', `${PASSWORD}\n`)
  const key = await text(page, /^(\w{4} ){7}\w{4}$/).innerText()
  await expect(dialog(page).locator(':focus')).toHaveCount(1)
  await type(page, '6-digit code', `${codeOf(clinic, key.replaceAll(' ', ''))}\n`)
  await press(page, page.getByRole('checkbox', { name: 'I have kept these codes' }), 'Space')
  await press(page, button(page, 'Done'))
  await expect(text(page, '10 recovery codes left')).toBeVisible()
  await expectFocusKept(page)

  await page.route('**/api/acts?*', () => {})
  await page.route('**/api/acts', () => {})
  await page.goto('/acts')
  await expect(page.getByRole('progressbar')).toBeVisible()
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0)
  await page.context().setOffline(true)
  await expect.poll(() => page.evaluate(() => window.heard.join())).toContain('Offline')
})

test('a shared browser is warned of its time-out, and can put it off until its twelve hours are up', async ({
  clinic,
  visit,
}) => {
  const ana = await clinic.professional('ana')
  const page = await visit(null)
  await page.clock.install()
  await page.reload()
  await signIn(page, ana.email)
  await tabTo(page, button(page, 'All acts'))
  async function idle(minutes: number) {
    clinic.clock.advance(minutes * MINUTE)
    await page.clock.fastForward(minutes * MINUTE)
  }
  const warning = page.getByRole('dialog', { name: 'Your session is about to end' })

  await expect(title(page, 'Today')).toBeVisible()
  await idle(29)
  await expect(warning).toBeVisible()
  // A screen reader presses without a key or a pointer, either of which would extend the session by itself.
  await button(warning, 'Stay signed in').dispatchEvent('click')
  await expect(warning).toBeHidden()
  await expect(button(page, 'All acts')).toBeFocused()

  await idle(29)
  await expect(warning).toBeVisible()
  await clinic.db
    .updateTable('sessions')
    .set({ createdAt: after(clinic.clock.now(), -12 * 60 * MINUTE) })
    .execute()
  await button(warning, 'Stay signed in').dispatchEvent('click')
  await expect(warning).toContainText('12 hours at most')
  await idle(2)
  await expect(field(page, 'Password')).toBeVisible()
})
