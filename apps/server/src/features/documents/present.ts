import type { DocumentSummary, DocumentView } from '@telemed/contract/documents'
import { type SelectQueryBuilder, sql } from 'kysely'
import { actsShowingDocument, isShared, visibleDocuments } from '#core/access/documents'
import { knowsPatient, ownsPatient } from '#core/access/patients'
import type { ViewerContext } from '#core/access/viewer'
import { patientIf, person } from '#core/people'
import { found } from '#core/refusal'
import { instant } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'

type Documents<Row> = SelectQueryBuilder<Tables, 'documents', Row>

export function selectSummaries(documents: Documents<object>): Documents<DocumentSummary> {
  return documents.select([
    'documents.id',
    'documents.name',
    'documents.mimeType',
    'documents.sizeBytes',
    'documents.ownerId',
    'documents.fromPatient',
    instant('documents.uploadedAt').as('uploadedAt'),
    person('documents.ownerId').as('owner'),
  ])
}

export async function presentDocument(ctx: ViewerContext, documentId: string): Promise<DocumentView> {
  const patientId = sql.ref('documents.patientId')
  const document = await selectSummaries(visibleDocuments(ctx.db, ctx))
    .select([
      'sha256',
      patientIf(knowsPatient(ctx, patientId), 'documents.patientId').as('patient'),
      ownsPatient(ctx, patientId).as('ownsPatientFile'),
      actsShowingDocument(ctx).as('actIds'),
      isShared().as('shared'),
    ])
    .where('documents.id', '=', documentId)
    .executeTakeFirst()
  return { ...found(document), patientId: document?.patient?.id ?? null }
}
