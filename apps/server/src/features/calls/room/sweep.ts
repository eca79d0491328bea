import {
  type Party,
  ROOM_BEAT_MS,
  ROOM_SILENCE_LIMIT_MS,
  type RoomEnding,
  SEAT_KEPT_MS,
} from '@telemed/contract/room'
import { SHARED_IDLE_MS } from '@telemed/domain/accounts/session'
import { whyClosed } from '@telemed/domain/acts/act'
import { after, type Instant, MINUTE } from '@telemed/domain/time'
import { sql } from 'kysely'
import type { ActRow } from '#core/access/acts'
import type { Services } from '#core/services'
import { liveSessions } from '#core/sessions'
import { ROOMS_SWEEP, type Sweep } from '#core/sweeps'
import { hint, transact } from '#core/transaction'
import type { InvitationRow } from '#features/acts/consultations/invitation'
import { isAmong } from '#platform/database/sql'
import { liveRooms, type Seat, seatsOf, vacate } from './seats'

type Facts = ActRow & InvitationRow & { lastMessageSeq: number }

/**
 * Brings each live room into line with the database, and tells its parties what changed. Every change to an
 * act nudges it, so closing, admitting and reissuing need no events of their own.
 */
export const roomsSweep: Sweep = {
  name: ROOMS_SWEEP,
  everyMs: ROOM_BEAT_MS,
  async run(services) {
    const actIds = [...liveRooms(services).keys()]
    if (actIds.length === 0) return

    // Only seats taken before the reading are judged by it.
    const seats = new Map(actIds.map((actId) => [actId, seatsOf(services, actId)]))
    const everySeat = [...seats.values()].flat()
    for (const seat of everySeat) beat(seat)
    const [facts, standing] = await Promise.all([
      readFacts(services, actIds),
      prolongSessions(services, everySeat),
    ])

    for (const act of facts) {
      for (const seat of seats.get(act.id) ?? []) {
        const ending = whyEnded(seat, act, standing, services.clock.now())
        if (ending) vacate(services, act.id, seat, ending)
        else if (!seat.holder.session) seat.admitted = act.admittedAfterSeq !== null
      }
      tellParties(seatsOf(services, act.id), act.lastMessageSeq)
    }
    for (const act of facts) await noteWaiting(services, act)
  },
}

function beat(seat: Seat): void {
  const silentMs = Date.now() - seat.heardAt
  if (silentMs > ROOM_SILENCE_LIMIT_MS) {
    seat.line?.close()
    seat.line = null
  } else if (silentMs > ROOM_BEAT_MS / 2) seat.line?.send({ type: 'beat' })
}

function readFacts({ db }: Services, actIds: string[]): Promise<Facts[]> {
  return db
    .selectFrom('acts')
    .innerJoin('invitations', 'invitations.actId', 'acts.id')
    .selectAll()
    .select(
      sql<number>`(select coalesce(max(seq), 0) from call_messages where call_messages.act_id = acts.id)`.as(
        'lastMessageSeq',
      ),
    )
    .where(isAmong('acts.id', actIds))
    .execute()
}

/** Nobody is signed out for idleness during a call. Returns the sessions that still stand. */
async function prolongSessions({ db, clock, config }: Services, seats: Seat[]): Promise<Set<string>> {
  const now = clock.now()
  const ids = seats.flatMap(({ holder }) => holder.session?.id ?? [])
  const live = await liveSessions({ db, now }, ids, config)

  const expiresAt = after(now, SHARED_IDLE_MS)
  const ending = live.filter((session) => session.expiresAt < after(expiresAt, -MINUTE)).map(({ id }) => id)
  if (ending.length > 0)
    await db.updateTable('sessions').set({ expiresAt }).where(isAmong('id', ending)).execute()
  return new Set(live.map(({ id }) => id))
}

function whyEnded(
  { holder, heardAt }: Seat,
  act: Facts,
  standing: Set<string>,
  now: Instant,
): RoomEnding | null {
  const closed = act.status === 'cancelled' ? 'act_cancelled' : whyClosed(act, now)
  if (closed) return closed
  if (Date.now() - heardAt > SEAT_KEPT_MS) return 'lost'
  if (holder.session) return standing.has(holder.key) ? null : 'signed_out'
  return holder.key === act.deviceHash ? null : 'code_replaced'
}

function tellParties(seats: Seat[], lastMessageSeq: number): void {
  const parties = seats.map(
    ({ id, holder: { role, name }, admitted, line }): Party => ({ id, role, name, admitted, away: !line }),
  )
  for (const seat of seats) {
    const room = { parties, lastMessageSeq: seat.admitted ? lastMessageSeq : 0 }
    const told = JSON.stringify(room)
    if (told !== seat.told) seat.line?.send({ type: 'room', room })
    seat.told = told
  }
}

/** "Patient is waiting" is written with an end, so that a crash cannot leave it standing. */
async function noteWaiting(services: Services, act: Facts): Promise<void> {
  const seats = seatsOf(services, act.id)
  const isAttended = seats.some(({ holder }) => holder.session)
  const isWaiting = seats.some(
    ({ holder, line, admitted }) => !holder.session && line && !(admitted && isAttended),
  )
  const now = services.clock.now()
  const wasWaiting = act.waitingUntil !== null && act.waitingUntil > now
  const needsRenewal = isWaiting && (act.waitingUntil ?? now) < after(now, MINUTE / 2)

  if (isWaiting !== wasWaiting || needsRenewal) {
    await transact(services, { me: null }, async (tx) => {
      await tx.db
        .updateTable('invitations')
        .set({ waitingUntil: isWaiting ? after(now, MINUTE) : null })
        .where('actId', '=', act.id)
        .execute()
      if (isWaiting !== wasWaiting) hint(tx, [act.requesterId, act.nurseId], { kind: 'act', id: act.id })
    })
  }
  if (seats.length === 0 && seatsOf(services, act.id).length === 0) liveRooms(services).delete(act.id)
}
