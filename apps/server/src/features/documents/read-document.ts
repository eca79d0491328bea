import { documents } from '@telemed/contract/documents'
import type { Input } from '@telemed/contract/endpoint'
import { exportName } from '@telemed/domain/documents/file-rules'
import { actsShowingDocument, visibleDocuments } from '#core/access/documents'
import { recordOpening } from '#core/audit'
import { found, Refused } from '#core/refusal'
import { type Download, type QueryContext, query } from '#core/route'
import { type Rendition, renditionPath } from './storage'

interface Reading {
  part: Rendition | 'original'
  action: 'document_viewed' | 'document_exported' | null
}

function read({ part, action }: Reading) {
  return async (
    ctx: QueryContext,
    { documentId, opening }: Input<typeof documents.content>,
  ): Promise<Download> => {
    const { name, mimeType, sizeBytes, storagePath, patientId, actIds } = found(
      await visibleDocuments(ctx.db, ctx)
        .selectAll()
        .select(actsShowingDocument(ctx).as('actIds'))
        .where('id', '=', documentId)
        .executeTakeFirst(),
    )
    if (part !== 'original' && mimeType === 'application/pdf')
      throw new Refused('not_found', 'A PDF has no preview.')

    // The reading shows in the trail of each act through which the reader holds the document.
    const trails = actIds.length > 0 ? actIds : [null]
    if (action)
      await Promise.all(
        trails.map((actId) => recordOpening(ctx, opening, { action, documentId, patientId, actId })),
      )

    const { files } = ctx.services
    if (part === 'original')
      return { content: await files.get(storagePath), mimeType, sizeBytes, name: exportName(name, mimeType) }
    return {
      content: await files.get(renditionPath(storagePath, part)),
      mimeType: 'image/jpeg',
      name: `${part}.jpg`,
    }
  }
}

export const readContent = query(documents.content, read({ part: 'original', action: 'document_viewed' }))
export const exportContent = query(documents.export, read({ part: 'original', action: 'document_exported' }))
export const readPreview = query(documents.preview, read({ part: 'preview', action: 'document_viewed' }))
/** Lists show thumbnails without anyone opening them, so they leave no row. */
export const readThumbnail = query(documents.thumbnail, read({ part: 'thumbnail', action: null }))
