/**
 * Who is in which call, in the database, so that any server can take any party. Silence is measured by the
 * database's own clock: all servers agree on it, and moving the demo's must not drop a call.
 */
import { MAX_PARTIES, type RoomEnding, SEAT_KEPT_MS } from '@telemed/contract/room'
import { type RawBuilder, type Selectable, sql } from 'kysely'
import { GUEST_ID } from '#core/access/guests'
import { recordAudit } from '#core/audit'
import type { Services } from '#core/services'
import { ROOMS_SWEEP } from '#core/sweeps'
import { type Tx, transact } from '#core/transaction'
import type { Database } from '#platform/database/database'
import { isAmong } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'
import type { Holder } from '#platform/database/tables/consultations'

export type Seat = Omit<Selectable<Tables['callSeats']>, 'heardAt'> & { silentMs: number }
type Ending = NonNullable<Seat['ended']>

export const SILENT_MS: RawBuilder<number> = sql`(extract(epoch from now() - heard_at) * 1000)::float8`

/** In the order of arrival, with those who have gone. */
export function readSeats(db: Database, actIds: string[]): Promise<Seat[]> {
  return db
    .selectFrom('callSeats')
    .select(['actId', 'partyId', 'seq', 'holder', 'admitted', 'lineId', 'ended', SILENT_MS.as('silentMs')])
    .where(isAmong('actId', actIds))
    .orderBy('seq')
    .execute()
}

export async function seatsOf(db: Database, actId: string): Promise<Seat[]> {
  return (await readSeats(db, [actId])).filter(({ ended, silentMs }) => !ended && silentMs <= SEAT_KEPT_MS)
}

export function isProfessional({ holder }: Pick<Seat, 'holder'>): boolean {
  return holder.accountId !== null
}

export function whyNoSeat(seats: Seat[], partyId: string, holder: Holder): RoomEnding | null {
  const present = seats.filter(({ ended }) => !ended)
  const others = present.filter((seat) => seat.holder.key !== holder.key)
  // The others have hung up on a party that was announced as gone.
  if (present.length > 0 && seats.some((seat) => seat.ended && seat.partyId === partyId)) return 'lost'
  if (others.some((seat) => seat.partyId === partyId)) return 'id_conflict'
  return isProfessional({ holder }) && others.filter(isProfessional).length >= MAX_PARTIES - 1
    ? 'room_full'
    : null
}

/** Under the act's lock. A party that comes back keeps its place, on a new line. */
export async function takeSeat(
  tx: Tx,
  seat: Pick<Seat, 'actId' | 'partyId' | 'holder' | 'admitted' | 'lineId'>,
): Promise<void> {
  const { admitted, lineId, holder } = seat
  await tx.db
    .insertInto('callSeats')
    .values(seat)
    .onConflict((conflict) =>
      conflict
        .columns(['actId', 'partyId'])
        .doUpdateSet({ holder, admitted, lineId, ended: null, heardAt: sql`now()` }),
    )
    .execute()
}

/** Takes a party out, once. The others are then told to hang up on them: media does not pass through the server. */
export async function endSeat(
  tx: Tx,
  { actId, partyId }: Pick<Seat, 'actId' | 'partyId'>,
  because: Ending,
): Promise<void> {
  const seat = await tx.db
    .updateTable('callSeats')
    .set({ ended: because, heardAt: sql`now()` })
    .where('actId', '=', actId)
    .where('partyId', '=', partyId)
    .where('ended', 'is', null)
    .returning(['holder', 'admitted'])
    .executeTakeFirst()
  if (seat) tx.nudge(ROOMS_SWEEP)
  if (seat?.admitted)
    await recordAudit({ ...tx, me: seat.holder.accountId ?? GUEST_ID }, [{ action: 'left', actId }])
}

export function vacate(
  services: Services,
  seat: Pick<Seat, 'actId' | 'partyId'>,
  because: Ending,
): Promise<void> {
  return transact(services, { me: null }, (tx) => endSeat(tx, seat, because))
}
