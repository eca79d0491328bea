import { ERRORS } from '@telemed/contract/errors'
import { EXTENSIONS, judgeFile } from '@telemed/domain/documents/file-rules'
import type { DocumentRow } from '#core/access/documents'
import { recordAudit } from '#core/audit'
import { checkIsRetry, Refused } from '#core/refusal'
import type { CommandContext, StagedContext } from '#core/route'
import { hint, type Tx } from '#core/transaction'
import { release } from '#platform/memory'
import { storagePathOf, storeFiles } from './storage'

type Upload = Omit<DocumentRow, 'state' | 'uploadedAt'>

export interface Arrival<Caller> extends Pick<Upload, 'id' | 'ownerId' | 'patientId' | 'fromPatient'> {
  name: string | null | undefined
  /** Throws unless the caller may store it. Opens both transactions, so that both take their locks in one order. */
  check(tx: CommandContext<Caller>): Promise<unknown>
  /** Runs in the transaction that makes the document visible, which it can still refuse. */
  onStored?(tx: CommandContext<Caller>): Promise<unknown>
}

/**
 * Stores the body of the request. The row is reserved before any file is written and marked stored after all
 * are on disk. A crash in between leaves a row that nobody sees, by which the sweep finds the files.
 */
export async function storeDocument<Caller>(
  ctx: StagedContext<Caller>,
  { name, check, onStored, ...named }: Arrival<Caller>,
): Promise<void> {
  const { file } = ctx.exchange
  const refusal = (code: keyof typeof ERRORS): Refused =>
    new Refused(code, `${name ?? 'File'}: ${ERRORS[code][1]}`)
  const verdict = judgeFile(file, file.length)
  if (!verdict.ok) throw refusal(verdict.code)
  const { mimeType } = verdict
  const inspection = await ctx.services.inspector.inspect({ bytes: file, mimeType })
  if (!inspection.ok) throw refusal(inspection.code)

  const upload: Upload = {
    ...named,
    name: name ?? `${ctx.now.slice(0, 10)}-${named.id.slice(0, 4)}.${EXTENSIONS[mimeType][0]}`,
    mimeType,
    sizeBytes: inspection.bytes.length,
    sha256: inspection.sha256,
    storagePath: storagePathOf(named.id, named.patientId),
  }
  const state = await ctx.transaction(async (tx) => {
    await check(tx)
    return reserve(tx, upload)
  })
  if (state === 'stored') return

  await storeFiles(ctx.services.files, upload.storagePath, inspection.bytes, inspection.renditions)
  release(inspection.bytes)
  await ctx.transaction(async (tx) => {
    await check(tx)
    if (await markStored(tx, upload)) await onStored?.(tx)
  })
}

async function reserve(tx: Tx, upload: Upload): Promise<DocumentRow['state']> {
  const { ownerId, sha256, storagePath, fromPatient } = upload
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
  checkIsRetry(row, { ownerId, storagePath, sha256, fromPatient })
  if (row.state === 'discarded') throw new Refused('id_conflict')
  return row.state
}

async function markStored(tx: Tx, { id, ownerId, patientId }: Upload): Promise<boolean> {
  const stored = await tx.db
    .updateTable('documents')
    .set({ state: 'stored' })
    .where('id', '=', id)
    .where('state', '=', 'uploading')
    .returning('id')
    .executeTakeFirst()
  if (!stored) return false
  await recordAudit(tx, [{ action: 'document_uploaded', documentId: id, patientId }])
  hint(tx, [ownerId], { kind: 'document', id })
  return true
}
