import { acts } from '@telemed/contract/acts'
import { statusAt } from '@telemed/domain/acts/act'
import { cancelAct } from '@telemed/domain/acts/cancel-act'
import { type LockedAct, lockAct } from '#core/access/acts'
import { command } from '#core/route'
import type { Tx } from '#core/transaction'
import { isOneOf } from '#platform/database/sql'
import { applyDecision } from './apply-decision'
import { loadInvitation } from './consultations/invitation'
import { mailPatient } from './consultations/patient-mail'
import { presentAct } from './present-act'

async function cancelLocked(tx: Tx, { act, actor }: LockedAct, reason: string | null): Promise<void> {
  await applyDecision(tx, act, cancelAct(act, actor, reason, tx.now))
  if (act.status === 'scheduled') await mailPatient(tx, act, await loadInvitation(tx, act.id), 'cancelled')
}

export const cancel = command(acts.cancel, async (tx, { actId, reason = null }) => {
  await cancelLocked(tx, await lockAct(tx, actId), reason)
  return presentAct(tx, actId)
})

/** Cancels what a suspended professional had scheduled, so that no patient or nurse waits in vain. */
export async function cancelScheduledBy(tx: Tx, requesterId: string): Promise<void> {
  const scheduled = await tx.db
    .selectFrom('acts')
    .selectAll()
    .where('requesterId', '=', requesterId)
    .where(isOneOf('status', ['scheduled']))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute()
  for (const act of scheduled.filter((one) => statusAt(one, tx.now) === 'scheduled')) {
    await cancelLocked({ ...tx, me: null }, { act, actor: { id: requesterId, role: 'requester' } }, null)
  }
}
