import { documents } from '@telemed/contract/documents'
import type { Input } from '@telemed/contract/endpoint'
import { exportName } from '@telemed/domain/documents/file-rules'
import { actsShowingDocument, type DocumentRow, visibleDocuments } from '#core/access/documents'
import { recordOpening } from '#core/audit'
import { found, Refused } from '#core/refusal'
import { type Download, type QueryContext, query } from '#core/route'
import type { FileStore } from '#platform/files/file-store'
import { type Rendition, renditionPath } from './storage'

type Part = Rendition | 'original'

function checkHasPart({ mimeType }: DocumentRow, part: Part): void {
  if (part !== 'original' && mimeType === 'application/pdf')
    throw new Refused('not_found', 'A PDF has no preview.')
}

/** The caller has checked access, and written the audit row. */
export async function openStored(files: FileStore, document: DocumentRow, part: Part): Promise<Download> {
  const { name, mimeType, sizeBytes, storagePath } = document
  checkHasPart(document, part)
  if (part === 'original')
    return { content: await files.get(storagePath), mimeType, sizeBytes, name: exportName(name, mimeType) }
  return {
    content: await files.get(renditionPath(storagePath, part)),
    mimeType: 'image/jpeg',
    name: `${part}.jpg`,
  }
}

function read(part: Part, action: 'document_viewed' | 'document_exported' | null) {
  return async (
    ctx: QueryContext,
    { documentId, opening }: Input<typeof documents.content>,
  ): Promise<Download> => {
    const { actIds, ...document } = found(
      await visibleDocuments(ctx.db, ctx)
        .selectAll()
        .select(actsShowingDocument(ctx).as('actIds'))
        .where('id', '=', documentId)
        .executeTakeFirst(),
    )
    checkHasPart(document, part)

    // The reading shows in the trail of each act through which the reader holds the document.
    const trails = actIds.length > 0 ? actIds : [null]
    const { patientId } = document
    if (action)
      await Promise.all(
        trails.map((actId) => recordOpening(ctx, opening, { action, documentId, patientId, actId })),
      )
    return openStored(ctx.services.files, document, part)
  }
}

export const readContent = query(documents.content, read('original', 'document_viewed'))
export const exportContent = query(documents.export, read('original', 'document_exported'))
export const readPreview = query(documents.preview, read('preview', 'document_viewed'))
/** Lists show thumbnails without anyone opening them, so they leave no row. */
export const readThumbnail = query(documents.thumbnail, read('thumbnail', null))
