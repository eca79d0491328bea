import { must } from '@telemed/client/result'
import { sql } from 'kysely'
import { consultation, inCall, joinRoom } from '#testing/features/consultations'
import { expect, test } from '#testing/test'

test('a party whose socket was down is told who was put out meanwhile', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { seat, guestSeat, patient } = await inCall(clinic, gp, await consultation(clinic, { from: gp }))
  guestSeat.socket.terminate()
  await expect.poll(() => seat.parties().find(({ role }) => role === 'guest').away).toBe(true)
  await must(gp.sessions.end())
  await expect.poll(seat.ending).toBe('signed_out')

  const back = await joinRoom(clinic, patient.guest.ticket(), guestSeat.id)

  expect(back.frames[0]).toEqual({ type: 'left', partyId: seat.id })
})

test('after a restart a party is shown only once it is back, and coming back is no new join', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const visit = await consultation(clinic, { from: gp })
  const { seat, guestSeat, patient } = await inCall(clinic, gp, visit)
  await clinic.restart(async () => {
    await expect.poll(() => seat.socket.readyState).toBe(seat.socket.CLOSED)
  })
  await sql`update call_seats set heard_at = now() - interval '1 minute'`.execute(clinic.db)

  const guest = await joinRoom(clinic, patient.guest.ticket(), guestSeat.id)
  expect(guest.parties()).toMatchObject([{ role: 'guest' }])
  await joinRoom(clinic, gp.calls.ticket(visit), seat.id)

  await expect.poll(guest.parties).toMatchObject([{ role: 'guest' }, { id: seat.id, away: false }])
  expect((await clinic.auditActions(visit.actId)).filter((action) => /joined|left/.test(action))).toEqual([
    'joined',
    'joined',
  ])
})
