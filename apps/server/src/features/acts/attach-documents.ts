import { acts } from '@telemed/contract/acts'
import { isBystander, notifyOthers } from '@telemed/domain/acts/act'
import { attachDocuments } from '@telemed/domain/acts/attach-documents'
import type { Effect } from '@telemed/domain/decision'
import { type ActRow, lockAct } from '#core/access/acts'
import { lockOwnDocuments } from '#core/access/documents'
import { allowed, Refused } from '#core/refusal'
import { type CommandContext, command } from '#core/route'
import type { Tx } from '#core/transaction'
import { isAmong } from '#platform/database/sql'
import { announceAct } from './apply-decision'
import { presentAct } from './present-act'

export const attach = command(acts.attach, async (tx, { actId, documentIds }) => {
  const { act, actor } = await lockAct(tx, actId)
  if (isBystander(act, actor)) throw new Refused('not_your_role')
  if (await shareToAct(tx, act, await attachedDocumentIds(tx, actId), documentIds)) {
    await announceAct(tx, act, notifyOthers(act, actor, 'document_added'))
  }
  return presentAct(tx, actId)
})

/** Read under the act's lock, which makes the count exact. */
export async function attachedDocumentIds(tx: Tx, actId: string): Promise<string[]> {
  const attached = await tx.db
    .selectFrom('actDocuments')
    .select('documentId')
    .where('actId', '=', actId)
    .execute()
  return attached.map(({ documentId }) => documentId)
}

/** Shares documents of the caller's own. Says whether any was new to the act. */
export async function shareToAct(
  tx: CommandContext,
  act: ActRow,
  attachedIds: string[],
  documentIds: string[],
): Promise<boolean> {
  const documents = await lockOwnDocuments(tx, documentIds)
  const { effects } = allowed(
    attachDocuments(act, { patientId: act.patientId, attachedIds, documents }, tx.now),
  )
  if (effects.length > 0) await linkDocuments(tx, act, documentIds, effects)
  return effects.length > 0
}

export async function linkDocuments(
  tx: Tx,
  act: ActRow,
  documentIds: string[],
  effects: Effect[],
): Promise<void> {
  await tx.db
    .insertInto('actDocuments')
    .values(documentIds.map((documentId) => ({ actId: act.id, documentId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  // A document without a patient becomes this one's, and so can never reach another patient's act.
  await tx.db
    .updateTable('documents')
    .set({ patientId: act.patientId })
    .where(isAmong('id', documentIds))
    .where('patientId', 'is', null)
    .execute()
  await announceAct(tx, act, effects)
}
