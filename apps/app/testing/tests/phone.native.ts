import { expect, jest, test } from '@jest/globals'
import { must } from '@telemed/client/result'
import { DAY } from '@telemed/domain/time'
import { fireEvent } from '@testing-library/react-native'
import { launchApp } from '../phone'
import { PLATFORM } from '../replace'
import { pickerDialog } from '../replaced/date-time-picker'
import { locale } from '../replaced/expo-localization'
import { keychain } from '../replaced/expo-secure-store'
import { storedText } from '../replaced/expo-sqlite'
import { pressBack, system } from '../replaced/react-native'
import { sharing } from '../replaced/sharing'
import { clinic, launchAs, server } from '../server'
import { eventually, field, fill, heading, inFront, press, text } from '../steps'

/** Turns the system's picker to these figures. On Android the form is drawn again while its dialog is open. */
async function pick(label: string, figures: string) {
  const timestamp = Date.parse(figures)
  if (PLATFORM === 'ios') {
    if (inFront().queryByRole('button', { name: label })) await press(label)
    return fireEvent(await field(label), 'change', { nativeEvent: { timestamp, utcOffset: 0 } })
  }
  await press(new RegExp(`^${label}(,|$)`))
  await eventually(() => expect(pickerDialog).toMatchObject({ timeZoneName: 'UTC' }))
  pickerDialog.value = timestamp

  await fill(/^Reason/, figures)
  pickerDialog.confirm()
  await eventually(() => expect(pickerDialog).toBeNull())
}

test('a consultation is booked with the pickers, and its invitation is passed on through the system', async () => {
  const gp = await clinic.professional('paul')
  await clinic.patient(gp, { phone: '0612345678' })
  const date = new Date(Date.now() + 3 * DAY).toISOString().slice(0, 10)
  await launchAs(gp)
  await press('New act')
  await press(/^Teleconsultation/, 'radio')
  await press(/^BERNARD Louis/)

  await pick('Date', `${date}T12:00Z`)
  await pick('Time', '2001-01-01T14:30Z')
  await press(/^Schedule/)
  await press(/^Copy/)

  const [{ id: actId }] = (await must(gp.acts.list({}))).items
  const { scheduledAt, inviteCode } = await must(gp.acts.get({ actId }))
  expect(scheduledAt).toBe(new Date(`${date}T14:30`).toISOString())
  await press(/^Share/)
  await press('Text message')
  sharing.isDeclined = true
  await press(/^Print/)
  for (const passedOn of [sharing.clipboard, sharing.texts[0], system.opened[0]])
    expect(passedOn).toContain(inviteCode)
  expect(system.opened[0]).toMatch(PLATFORM === 'ios' ? /^sms:[+\d]+&body=/ : /^sms:[+\d]+\?body=/)
})

test('the token is in the keychain alone, and signing out leaves nothing of a patient', async () => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  await clinic.expertise({ from: gp, to: ana })
  await launchAs(gp)
  await press(/^BERNARD Louis/)
  await text(server.QUESTION)
  const token = keychain.get('token').value
  expect(server.outcome(await clinic.withToken(token).sessions.current())).toBe('ok')
  await eventually(() => expect(storedText()).toContain('Bernard'))
  expect(storedText()).not.toContain(token)

  if (PLATFORM === 'android') pressBack()
  else await press('Back')
  await heading('Today')
  expect(system.appState).toBe('active')

  await press('Profile')
  await press('Sign out')
  await eventually(async () =>
    expect(server.outcome(await clinic.withToken(token).sessions.current())).toBe('signed_out'),
  )
  await eventually(() => expect(keychain.get('token')?.value).toBeFalsy())
  expect(storedText()).not.toMatch(/Bernard|Palpitations/)
})

test('a French phone gets French', async () => {
  locale.languageTag = 'fr-CA'
  await launchApp()
  await text('Je suis patient et j’ai un code')
})

test('the replaced phone lacks what a real one lacks, and refuses what it refuses', async () => {
  await launchApp()
  const missing = [globalThis.crypto, globalThis.Buffer, [].toSorted, Intl.PluralRules, new Response('').body]
  expect(missing.filter(Boolean)).toEqual([])
  expect(Blob.prototype.stream).toBeUndefined()
  expect(() => new WebSocket(clinic.url.replace('http', 'ws')).send('early')).toThrow('INVALID_STATE_ERR')
  expect(() => jest.requireActual('expo-secure-store').getItem('a/b')).toThrow('Invalid key')

  const { RTCPeerConnection } = jest.requireActual('react-native-webrtc')
  const [caller, callee] = [new RTCPeerConnection(), new RTCPeerConnection()]
  const { sdp } = await caller.createOffer()
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {})
  await expect(callee.createAnswer()).rejects.toThrow('wrong state: stable')
  await expect(callee.setRemoteDescription({ type: 'answer', sdp })).rejects.toThrow('wrong state: stable')
  await expect(callee.addIceCandidate({ candidate: 'candidate:1', sdpMid: '0' })).rejects.toThrow()
  expect(logged).toHaveBeenCalledTimes(2)
  logged.mockRestore()
})
