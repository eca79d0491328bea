import { must } from '@telemed/client/result'
import { seatsOf } from '../../apps/server/src/features/calls/room/seats'
import { startCoturn } from '../../scripts/programs/coturn'
import { expect, expectExchange, expectToHear, inCall, linkTo, test, watchFor } from '../support/media'
import { button, cutOff, text } from '../support/steps'

test('neither a restart of the server, a frozen page nor a flip interrupts the call', async ({
  book,
  clinic,
}) => {
  const visit = await book()
  const { doctor, guest } = await inCall(visit)
  const interruption =
    /Reconnecting…|Connecting…|Connection lost|You are in the right place|“Odette” is waiting/
  const shown = await Promise.all([doctor, guest].map((party) => watchFor(party, interruption)))

  // The guest comes back first.
  const letDoctorBack = await cutOff(doctor.page, '/call/tickets')
  await clinic.restart(async () => {
    await guest.page.waitForTimeout(3000)
    await expectExchange(doctor, guest)
    await button(guest.page, 'Mute').click()
    await expect(text(doctor.page, /^Muted$/)).toBeVisible()
    await button(guest.page, 'Unmute').click()
  })
  const seated = async () => (await seatsOf(clinic.db, visit.actId)).filter(({ lineId }) => lineId).length
  await expect.poll(seated).toBe(1)
  await expectExchange(doctor, guest)
  letDoctorBack()
  await expect.poll(seated).toBe(2)

  await guest.page.evaluate(() => {
    for (const until = Date.now() + 4000; Date.now() < until; );
  })
  await button(doctor.page, 'Flip').click()
  await expectExchange(doctor, guest)

  for (const words of shown) expect(await words()).toEqual([])
  for (const { page } of [doctor, guest]) expect(await page.evaluate(() => window.connections.length)).toBe(1)
  expect((await must(visit.members.requester.acts.get({ actId: visit.actId }))).incidents).toEqual([])
})

test('on a poor link the video pauses and the sound goes on, and the video returns afterwards', async ({
  book,
}) => {
  const { doctor, guest } = await inCall(await book())
  const bytesPerSecond = 100_000 / 8
  await guest.setNetwork({
    latency: 100,
    downloadThroughput: bytesPerSecond,
    uploadThroughput: bytesPerSecond,
    packetQueueLength: 30,
  })

  async function expectSoundAlone(party, other) {
    await expect(text(party.page, /^Video paused to save the sound/)).toBeVisible({ timeout: 60_000 })
    await expect(async () => {
      const before = await linkTo(party, other)
      await party.page.waitForTimeout(2000)
      const after = await linkTo(party, other)
      expect(after.frames).toBe(before.frames)
      // Two seconds of sound are 100 packets.
      expect(after.soundPackets - before.soundPackets).toBeGreaterThan(80)
    }).toPass({ timeout: 60_000 })
    await expectToHear(party, other)
  }
  // Both at once: a first pause lasts 10 seconds, and the video that is then tried may be light enough to stay.
  await Promise.all([expectSoundAlone(doctor, guest), expectSoundAlone(guest, doctor)])

  await guest.setNetwork()
  for (const { page } of [doctor, guest])
    await expect(text(page, /paused to save the sound/)).toHaveCount(0, { timeout: 70_000 })
  await expectExchange(doctor, guest)
})

test.describe(() => {
  test.use({ relayOver: 'udp' })
  test('when the only route is gone for good, the call finds a new one', async ({ book, relay }) => {
    const { doctor, guest } = await inCall(await book())

    await relay.stop()
    for (const { page } of [doctor, guest]) await expect(text(page, 'Reconnecting…')).toBeVisible()
    const next = await startCoturn(relay)
    try {
      await expectExchange(doctor, guest)
    } finally {
      await next.stop()
    }
  })
})
