import { documents } from '@telemed/contract/documents'
import { isShared, lockOwnDocuments } from '#core/access/documents'
import { recordAudit } from '#core/audit'
import { Refused } from '#core/refusal'
import { command } from '#core/route'
import { hint } from '#core/transaction'
import { discardSweep } from './discard-sweep'

export const deleteDocument = command(documents.remove, async (tx, { documentId }) => {
  const [document] = await lockOwnDocuments(tx, [documentId])
  const discarded = await tx.db
    .updateTable('documents')
    .set({ state: 'discarded', patientId: null, name: '' })
    .where('id', '=', documentId)
    .where((eb) => eb.not(isShared()))
    .returning('id')
    .executeTakeFirst()
  if (!discarded) throw new Refused('document_shared')

  await recordAudit(tx, [{ action: 'document_deleted', documentId, patientId: document?.patientId }])
  hint(tx, [tx.me], { kind: 'document', id: documentId })
  tx.nudge(discardSweep.name)
  return {}
})
