import { acts } from '@telemed/contract/acts'
import { chooseNurse, replyAsNurse } from '@telemed/domain/consultations/nurse'
import { isProgress } from '@telemed/domain/decision'
import { type LockedAct, lockAct } from '#core/access/acts'
import { checkVerified } from '#core/people'
import { command } from '#core/route'
import type { Tx } from '#core/transaction'
import { applyDecision } from '../apply-decision'
import { presentAct } from '../present-act'

export const replaceNurse = command(acts.chooseNurse, async (tx, { actId, nurseId }) => {
  const { act, actor } = await lockAct(tx, actId)
  const decision = chooseNurse(act, actor, nurseId, tx.now)
  if (isProgress(decision)) await checkVerified(tx.db, [nurseId])
  await applyDecision(tx, act, decision)
  return presentAct(tx, actId)
})

export async function declineAsNurse(tx: Tx, { act, actor }: LockedAct, reason: string): Promise<void> {
  const decision = replyAsNurse(act, actor, 'declined', tx.now)
  await applyDecision(tx, act, decision)
  if (!isProgress(decision)) return

  const said = { reason, declinedAt: tx.now }
  await tx.db
    .insertInto('actDeclines')
    .values({ actId: act.id, professionalId: actor.id, ...said })
    .onConflict((conflict) => conflict.columns(['actId', 'professionalId']).doUpdateSet(said))
    .execute()
}
