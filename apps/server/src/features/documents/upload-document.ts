import { documents } from '@telemed/contract/documents'
import { ERRORS } from '@telemed/contract/errors'
import { EXTENSIONS, judgeFile } from '@telemed/domain/documents/file-rules'
import type { DocumentRow } from '#core/access/documents'
import { holdKnownPatient } from '#core/access/patients'
import { recordAudit } from '#core/audit'
import { checkIsRetry, Refused } from '#core/refusal'
import { type CommandContext, staged } from '#core/route'
import { hint } from '#core/transaction'
import { presentDocument } from './present'
import { storagePathOf, storeFiles } from './storage'

type Upload = Omit<DocumentRow, 'state' | 'uploadedAt'>

/**
 * The row is reserved before any file is written and marked stored after all are on disk. A crash in
 * between leaves a row that nobody sees, by which the sweep finds the files.
 */
export const uploadDocument = staged(
  documents.upload,
  async (ctx, { documentId, patientId = null, name }) => {
    const { file } = ctx.exchange
    const refusal = (code: keyof typeof ERRORS): Refused =>
      new Refused(code, `${name ?? 'File'}: ${ERRORS[code][1]}`)
    const verdict = judgeFile(file, file.length)
    if (!verdict.ok) throw refusal(verdict.code)
    const { mimeType } = verdict
    const inspection = await ctx.services.inspector.inspect({ bytes: file, mimeType })
    if (!inspection.ok) throw refusal(inspection.code)

    const upload: Upload = {
      id: documentId,
      ownerId: ctx.me,
      patientId,
      name: name ?? `${ctx.now.slice(0, 10)}-${documentId.slice(0, 4)}.${EXTENSIONS[mimeType][0]}`,
      mimeType,
      sizeBytes: file.length,
      sha256: inspection.sha256,
      storagePath: storagePathOf(documentId, patientId),
    }
    if ((await ctx.transaction((tx) => reserve(tx, upload))) === 'uploading') {
      await storeFiles(ctx.services.files, upload.storagePath, file, inspection.renditions)
      await ctx.transaction((tx) => markStored(tx, upload))
    }
    return presentDocument(ctx, documentId)
  },
)

async function reserve(tx: CommandContext, upload: Upload): Promise<DocumentRow['state']> {
  const { ownerId, patientId, sha256, storagePath } = upload
  if (patientId) await holdKnownPatient(tx, patientId)

  const row = await tx.db
    .insertInto('documents')
    .values({ ...upload, state: 'uploading', uploadedAt: tx.now })
    .onConflict((conflict) =>
      // A retry of an unfinished upload starts its time again, so that the sweep leaves it alone.
      conflict.column('id').doUpdateSet((eb) => ({
        uploadedAt: eb
          .case()
          .when('documents.state', '=', 'uploading')
          .then(eb.ref('excluded.uploadedAt'))
          .else(eb.ref('documents.uploadedAt'))
          .end(),
      })),
    )
    .returningAll()
    .executeTakeFirst()
  // The path keeps the patient that the upload named, though sharing may have filed the document since.
  checkIsRetry(row, { ownerId, storagePath, sha256 })
  if (row.state === 'discarded') throw new Refused('id_conflict')
  return row.state
}

async function markStored(tx: CommandContext, { id, patientId }: Upload): Promise<void> {
  const stored = await tx.db
    .updateTable('documents')
    .set({ state: 'stored' })
    .where('id', '=', id)
    .where('state', '=', 'uploading')
    .returning('id')
    .executeTakeFirst()
  if (!stored) return
  await recordAudit(tx, [{ action: 'document_uploaded', documentId: id, patientId }])
  hint(tx, [tx.me], { kind: 'document', id })
}
