import { type AccessView, records } from '@telemed/contract/exports'
import { ACCESS_ACTIONS } from '@telemed/domain/records'
import { type SelectQueryBuilder, sql } from 'kysely'
import { visibleDocuments } from '#core/access/documents'
import { GUEST_ID } from '#core/access/guests'
import { loadPatient } from '#core/access/patients'
import type { ViewerContext } from '#core/access/viewer'
import { PAGE_SIZE, pageOf, positionOf } from '#core/paging'
import { query } from '#core/route'
import { namedTo } from '#features/acts/present-act'
import { instant, isOneOf } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'

type Accesses = SelectQueryBuilder<Tables, 'auditEvents', AccessView & { seq: number }>

/** For the owner of the file, newest first. What colleagues do with documents that they never shared stays theirs. */
export function selectAccesses(ctx: ViewerContext, patientId: string): Accesses {
  const documentName = visibleDocuments(ctx.db, ctx)
    .select('documents.name')
    .where('documents.id', '=', sql.ref<string>('auditEvents.documentId'))
  return ctx.db
    .selectFrom('auditEvents')
    .leftJoin('acts', 'acts.id', 'auditEvents.actId')
    .select(['auditEvents.id', 'auditEvents.seq', 'action', instant('at').as('at')])
    .select([
      namedTo(ctx, 'auditEvents.actorId').as('actor'),
      sql<boolean>`actor_id is not distinct from ${GUEST_ID}`.as('byPatient'),
      sql<AccessView['act']>`case when acts.id is not null then
        json_build_object('id', acts.id, 'type', acts.type, 'at',
          case when acts.type = 'expertise' then ${instant('acts.createdAt')} else ${instant('acts.dueAt')} end) end`.as(
        'act',
      ),
      documentName.as('documentName'),
    ])
    .where('auditEvents.patientId', '=', patientId)
    .where(isOneOf('action', ACCESS_ACTIONS))
    .where(sql<boolean>`(document_id is null or actor_id = ${ctx.me} or exists ${documentName})`)
    .orderBy('auditEvents.seq', 'desc')
    .$narrowType<Pick<AccessView, 'action'>>() as unknown as Accesses
}

export const listAccesses = query(records.accessLog, async (ctx, { patientId, after }) => {
  await loadPatient(ctx, patientId)
  const rows = await selectAccesses(ctx, patientId)
    .where('auditEvents.seq', '<', Number(positionOf(after, 'latestSeq').afterKey))
    .limit(PAGE_SIZE + 1)
    .execute()
  return pageOf(
    rows,
    ({ seq }) => seq,
    ({ seq: _, ...access }) => access,
  )
})
