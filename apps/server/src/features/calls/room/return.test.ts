import { must } from '@telemed/client/result'
import { consultation, inCall, joinRoom } from '#testing/consultations'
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
