import { MAX_PARTIES, type Party, type RoomEnding, type RoomServerFrame } from '@telemed/contract/room'
import { GUEST_ID } from '#core/access/guests'
import { recordAudit } from '#core/audit'
import { perServer, type Services } from '#core/services'
import type { Session } from '#core/sessions'
import { ROOMS_SWEEP } from '#core/sweeps'
import { transact } from '#core/transaction'

/** One person on one device. */
export interface Holder extends Pick<Party, 'role' | 'name'> {
  /** A professional's session id, or the hash of a guest's device. */
  key: string
  session: Session | null
}

export interface Line {
  send(frame: RoomServerFrame): void
  close(): void
}

export interface Seat {
  id: string
  holder: Holder
  /** Null while its socket is down. */
  line: Line | null
  /** By the machine's own clock: moving the demo's must not drop a call. */
  heardAt: number
  admitted: boolean
  /** The last room frame that it was sent. */
  told: string
}

interface LiveRoom {
  seats: Map<string, Seat>
  /** Parties who were announced as gone, and whom the others have therefore hung up on. */
  gone: Set<string>
}

/** Who is in which call lives in this process. What must last (admission, status, the trail) is in the database. */
export const liveRooms = perServer(() => new Map<string, LiveRoom>())

export function seatsOf(services: Services, actId: string): Seat[] {
  return [...(liveRooms(services).get(actId)?.seats.values() ?? [])]
}

export function whyNoSeat(
  services: Services,
  actId: string,
  partyId: string,
  holder: Holder,
): RoomEnding | null {
  const others = seatsOf(services, actId).filter((seat) => seat.holder.key !== holder.key)
  if (liveRooms(services).get(actId)?.gone.has(partyId)) return 'lost'
  if (others.some(({ id }) => id === partyId)) return 'id_conflict'
  return holder.session && others.filter((seat) => seat.holder.session).length >= MAX_PARTIES - 1
    ? 'room_full'
    : null
}

export function takeSeat(
  services: Services,
  actId: string,
  { id: partyId, holder, admitted, line }: Pick<Seat, 'id' | 'holder' | 'admitted'> & { line: Line },
): Seat {
  const room = liveRooms(services).get(actId) ?? { seats: new Map(), gone: new Set() }
  liveRooms(services).set(actId, room)
  for (const seat of seatsOf(services, actId)) {
    if (seat.id === partyId) seat.line?.close()
    else if (seat.holder.key === holder.key) vacate(services, actId, seat, 'replaced')
  }

  // Whoever was put out while this party's socket was down must not go on hearing them.
  if (room.seats.has(partyId)) for (const id of room.gone) line.send({ type: 'left', partyId: id })
  const seat: Seat = { id: partyId, holder, line, heardAt: Date.now(), admitted, told: '' }
  room.seats.set(partyId, seat)
  services.nudge(ROOMS_SWEEP)
  return seat
}

/** Takes a party out, and has the others hang up on them: media does not pass through the server. */
export function vacate(services: Services, actId: string, seat: Seat, because: RoomEnding | null): void {
  const room = liveRooms(services).get(actId)
  if (room?.seats.get(seat.id) !== seat) return
  room.seats.delete(seat.id)
  room.gone.add(seat.id)
  if (because) seat.line?.send({ type: 'ended', because })
  seat.line?.close()
  for (const other of room.seats.values()) other.line?.send({ type: 'left', partyId: seat.id })

  services.nudge(ROOMS_SWEEP)
  if (!seat.admitted) return
  transact(services, { me: seat.holder.session?.accountId ?? GUEST_ID }, (tx) =>
    recordAudit(tx, [{ action: 'left', actId }]),
  ).catch((err) => services.log.error({ err }, 'Could not record that someone left a call'))
}
