import { AWAITING_ANSWER } from '@telemed/domain/acts/act'
import { expireExpertise } from '@telemed/domain/acts/expire-expertise'
import { SECOND } from '@telemed/domain/time'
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
    .where(isOneOf('status', AWAITING_ANSWER))
    .where('dueAt', '<=', tx.now)
    .orderBy('dueAt')
    .limit(BATCH)
    .forNoKeyUpdate()
    .skipLocked()
    .execute()
  for (const act of overdue) await applyDecision(tx, act, expireExpertise(act, tx.now))
  return overdue.length
}
