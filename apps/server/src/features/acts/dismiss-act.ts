import { acts } from '@telemed/contract/acts'
import { whyNotDismiss } from '@telemed/domain/acts/dismiss-act'
import { lockAct } from '#core/access/acts'
import { refuseIf } from '#core/refusal'
import { command } from '#core/route'
import { hint } from '#core/transaction'
import { presentAct } from './present-act'

export const dismiss = command(acts.dismiss, async (tx, { actId }) => {
  const { act, actor } = await lockAct(tx, actId)
  refuseIf(whyNotDismiss(act, actor, tx.now))

  await tx.db.updateTable('acts').set({ dismissed: true }).where('id', '=', actId).execute()
  hint(tx, [tx.me], { kind: 'act', id: actId })
  return presentAct(tx, actId)
})
