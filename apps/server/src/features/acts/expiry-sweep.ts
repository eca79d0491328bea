import { AWAITING_ANSWER, GRACE_MS } from '@telemed/domain/acts/act'
import { expireAct } from '@telemed/domain/acts/expire-act'
import { after, SECOND } from '@telemed/domain/time'
import { sql } from 'kysely'
import type { Sweep } from '#core/sweeps'
import { type Tx, transact } from '#core/transaction'
import { isOneOf } from '#platform/database/sql'
import { applyDecision } from './apply-decision'

const BATCH = 50

export const expirySweep: Sweep = {
  name: 'expiry',
  everyMs: 5 * SECOND,
  async run(services) {
    while ((await transact(services, { me: null }, expireSome)) === BATCH);
  },
}

async function expireSome(tx: Tx): Promise<number> {
  const overdue = await tx.db
    .selectFrom('acts')
    .selectAll()
    .where(
      sql<boolean>`((${isOneOf('status', AWAITING_ANSWER)} and due_at <= ${tx.now}) or
        (status = 'scheduled' and due_at <= ${after(tx.now, -GRACE_MS)}))`,
    )
    .orderBy('dueAt')
    .limit(BATCH)
    .forNoKeyUpdate()
    .skipLocked()
    .execute()
  for (const act of overdue) await applyDecision(tx, act, expireAct(act, tx.now))
  return overdue.length
}
