import { Buffer } from 'node:buffer'
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals'
import { must } from '@telemed/client/result'
import { network, setAirplaneMode } from '../network'
import { closeApp, launchApp } from '../phone'
import { disk } from '../replaced/expo-file-system'
import { keychain } from '../replaced/expo-secure-store'
import { storedText } from '../replaced/expo-sqlite'
import { clinic, launchAs, server } from '../server'
import { eventually, field, fill, heading, press, signIn, text } from '../steps'

const { leaksIn, PLANTED, POSING_MESSAGE } = server

let bugsnag: Awaited<ReturnType<typeof server.bugsnagStandIn>>
/** React Native's own handler, which ends the app. It notes what is on the disk at that moment. */
const endApp = jest.fn(() => queued())

const queued = () =>
  [...disk].filter(([path]) => path.includes('/bugsnag/')).map(([, bytes]) => String(Buffer.from(bytes)))

function setKey(isSet: boolean): void {
  const { BUGSNAG_API_KEY: apiKey, BUGSNAG_NOTIFY_URL: notifyUrl } = bugsnag.env
  clinic.server.services.config.monitoring = isSet ? { apiKey, notifyUrl, releaseStage: 'production' } : null
}

function relaunch(): Promise<void> {
  ErrorUtils.setGlobalHandler(endApp)
  return launchApp()
}

async function crashFatally(): Promise<void> {
  endApp.mockClear()
  ErrorUtils.getGlobalHandler()(new TypeError(POSING_MESSAGE, { cause: PLANTED }), true)
  await eventually(() => expect(endApp).toHaveBeenCalledTimes(1))
}

beforeEach(async () => {
  bugsnag = await server.bugsnagStandIn()
  ErrorUtils.setGlobalHandler(endApp)
})
afterEach(() => bugsnag.close())

test('a screen that crashes on planted data offers a way on, and Bugsnag learns only where', async () => {
  setKey(true)
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { firstName, lastName, insuranceNumber: healthInsuranceNumber, question } = PLANTED
  const { id: patientId } = await clinic.patient(gp, { firstName, lastName, healthInsuranceNumber })
  const { id } = await clinic.document(gp, patientId, await server.png(), PLANTED.fileName)
  const { actId } = await clinic.expertise({ from: gp, to: ana, patientId, question, documentIds: [id] })
  await launchAs(ana)

  // React refuses to draw an object, and its error quotes the keys.
  const { fetch } = globalThis
  const spoiled = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const response = await fetch(url, init)
    if (!String(url).includes(`/api/acts/${actId}`)) return response
    const act = JSON.stringify({ ...(await response.json()), question: { [POSING_MESSAGE]: 1 } })
    return Object.assign(response, { text: async () => act })
  })
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {})
  await press(/ZORGLUB/)
  await heading('Something went wrong')
  expect(leaksIn(logged.mock.calls.join())).toEqual(Object.keys(PLANTED))
  logged.mockRestore()
  spoiled.mockRestore()

  await press('Try again')
  await text(question)
  await eventually(() => expect(bugsnag.events).toHaveLength(1))
  expect(bugsnag.events[0]).toMatchObject({
    notifier: 'Bugsnag Expo',
    unhandled: false,
    context: 'screen Act',
    app: { type: process.env.EXPO_OS },
    breadcrumbs: expect.arrayContaining([expect.objectContaining({ name: 'socket open' })]),
  })
  expect(bugsnag.events[0].exceptions[0].stacktrace).not.toEqual([])
  expect(leaksIn(bugsnag.transcript())).toEqual([])
  for (const mark of [actId, ana.id, ana.token, keychain.get('bugsnag-anonymous-id')?.value ?? ''])
    expect(bugsnag.transcript()).not.toContain(mark)
})

test('a fatal crash offline is on the disk before the app ends, and goes later, like the unsent message', async () => {
  setKey(true)
  const [paul, ana] = await clinic.verified('paul', 'ana')
  const { id: conversationId } = await must(paul.chat.createConversation({ professionalId: ana.id }))
  await must(paul.chat.send({ id: ana.id, conversationId, body: 'Good morning' }))
  await launchAs(paul)
  await press('Messages')
  await press(/^Dr Ana Test/)
  await field('Message')
  setAirplaneMode(true)
  await fill('Message', PLANTED.message)
  await press('Send')
  await text('Queued')

  // With no answer from the server, this start has only the settings that it remembers.
  await relaunch()
  await crashFatally()
  const onDisk = endApp.mock.results[0]?.value as string[]
  expect(onDisk).toEqual([expect.stringContaining('TypeError')])
  expect(leaksIn(onDisk.join())).toEqual([])

  await closeApp()
  setAirplaneMode(false)
  await relaunch()
  await eventually(() => expect(queued()).toEqual([]))
  expect(bugsnag.events).toMatchObject([
    { unhandled: true, exceptions: [{ errorClass: 'TypeError' }, { errorClass: 'NonError' }] },
  ])
  await eventually(async () =>
    expect((await must(ana.chat.messages({ conversationId }))).items).toHaveLength(2),
  )
  expect(leaksIn(bugsnag.transcript())).toEqual([])
})

test('a report that Bugsnag refuses for good is dropped, and one that it cannot take now is sent again', async () => {
  setKey(true)
  await launchAs(await clinic.professional('ana'))

  for (const [status, tries] of [
    [400, 1],
    [401, 1],
    [413, 1],
    [429, 2],
    [503, 2],
  ] as const) {
    const before = bugsnag.requests.length
    bugsnag.refuse(status)
    ErrorUtils.getGlobalHandler()(new Error(), false)
    await eventually(() => expect([bugsnag.requests.length - before, queued()]).toEqual([tries, []]))
  }

  expect(bugsnag.events).toHaveLength(2)
})

test('without a key the SDK is not started, and a key that the server drops is forgotten', async () => {
  const ana = await clinic.professional('ana')
  await relaunch()
  await signIn(ana.email, server.PASSWORD)
  await heading('Today')
  await crashFatally()
  expect([...keychain.keys()]).not.toContain('bugsnag-anonymous-id')

  for (const isSet of [true, false]) {
    setKey(isSet)
    await relaunch()
    await heading('Today')
    await eventually(() => expect(storedText().includes(bugsnag.env.BUGSNAG_API_KEY)).toBe(isSet))
  }
  await crashFatally()

  expect(queued()).toEqual([])
  expect(network.requests.filter(({ url }) => !url.startsWith(clinic.url))).toEqual([])
})
