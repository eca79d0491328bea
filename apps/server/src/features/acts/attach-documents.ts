import { acts } from '@telemed/contract/acts'
import { notifyOthers } from '@telemed/domain/acts/act'
import { attachDocuments } from '@telemed/domain/acts/attach-documents'
import { type ActRow, lockAct } from '#core/access/acts'
import { lockOwnDocuments } from '#core/access/documents'
import { allowed, Refused } from '#core/refusal'
import { type CommandContext, command } from '#core/route'
import { isAmong } from '#platform/database/sql'
import { announceAct } from './apply-decision'
import { presentAct } from './present-act'

export const attach = command(acts.attach, async (tx, { actId, documentIds }) => {
  // The act's lock makes the count of its documents exact.
  const { act, actor } = await lockAct(tx, actId)
  if (actor.role === 'candidate') throw new Refused('not_your_role')
  const attached = await tx.db
    .selectFrom('actDocuments')
    .select('documentId')
    .where('actId', '=', actId)
    .execute()
  const attachedIds = attached.map(({ documentId }) => documentId)
  if (await shareToAct(tx, act, attachedIds, documentIds)) {
    await announceAct(tx, act, notifyOthers(act, actor, 'document_added'))
  }
  return presentAct(tx, actId)
})

/** Says whether any document was new to the act. */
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
  if (effects.length === 0) return false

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
  return true
}
