import { expect, test } from '@jest/globals'
import { must } from '@telemed/client/result'
import { MINUTE } from '@telemed/domain/time'
import { joinAsOtherParty } from '../call'
import { setAirplaneMode } from '../network'
import { allowed } from '../permissions'
import { launchApp } from '../phone'
import { awakeFor } from '../replaced/expo-keep-awake'
import { audio } from '../replaced/incall-manager'
import { pickerWillFail } from '../replaced/pickers'
import { openConnections } from '../replaced/react-native-webrtc'
import { clinic, launchAs, server } from '../server'
import { button, eventually, fill, focused, gone, heading, inFront, isShown, press, text } from '../steps'

const REPORT = 'Dry cough for a week, no fever. Rest, and call back in five days.'

async function introduce(code: string) {
  await launchApp()
  await press('I am a patient with a code')
  await fill('Your code', code)
  await fill('Your first name', 'Odette')
  await press(/^I agree/, 'checkbox')
  await press('Continue')
}

async function admitPatient(gp, actId: string) {
  const doctor = await joinAsOtherParty(() => gp.calls.ticket({ actId }))
  await eventually(() => expect(doctor.get().participants).toMatchObject([{ name: 'Odette', link: 'good' }]))
  // The two are connected, and nothing passes yet.
  expect(
    openConnections().flatMap(({ transceivers }) => transceivers.filter(({ trackId }) => trackId)),
  ).toEqual([])
  await must(gp.calls.admit({ actId, partyId: doctor.get().participants[0].id }))
  await heading(/^Call with/)
  return doctor
}

test('check 7: a code typed five minutes before opens the waiting room, and the doctor joins', async () => {
  const gp = await clinic.professional('ana')
  const { actId, code } = await server.consultation(clinic, { from: gp })
  await introduce(`${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase())
  await press('Turn on camera and microphone')
  await heading('Check your picture and sound')
  await press('Go to the waiting room')
  await heading('You are in the right place, Odette')
  await text(/^Dr Ana Test will join at \d\d:\d\d/)

  const doctor = await admitPatient(gp, actId)
  await eventually(() => expect(doctor.receives()).toEqual(['audio', 'user']))
  await eventually(() => expect(doctor.isOnScreen()).toBe(true))
  expect(audio.route).toBe('loudspeaker')
  expect(awakeFor.size).toBeGreaterThan(0)

  await press('Send a photo')
  pickerWillFail()
  await press('Choose a photo')
  await text('That did not work. Please try again.')
})

test('check 7: an expired code is refused', async () => {
  const { code } = await server.consultation(clinic, { from: await clinic.professional('ana') })
  await clinic.advance(65 * MINUTE)
  await introduce(code)
  await heading('This code has expired')
})

test('a patient who refuses the camera is told how to allow it, and joins with sound only', async () => {
  const gp = await clinic.professional('ana')
  const { actId, code } = await server.consultation(clinic, { from: gp })
  allowed.camera = false
  await introduce(code)
  await press('Turn on camera and microphone')
  await button(/settings/i)
  await press('Continue with sound only')
  await heading('You are in the right place, Odette')

  const doctor = await admitPatient(gp, actId)
  await eventually(() => expect(doctor.receives()).toEqual(['audio']))
})

test('check 8: the doctor cannot join an assisted consultation until the nurse has accepted', async () => {
  const gp = await clinic.professional('paul')
  const nina = await clinic.professional('nina', { profession: 'nurse' })
  const { actId } = await server.consultation(clinic, { from: gp, nurse: nina })
  await launchAs(gp)
  await press(/BERNARD Louis/)

  await press('Join call')
  await text('Waiting for nurse confirmation')
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ status: 'scheduled' })

  await must(nina.acts.accept({ actId }))
  await text('Nina Test will be with the patient')
  await gone('Waiting for nurse confirmation')
  await press('Join call')
  const nurse = await joinAsOtherParty(() => nina.calls.ticket({ actId }))
  await eventually(() => expect(nurse.receives()).toEqual(['audio', 'user']))
  await eventually(() => expect(nurse.isOnScreen()).toBe(true))

  setAirplaneMode(true)
  await text(/^Reconnecting…/)
  setAirplaneMode(false)
  await gone(/^Reconnecting…/)
  await eventually(() => expect(nurse.receives()).toEqual(['audio', 'user']))
})

test('checks 7 and 11: after a call with the waiting patient, the act closes only with a report', async () => {
  const gp = await clinic.professional('paul')
  const { actId, code } = await server.consultation(clinic, { from: gp })
  const status = async () => (await must(gp.acts.get({ actId }))).status
  await launchAs(gp)
  await press(/BERNARD Louis/)
  const device = server.guestDevice(clinic, 'Odette')
  await must(device.enter(code))
  const patient = await joinAsOtherParty(() => device.guest.ticket())
  await text('Patient is waiting')

  await press('Join call')
  await press('Admit')
  await eventually(() => expect(patient.receives()).toEqual(['audio', 'user']))
  await eventually(() => expect(patient.isOnScreen()).toBe(true))
  await press('Flip')
  await press('Mute')
  await eventually(() => expect(patient.receives()).toEqual(['environment']))
  expect(patient.devicesOfPhone()).toEqual(['audio', 'environment'])
  await press('Leave')
  await eventually(async () => expect(await clinic.auditActions(actId)).toContain('left'))

  await press('Close act')
  await text('Write the report to close the act.')
  expect([patient.devicesOfPhone(), audio.route, awakeFor.size]).toEqual([[], 'earpiece', 0])
  await eventually(() => expect(focused()).toBe('Report'))
  expect(await status()).toBe('in_progress')

  await fill('Report', REPORT)
  await press('Close act')
  await press('Sign and close')
  await text('You signed the report')
  expect(isShown(REPORT)).toBe(true)
  expect(inFront().queryAllByDisplayValue(/.*/)).toEqual([])
  expect(server.outcome(await gp.acts.complete({ actId, report: 'Rewritten.' }))).toBe('act_closed')
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ status: 'completed', report: REPORT })
})
