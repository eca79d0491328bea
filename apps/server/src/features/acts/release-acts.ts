import { declineExpertise, EXPERT_UNAVAILABLE } from '@telemed/domain/acts/decline-expertise'
import { type RawBuilder, sql } from 'kysely'
import { awaitsAnswer, awaitsStart } from '#core/access/acts'
import { UNANSWERABLE_SWEEP } from '#core/sweeps'
import type { Reader, Tx } from '#core/transaction'
import { applyDecision } from './apply-decision'
import { cancelLocked } from './cancel-act'
import { declineAsNurse } from './consultations/nurse'

/** The acts that cannot go on without this professional, by their role. Each condition follows an index. */
export function waitsFor(
  id: string | RawBuilder<unknown>,
  reader: Pick<Reader, 'now'>,
): Record<'asExpert' | 'asRequester' | 'asNurse', RawBuilder<boolean>> {
  return {
    asExpert: sql`(acts.expert_id = ${id} and ${awaitsAnswer(reader)})`,
    asRequester: sql`(acts.requester_id = ${id} and ${awaitsStart(reader)})`,
    asNurse: sql`(acts.nurse_id = ${id} and acts.nurse_status <> 'declined' and ${awaitsStart(reader)})`,
  }
}

/** Declines, cancels or withdraws for a suspended professional, so that nobody waits for them in vain. */
export async function releaseActsOf(tx: Tx, id: string): Promise<void> {
  tx.nudge(UNANSWERABLE_SWEEP)
  const waiting = await tx.db
    .selectFrom('acts')
    .selectAll()
    .where((eb) => eb.or(Object.values(waitsFor(id, tx))))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute()

  const byItself = { ...tx, me: null }
  for (const act of waiting) {
    if (act.type === 'expertise') {
      const decision = declineExpertise(act, { id, role: 'expert' }, EXPERT_UNAVAILABLE, tx.now)
      await applyDecision(byItself, act, decision)
    } else if (act.requesterId === id) {
      await cancelLocked(byItself, { act, actor: { id, role: 'requester' } }, null)
    } else {
      await declineAsNurse(byItself, { act, actor: { id, role: 'nurse' } }, EXPERT_UNAVAILABLE)
    }
  }
}
