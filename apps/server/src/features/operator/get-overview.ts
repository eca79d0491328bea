import { operator } from '@telemed/contract/operator'
import type { DirectoryView } from '@telemed/contract/operator-views'
import { type RawBuilder, sql } from 'kysely'
import { query } from '#core/route'
import { instant } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'
import { isDelayed } from './deliveries'
import { isDueSoon } from './list-unanswered'
import { GROUPS } from './search-registrants'

function countTo100(table: keyof Tables, condition: RawBuilder<boolean>): RawBuilder<number> {
  return sql`(select count(*) from (select from ${sql.table(table)} where ${condition} limit 100) found)`
}

export const getOverview = query(operator.overview, ({ db, now }) =>
  db
    .selectNoFrom([
      countTo100('professionals', GROUPS.waiting).as('toReview'),
      countTo100('acts', isDueSoon(now)).as('dueSoon'),
      countTo100('outbox', isDelayed(now)).as('delayed'),
      sql<DirectoryView | null>`(select json_build_object('imported_at', ${instant('changedAt')}, 'entries', entries)
        from directory_imports where state = 'current')`.as('directory'),
    ])
    .executeTakeFirstOrThrow(),
)
