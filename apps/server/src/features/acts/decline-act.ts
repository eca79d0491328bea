import { acts } from '@telemed/contract/acts'
import { declineExpertise } from '@telemed/domain/acts/decline-expertise'
import { candidateIds, lockRequest } from '#core/access/acts'
import { type CommandContext, command } from '#core/route'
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
  return (await candidateIds(tx.db, actId)).length
}
