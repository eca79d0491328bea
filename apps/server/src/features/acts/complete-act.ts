import { acts } from '@telemed/contract/acts'
import { completeExpertise } from '@telemed/domain/acts/complete-expertise'
import { completeConsultation } from '@telemed/domain/consultations/complete'
import { lockAct } from '#core/access/acts'
import { command } from '#core/route'
import { applyDecision } from './apply-decision'
import { presentAct } from './present-act'

export const complete = command(acts.complete, async (tx, { actId, report = null }) => {
  const { act, actor } = await lockAct(tx, actId)
  await applyDecision(
    tx,
    act,
    act.type === 'expertise'
      ? completeExpertise(act, actor, tx.now)
      : completeConsultation(act, actor, report, tx.now),
  )
  return presentAct(tx, actId)
})
