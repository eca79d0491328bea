import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { after, MINUTE } from '@telemed/domain/time'
import { WebSocket } from 'ws'
import { outcome } from '#testing/clinic'
import { expect, test } from '#testing/test'

async function join(clinic, ticket) {
  const { roomName, token } = await must(ticket)
  const party = {
    id: randomUUID(),
    frames: [],
    socket: new WebSocket(`${clinic.url.replace('http', 'ws')}/api/calls/socket`),
  }
  party.socket.on('open', () =>
    party.socket.send(JSON.stringify({ type: 'join', roomName, token, partyId: party.id })),
  )
  party.socket.on('message', (data) => party.frames.push(JSON.parse(String(data))))
  await expect.poll(() => party.frames[0]?.type).toBe('room')
  return party
}

test('a consultation runs from its invitation to its signed report', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { id: patientId } = await clinic.patient(gp)
  const scheduledAt = after(clinic.clock.now(), 5 * MINUTE)
  const patientEmail = `${randomUUID()}@example.test`
  const act = await must(
    gp.acts.create({
      id: randomUUID(),
      type: 'teleconsultation',
      patientId,
      scheduledAt,
      durationMin: 15,
      patientEmail,
    }),
  )
  const actId = act.id
  expect((await clinic.mailTo(patientEmail))[0].text).toContain(act.invitation.link)

  const device = randomUUID()
  await must(
    clinic.stranger.guest.enter({
      code: act.inviteCode.toLowerCase(),
      device,
      firstName: 'Loulou',
      consent: true,
    }),
  )
  const { guest } = clinic.withToken(device)
  const waiting = await join(clinic, guest.ticket())
  await expect
    .poll(async () => (await must(gp.home.get())).items)
    .toMatchObject([{ status: 'scheduled', guestWaiting: true }])

  await join(clinic, gp.calls.ticket({ actId }))
  await must(gp.calls.send({ actId, id: randomUUID(), body: 'Before' }))
  expect(outcome(await guest.messages())).toBe('not_admitted')
  await must(gp.calls.admit({ actId, partyId: waiting.id }))
  await must(guest.send({ id: randomUUID(), body: 'Hello' }))
  expect((await must(guest.messages())).items).toMatchObject([{ body: 'Hello', authorName: 'Loulou' }])

  await must(gp.acts.addMeasurements({ actId, id: randomUUID(), temperature: 37.5 }))
  expect(outcome(await gp.acts.complete({ actId }))).toBe('report_required')
  const closed = await must(gp.acts.complete({ actId, report: 'Well.' }))
  expect(closed).toMatchObject({
    status: 'completed',
    report: 'Well.',
    measurements: [{ temperature: 37.5 }],
  })
  expect(closed.audit).toContainEqual(expect.objectContaining({ action: 'joined', actorId: 'guest' }))
  await expect.poll(() => waiting.frames.at(-1)).toEqual({ type: 'ended', because: 'act_closed' })
})
