import type { Instant } from '@telemed/domain/time'
import type { ActRow } from '#core/access/acts'
import type { Sweep } from '#core/sweeps'
import { type Tx, transact } from '#core/transaction'
import type { Acts } from '../present-summary'

const BATCH = 50

interface ActSweep extends Omit<Sweep, 'run'> {
  find(acts: Acts, now: Instant): Acts
  /** Must change the act so that `find` no longer finds it. */
  settle(tx: Tx, act: ActRow): Promise<void>
}

/** Each act is settled once, however many servers sweep: one takes its lock, and the others pass it by. */
export function actSweep({ find, settle, ...sweep }: ActSweep): Sweep {
  async function settleSome(tx: Tx): Promise<number> {
    const due = await find(tx.db.selectFrom('acts'), tx.now)
      .selectAll()
      .limit(BATCH)
      .forNoKeyUpdate()
      .skipLocked()
      .execute()
    for (const act of due) await settle(tx, act)
    return due.length
  }
  return {
    ...sweep,
    async run(services) {
      while ((await transact(services, { me: null }, settleSome)) === BATCH);
    },
  }
}
