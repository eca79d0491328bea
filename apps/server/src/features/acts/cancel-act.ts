import { acts } from '@telemed/contract/acts'
import { cancelAct } from '@telemed/domain/acts/cancel-act'
import { type LockedAct, lockAct } from '#core/access/acts'
import { command } from '#core/route'
import type { Tx } from '#core/transaction'
import { applyDecision } from './apply-decision'
import { loadInvitation } from './consultations/invitation'
import { mailPatient } from './consultations/patient-mail'
import { presentAct } from './present-act'

export async function cancelLocked(tx: Tx, { act, actor }: LockedAct, reason: string | null): Promise<void> {
  await applyDecision(tx, act, cancelAct(act, actor, reason, tx.now))
  if (act.status === 'scheduled') await mailPatient(tx, act, await loadInvitation(tx, act.id), 'cancelled')
}

export const cancel = command(acts.cancel, async (tx, { actId, reason = null }) => {
  await cancelLocked(tx, await lockAct(tx, actId), reason)
  return presentAct(tx, actId)
})
