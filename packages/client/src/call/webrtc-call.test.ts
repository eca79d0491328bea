import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { fakeDevices } from '../../testing/fake-devices'
import { createLocalMedia } from './local-media'
import { createWebRtcCall } from './webrtc-call'

// What takes too long, or is too rare, for the tests with real browsers in e2e/media.
beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const ME = { id: 'a', role: 'requester', name: 'Dr Ana', admitted: true, away: false }
const GUEST = { id: 'b', role: 'guest', name: 'Odette', admitted: true, away: false }
const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000)

/** A doctor who has joined a room with a guest. Bytes arrive while `world.isHeard`. */
function joined() {
  const world = { isHeard: true, offers: 0, tickets: 0, credential: null, socket: null, channel: {} }
  let bytesReceived = 0
  const configure = ({ iceServers }) => Object.assign(world, iceServers[0])
  const nothing = async () => ({})
  const connection = {
    ...{ addTransceiver: nothing, createOffer: nothing, setLocalDescription: nothing, close: nothing },
    createDataChannel: () => world.channel,
    getTransceivers: () => [],
    setConfiguration: configure,
    async getStats() {
      bytesReceived += +world.isHeard
      return new Map([['pair', { type: 'candidate-pair', bytesReceived }]])
    },
  }
  class Socket {
    constructor() {
      world.socket = this
    }
    send(frame) {
      world.offers += +(JSON.parse(frame).signal?.kind === 'offer')
    }
    close() {}
  }
  const rtc = { ...fakeDevices().rtc, createConnection: (given) => configure(given) && connection }
  const call = createWebRtcCall({
    rtc,
    media: createLocalMedia(rtc),
    baseUrl: '',
    WebSocket: Socket,
    iceServers: [{ credential: 0 }],
    newId: () => ME.id,
    newTicket: async () => ({ ok: true, value: { iceServers: [{ credential: ++world.tickets }] } }),
  })
  const hear = (frame) => world.socket.onmessage?.({ data: JSON.stringify(frame) })
  const list = (...others) => hear({ type: 'room', room: { parties: [ME, ...others], lastMessageSeq: 0 } })
  setInterval(() => hear({ type: 'beat' }), 2000)
  call.join('room', 'token')
  list(GUEST)
  return { call, world, list }
}

test('when both reach the server and not each other, the call is sought every 4 seconds, for 30', async () => {
  const { call, world } = joined()
  await pass(10)
  Object.assign(world, { isHeard: false, offers: 0 })
  await pass(31)
  expect([call.get().phase, world.offers]).toEqual(['reconnecting', 8])
  await pass(2)
  expect(call.get()).toMatchObject({ phase: 'ended', endedBecause: 'lost' })
})

test('someone who comes back after the limit does not end the call of the one who waited', async () => {
  const { call, world, list } = joined()
  await pass(10)
  Object.assign(world, { isHeard: false, offers: 0 })
  list({ ...GUEST, away: true })
  await pass(34)
  expect([call.get().phase, world.offers]).toEqual(['connected', 0])

  list(GUEST)
  await pass(3)
  expect([call.get().phase, world.offers]).toEqual(['reconnecting', 1])
  world.isHeard = true
  await pass(1)
  expect(call.get()).toMatchObject({ phase: 'connected', participants: [{ link: 'good' }] })
})

test('late in a long call, a new route is sought with new relay credentials', async () => {
  const { world } = joined()
  await pass(61 * 60)
  world.isHeard = false
  await pass(3)
  expect(world.credential).toBe(2)
})

test('nobody is shown as muted or without a camera before they have said so', async () => {
  const { call, world } = joined()
  await pass(2)
  expect(call.get().participants).toMatchObject([{ link: 'good', microphone: true, camera: true }])
  world.channel.onmessage({ data: JSON.stringify({ microphone: false, camera: true }) })
  expect(call.get().participants).toMatchObject([{ microphone: false, camera: true }])
})

test('a listener that hangs up leaves the call ended', async () => {
  const { call } = joined()
  const phases = []
  call.on('participantConnected', call.leave)
  call.subscribe(() => phases.push(call.get().phase))
  await pass(5)
  expect(phases).toEqual(['ended'])
})
