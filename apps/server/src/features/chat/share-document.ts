import type { DocumentSummary } from '@telemed/contract/documents'
import { lockOwnDocuments } from '#core/access/documents'
import { recordAudit } from '#core/audit'
import { found, Refused } from '#core/refusal'
import type { Tx } from '#core/transaction'
import { selectSummaries } from '#features/documents/present'

/** The message is the share. A refusal is returned, not thrown, since the transaction is other people's too. */
export async function shareToConversation(
  tx: Tx & { me: string },
  { actId }: { actId: string | null },
  documentId: string,
): Promise<DocumentSummary | Refused> {
  try {
    const { patientId } = found((await lockOwnDocuments(tx, [documentId]))[0])
    const act =
      actId && (await tx.db.selectFrom('acts').select('patientId').where('id', '=', actId).executeTakeFirst())
    if (act && patientId && patientId !== act.patientId) return new Refused('other_patient')

    await recordAudit(tx, [{ action: 'document_shared', documentId, patientId }])
    return await selectSummaries(tx.db.selectFrom('documents'))
      .where('id', '=', documentId)
      .executeTakeFirstOrThrow()
  } catch (error) {
    if (error instanceof Refused) return error
    throw error
  }
}
