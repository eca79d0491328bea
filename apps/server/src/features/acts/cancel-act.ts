import { acts } from '@telemed/contract/acts'
import { cancelAct } from '@telemed/domain/acts/cancel-act'
import { lockAct } from '#core/access/acts'
import { command } from '#core/route'
import { applyDecision } from './apply-decision'
import { loadInvitation } from './consultations/invitation'
import { mailPatient } from './consultations/patient-mail'
import { presentAct } from './present-act'

export const cancel = command(acts.cancel, async (tx, { actId, reason = null }) => {
  const { act, actor } = await lockAct(tx, actId)
  await applyDecision(tx, act, cancelAct(act, actor, reason, tx.now))
  if (act.status === 'scheduled') await mailPatient(tx, act, await loadInvitation(tx, actId), 'cancelled')
  return presentAct(tx, actId)
})
