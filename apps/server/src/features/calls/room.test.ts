import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { HOUR, MINUTE } from '@telemed/domain/time'
import { outcome, PASSWORD } from '#testing/clinic'
import { consultation, guestDevice, inCall, joinRoom } from '#testing/features/consultations'
import { expect, test } from '#testing/test'

async function anotherDevice(clinic, { email }, ownDevice = true) {
  return clinic.withToken(
    (await must(clinic.stranger.sessions.create({ email, password: PASSWORD, bearer: true, ownDevice })))
      .token,
  )
}

test('a token works once, for two minutes, in its own room', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const [{ actId }, other] = [
    await consultation(clinic, { from: gp }),
    await consultation(clinic, { from: gp }),
  ]
  const [used, misplaced, old] = await Promise.all([1, 2, 3].map(() => gp.calls.ticket({ actId })))

  expect((await joinRoom(clinic, used)).parties()).toMatchObject([
    { role: 'requester', name: 'Dr Gp Test', admitted: true },
  ])
  expect((await joinRoom(clinic, used)).ending()).toBe('link_expired')
  expect(
    (await joinRoom(clinic, { ok: true, value: { ...misplaced.value, roomName: other.actId } })).ending(),
  ).toBe('link_expired')
  clinic.clock.advance(2 * MINUTE)
  expect((await joinRoom(clinic, old)).ending()).toBe('link_expired')
  expect(await clinic.auditActions(actId)).toEqual(['created', 'joined'])
})

test('a signal reaches its one addressee, under the name of its real sender', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { seat, guestSeat } = await inCall(clinic, gp, await consultation(clinic, { from: gp }))
  const elsewhere = await joinRoom(
    clinic,
    gp.calls.ticket({ actId: (await consultation(clinic, { from: gp })).actId }),
  )
  const signal = { kind: 'restart' }

  guestSeat.socket.send(
    `{"type":"signal","to":"${seat.id}","signal":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
  )
  guestSeat.send({ type: 'signal', to: elsewhere.id, signal })
  guestSeat.send({ type: 'signal', to: seat.id, from: seat.id, signal })

  const signals = ({ frames }) => frames.filter(({ type }) => type === 'signal')
  await expect.poll(() => signals(seat)).toEqual([{ type: 'signal', from: guestSeat.id, signal }])
  expect(signals(elsewhere)).toEqual([])
})

test('admission is of the device that the professional saw, not of one that took its place', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { actId, code } = await consultation(clinic, { from: gp })
  const [first, second] = [guestDevice(clinic, 'Odette'), guestDevice(clinic, 'Marcel')]
  await must(first.enter(code))
  const seen = await joinRoom(clinic, first.guest.ticket())
  const seat = await joinRoom(clinic, gp.calls.ticket({ actId }))
  await must(first.guest.leave())
  await must(second.enter(code))
  await joinRoom(clinic, second.guest.ticket())

  expect(outcome(await gp.calls.admit({ actId, partyId: seen.id }))).toBe('guest_gone')
  await expect
    .poll(() => seat.parties().filter(({ role }) => role === 'guest'))
    .toMatchObject([{ name: 'Marcel', admitted: false }])
})

test('a reconnection keeps its place and is no new join, and a reload replaces it', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const visit = await consultation(clinic, { from: gp })
  const { seat, guestSeat } = await inCall(clinic, gp, visit)
  const doctor = () => guestSeat.parties().find(({ role }) => role === 'requester')

  seat.socket.terminate()
  await expect.poll(doctor).toMatchObject({ id: seat.id, away: true })
  const back = await joinRoom(clinic, gp.calls.ticket(visit), seat.id)
  await expect.poll(doctor).toMatchObject({ id: seat.id, away: false })
  expect((await clinic.auditActions(visit.actId)).filter((action) => action === 'joined')).toHaveLength(2)

  await joinRoom(clinic, gp.calls.ticket(visit))
  await expect.poll(back.ending).toBe('replaced')
  await expect.poll(() => guestSeat.frames).toContainEqual({ type: 'left', partyId: seat.id })
})

test('a call holds three professionals, and always has room for the patient', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { actId, code } = await consultation(clinic, { from: gp })
  const endings = []
  for (let n = 0; n < 4; n++)
    endings.push((await joinRoom(clinic, (await anotherDevice(clinic, gp)).calls.ticket({ actId }))).ending())
  const patient = guestDevice(clinic)
  await must(patient.enter(code))

  expect(endings).toEqual([undefined, undefined, undefined, 'room_full'])
  expect((await joinRoom(clinic, patient.guest.ticket())).parties()).toHaveLength(4)
})

for (const [cause, end] of [
  ['sign-out', (_clinic, gp) => gp.sessions.end()],
  ['suspension', async (clinic, gp) => (await clinic.operator()).operator.suspend({ accountId: gp.id })],
]) {
  test(`${cause} takes a professional out, and has the others hang up`, async ({ clinic }) => {
    const [gp] = await clinic.verified('gp')
    const visit = await consultation(clinic, { from: gp })
    const { seat, guestSeat } = await inCall(clinic, gp, visit)
    const spare = await gp.calls.ticket(visit)

    await must(end(clinic, gp))

    await expect
      .poll(() => guestSeat.frames, { timeout: 5000 })
      .toContainEqual({ type: 'left', partyId: seat.id })
    await expect.poll(seat.ending).toBe('signed_out')
    expect((await joinRoom(clinic, spare)).frames).toEqual([{ type: 'ended', because: 'signed_out' }])
  })
}

test('a shared browser is not signed out during a call', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const shared = await anotherDevice(clinic, gp, false)
  const seat = await joinRoom(clinic, shared.calls.ticket(await consultation(clinic, { from: gp })))

  for (let passed = 0; passed < 13 * HOUR; passed += 20 * MINUTE) await clinic.advance(20 * MINUTE)

  expect([outcome(await shared.sessions.current()), seat.ending()]).toEqual(['ok', undefined])
})

test('a drop is recorded once, also when it is reported after the act has closed', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { actId } = await consultation(clinic, { from: gp })
  await joinRoom(clinic, gp.calls.ticket({ actId }))
  await must(gp.acts.complete({ actId, report: 'Cut short.' }))
  const incident = { id: randomUUID(), startedAt: clinic.clock.now(), seconds: 12, recovered: true }

  await must(gp.calls.reportIncident({ actId, ...incident }))
  await must(gp.calls.reportIncident({ actId, ...incident }))

  expect((await must(gp.acts.get({ actId }))).incidents).toMatchObject([incident])
})
