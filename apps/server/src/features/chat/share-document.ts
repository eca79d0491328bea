import type { DocumentSummary } from '@telemed/contract/documents'
import { lockOwnDocuments } from '#core/access/documents'
import { recordAudit } from '#core/audit'
import { found, Refused } from '#core/refusal'
import type { Tx } from '#core/transaction'
import { selectSummaries } from '#features/documents/present'
import { isAmong } from '#platform/database/sql'

/** All at once and in the order of their ids, like every other share, so that none waits for another in a circle. */
export async function holdDocuments(tx: Tx, ids: string[]): Promise<void> {
  if (ids.length < 2) return
  await tx.db
    .selectFrom('documents')
    .select('id')
    .where(isAmong('id', ids))
    .orderBy('id')
    .forUpdate()
    .execute()
}

/** The message is the share. A refusal is returned, not thrown, since the transaction is other people's too. */
export async function shareToConversation(
  tx: Tx & { me: string },
  { actId }: { actId: string | null },
  documentId: string,
): Promise<DocumentSummary | Refused> {
  try {
    let { patientId } = found((await lockOwnDocuments(tx, [documentId]))[0])
    const act =
      actId && (await tx.db.selectFrom('acts').select('patientId').where('id', '=', actId).executeTakeFirst())
    if (act && patientId && patientId !== act.patientId) return new Refused('other_patient')
    if (act && !patientId) {
      // As when it is attached, it becomes this patient's, and so can never reach another patient's act.
      patientId = act.patientId
      await tx.db.updateTable('documents').set({ patientId }).where('id', '=', documentId).execute()
    }

    await recordAudit(tx, [{ action: 'document_shared', documentId, patientId }])
    return await selectSummaries(tx.db.selectFrom('documents'))
      .where('id', '=', documentId)
      .executeTakeFirstOrThrow()
  } catch (error) {
    if (error instanceof Refused) return error
    throw error
  }
}
