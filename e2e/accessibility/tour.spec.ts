import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import type { Page } from '@playwright/test'
import { must } from '@telemed/client/result'
import { HOUR } from '@telemed/domain/time'
import { PASSWORD, registration } from '../../apps/server/testing/clinic'
import { consultation, joinRoom } from '../../apps/server/testing/features/consultations'
import { codeOf } from '../../apps/server/testing/features/second-factor'
import { png } from '../../apps/server/testing/files'
import { csv, HEADER } from '../../apps/server/testing/lists'
import { call, expect, panel, test } from '../support/call-screen-test'
import { drawnPage } from '../support/documents'
import { guestCall, introduce, joinLink, WITH_DEVICES, waitingRoom } from '../support/guest'
import { button, choose, dialog, field, openTab, signIn, text, title } from '../support/steps'
import { PHONE } from '../support/test'
import { caseload } from './caseload'
import { faultsOf, pagesOfTheApp, stop } from './inspect'

test.describe.configure({ mode: 'parallel', timeout: 300_000 })

/** Goes to an address as the browser's Forward does, which spares a load of the page. */
async function open(page: Page, path: string) {
  await expect(page.getByRole('navigation')).toBeVisible()
  await page.evaluate((to) => {
    history.pushState(null, '', to)
    dispatchEvent(new PopStateEvent('popstate'))
  }, path)
}

async function stopAt(page: Page, name: string, path: string) {
  await open(page, path)
  await stop(page, name)
}

/** Stops at the dialog of each button, and closes it. */
async function dialogs(page: Page, ...openers: (string | RegExp)[]) {
  for (const opener of openers) {
    await button(page, opener).last().click()
    await expect(dialog(page)).toBeVisible()
    await stop(page, `The dialog of ${opener}`)
    await page.keyboard.press('Escape')
    await expect(dialog(page)).toHaveCount(0)
  }
}

test('every page has a stop', () => {
  const stops = [...readFileSync(test.info().file, 'utf8').matchAll(/stop(?:At)?\(\w+, '([\w.]+)/g)]
  const pages = pagesOfTheApp()
  expect(pages).toEqual(expect.arrayContaining(['home', 'Act', 'console.mail', 'CallPage', 'SignInScreen']))
  expect(pages.filter((name) => !stops.some(([, stopped]) => stopped === name))).toEqual([])
})

test('the checks find each kind of planted fault', async ({ visit }) => {
  const page = await visit(null, '/', PHONE)
  await expect(title(page, 'Sign in')).toBeVisible()
  await page.evaluate(() => {
    function plant(tag, words, style) {
      const element = Object.assign(document.createElement(tag), { textContent: words })
      element.style.cssText = style
      return document.querySelector('main').appendChild(element)
    }
    plant('button', '', 'height: 44px')
    plant('div', '', 'height: 900px')
    plant('p', 'Pale by day', 'color: #ddd')
    plant('p', 'Dim by night', 'color: #333')
    for (const words of ['a', 'b'])
      plant('button', words, 'position: absolute; top: 0; width: 9px; height: 9px; padding: 0').style.left =
        words === 'a' ? '0' : '10px'
    plant('p', 'Cut when large', 'font-size: 16px; line-height: 24px; height: 24px; overflow: hidden')
    plant('div', '', 'overflow-x: auto').append(plant('p', 'Too wide', 'width: 340px'))
    plant('p', 'Under a sheet', 'height: 24px; margin: 0')
    plant('div', '', 'position: relative; height: 24px; margin-top: -48px')
  })

  const faults = (await faultsOf(page)).join('\n')
  for (const fault of [
    'light: button-name',
    'light: color-contrast: Pale by day',
    'dark: color-contrast: Dim by night',
    'light: target-size',
    'doubled text: Clipped: Cut when large',
    'narrow: Scrolls sideways: Too wide',
    'narrow: Covered: Under a sheet',
  ])
    expect(faults).toContain(fault)
})

test('the entrance, a new account and its second factor', async ({ clinic, visit }) => {
  const page = await visit(null, '/', PHONE)
  await signIn(page, 'nobody@example.test')
  await expect(page.getByRole('alert')).toBeVisible()
  await stop(page, 'SignInScreen: refused')
  await button(page, 'Forgot password').click()
  await stop(page, 'ForgotPasswordScreen')
  await page.goBack()
  await button(page, 'Create an account').click()
  await expect(title(page, 'Create an account')).toBeVisible()
  await field(page, 'Last name').fill('Durand')
  await button(page, 'Create an account').click()
  await stop(page, 'RegisterScreen: with errors')
  await page.goto('/reset#token=unknown')
  await stop(page, 'A mailed link')

  const newcomer = registration()
  await must(clinic.stranger.accounts.register(newcomer))
  await page.goto('/')
  await signIn(page, newcomer.email)
  await field(page, 'Search specialties and skills').fill('cardio')
  await stop(page, 'Setting up the profile')
  await button(page, 'Continue').click()
  await expect(text(page, 'Waiting for verification')).toBeVisible()
  await stop(page, 'Waiting for verification')

  await button(page, 'Set up two-step verification').click()
  await field(page, 'Current password').fill(PASSWORD)
  await stop(page, 'Second factor: the password')
  await button(dialog(page), 'Continue').click()
  const secret = (await text(page, /^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '')
  await stop(page, 'Second factor: the key')
  await field(page, '6-digit code').fill(codeOf(clinic, secret))
  await button(page, 'Turn on').click()
  await page.getByRole('checkbox', { name: 'I have kept these codes' }).click()
  await stop(page, 'Second factor: the recovery codes')
  await button(page, 'Done').click()
  await button(page, 'Sign out').click()
  await signIn(page, newcomer.email)
  await expect(field(page, '6-digit code')).toBeVisible()
  await stop(page, 'SignInScreen: the code')
})

test('a GP’s acts', async ({ clinic, visit }) => {
  const { gp, asked, answered, received, pooled, booked } = await caseload(clinic)
  const page = await visit(gp, '/', PHONE)
  await stop(page, 'home')
  await stopAt(page, 'Inbox', '/notifications')
  await stopAt(page, 'Acts', '/acts')
  await stopAt(page, 'Act: asked', `/acts/${asked.actId}`)
  await dialogs(page, 'Cancel…')
  await stopAt(page, 'Compare', `/acts/${asked.actId}/compare`)
  await open(page, `/acts/${answered.actId}`)
  await button(page, /^Audit trail/).click()
  await stop(page, 'Act: answered')
  await dialogs(page, 'PDF')
  await stopAt(page, 'Act: asked of a network', `/acts/${pooled.actId}`)
  await open(page, `/acts/${received.actId}`)
  await button(page, 'Answer').click()
  await field(page, 'Your opinion').fill('His kidneys allow it.')
  await page.getByRole('checkbox', { name: /^Ask for a follow-up/ }).click()
  await stop(page, 'Act: being answered')
  await dialogs(page, 'Insert a template', 'Sign and send')
  await stopAt(page, 'Act: a consultation', `/acts/${booked.actId}`)
  await dialogs(page, 'Reschedule…', 'New code…', 'Change nurse…')
  await must(gp.acts.answer({ actId: received.actId, report: 'Benign.' }))
  await stopAt(page, 'Activity', '/activity')
  await dialogs(page, /^BERNARD Louis.*Opinion given/)
})

test('a GP’s patients, documents and new acts', async ({ clinic, visit }) => {
  const { gp, patientId, photo, letter } = await caseload(clinic)
  const page = await visit(gp, '/patients', PHONE)
  await stop(page, 'patients')
  await open(page, `/patients/${patientId}`)
  await button(page, 'Who opened this file').click()
  await stop(page, 'Patient')
  await stopAt(page, 'EditPatient', `/patients/${patientId}/edit`)
  await open(page, '/patients/new')
  await expect(title(page, 'New patient')).toBeVisible()
  await button(page, 'Save').click()
  await stop(page, 'NewPatient: with errors')
  await stopAt(page, 'Document: an image', `/documents/${photo.id}`)
  await dialogs(page, 'Details', 'Share to an act or chat')
  await open(page, `/documents/${letter.id}`)
  await drawnPage(page, 1)
  await stop(page, 'Document: a PDF')
  await stopAt(page, 'NewAct', '/new-act')
  await stopAt(page, 'NewTeleconsultation', `/new-act/teleconsultation/${patientId}`)
  await stopAt(page, 'NewAssisted', `/new-act/assisted/${patientId}`)
  await open(page, `/new-act/expertise/${patientId}`)
  await button(page, 'Send request').click()
  await stop(page, 'NewExpertise: with errors')
  await dialogs(page, 'From the patient’s file')

  await stopAt(page, 'ImportPatients', '/patients/import')
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ])
  const buffer = csv(HEADER, 'Roux;Léa;04/05/1970;F', 'ROUX;LEA;04/05/1970;F', 'Petit;Sam;01/02/2003;')
  await chooser.setFiles({ name: 'patients.csv', mimeType: 'text/csv', buffer })
  await expect(text(page, /^3 rows/)).toBeVisible()
  await stop(page, 'ImportPatients: the preview')
  await dialogs(page, /^Prénom/)
})

test('a GP’s messages, networks and profile', async ({ clinic, visit }) => {
  const { gp, network } = await caseload(clinic)
  const page = await visit(gp, '/messages', PHONE)
  await stop(page, 'messages')
  await dialogs(page, 'New conversation')
  await open(page, `/conversations/${network.conversationId}`)
  await expect(text(page, 'Here is the letter')).toBeVisible()
  await stop(page, 'Conversation')
  await dialogs(page, 'Attach a document')
  await stopAt(page, 'networks', '/networks')
  await stopAt(page, 'NewNetwork', '/networks/new')
  await stopAt(page, 'Network', `/networks/${network.id}`)
  await dialogs(page, 'Invite', 'Rename', /^Manage Nina/, 'Leave network')
  await open(page, '/profile')
  await page.getByRole('button', { expanded: false }).first().click()
  await stop(page, 'Profile')
  await dialogs(
    page,
    /^Absence/,
    /^What a request should hold/,
    'New template',
    'Edit identity',
    'Change password',
  )
  await page.context().setOffline(true)
  await openTab(page, 'Patients')
  await expect(text(page, 'Offline').first()).toBeVisible()
  await stop(page, 'patients: offline')
})

test('wide windows, and French', async ({ clinic, visit }) => {
  const { gp, patientId, network, booked, received } = await caseload(clinic)
  const page = await visit(gp, '/', { locale: 'fr-FR' })
  await stop(page, 'home: with a sidebar')
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr')
  await stopAt(page, 'Conversation: with a sidebar', `/conversations/${network.conversationId}`)
  await page.setViewportSize({ width: 800, height: 600 })
  await stopAt(page, 'Patient: with a rail', `/patients/${patientId}`)
  await page.setViewportSize(PHONE.viewport)
  await stopAt(page, 'Act: a consultation in French', `/acts/${booked.actId}`)
  await stopAt(page, 'Act: a request in French', `/acts/${received.actId}`)
  await stopAt(page, 'NewAct: in French', '/new-act')
  await stopAt(page, 'Profile: in French', '/profile')
})

test('the operator’s console', async ({ clinic, visit }) => {
  await caseload(clinic)
  await clinic.professional('ana', { status: 'pending' })
  await clinic.advance(HOUR)
  const page = await visit(await clinic.operator(), '/', PHONE)
  await stop(page, 'console.people')
  await dialogs(page, 'Verify')
  await choose(page, 'Verified')
  await expect(button(page, 'Verify')).toHaveCount(0)
  await stop(page, 'console.people: verified')
  await dialogs(page, 'Suspend')
  await stopAt(page, 'console.requests', '/operator/requests')
  await stopAt(page, 'console.mail', '/operator/mail')
  await stopAt(page, 'console.activity', '/operator/activity')
  await page.getByRole('switch', { name: 'Show as tables' }).click()
  await stop(page, 'console.activity: as tables')
  await stopAt(page, 'console.account', '/operator/account')
})

test('a professional’s call', async ({ clinic, gp, booked, joinAs, arrive }) => {
  const { actId, patientId } = booked
  const { id } = await clinic.document(gp, patientId, await png(), 'Left ankle.png')
  await must(gp.acts.attach({ actId, documentIds: [id] }))
  const page = await joinAs(gp, PHONE)
  const patient = await arrive()
  await expect(button(page, 'Admit')).toBeVisible()
  await stop(page, 'The call: a patient waits')
  await button(page, 'Admit').click()
  await expect(button(page, 'Admit')).toBeHidden()
  await must(patient.guest.send({ id: randomUUID(), body: 'I cannot hear you' }))
  await button(call(page), 'Chat, 1 new').click()
  await stop(page, 'The call: chat')
  for (const tab of ['Report', 'Vitals', 'Documents']) {
    await panel(page).getByRole('tab', { name: tab }).click()
    await stop(page, `The call: ${tab}`)
  }
  await button(panel(page), /^Left ankle/).click()
  await stop(page, 'The call: a document')
  await button(page, 'Minimise').click()
  await button(page, 'Record measurements').click()
  await stop(page, 'Act: under a minimised call')
  await button(page, 'Open the call').click()
  await button(page, 'Close the panel').click()
  await page.setViewportSize({ width: 1280, height: 720 })
  await button(call(page), 'Chat').click()
  await stop(page, 'The call: wide')
  await page.setViewportSize(PHONE.viewport)
  await button(page, 'Close the panel').click()
  await must(gp.acts.complete({ actId, report: 'Well.' }))
  await expect(text(page, 'The call has ended')).toBeVisible()
  await stop(page, 'The call: ended')
})

test('a patient’s pages', async ({ clinic, gp, booked, visit }) => {
  const { actId, patientId, code } = booked
  const later = await consultation(clinic, { from: gp, inMinutes: 600 })
  const page = await visit(null, joinLink(later.code), { ...PHONE, ...WITH_DEVICES })
  await expect(title(page, 'Your appointment is booked')).toBeVisible()
  await stop(page, 'EarlyPage')
  await button(page, 'Cancel my appointment').click()
  await stop(page, 'CancelPage')
  await button(page, 'Yes, cancel it').click()
  await expect(title(page, 'Your appointment is cancelled')).toBeVisible()
  await stop(page, 'EndingPage')

  await page.goto(joinLink(code))
  await button(page, 'Continue').click()
  await stop(page, 'CodePage: with errors')
  await button(page, 'I need help').click()
  await stop(page, 'HelpPage')
  await button(page, 'Go back').click()
  await introduce(page)
  await expect(title(page, 'Allow the camera and microphone')).toBeVisible()
  await stop(page, 'PermissionPage')
  await button(page, 'Turn on camera and microphone').click()
  await expect(page.getByRole('meter')).toBeVisible()
  await stop(page, 'CheckPage')
  await button(page, 'Go to the waiting room').click()
  await expect(waitingRoom(page)).toBeVisible()
  await stop(page, 'WaitingPage')
  await button(page, 'Leave the waiting room').click()
  await stop(page, 'LeavePage')

  const seat = await joinRoom(clinic, gp.calls.ticket({ actId }))
  await must(gp.calls.admit({ actId, partyId: seat.parties().find(({ role }) => role === 'guest').id }))
  await expect(guestCall(page)).toBeVisible()
  const { id: documentId } = await clinic.document(gp, patientId, await png(), 'Rash.png')
  await must(gp.calls.send({ actId, id: randomUUID(), body: 'Here is the photo.', documentId }))
  await expect(button(page, /^Read the message/)).toBeVisible()
  await stop(page, 'CallPage')
  await button(page, 'Send a photo').click()
  await stop(page, 'CallPage: sending a photo')
  await button(page, 'Back to the call').click()
  await button(page, 'Messages').click()
  await stop(page, 'CallPage: messages')
  await button(page, 'Open Rash.png').click()
  await expect(page.getByRole('img', { name: 'Rash.png' })).toBeVisible()
  await stop(page, 'CallPage: a document')
  seat.socket.close()
})

test('what is shown after a crash', async ({ clinic, gp, visit }) => {
  const { code, patientId } = await consultation(clinic, { from: gp, inMinutes: 600 })
  const page = await visit(gp, 'about:blank', PHONE)
  // No date can be written from these.
  await page.route(/\/api\/(guest|patients)\//, async (route) => {
    const response = await route.fetch()
    const body = (await response.text()).replace(/"(timeZone|birthDate)":"[^"]*"/g, '"$1":"broken"')
    await route.fulfill({ response, body })
  })
  await page.goto(`/patients/${patientId}`)
  await expect(button(page, 'Try again')).toBeVisible()
  await stop(page, 'Patient: crashed')
  await page.goto(joinLink(code))
  await expect(button(page, 'Back to the start')).toBeVisible()
  await stop(page, 'CrashPage')
})
