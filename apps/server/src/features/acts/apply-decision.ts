import type { Act } from '@telemed/domain/acts/act'
import type { Decision, Effect } from '@telemed/domain/decision'
import type { ActRow } from '#core/access/acts'
import { activeMemberIds } from '#core/access/networks'
import { applyEffects } from '#core/effects'
import { allowed } from '#core/refusal'
import { ROOMS_SWEEP } from '#core/sweeps'
import { hint, type Tx } from '#core/transaction'
import { signReport } from './signature'

/** Saves what a rule decided about a locked act, with its audit rows and notifications. */
export async function applyDecision(tx: Tx, act: ActRow, decision: Decision<Act>): Promise<void> {
  const { next, effects } = allowed(decision)
  if (next !== act) {
    const { status, expertId, nurseId, nurseStatus, dueAt, report, closingReason, closedAt } = next
    const { inquiry, conclusion, followUpOn, followUp } = next
    const signature = report === act.report ? act.signature : await signReport(tx, act.patientId)
    await tx.db
      .updateTable('acts')
      .set({ status, expertId, nurseId, nurseStatus, dueAt, report, signature, closingReason, closedAt })
      .set({ inquiry, conclusion, followUpOn, followUp })
      .where('id', '=', act.id)
      .execute()
    if (nurseId !== act.nurseId) hint(tx, [nurseId], { kind: 'act', id: act.id })
  }
  await announceAct(tx, act, effects)
}

export async function announceAct(tx: Tx, act: ActRow, effects: Effect[]): Promise<void> {
  if (effects.length === 0) return
  await applyEffects(tx, { actId: act.id, patientId: act.patientId }, effects)
  // The members of a network follow a request until one of them has taken it.
  const members = act.networkId && !act.expertId ? await activeMemberIds(tx.db, act.networkId) : []
  hint(tx, [act.requesterId, act.expertId, act.nurseId, ...members], { kind: 'act', id: act.id })
  if (act.type !== 'expertise') tx.nudge(ROOMS_SWEEP)
}
