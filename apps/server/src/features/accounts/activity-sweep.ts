import { after, MINUTE } from '@telemed/domain/time'
import { takeSeenSessions } from '#core/sessions'
import type { Sweep } from '#core/sweeps'
import { isAmong } from '#platform/database/sql'

const PRECISION_MS = 5 * MINUTE

/** Each process writes down which sessions it has heard from, so that no request has to. */
export const activitySweep: Sweep = {
  name: 'session-activity',
  everyMs: MINUTE,
  async run(services) {
    const { db, clock, hub } = services
    const ids = [...takeSeenSessions(services), ...hub.connections().map(({ session }) => session.id)]
    if (ids.length === 0) return

    const now = clock.now()
    const stale = db
      .selectFrom('sessions')
      .select('id')
      .where(isAmong('id', ids))
      .where((eb) => eb(eb.fn.coalesce('lastActiveAt', 'createdAt'), '<', after(now, -PRECISION_MS)))
      // Waiting for one row while holding others could deadlock with a sign-out.
      .forNoKeyUpdate()
      .skipLocked()
    await db.updateTable('sessions').set({ lastActiveAt: now }).where('id', 'in', stale).execute()
  },
}
