import { call, expect, openTracks, probe, test } from '../support/call-screen-test'
import { button, text } from '../support/steps'

const CAMERA_FAULTS = {
  'The camera is blocked': { permissions: ['microphone'] },
  'The camera is in use by another program': {
    script() {
      const open = navigator.mediaDevices.getUserMedia
      navigator.mediaDevices.getUserMedia = (asked) =>
        asked.video ? Promise.reject(new DOMException('', 'NotReadableError')) : open(asked)
    },
  },
  'No camera was found': {
    script() {
      const open = navigator.mediaDevices.getUserMedia
      navigator.mediaDevices.getUserMedia = (asked) =>
        asked.video ? Promise.reject(new DOMException('', 'NotFoundError')) : open(asked)
    },
  },
}

for (const [message, opening] of Object.entries(CAMERA_FAULTS)) {
  test(`"${message}", and audio-only still sees the others`, async ({ gp, nurse, joinAs }) => {
    const page = await joinAs(gp, opening)
    await expect(text(page, message)).toBeVisible()
    await button(page, 'Continue audio-only').click()
    await expect(text(page, message)).toBeHidden()
    expect(await openTracks(page)).toEqual(['audio'])

    const bedside = await joinAs(nurse)
    await expect.poll(() => probe(page, 'colour', 'nurse')).toBe('blue')
    await expect.poll(() => probe(bedside, 'hertz', 'requester')).toBe(800)
    await expect(text(bedside, 'Camera off')).toBeVisible()
  })
}

test('blocked devices come with the steps, and work once they are allowed', async ({ gp, joinAs }) => {
  const page = await joinAs(gp, { permissions: [] })
  await expect(text(page, 'The camera and the microphone are blocked')).toBeVisible()
  await expect(text(page, /left of the address.*Allow the camera and the microphone\./)).toBeVisible()

  await page.context().grantPermissions(['camera', 'microphone'])
  await button(page, 'Try again').click()
  await expect.poll(() => openTracks(page)).toEqual(['audio', 'video'])
  await expect(text(page, /are blocked/)).toBeHidden()
})

test('Flip stops the old camera before it opens the other', async ({ gp, joinAs }) => {
  const page = await joinAs(gp, {
    script() {
      const open = navigator.mediaDevices.getUserMedia
      window.asked = []
      navigator.mediaDevices.getUserMedia = (constraints) => {
        window.asked.push([constraints.video.facingMode, window.probe.openTracks()])
        return open(constraints)
      }
    },
  })
  const own = page.locator('video[data-party="self"]')
  await expect(own).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)')
  await button(page, 'Flip').click()
  await expect(own).toHaveCSS('transform', 'none')
  expect(await page.evaluate(() => window.asked)).toEqual([
    ['user', []],
    ['environment', ['audio']],
  ])
})

test('when the browser refuses to play, one tap enables the sound', async ({ gp, nurse, joinAs }) => {
  const page = await joinAs(gp, {
    // As Safari does it: sound starts only from inside a tap.
    script() {
      const play = HTMLAudioElement.prototype.play
      HTMLAudioElement.prototype.play = function () {
        return window.event?.type === 'click'
          ? play.call(this)
          : Promise.reject(new DOMException('', 'NotAllowedError'))
      }
    },
  })
  const bedside = await joinAs(nurse)
  await expect(button(page, 'Tap to enable sound')).toBeVisible()
  expect(await probe(page, 'hertz', 'nurse')).toBeNull()

  await button(page, 'Tap to enable sound').click()
  await expect.poll(() => probe(page, 'hertz', 'nurse')).toBe(800)
  await expect(button(page, 'Tap to enable sound')).toBeHidden()

  await button(call(bedside), 'Mute').click()
  await expect(text(page, 'Muted')).toBeVisible()
})

test('the screen is kept awake during the call alone', async ({ gp, joinAs }) => {
  const page = await joinAs(gp, {
    script() {
      window.locks = 0
      navigator.wakeLock.request = async () => {
        window.locks++
        return { release: async () => void window.locks-- }
      }
    },
  })
  await expect.poll(() => page.evaluate(() => window.locks)).toBe(1)
  await button(page, 'Leave').click()
  await expect.poll(() => page.evaluate(() => window.locks)).toBe(0)
})
