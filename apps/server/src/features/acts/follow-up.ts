import { acts } from '@telemed/contract/acts'
import { announceFollowUp, earliestToday, finishFollowUp } from '@telemed/domain/acts/follow-up'
import { MINUTE } from '@telemed/domain/time'
import { lockAct } from '#core/access/acts'
import { command } from '#core/route'
import { isOneOf } from '#platform/database/sql'
import { applyDecision } from './apply-decision'
import { presentAct } from './present-act'
import { actSweep } from './sweeps/act-sweep'

export const finish = command(acts.finishFollowUp, async (tx, { actId }) => {
  const { act, actor } = await lockAct(tx, actId)
  await applyDecision(tx, act, finishFollowUp(act, actor))
  return presentAct(tx, actId)
})

export const followUpSweep = actSweep({
  name: 'follow-ups',
  everyMs: MINUTE,
  find: (all, now) =>
    all.where(isOneOf('followUp', ['planned'])).where('followUpOn', '<=', earliestToday(now)),
  settle: (tx, act) => applyDecision(tx, act, announceFollowUp(act, tx.now)),
})
