import { acts } from '@telemed/contract/acts'
import { answerExpertise } from '@telemed/domain/acts/answer-expertise'
import { lockAct } from '#core/access/acts'
import { command } from '#core/route'
import { applyDecision } from './apply-decision'
import { presentAct } from './present-act'

export const answer = command(
  acts.answer,
  async (tx, { actId, report, conclusion = null, followUpOn = null }) => {
    const { act, actor } = await lockAct(tx, actId)
    await applyDecision(tx, act, answerExpertise(act, actor, report, tx.now, { conclusion, followUpOn }))
    return presentAct(tx, actId)
  },
)
