import { acts } from '@telemed/contract/acts'
import { completeExpertise } from '@telemed/domain/acts/complete-expertise'
import { lockAct } from '#core/access/acts'
import { command } from '#core/route'
import { applyDecision } from './apply-decision'
import { presentAct } from './present-act'

export const complete = command(acts.complete, async (tx, { actId }) => {
  const { act, actor } = await lockAct(tx, actId)
  await applyDecision(tx, act, completeExpertise(act, actor, tx.now))
  return presentAct(tx, actId)
})
