import { expect, test } from 'vitest'
import { fakeDevices } from '../../testing/fake-devices'
import { createLocalMedia } from './local-media'
import { createLoopbackCall } from './loopback-call'

test("the loopback call shows one's own camera, follows the toggles, and gives the devices back once", async () => {
  const devices = fakeDevices()
  const media = createLocalMedia(devices.rtc)
  const call = createLoopbackCall(media)
  const events = []
  call.on('participantConnected', ({ name }) => events.push(name))
  call.on('disconnected', (because) => events.push(because))
  await media.open()

  call.join('room', 'token')
  expect(call.get()).toMatchObject({
    phase: 'connected',
    participants: [
      { camera: true, microphone: true, sound: null, picture: { tracks: devices.live('video') } },
    ],
  })
  await Promise.all([media.setOn('camera', false), media.setOn('microphone', false)])
  expect(call.get().participants).toMatchObject([{ camera: false, microphone: false, picture: null }])

  call.leave()
  call.leave()
  call.join('room', 'token')
  expect(call.get()).toMatchObject({ phase: 'ended', endedBecause: 'left', participants: [] })
  expect(devices.live()).toEqual([])
  expect(events).toEqual(['Loopback', 'left'])
})
