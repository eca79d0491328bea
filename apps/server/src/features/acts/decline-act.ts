import { acts } from '@telemed/contract/acts'
import { declineExpertise, EXPERT_UNAVAILABLE } from '@telemed/domain/acts/decline-expertise'
import { awaitsAnswer, lockRequest, membersYetToAnswer } from '#core/access/acts'
import { type CommandContext, command } from '#core/route'
import { UNANSWERABLE_SWEEP } from '#core/sweeps'
import type { Tx } from '#core/transaction'
import { applyDecision } from './apply-decision'
import { declineAsNurse } from './consultations/nurse'
import { presentAct } from './present-act'

export const decline = command(acts.decline, async (tx, { actId, reason }) => {
  const { act, actor, declined } = await lockRequest(tx, actId)
  if (actor.role === 'nurse') {
    await declineAsNurse(tx, { act, actor }, reason)
  } else if (!declined) {
    const othersLeft = actor.role === 'candidate' ? await stepAside(tx, actId, reason) : 0
    await applyDecision(tx, act, declineExpertise(act, actor, reason, tx.now, othersLeft))
  }
  // A member who declines gets nothing of the act back, since it is hidden from them from now on.
  return actor.role === 'candidate' ? null : presentAct(tx, actId)
})

/** Records one member's decline, and says how many others may still accept. */
async function stepAside(tx: CommandContext, actId: string, reason: string): Promise<number> {
  await tx.db
    .insertInto('actDeclines')
    .values({ actId, professionalId: tx.me, reason, declinedAt: tx.now })
    .execute()
  const { left } = await tx.db
    .selectFrom('acts')
    .select(membersYetToAnswer().as('left'))
    .where('id', '=', actId)
    .executeTakeFirstOrThrow()
  return left
}

/** Declines every request that waits for a suspended expert, so that no requester waits in vain. */
export async function declineAllFor(tx: Tx, expertId: string): Promise<void> {
  tx.nudge(UNANSWERABLE_SWEEP)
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
