import { ROOM_BEAT_MS, ROOM_SILENCE_LIMIT_MS, type RoomEnding, SEAT_KEPT_MS } from '@telemed/contract/room'
import { SHARED_IDLE_MS } from '@telemed/domain/accounts/session'
import { whyClosed } from '@telemed/domain/acts/act'
import { after, type Instant, MINUTE } from '@telemed/domain/time'
import { sql } from 'kysely'
import type { ActRow } from '#core/access/acts'
import { perServer, type Services } from '#core/services'
import { liveSessions } from '#core/sessions'
import { ROOMS_SWEEP, type Sweep } from '#core/sweeps'
import { hint, transact } from '#core/transaction'
import type { InvitationRow } from '#features/acts/consultations/invitation'
import { isAmong } from '#platform/database/sql'
import { isAway, type Line, linesOf, localLines, tell } from './lines'
import { isProfessional, readSeats, type Seat, vacate } from './seats'

type Facts = ActRow & InvitationRow & { lastMessageSeq: number }

/** Since when this server has reached the database without a break. */
const watch = perServer(() => ({ since: Date.now(), lastAt: Date.now() }))

/**
 * Brings the rooms that have a party on this server into line with the database, and tells those parties what
 * changed. Every change to an act or a seat nudges it on every server, so closing, admitting and reissuing need no
 * events of their own.
 */
export const roomsSweep: Sweep = {
  name: ROOMS_SWEEP,
  everyMs: ROOM_BEAT_MS,
  runsEverywhere: true,
  async run(services) {
    const rooms = localLines(services)
    const actIds = [...rooms.keys()]
    // Only lines that were there before the reading are judged by it.
    const lines = new Map(actIds.map((actId) => [actId, linesOf(services, actId)]))
    if (actIds.length > 0) {
      await recordLines(services, [...lines.values()].flat())
      await settleRooms(services, lines)
    } else if (Date.now() - watch(services).lastAt < ROOM_BEAT_MS / 2) return
    // A server with no call must notice an outage too, or it would then give up the seats of the others' parties.
    else await sql`select 1`.execute(services.db)
    watchedMs(services)
    for (const actId of actIds) if (rooms.get(actId)?.size === 0) rooms.delete(actId)
  },
}

/** While no server could listen, nobody's silence counts. */
function watchedMs(services: Services): number {
  const [state, now] = [watch(services), Date.now()]
  if (now - state.lastAt > ROOM_SILENCE_LIMIT_MS) state.since = now
  state.lastAt = now
  return now - state.since
}

/** Writes down when each party was last heard, and whose socket has closed. */
async function recordLines(services: Services, lines: Line[]): Promise<void> {
  const closed = lines.filter(({ isOpen }) => !isOpen)
  const heard = lines.map(({ id, actId, isOpen, heardAt }) => ({
    id,
    actId,
    isOpen,
    ms: Date.now() - heardAt,
  }))
  for (const line of closed) if (line.hasLeft) await vacate(services, line, 'left')

  const heardAt = sql`now() - line.ms * interval '1 millisecond'`
  await sql`update call_seats set heard_at = ${heardAt}, line_id = case when line."isOpen" then line.id end
    from json_to_recordset(${JSON.stringify(heard)}) as line(id uuid, "actId" uuid, "isOpen" boolean, ms integer)
    where act_id = line."actId" and line_id = line.id and ended is null
      and (not line."isOpen" or heard_at < ${heardAt} - interval '1 second')`.execute(services.db)

  for (const line of closed) localLines(services).get(line.actId)?.delete(line)
  if (closed.length > 0) services.nudge(ROOMS_SWEEP)
}

async function settleRooms(services: Services, lines: Map<string, Line[]>): Promise<void> {
  const actIds = [...lines.keys()]
  // The seats first, so that each is judged by facts at least as new as itself.
  const everySeat = await readSeats(services.db, actIds)
  const [facts, standing] = await Promise.all([
    readFacts(services, actIds),
    prolongSessions(services, everySeat),
  ])
  const watched = watchedMs(services)
  const rooms = new Map<string, Seat[]>(actIds.map((actId) => [actId, []]))
  for (const seat of everySeat) rooms.get(seat.actId)?.push(seat)

  for (const act of facts) {
    const seats = rooms.get(act.id) ?? []
    for (const seat of seats.filter(({ ended }) => !ended)) {
      const isLost = Math.min(watched, seat.silentMs) > SEAT_KEPT_MS
      seat.ended = whyEnded(seat, act, standing, services.clock.now()) ?? (isLost ? 'lost' : null)
      if (seat.ended) await vacate(services, seat, seat.ended)
    }
    // Whoever has not been heard since an outage keeps their seat, and is shown to nobody until they are back.
    const known = seats.filter((seat) => seat.ended || !isAway(seat) || seat.silentMs <= watched)
    for (const line of lines.get(act.id) ?? []) if (line.isOpen) tell(line, known, act.lastMessageSeq)
  }
  for (const act of facts) await noteWaiting(services, act, rooms.get(act.id) ?? [])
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
  const ids = seats.filter((seat) => !seat.ended && isProfessional(seat)).map(({ holder }) => holder.key)
  const live = await liveSessions({ db, now }, ids, config)

  const expiresAt = after(now, SHARED_IDLE_MS)
  const ending = live.filter((session) => session.expiresAt < after(expiresAt, -MINUTE)).map(({ id }) => id)
  if (ending.length > 0)
    await db.updateTable('sessions').set({ expiresAt }).where(isAmong('id', ending)).execute()
  return new Set(live.map(({ id }) => id))
}

function whyEnded(seat: Seat, act: Facts, standing: Set<string>, now: Instant): RoomEnding | null {
  const closed = act.status === 'cancelled' ? 'act_cancelled' : whyClosed(act, now)
  if (closed) return closed
  if (isProfessional(seat)) return standing.has(seat.holder.key) ? null : 'signed_out'
  return seat.holder.key === act.deviceHash ? null : 'code_replaced'
}

/** "Patient is waiting" is written with an end, so that a crash cannot leave it standing. */
async function noteWaiting(services: Services, act: Facts, everySeat: Seat[]): Promise<void> {
  const seats = everySeat.filter(({ ended }) => !ended)
  const isAttended = seats.some(isProfessional)
  const isWaiting = seats.some(
    (seat) => !isProfessional(seat) && !isAway(seat) && !(seat.admitted && isAttended),
  )
  const now = services.clock.now()
  const wasWaiting = act.waitingUntil !== null && act.waitingUntil > now
  const needsRenewal = isWaiting && (act.waitingUntil ?? now) < after(now, MINUTE / 2)
  if (isWaiting === wasWaiting && !needsRenewal) return

  await transact(services, { me: null }, async (tx) => {
    await tx.db
      .updateTable('invitations')
      .set({ waitingUntil: isWaiting ? after(now, MINUTE) : null })
      .where('actId', '=', act.id)
      .execute()
    if (isWaiting !== wasWaiting) hint(tx, [act.requesterId, act.nurseId], { kind: 'act', id: act.id })
  })
}
