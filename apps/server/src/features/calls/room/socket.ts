import type { WebSocket } from '@fastify/websocket'
import { id as uuid } from '@telemed/contract/fields'
import { ROOM_SILENCE_LIMIT_MS, type RoomEnding, type Signal } from '@telemed/contract/room'
import { CLOSE_CODES } from '@telemed/contract/socket'
import { joinCall } from '@telemed/domain/consultations/join'
import { audit } from '@telemed/domain/decision'
import { lockAct } from '#core/access/acts'
import { GUEST_ID } from '#core/access/guests'
import { openLink, type RawFrame } from '#core/realtime/link'
import { Refused } from '#core/refusal'
import type { Services } from '#core/services'
import { liveSessions } from '#core/sessions'
import { ROOMS_SWEEP } from '#core/sweeps'
import { transact } from '#core/transaction'
import { announceAct, applyDecision } from '#features/acts/apply-decision'
import { lockOwnVisit } from '../guest-visit'
import { redeemTicket } from '../tickets'
import { type Holder, type Line, type Seat, seatsOf, takeSeat, vacate, whyNoSeat } from './seats'

/** The first frame presents a ticket. From then on the socket passes signals between the parties of that room. */
export function serveRoomSocket(services: Services, socket: WebSocket): void {
  let joined: { actId: string; seat: Seat } | 'joining' | null = null
  const unjoined = setTimeout(() => socket.terminate(), ROOM_SILENCE_LIMIT_MS)

  const link = openLink(socket, services.clock, (frame) => {
    if (joined === null) void join(frame)
    else if (joined !== 'joining') onFrame(services, joined.actId, joined.seat, frame)
  })
  const line: Line = { send: (frame) => link.send(JSON.stringify(frame)), close: () => socket.close() }

  function turnAway(because: RoomEnding): void {
    line.send({ type: 'ended', because })
    line.close()
  }

  async function join({ type, roomName: actId, token, partyId }: RawFrame): Promise<void> {
    joined = 'joining'
    if (type !== 'join' || typeof actId !== 'string' || typeof token !== 'string') return turnAway('invalid')
    if (typeof partyId !== 'string' || !uuid.isValidSync(partyId, { strict: true }))
      return turnAway('invalid')
    const holder = redeemTicket(services, actId, token)
    if (!holder) return turnAway('link_expired')

    const entry =
      whyNoSeat(services, actId, partyId, holder) ?? (await recordJoin(services, actId, partyId, holder))
    if (typeof entry === 'string') return turnAway(entry)
    // Someone else may have taken the last place meanwhile.
    const because = whyNoSeat(services, actId, partyId, holder)
    if (because) return turnAway(because)
    if (socket.readyState !== socket.OPEN) return

    clearTimeout(unjoined)
    const seat = takeSeat(services, actId, { id: partyId, holder, line, admitted: entry.admitted })
    joined = { actId, seat }
    const { session } = holder
    const close = (code: number): void =>
      void (code === CLOSE_CODES.revoked && vacate(services, actId, seat, 'signed_out'))
    // In the hub only so that a sign-out or a suspension ends the call at once.
    if (session) socket.on('close', services.hub.add({ session, send() {}, close }))
  }

  socket.on('close', () => {
    clearTimeout(unjoined)
    if (joined === null || joined === 'joining') return
    joined.seat.line = null
    services.nudge(ROOMS_SWEEP)
  })
}

function onFrame(services: Services, actId: string, seat: Seat, { type, to, signal }: RawFrame): void {
  seat.heardAt = Date.now()
  if (type === 'leave') vacate(services, actId, seat, null)
  if (type !== 'signal' || !isSignal(signal)) return
  seatsOf(services, actId)
    .find(({ id }) => id === to)
    ?.line?.send({ type: 'signal', from: seat.id, signal })
}

/** Its content is for the other party to judge. Only its depth is checked, since it is written out again here. */
function isSignal(signal: unknown): signal is Signal {
  const isFlat = (value: unknown, levels: number): boolean =>
    typeof value !== 'object' ||
    value === null ||
    (levels > 0 && Object.values(value).every((part) => isFlat(part, levels - 1)))
  return typeof signal === 'object' && signal !== null && isFlat(signal, 2)
}

/** A professional who enters the call has joined; a guest, only once admitted. A reconnection is no new join. */
async function recordJoin(
  services: Services,
  actId: string,
  partyId: string,
  { session, key }: Holder,
): Promise<RoomEnding | Pick<Seat, 'admitted'>> {
  const kept = seatsOf(services, actId).find(({ id }) => id === partyId)
  if (kept) return kept
  try {
    return await transact(services, { me: session?.accountId ?? GUEST_ID }, async (tx) => {
      if (session) {
        // The ticket may be older than a sign-out or a suspension.
        if ((await liveSessions(tx, [session.id], services.config)).length === 0)
          throw new Refused('signed_out')
        const { act, actor } = await lockAct(tx, actId)
        await applyDecision(tx, act, joinCall(act, actor, tx.now))
        return { admitted: true }
      }
      const { act, invitation } = await lockOwnVisit({ ...tx, guest: { actId, deviceHash: key } })
      const admitted = invitation.admittedAfterSeq !== null
      if (admitted) await announceAct(tx, act, [audit('joined')])
      return { admitted }
    })
  } catch (err) {
    if (err instanceof Refused) return err.body.code
    services.log.error({ err }, 'Could not record that someone joined a call')
    return 'server_error'
  }
}
