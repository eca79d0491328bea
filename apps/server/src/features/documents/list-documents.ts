import { documents } from '@telemed/contract/documents'
import { sql } from 'kysely'
import { visibleDocuments } from '#core/access/documents'
import { loadPatient } from '#core/access/patients'
import { PAGE_SIZE, pageOf, positionOf } from '#core/paging'
import { query } from '#core/route'
import { selectSummaries } from './present'

export const listDocuments = query(documents.list, async (ctx, { patientId, after }) => {
  await loadPatient(ctx, patientId)
  const { afterKey, afterId } = positionOf(after, 'newest')
  const rows = await selectSummaries(visibleDocuments(ctx.db, ctx))
    .where('patientId', '=', patientId)
    .where(sql<boolean>`(uploaded_at, id) < (${afterKey}, ${afterId})`)
    .orderBy('documents.uploadedAt', 'desc')
    .orderBy('documents.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute()
  return pageOf(
    rows,
    (row) => row.uploadedAt,
    (row) => row,
  )
})
