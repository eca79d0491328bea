import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fakeDevices } from '../../testing/fake-devices'
import { createLocalMedia } from './local-media'

test.for([
  ['NotAllowedError', 'denied'],
  ['left out', 'denied'],
  ['NotFoundError', 'absent'],
  ['NotReadableError', 'busy'],
])(
  'a camera that answers %s is %s, the microphone opens, and a retry can succeed',
  async ([fault, problem]) => {
    const devices = fakeDevices({ video: fault })
    const media = createLocalMedia(devices.rtc)
    await media.open()
    expect(media.get()).toMatchObject({
      camera: { track: null, problem },
      microphone: { track: { kind: 'audio' }, problem: null },
    })

    devices.faults.video = undefined
    await media.open()
    expect(media.get().camera).toMatchObject({ track: { kind: 'video' }, problem: null })
    expect(devices.live()).toHaveLength(2)
  },
)

test('a camera that is unplugged is reported', async () => {
  const media = createLocalMedia(fakeDevices().rtc)
  await media.open()
  media.get().camera.track.onended()
  expect(media.get()).toMatchObject({ camera: { track: null, problem: 'absent' }, preview: null })
})

test('mute and camera off outlive closing and opening again', async () => {
  const devices = fakeDevices()
  const media = createLocalMedia(devices.rtc)
  await media.open()
  await Promise.all([media.setOn('microphone', false), media.setOn('camera', false)])
  expect(devices.live()).toMatchObject([{ kind: 'audio', enabled: false }])

  media.close()
  await media.open()
  expect(devices.live()).toEqual([])
})

test('whatever is pressed, also during a prompt, only what is wished for is offered, and nothing else stays open', async () => {
  const presses = ['open', 'close', 'flip', 'mute', 'unmute', 'camera off', 'camera on', 'answer']
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...presses), { maxLength: 14, size: 'max' }), async (steps) => {
      const devices = Object.assign(fakeDevices(), { isPrompting: true })
      const media = createLocalMedia(devices.rtc)
      const wish = { open: false, microphone: true, camera: true, flips: 0 }
      const leaks = []
      media.subscribe(() => {
        const { microphone, camera } = media.get()
        if ((microphone.track?.enabled && !wish.microphone) || (camera.track && !wish.camera))
          leaks.push(wish)
      })
      const set = (device, isOn) => () => [Object.assign(wish, { [device]: isOn }), media.setOn(device, isOn)]
      const actions = {
        open: () => [Object.assign(wish, { open: true }), media.open()],
        close: () => [Object.assign(wish, { open: false }), media.close()],
        flip: () => [wish.flips++, media.flip()],
        mute: set('microphone', false),
        unmute: set('microphone', true),
        'camera off': set('camera', false),
        'camera on': set('camera', true),
        answer: devices.answer,
      }
      for (const step of ['open', ...steps]) await actions[step]()
      do await devices.answer()
      while (media.get().isOpening)

      const facing = wish.flips % 2 ? 'environment' : 'user'
      expect(leaks).toEqual([])
      expect(devices.live('video')).toMatchObject(wish.open && wish.camera ? [{ facing }] : [])
      expect(devices.live('audio').filter(({ enabled }) => enabled)).toHaveLength(
        +(wish.open && wish.microphone),
      )
      if (!wish.open) expect(devices.live()).toEqual([])
    }),
    { seed: 1, numRuns: 400 },
  )
})
