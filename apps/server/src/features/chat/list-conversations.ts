import { type ConversationSummary, chat, MAX_UNREAD } from '@telemed/contract/chat'
import { sql } from 'kysely'
import { jsonObjectFrom } from 'kysely/helpers/postgres'
import type { Conversations } from '#core/access/conversations'
import type { Viewer } from '#core/access/viewer'
import { PAGE_SIZE, type Position, pageOf, positionOf } from '#core/paging'
import { query } from '#core/route'
import type { Database } from '#platform/database/database'
import { prepared } from '#platform/database/prepared'
import { selectMessages, selectNaming } from './present'

const myHorizon = (column: string) =>
  sql<number>`coalesce((select ${sql.ref(column)} from horizons
    where horizons.conversation_id = conversations.id and horizons.member_id = memberships.member_id), 0)`

const unreadFrom = sql<number>`greatest(memberships.since_seq, ${myHorizon('readSeq')})`

/** Sending does not mark what came before as read: a queued message may go out before its author has looked. */
const unreadCount = sql<number>`(select count(*) from (select from messages
  where messages.conversation_id = conversations.id and messages.seq > ${unreadFrom}
    and messages.author_id <> memberships.member_id limit ${sql.lit(MAX_UNREAD)}) unread)`

function selectSummaries(db: Database, viewer: Viewer): Conversations<ConversationSummary> {
  const lastMessage = selectMessages(db).where(
    sql<boolean>`messages.conversation_id = conversations.id and messages.seq = conversations.last_seq`,
  )
  return selectNaming(db, viewer)
    .select([
      'lastSeq',
      'lastMessageAt',
      unreadCount.as('unread'),
      myHorizon('deliveredSeq').as('deliveredSeq'),
    ])
    .select(jsonObjectFrom(lastMessage).as('lastMessage'))
    .orderBy('lastMessageAt', 'desc')
    .orderBy('conversations.id', 'desc')
}

const selectPage = prepared((db, values: Viewer & Position) =>
  selectSummaries(db, values)
    .where(sql<boolean>`(last_seq > 0 or kind = 'network')`)
    .where(sql<boolean>`(last_message_at, conversations.id) < (${values.afterKey}, ${values.afterId})`)
    .limit(sql.lit(PAGE_SIZE + 1)),
)

const selectUnread = prepared((db, viewer: Viewer) =>
  selectSummaries(db, viewer)
    .where(sql<boolean>`last_seq > ${unreadFrom} and ${unreadCount} > 0`)
    .limit(sql.lit(MAX_UNREAD)),
)

export const listConversations = query(chat.list, async ({ db, me, now }, { after }) =>
  pageOf(
    await selectPage(db, { me, now, ...positionOf(after, 'newest') }),
    (row) => row.lastMessageAt,
    (row) => row,
  ),
)

export const listUnread = query(chat.unread, async ({ db, me, now }) => {
  const items = await selectUnread(db, { me, now })
  return { items, next: null, count: items.reduce((total, { unread }) => total + unread, 0) }
})
