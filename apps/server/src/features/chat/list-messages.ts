import { chat, MESSAGES_A_PAGE } from '@telemed/contract/chat'
import { sql } from 'kysely'
import { visibleConversations } from '#core/access/conversations'
import type { Viewer } from '#core/access/viewer'
import { found, invalid } from '#core/refusal'
import { query } from '#core/route'
import { prepared } from '#platform/database/prepared'
import { selectMessages } from './present'

const selectEnd = prepared((db, values: Viewer & { conversationId: string }) =>
  visibleConversations(db, values).select('lastSeq').where('conversations.id', '=', values.conversationId),
)

const selectRange = prepared((db, range: { conversationId: string; from: number; to: number }) =>
  selectMessages(db)
    .where('conversationId', '=', range.conversationId)
    .where(sql<boolean>`seq between ${range.from} and ${range.to}`)
    .orderBy('seq'),
)

/** Numbers have no gaps, so any page is a range, and costs the same however long the conversation is. */
export const listMessages = query(
  chat.messages,
  async ({ db, me, now }, { conversationId, after, before }) => {
    if (after && before) throw invalid({ before: { code: 'one_only' } })
    const { lastSeq } = found((await selectEnd(db, { me, now, conversationId }))[0])

    const to = Math.min(lastSeq, after ? Number(after) + MESSAGES_A_PAGE : Number(before ?? lastSeq + 1) - 1)
    const from = after ? Number(after) + 1 : to - MESSAGES_A_PAGE + 1
    const next = after ? to < lastSeq && to : from > 1 && from
    return { items: await selectRange(db, { conversationId, from, to }), next: next ? String(next) : null }
  },
)
