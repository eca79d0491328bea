import { chat } from '@telemed/contract/chat'
import { foldedWords } from '@telemed/domain/fold'
import { sql } from 'kysely'
import { memberships } from '#core/access/conversations'
import { query } from '#core/route'
import { isAmong, keyPatterns, matchesAll } from '#platform/database/sql'
import { selectMessages, selectNaming } from './present'

const MAX_HITS = 50

export const searchMessages = query(chat.search, async (ctx, { q }) => {
  const words = foldedWords(q)
  if (words.length === 0) return { items: [], next: null }

  // Each of the reader's conversations is read from its end, and nobody else's is touched.
  const latestHits = sql`select hit.conversation_id, hit.seq from ${memberships(ctx.now)}, lateral (
      select conversation_id, seq, sent_at from messages
      where conversation_id = memberships.conversation_id and ${matchesAll('searchKey', keyPatterns(words))}
      order by seq desc limit ${sql.lit(MAX_HITS)}) hit
    where memberships.member_id = ${ctx.me} order by hit.sent_at desc, hit.seq desc limit ${sql.lit(MAX_HITS)}`
  const hits = await selectMessages(ctx.db)
    .where(sql<boolean>`(messages.conversation_id, messages.seq) in (${latestHits})`)
    .orderBy('messages.sentAt', 'desc')
    .orderBy('messages.seq', 'desc')
    .execute()

  const ids = hits.map(({ conversationId }) => conversationId)
  const conversations = await selectNaming(ctx.db, ctx).where(isAmong('conversations.id', ids)).execute()
  const items = hits.flatMap((hit) =>
    conversations
      .filter(({ id }) => id === hit.conversationId)
      .map((conversation) => ({ ...hit, conversation })),
  )
  return { items, next: null }
})
