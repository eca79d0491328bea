import { setImmediate as settle } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { createStandby } from './standby'

/** Each switch of the encoder waits in `asked` to be granted or refused. */
function waiting() {
  const encoder = { active: true, track: null }
  const asked = []
  const sender = {
    getParameters: () => ({ encodings: [{ active: encoder.active }] }),
    setParameters: ({ encodings }) =>
      new Promise((resolve, refuse) =>
        asked.push({ refuse, grant: () => resolve(Object.assign(encoder, encodings[0])) }),
      ),
    replaceTrack: async (track) => Object.assign(encoder, { track }),
  }
  const transceivers = [{ sender, receiver: { track: { kind: 'video' } } }]
  const connection = { connectionState: 'connected', getTransceivers: () => transceivers }
  async function answer(how) {
    await settle()
    asked.shift()[how]()
    await settle()
  }
  return { encoder, answer, standby: createStandby({ blankPicture: () => 'blank' }, connection) }
}

test('the blank picture goes only to an encoder that is off, and a refused switch is asked again', async () => {
  const { encoder, answer, standby } = waiting()
  const steps = [
    [false, 'refuse', { active: true, track: null }],
    [false, 'grant', { active: false, track: 'blank' }],
    [true, 'refuse', { active: false }],
    [true, 'grant', { active: true }],
  ]
  for (const [mayExchange, how, expected] of steps) {
    standby(mayExchange)
    await answer(how)
    expect(encoder).toMatchObject(expected)
  }
})

test('an admission during the switch keeps the camera, and turns the encoder on again', async () => {
  const { encoder, answer, standby } = waiting()
  standby(false)
  await settle()
  encoder.track = 'camera'
  standby(true)
  await answer('grant')
  await answer('grant')
  expect(encoder).toEqual({ active: true, track: 'camera' })
})
