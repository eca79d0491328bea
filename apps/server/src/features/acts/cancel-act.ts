import { acts } from '@telemed/contract/acts'
import { cancelExpertise } from '@telemed/domain/acts/cancel-expertise'
import { lockAct } from '#core/access/acts'
import { command } from '#core/route'
import { applyDecision } from './apply-decision'
import { presentAct } from './present-act'

export const cancel = command(acts.cancel, async (tx, { actId, reason = null }) => {
  const { act, actor } = await lockAct(tx, actId)
  await applyDecision(tx, act, cancelExpertise(act, actor, reason, tx.now))
  return presentAct(tx, actId)
})
