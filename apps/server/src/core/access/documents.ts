import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely'
import type { Database } from '#platform/database/database'
import { isAmong } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'
import { Refused } from '../refusal'
import { seesCase } from './acts'
import { isMemberOf } from './conversations'
import type { Viewer, ViewerContext } from './viewer'

export type DocumentRow = Selectable<Tables['documents']>

/** The acts through which the viewer may read the document. */
export function actsShowingDocument(viewer: Viewer): RawBuilder<string[]> {
  return sql`array(select acts.id::text from act_documents join acts on acts.id = act_documents.act_id
    where act_documents.document_id = documents.id and ${seesCase(viewer)} order by act_documents.seq)`
}

export function isShared(): RawBuilder<boolean> {
  return sql`(exists (select from act_documents where act_documents.document_id = documents.id) or
    exists (select from messages where messages.document_id = documents.id))`
}

export function visibleDocuments(
  db: Database,
  viewer: Viewer,
): SelectQueryBuilder<Tables, 'documents', object> {
  return db
    .selectFrom('documents')
    .where('documents.state', '=', 'stored')
    .where(
      sql<boolean>`(documents.owner_id = ${viewer.me} or cardinality(${actsShowingDocument(viewer)}) > 0 or
        exists (select from messages where messages.document_id = documents.id
          and ${isMemberOf(viewer, sql.ref('messages.conversationId'))} offset 0))`,
    )
}

/** Only its owner shares a document onward or deletes it. Returns them in the order asked for. */
export async function lockOwnDocuments(tx: ViewerContext, ids: string[]): Promise<DocumentRow[]> {
  if (ids.length === 0) return []
  const documents = await visibleDocuments(tx.db, tx)
    .selectAll()
    .where(isAmong('id', ids))
    .orderBy('id')
    .forUpdate()
    .execute()

  if (documents.length < ids.length) throw new Refused('not_found')
  if (documents.some(({ ownerId }) => ownerId !== tx.me))
    throw new Refused('not_allowed', 'Only its owner may do that to a document.')
  return documents.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
}
