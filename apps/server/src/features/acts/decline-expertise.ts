import { acts } from '@telemed/contract/acts'
import { declineExpertise, EXPERT_UNAVAILABLE } from '@telemed/domain/acts/decline-expertise'
import { awaitsAnswer, lockAct } from '#core/access/acts'
import { command } from '#core/route'
import type { Tx } from '#core/transaction'
import { applyDecision } from './apply-decision'
import { presentAct } from './present-act'

export const decline = command(acts.decline, async (tx, { actId, reason }) => {
  const { act, actor } = await lockAct(tx, actId)
  await applyDecision(tx, act, declineExpertise(act, actor, reason, tx.now))
  return presentAct(tx, actId)
})

/** Declines every request that waits for a suspended expert, so that no requester waits in vain. */
export async function declineAllFor(tx: Tx, expertId: string): Promise<void> {
  const waiting = await tx.db
    .selectFrom('acts')
    .selectAll()
    .where('expertId', '=', expertId)
    .where(awaitsAnswer(tx))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute()
  for (const act of waiting) {
    const decision = declineExpertise(act, { id: expertId, role: 'expert' }, EXPERT_UNAVAILABLE, tx.now)
    await applyDecision({ ...tx, me: null }, act, decision)
  }
}
