import { must } from '@telemed/client/result'
import { call, expect, panel, test } from '../support/call-screen-test'
import { guestCall, joinLink, WITH_DEVICES, waitingRoom } from '../support/guest'
import { expectFocusKept, press, tabTo, type } from '../support/keyboard'
import { button, dialog, field, text, title } from '../support/steps'

test('a patient and a doctor hold a consultation by keyboard alone, and Leave asks about unsent text', async ({
  gp,
  booked,
  openAct,
  visit,
}) => {
  const patient = await visit(null, joinLink(booked.code), WITH_DEVICES)
  await type(patient, 'Your first name', 'Odette')
  await press(patient, patient.getByRole('checkbox'), 'Space')
  await press(patient, button(patient, 'Continue'))
  await expect(title(patient, 'Allow the camera and microphone')).toBeFocused()
  await press(patient, button(patient, 'Turn on camera and microphone'))
  await press(patient, button(patient, 'Go to the waiting room'))
  await expect(waitingRoom(patient)).toBeFocused()
  await expect(patient).toHaveTitle('Waiting room · Telemed')

  const page = await openAct(gp)
  await press(page, button(page, 'Join call').last())
  await expect(title(call(page), 'BERNARD Louis')).toBeFocused()
  await expect(page).toHaveTitle('In call · Telemed')
  await press(page, button(page, 'Admit'))
  await expect(guestCall(patient)).toBeAttached()
  await expect(button(page, 'Admit')).toBeHidden()
  await expectFocusKept(page)

  await press(patient, button(patient, 'Messages'))
  await type(patient, 'Your message', 'Hello')
  await press(patient, button(patient, 'Send'))
  await press(patient, button(patient, 'Back to the call'))
  await press(patient, button(patient, 'Hang up'))
  await expect(title(patient, 'You have left the call')).toBeFocused()

  await tabTo(page, field(panel(page), 'Report'))
  await page.keyboard.type('Well.')
  await press(page, panel(page).getByRole('tab', { name: 'Report' }), 'ArrowRight')
  await expect(text(panel(page), 'Hello')).toBeVisible()
  await type(page, 'Message', 'Take care')
  await press(page, button(page, 'Leave'))
  await press(page, button(dialog(page), 'Stay'))
  await expect(field(page, 'Message')).toHaveValue('Take care')
  await press(page, button(page, 'Leave'))
  await press(page, button(dialog(page), 'Leave'))
  await expect(page).toHaveTitle('Act · Telemed')
  await expectFocusKept(page)

  await press(page, button(page, 'Close act'))
  await press(page, button(dialog(page), 'Sign and close'))
  await expect.poll(async () => (await must(gp.acts.get({ actId: booked.actId }))).report).toBe('Well.')
})
