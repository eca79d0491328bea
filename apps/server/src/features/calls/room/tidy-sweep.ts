import { SEAT_KEPT_MS } from '@telemed/contract/room'
import { MINUTE, SECOND } from '@telemed/domain/time'
import { sql } from 'kysely'
import { ROOMS_SWEEP, type Sweep } from '#core/sweeps'
import { localLines } from './lines'
import { SILENT_MS } from './seats'

/** Takes on the rooms that no server has a socket for, and forgets those that have stood empty. */
export const tidySweep: Sweep = {
  name: 'rooms-left',
  everyMs: 10 * SECOND,
  async run(services) {
    const { db, clock } = services
    await db.deleteFrom('callTickets').where('expiresAt', '<=', clock.now()).execute()
    await sql`delete from call_seats where ended is not null and ${SILENT_MS} > ${MINUTE} and act_id not in
      (select act_id from call_seats where ended is null)`.execute(db)

    const silent = await db
      .selectFrom('callSeats')
      .select('actId')
      .where('ended', 'is', null)
      .where(SILENT_MS, '>', SEAT_KEPT_MS)
      .execute()
    const rooms = localLines(services)
    for (const { actId } of silent) rooms.set(actId, rooms.get(actId) ?? new Set())
    if (silent.length > 0) services.nudge(ROOMS_SWEEP)
  },
}
