import { AWAITING_ANSWER, type Participant } from '@telemed/domain/acts/act'
import { type RawBuilder, type Selectable, type SelectQueryBuilder, type SqlBool, sql } from 'kysely'
import type { Database } from '#platform/database/database'
import { prepared } from '#platform/database/prepared'
import { isOneOf } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'
import { found } from '../refusal'
import type { Viewer, ViewerContext } from './viewer'

export type ActRow = Selectable<Tables['acts']>

/** The viewer's role in the act, or null for someone who takes no part in it. */
export function roleInAct({ me }: Viewer): RawBuilder<Participant['role']> {
  return sql`case when acts.requester_id = ${me} then 'requester' when acts.expert_id = ${me} then 'expert' end`
}

export function awaitsAnswer({ now }: Pick<Viewer, 'now'>): RawBuilder<SqlBool> {
  return sql`(${isOneOf('acts.status', AWAITING_ANSWER)} and acts.due_at > ${now})`
}

/** Whether the viewer may know the act's patient and read its documents. An expert who never answered loses both. */
export function seesCase(viewer: Viewer): RawBuilder<boolean> {
  return sql`(acts.requester_id = ${viewer.me} or
    (acts.expert_id = ${viewer.me} and (acts.report is not null or ${awaitsAnswer(viewer)})))`
}

export function visibleActs(db: Database, viewer: Viewer): SelectQueryBuilder<Tables, 'acts', object> {
  return db.selectFrom('acts').where(roleInAct(viewer), 'is not', null)
}

const lockById = prepared((db, values: Viewer & { actId: string }) =>
  db
    .selectFrom('acts')
    .selectAll()
    .select(roleInAct(values).as('role'))
    .where('id', '=', values.actId)
    .forNoKeyUpdate(),
)

/** Locks first and judges visibility after, so that the loser of a race reads the winner's result. */
export async function lockAct(
  tx: ViewerContext,
  actId: string,
): Promise<{ act: ActRow; actor: Participant }> {
  const rows = await lockById(tx.db, { me: tx.me, now: tx.now, actId })
  const { role, ...act } = found(rows.find((row) => row.role !== null))
  return { act, actor: { id: tx.me, role } }
}
