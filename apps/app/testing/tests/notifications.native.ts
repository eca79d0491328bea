import { randomUUID } from 'node:crypto'
import { expect, jest, test } from '@jest/globals'
import { must } from '@telemed/client/result'
import { PUSH_TOPICS } from '@telemed/domain/notifications'
import { MINUTE, SECOND } from '@telemed/domain/time'
import { network, setAirplaneMode } from '../network'
import { closeApp, launchApp } from '../phone'
import { PLATFORM } from '../replace'
import { owner } from '../replaced/expo-local-authentication'
import { expoToken, pushes, receive, rotateToken, tapNotification } from '../replaced/expo-notifications'
import { setAppState, system } from '../replaced/react-native'
import { clinic, launchAs, server } from '../server'
import { button, eventually, gone, heading, isShown, press, signIn, text } from '../steps'

const devices = () => clinic.db.selectFrom('pushDevices').select(['accountId', 'address']).execute()
const isRegisteredTo = ({ id }) =>
  eventually(async () => expect(await devices()).toEqual([{ accountId: id, address: expoToken() }]))
const registrations = () => network.requests.filter(({ url }) => url.endsWith('/pushes/phone')).length

/** What the server has sent to Expo since the last call. */
async function sent() {
  await clinic.advance(4 * SECOND)
  return clinic.pushes.expo.messages.splice(0)
}

test('the offer comes with the first act, and a tap opens it: in front, from behind the lock, and from cold', async () => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const ask = async (lastName: string) => {
    const patient = await clinic.patient(gp, { lastName })
    return (await clinic.expertise({ from: gp, to: ana, patientId: patient.id })).actId
  }
  await launchAs(ana)
  await text('Nothing waiting. Start an act with +')
  expect(isShown('Know when you are needed')).toBe(false)

  await ask('Arnaud')
  await button('Turn on notifications')
  expect(pushes.prompts).toBe(0)
  await press('Turn on notifications')
  await isRegisteredTo(ana)
  await gone('Know when you are needed')
  expect([...pushes.channels.keys()]).toEqual(PLATFORM === 'android' ? PUSH_TOPICS : [])
  expect(registrations()).toBe(1)

  const actId = await ask('Blanc')
  expect(await receive((await sent())[0])).toBe(true)
  tapNotification()
  await heading('BLANC Louis')
  // News of the page in front is not announced.
  expect(await receive({ to: expoToken(), channelId: 'other', data: { path: `/acts/${actId}` } })).toBe(false)

  const earlier = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 6 * MINUTE)
  setAppState('background')
  earlier.mockRestore()
  const lockedActId = await ask('Caron')
  await receive((await sent())[0])
  owner.answer = 'user_cancel'
  tapNotification()
  await eventually(() => expect(owner.prompts).toHaveLength(1))
  await button('Unlock')
  await clinic.advance(0)
  expect(await clinic.auditActions(lockedActId)).toEqual(['created'])
  owner.answer = 'success'
  await press('Unlock')
  await heading('CARON Louis')

  await closeApp()
  const { id: conversationId } = await must(gp.chat.createConversation({ professionalId: ana.id }))
  await must(gp.chat.send({ id: randomUUID(), conversationId, body: 'Are you there?' }))
  await receive((await sent())[0], { isRunning: false })
  tapNotification()
  await launchApp()
  await heading('Dr Paul Test')
  await text('Are you there?')
  expect(pushes.lastResponse).toBeNull()
})

test('a tap waits for the sign-in, a new token is passed on, and opening an act clears its notification', async () => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  pushes.isAllowed = true
  await launchAs(ana)
  await isRegisteredTo(ana)
  rotateToken()
  await eventually(() => expect(registrations()).toBe(2))
  await isRegisteredTo(ana)

  await clinic.expertise({ from: gp, to: ana })
  await receive((await sent())[0])
  await press(/^BERNARD Louis/)
  await eventually(() => expect(pushes.tray).toEqual([]))

  await closeApp()
  await clinic.expertise({
    from: gp,
    to: ana,
    patientId: (await clinic.patient(gp, { lastName: 'Caron' })).id,
  })
  await receive((await sent())[0], { isRunning: false })
  await clinic.db.deleteFrom('sessions').where('accountId', '=', ana.id).execute()
  tapNotification()
  await launchApp()
  await signIn(ana.email, server.PASSWORD)
  await heading('CARON Louis')
  await isRegisteredTo(ana)
})

test('after a sign-out made offline, nothing for that person shows, and the next one gets their own', async () => {
  const [gp, ana, ben] = await clinic.verified('paul', 'ana', 'ben')
  pushes.isAllowed = true
  await launchAs(ana)
  await isRegisteredTo(ana)
  await clinic.expertise({ from: gp, to: ana })
  expect(await receive((await sent())[0])).toBe(true)

  await press('Profile')
  await text('Notifications are on for this device.')
  setAirplaneMode(true)
  await press('Sign out')
  await button('Sign in')
  await eventually(() => expect(pushes.tray).toEqual([]))
  // The server has not heard, and still sends.
  await clinic.expertise({ from: gp, to: ana })
  const [late] = await sent()
  expect(await receive(late)).toBe(false)

  await closeApp()
  setAirplaneMode(false)
  await launchAs(ben)
  await isRegisteredTo(ben)
  await clinic.expertise({ from: gp, to: ana })
  const { actId } = await clinic.expertise({ from: gp, to: ben })
  expect(await sent()).toMatchObject([{ to: expoToken(), data: { path: `/acts/${actId}` } }])
})

test('a refusal puts a banner on Home, which leads to the settings and goes once they allow', async () => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  await clinic.expertise({ from: gp, to: ana })
  pushes.allows = false
  await launchAs(ana)
  await press('Turn on notifications')
  await text('Notifications are off')
  await press('Open settings')
  expect(system.opened).toEqual(['app-settings:'])
  expect(await devices()).toEqual([])

  setAppState('background')
  pushes.isAllowed = true
  setAppState('active')
  await isRegisteredTo(ana)
  await gone('Notifications are off')

  pushes.projectId = null
  await launchApp()
  await press('Profile')
  await text(/^This device cannot get notifications/)
})
