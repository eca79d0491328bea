import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { ROOM_SOCKET_PATH } from '@telemed/contract/room'
import { after, MINUTE } from '@telemed/domain/time'
import { WebSocket } from 'ws'
import type { Clinic, Member } from '../clinic'

/** A consultation that starts in `inMinutes`, assisted if `nurse` is given. */
export async function consultation(
  clinic: Clinic,
  {
    from,
    nurse,
    inMinutes = 5,
    ...fields
  }: { from: Member; nurse?: Member; inMinutes?: number; [field: string]: unknown },
) {
  const patientId = (fields.patientId as string) ?? (await clinic.patient(from)).id
  const type = nurse ? 'assisted' : 'teleconsultation'
  const scheduledAt = after(clinic.clock.now(), inMinutes * MINUTE)
  const act = await must(
    from.acts.create({
      id: randomUUID(),
      type,
      patientId,
      scheduledAt,
      durationMin: 15,
      nurseId: nurse?.id,
      ...fields,
    }),
  )
  return { act, actId: act.id, patientId, code: act.inviteCode }
}

/** A patient's device, not yet bound to a code. */
export function guestDevice(clinic: Clinic, firstName = 'Loulou') {
  const token = randomUUID()
  const client = clinic.withToken(token)
  return {
    ...client,
    token,
    enter: (code: string) => client.guest.enter({ code, device: token, firstName, consent: true }),
  }
}

/** Presents a ticket on the room's socket, and waits for the first answer. There is no media. */
export async function joinRoom(clinic: Clinic, ticket, partyId: string = randomUUID()) {
  const { roomName, token } = await must(Promise.resolve(ticket))
  const socket = new WebSocket(clinic.url.replace('http', 'ws') + ROOM_SOCKET_PATH)
  const frames = []
  const send = (frame) => socket.send(JSON.stringify(frame))
  socket.on('open', () => send({ type: 'join', roomName, token, partyId }))
  await new Promise((resolve, reject) => {
    socket.on('error', reject)
    socket.on('message', (data) => {
      const frame = JSON.parse(String(data))
      if (frame.type === 'beat') send(frame)
      else resolve(frames.push(frame))
    })
  })
  const last = (type) => frames.findLast((frame) => frame.type === type)
  return {
    id: partyId,
    socket,
    frames,
    send,
    parties: () => last('room')?.room.parties,
    room: () => last('room')?.room,
    ending: () => last('ended')?.because,
  }
}

/** The professional is in the call, and has admitted the guest. */
export async function inCall(
  clinic: Clinic,
  professional: Member,
  { actId, code },
  patient = guestDevice(clinic),
) {
  await must(patient.enter(code))
  const guestSeat = await joinRoom(clinic, patient.guest.ticket())
  const seat = await joinRoom(clinic, professional.calls.ticket({ actId }))
  await must(professional.calls.admit({ actId, partyId: guestSeat.id }))
  return { patient, guestSeat, seat }
}
