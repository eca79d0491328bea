import { must } from '@telemed/client/result'
import {
  CUT,
  expect,
  expectExchange,
  expectHungUp,
  expectToHear,
  expectToSee,
  inCall,
  linkTo,
  openTracks,
  type Party,
  test,
} from '../support/media'
import { button, text } from '../support/steps'

const CAMERA = /^(Camera|Turn camera (on|off))$/

async function cut(party: Party, seconds: number, meanwhile: () => Promise<unknown>) {
  await party.setNetwork(CUT)
  await Promise.all([party.page.waitForTimeout(seconds * 1000), meanwhile()])
  await party.setNetwork()
}

/** All the picture and sound that has come from `other` over the present connection. A second of the tone is about 0.3. */
async function received(party: Party, other: Party) {
  const { frames, soundEnergy } = await linkTo(party, other)
  return { frames, soundEnergy }
}

for (const role of ['guest', 'doctor'] as const) {
  test(`the ${role} is cut off for 10 seconds, then for 35, and stays muted and unseen throughout`, async ({
    book,
  }) => {
    const visit = await book()
    const { doctor, guest } = await inCall(visit)
    const [mover, other] = role === 'guest' ? [guest, doctor] : [doctor, guest]
    const incidents = async () =>
      (await must(visit.members.requester.acts.get({ actId: visit.actId }))).incidents

    await button(mover.page, 'Mute').click()
    await button(mover.page, CAMERA).click()
    await expect(text(other.page, /^Muted$/)).toBeVisible()
    await expect(text(other.page, /^Camera off$/)).toBeVisible()
    await expectToHear(mover, other)
    await expect.poll(() => other.page.evaluate((party) => window.probe.hertz(party), mover.role)).toBeNull()
    const before = await received(other, mover)
    expect(await incidents()).toEqual([])

    async function expectOneWay({ frames, soundEnergy }) {
      await expectToSee(mover, other)
      await expectToHear(mover, other)
      await expect(text(other.page, /^Camera off$/)).toBeVisible()
      await expect(text(other.page, /^Muted$/)).toBeVisible()
      for (const { page } of [mover, other]) await expect(text(page, 'Reconnecting…')).toBeHidden()
      expect(await received(other, mover)).toEqual({ frames, soundEnergy: expect.closeTo(soundEnergy, 3) })
      expect(await openTracks(mover)).not.toContain('video')
    }

    await cut(mover, 10, async () => {
      for (const { page } of [mover, other]) await expect(text(page, 'Reconnecting…')).toBeVisible()
    })
    await expectOneWay(before)
    await expect.poll(incidents).toMatchObject([{ recovered: true }])
    expect((await incidents())[0].seconds).toBeGreaterThanOrEqual(8)

    await cut(mover, 35, async () => {
      await mover.page.waitForTimeout(25_000)
      await expect(text(mover.page, 'Reconnecting…')).toBeVisible()
      await expect(button(mover.page, 'Rejoin')).toBeVisible()
      await expectHungUp(mover)
    })
    // The one whose link held is still in the call, and presses nothing.
    await button(mover.page, 'Rejoin').click()
    await expectOneWay({ frames: 0, soundEnergy: 0 })
    await expect
      .poll(async () => (await incidents()).map(({ recovered }) => recovered).sort())
      .toEqual([false, true])

    await button(mover.page, 'Unmute').click()
    await button(mover.page, CAMERA).click()
    await expectExchange(doctor, guest)
  })
}
