import type { PersonView } from '@telemed/contract/people'
import type { Instant } from '@telemed/domain/time'
import { sql } from 'kysely'
import { memberships } from '#core/access/conversations'
import { person } from '#core/people'
import type { Reader } from '#core/transaction'
import { prepared } from '#platform/database/prepared'
import { isAmong, isAmongIds } from '#platform/database/sql'

/** The members of a conversation by id. Only those who were asked for are named. */
export type Members = Map<string, PersonView | null>

const selectMembers = prepared(
  (db, values: { conversationIds: string[]; namedIds: string[]; now: Instant }) =>
    db
      .selectFrom(memberships(values.now))
      .select(['conversationId', 'memberId'])
      .select(
        sql<PersonView | null>`case when ${isAmong('memberId', values.namedIds)} then ${person('memberId')} end`.as(
          'person',
        ),
      )
      .where(isAmongIds('conversationId', values.conversationIds))
      .where(sql`(select status from professionals where id = member_id)`, '=', 'verified'),
)

/** Who may write and be told, as of now. A suspended member may do neither. */
export async function loadMembers(
  { db, now }: Reader,
  conversationIds: string[],
  namedIds: string[] = [],
): Promise<Map<string, Members>> {
  const byConversation = new Map<string, Members>(conversationIds.map((id) => [id, new Map()]))
  for (const row of await selectMembers(db, { conversationIds, namedIds, now })) {
    byConversation.get(row.conversationId)?.set(row.memberId, row.person)
  }
  return byConversation
}
