import type { Instant } from '@telemed/domain/time'
import { type AliasedRawBuilder, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'
import type { Database } from '#platform/database/database'
import type { Tables } from '#platform/database/tables'
import { PARTICIPANT_COLUMNS, seesCase } from './acts'
import type { Viewer } from './viewer'

export interface Membership {
  conversationId: string
  memberId: string
  sinceSeq: number
}

/**
 * Who is in which conversation, derived from pairs, networks and acts. A condition on either id reaches
 * an index in every branch.
 */
export function memberships(now: Instant): AliasedRawBuilder<Membership, 'memberships'> {
  const throughActs = PARTICIPANT_COLUMNS.map(
    (column) => sql`select c.id, ${sql.ref(column)}, 0 from conversations c join acts on acts.id = c.act_id
      where ${seesCase({ me: sql.ref(column), now })}`,
  )
  return sql<Membership>`(
    select c.id as conversation_id, m.professional_id as member_id, m.since_seq
      from conversations c join network_members m on m.network_id = c.network_id
    union all select id, first_id, 0 from conversations where first_id is not null
    union all select id, second_id, 0 from conversations where second_id is not null
    union all ${sql.join(throughActs, sql` union all `)})`.as('memberships')
}

export function isMemberOf(
  { me, now }: Viewer,
  conversationId: RawBuilder<unknown> | string,
): RawBuilder<boolean> {
  // "offset 0" keeps the planner on this one conversation, instead of listing all of the viewer's.
  return sql`exists (select from ${memberships(now)}
    where memberships.conversation_id = ${conversationId} and memberships.member_id = ${me} offset 0)`
}

export type Conversations<Row = object> = SelectQueryBuilder<
  Tables & { memberships: Membership },
  'conversations' | 'memberships',
  Row
>

export function visibleConversations(db: Database, { me, now }: Viewer): Conversations {
  return db
    .selectFrom(memberships(now))
    .innerJoin('conversations', 'conversations.id', 'memberships.conversationId')
    .where('memberships.memberId', '=', me)
}
