import { afterEach, beforeEach, expect, test } from '@jest/globals'
import { must } from '@telemed/client/result'
import { MINUTE, SECOND } from '@telemed/domain/time'
import { userEvent, within } from '@testing-library/react-native'
import { joinAsOtherParty } from '../call'
import { setAirplaneMode } from '../network'
import { launchApp } from '../phone'
import { PLATFORM } from '../replace'
import { granted } from '../replaced/android-permissions'
import { service } from '../replaced/background-actions'
import { owner } from '../replaced/expo-local-authentication'
import { switcher } from '../replaced/expo-screen-capture'
import { storedText } from '../replaced/expo-sqlite'
import { audio } from '../replaced/incall-manager'
import { openLink, pressBack, setAppState, system } from '../replaced/react-native'
import { streams } from '../replaced/react-native-webrtc'
import { clinic, launchAs, server } from '../server'
import { eventually, field, fill, gone, heading, isShown, press, signIn, text, wordsOf } from '../steps'
import { openModals } from '../views'

const LOCKED = 'Telemed is locked'

const ahead = { wall: 0, uptime: 0 }
const { now } = Date
const uptime = performance.now
beforeEach(() => {
  Object.assign(ahead, { wall: 0, uptime: 0 })
  Date.now = () => now() + ahead.wall
  performance.now = () => now() + ahead.uptime
})
afterEach(() => {
  Date.now = now
  performance.now = uptime
})

function leaveFor(ms: number, { byWall = ms } = {}) {
  setAppState('background')
  ahead.wall += byWall
  ahead.uptime += ms
}

/** Waits until the system's prompt has come and gone this many times. */
const prompted = (times: number) =>
  eventually(() => expect([owner.prompts.length, system.appState]).toEqual([times, 'active']))

/** A native modal is a window of its own, so what hides the page under it does not hide it, as Jest believes. */
function inDialog(words: string | RegExp) {
  const [modal] = openModals()
  const isReadable = (view) => view === modal || (!view.props['aria-hidden'] && isReadable(view.parent))
  return within(modal).queryAllByText(words, { includeHiddenElements: true }).filter(isReadable)
}

test('five minutes away hide everything, an open dialog too, until the owner is recognised', async () => {
  const gp = await clinic.professional('paul')
  await launchAs(gp)
  await press('Profile')
  await press('Change password')
  await fill('Current password', 'half typed')
  expect(switcher.showsApp).toBe(false)

  leaveFor(4 * MINUTE)
  await gone('Change password')
  expect(inDialog(/./).map(wordsOf)).toEqual(['Telemed'])
  setAppState('active')
  await field('Current password')
  expect(owner.prompts).toEqual([])

  owner.answer = 'user_cancel'
  leaveFor(5 * MINUTE)
  setAppState('active')
  await prompted(1)
  await eventually(() => expect(inDialog(LOCKED)).toHaveLength(1))
  expect(inDialog('Change password')).toEqual([])
  for (const _twice of [1, 2]) openModals()[0].props.onRequestClose()

  owner.answer = 'lockout'
  await userEvent.press(inDialog('Unlock')[0])
  await prompted(2)
  await eventually(() => expect(inDialog(/could not confirm/)).toHaveLength(1))
  owner.answer = 'success'
  await userEvent.press(inDialog('Unlock')[0])
  expect((await field('Current password')).props.value).toBe('half typed')
  expect(owner.prompts).toEqual(Array(3).fill('Unlock Telemed'))
})

test('the lock holds across a kill, a crash, a link and a clock that was set back', async () => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  await launchAs(gp)
  async function expectLockedThenUnlock(prompts: number) {
    await prompted(prompts)
    await heading(LOCKED)
    expect(isShown(/BERNARD|Palpitations/)).toBe(false)
    owner.answer = 'success'
    await press('Unlock')
    await prompted(prompts + 1)
    owner.answer = 'user_cancel'
  }
  owner.answer = 'user_cancel'

  leaveFor(MINUTE)
  await launchApp()
  await heading('Today')
  expect(owner.prompts).toEqual([])

  leaveFor(10 * MINUTE, { byWall: SECOND })
  await launchApp()
  await prompted(1)
  // Closing the locked app is no way round it.
  leaveFor(SECOND)
  await launchApp(`telemed://acts/${actId}`)
  await prompted(2)
  await clinic.advance(0)
  expect(await clinic.auditActions(actId)).toEqual(['created'])
  await expectLockedThenUnlock(2)
  await text(server.QUESTION)

  await launchApp()
  await expectLockedThenUnlock(4)
  await heading('Today')
})

test('without a passcode the password is the way in, which keeps unsent work, and signing out works offline', async () => {
  const [paul, ana] = await clinic.verified('paul', 'ana')
  const { id } = await must(paul.chat.createConversation({ professionalId: ana.id }))
  await launchAs(paul)
  openLink(`telemed://conversations/${id}`)
  await fill('Message', 'Half a thought')
  await eventually(() => expect(storedText()).toContain('Half a thought'))
  owner.hasPasscode = false

  leaveFor(5 * MINUTE)
  setAppState('active')
  await text(/has no passcode/)
  await press('Sign in again with my password')
  await heading('Sign in')
  await signIn(paul.email, server.PASSWORD)
  await eventually(async () => expect((await field('Message')).props.value).toBe('Half a thought'))

  setAirplaneMode(true)
  leaveFor(5 * MINUTE)
  setAppState('active')
  await press('Sign in again with my password')
  await text(/out of reach/)
  await press('Sign out')
  await press('Delete them and sign out')
  await heading('Sign in')
  expect(storedText()).not.toContain('Half a thought')
  expect(switcher.showsApp).toBe(true)
})

test('a call goes on behind other apps and behind the lock, and gives everything back at its end', async () => {
  const gp = await clinic.professional('paul')
  const { code } = await server.consultation(clinic, { from: gp })
  await launchAs(gp)
  await press(/BERNARD Louis/)
  const device = server.guestDevice(clinic, 'Odette')
  await must(device.enter(code))
  const patient = await joinAsOtherParty(() => device.guest.ticket())
  await press('Join call')
  await press('Admit')
  await eventually(() => expect(patient.receives()).toEqual(['audio', 'user']))
  const held = () => [
    audio.route,
    service.running?.foregroundServiceType,
    granted.has('android.permission.BLUETOOTH_CONNECT'),
  ]
  const inCall =
    PLATFORM === 'ios' ? ['loudspeaker', undefined, false] : ['loudspeaker', ['microphone'], true]
  await eventually(() => expect(held()).toEqual(inCall))

  // By the uptime alone, since the call engine would take a leap of the date for a silence.
  owner.answer = 'user_cancel'
  leaveFor(5 * MINUTE, { byWall: 0 })
  openLink('telemed://join')
  setAppState('active')
  await prompted(1)
  await text(/^Your call goes on/)
  expect(isShown(/BERNARD/)).toBe(false)
  owner.answer = 'success'
  if (PLATFORM === 'android') {
    pressBack()
    expect(system.appState).toBe('background')
    setAppState('active')
  } else await press('Unlock')
  await gone(LOCKED)
  expect([patient.receives(), ...held()]).toEqual([['audio', 'user'], ...inCall])

  await press('Leave')
  await eventually(() => expect([audio.route, service.running]).toEqual(['earpiece', null]))
  await eventually(() => expect([...streams.keys()]).toEqual([patient.media.get().preview.id]))
  // The link that came during the call has waited.
  await field('Your code')
})

test('a guest is never locked, and is no way past the lock of the phone’s owner', async () => {
  const gp = await clinic.professional('paul')
  await launchAs(gp)
  openLink('telemed://join')
  await field('Your code')

  owner.answer = 'user_cancel'
  leaveFor(10 * MINUTE)
  setAppState('active')
  await field('Your code')
  expect(owner.prompts).toEqual([])

  if (PLATFORM === 'android') pressBack()
  else openLink('telemed://')
  await heading(LOCKED)
  expect(isShown('Today')).toBe(false)
})
