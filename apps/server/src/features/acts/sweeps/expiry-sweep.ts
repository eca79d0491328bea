import { AWAITING_ANSWER, GRACE_MS } from '@telemed/domain/acts/act'
import { expireAct } from '@telemed/domain/acts/expire-act'
import { after, SECOND } from '@telemed/domain/time'
import { sql } from 'kysely'
import { isOneOf } from '#platform/database/sql'
import { applyDecision } from '../apply-decision'
import { actSweep } from './act-sweep'

export const expirySweep = actSweep({
  name: 'expiry',
  everyMs: 5 * SECOND,
  find: (acts, now) =>
    acts
      .where(
        sql<boolean>`((${isOneOf('status', AWAITING_ANSWER)} and due_at <= ${now}) or
          (status = 'scheduled' and due_at <= ${after(now, -GRACE_MS)}))`,
      )
      .orderBy('dueAt'),
  settle: (tx, act) => applyDecision(tx, act, expireAct(act, tx.now)),
})
