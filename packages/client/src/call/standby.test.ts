import { setImmediate as settle } from 'node:timers/promises'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createStandby } from './standby'

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }))
afterEach(() => void vi.useRealTimers())

/** Each switch of the encoder waits in `asked` to be granted or refused. The slate is named after what it holds. */
function waiting({ hasFrame = true } = {}) {
  const encoder = { encoding: { active: true }, track: null }
  const slate = { holds: null }
  const asked = []
  const sender = {
    getParameters: () => ({ encodings: [{ ...encoder.encoding }] }),
    setParameters: ({ encodings: [encoding] }) =>
      new Promise((resolve, refuse) =>
        asked.push({ refuse, grant: () => resolve(Object.assign(encoder, { encoding })) }),
      ),
    replaceTrack: async (track) => Object.assign(encoder, { track }),
  }
  const transceivers = [{ sender, receiver: { track: { kind: 'video' } } }]
  const connection = { connectionState: 'connected', getTransceivers: () => transceivers }
  const createSlate = () => ({
    track: slate,
    wipe: () => Object.assign(slate, { holds: 'blank' }),
    copy: () => hasFrame && !!Object.assign(slate, { holds: 'still' }),
  })
  const standby = createStandby({ createSlate }, connection)
  async function answer(how = 'grant') {
    await settle()
    asked.shift()?.[how]()
    await settle()
    return [encoder.track?.holds ?? encoder.track, encoder.encoding]
  }
  function send(mayExchange, camera = 'camera') {
    encoder.track = standby.choose(mayExchange, camera)
    standby.apply()
    return { answer }
  }
  return { send, answer }
}

const LIVE = { active: true }
const OFF = { active: false, maxBitrate: 150_000 }
const CAPPED = { active: true, maxBitrate: 150_000 }

test('a wait has blank frames on an encoder that is off, then light stills, then the camera in full', async () => {
  const { send } = waiting()
  expect(await send(false).answer('refuse')).toEqual([null, LIVE])
  expect(await send(false).answer()).toEqual(['blank', OFF])
  expect(await send(true).answer()).toEqual(['still', CAPPED])
  vi.advanceTimersByTime(149)
  expect(await send(true).answer()).toEqual(['still', CAPPED])
  vi.advanceTimersByTime(1)
  expect(await send(true).answer('refuse')).toEqual(['camera', CAPPED])
  expect(await send(true).answer()).toEqual(['camera', LIVE])
})

test('there is no still of a camera that is off, or that has shown no frame', async () => {
  for (const [hasFrame, camera] of [
    [true, null],
    [false, 'camera'],
  ]) {
    const { send } = waiting({ hasFrame })
    await send(false).answer()
    expect(await send(true, camera).answer()).toEqual([camera, LIVE])
  }
})

test('someone who is put back to wait loses the still with the camera', async () => {
  const { send } = waiting()
  await send(false).answer()
  await send(true).answer()
  expect(await send(false).answer('refuse')).toEqual([null, CAPPED])
  expect(await send(false).answer()).toEqual(['blank', OFF])
})

test('an admission during the switch keeps the camera, and turns the encoder on again', async () => {
  const { send, answer } = waiting()
  send(false)
  await settle()
  await send(true).answer()
  expect(await answer()).toEqual(['camera', LIVE])
})
