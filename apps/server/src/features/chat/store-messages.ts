import type { MessageView } from '@telemed/contract/chat'
import { fold } from '@telemed/domain/fold'
import { SECOND } from '@telemed/domain/time'
import { sql } from 'kysely'
import { holds, Refused } from '#core/refusal'
import type { Tx } from '#core/transaction'
import { prepared } from '#platform/database/prepared'
import { isAmongIds } from '#platform/database/sql'
import { loadMembers } from './members'
import { selectMessages } from './present'
import { holdDocuments, shareToConversation } from './share-document'

export type Posting = Pick<
  MessageView,
  'id' | 'conversationId' | 'authorId' | 'body' | 'documentId' | 'writtenAt'
>

/** In the order of their ids, so that two servers cannot wait for each other. */
const lockConversations = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('conversations')
    .select(['id', 'lastSeq', 'actId'])
    .where(isAmongIds('id', ids))
    .orderBy('id')
    .forNoKeyUpdate(),
)

const selectEarlier = prepared((db, { ids }: { ids: string[] }) =>
  selectMessages(db).where(isAmongIds('messages.id', ids)),
)

/** Time for someone who has the conversation open to read the message, which spares them the push. */
const PUSH_DELAY_MS = 3 * SECOND

/** Who has something new in a conversation, after which message. */
interface Audience {
  conversationId: string
  afterSeq: number
  memberIds: string[]
}

/** The same statement gives a push job to each device of the audience that has none for this conversation. */
const insertMessages = prepared(
  (db, { rows, audiences, now }: Record<'rows' | 'audiences' | 'now', string>) =>
    db
      .with('queued', (queued) =>
        queued
          .insertInto('outbox')
          .columns(['job', 'runAt', 'createdAt'])
          .expression(
            sql`select jsonb_build_object('kind', d.kind, 'deviceId', d.id, 'conversationId', "conversationId", 'afterSeq', "afterSeq"),
              ${now}::timestamptz + ${sql.lit(PUSH_DELAY_MS)} * interval '1 millisecond', ${now}::timestamptz
            from json_to_recordset(${audiences}) as audience("conversationId" uuid, "afterSeq" integer, "memberIds" uuid[]),
              lateral (select id, kind from push_devices where account_id = any("memberIds") offset 0) d`,
          )
          .onConflict((conflict) => conflict.doNothing()),
      )
      .with('added', (added) =>
        added
          .insertInto('messages')
          .columns([
            'conversationId',
            'seq',
            'id',
            'authorId',
            'body',
            'documentId',
            'searchKey',
            'writtenAt',
            'sentAt',
          ])
          .expression(
            sql`select *, ${now}::timestamptz from json_to_recordset(${rows}) as message("conversationId" uuid, seq integer,
            id uuid, "authorId" uuid, body text, "documentId" uuid, "searchKey" text, "writtenAt" timestamptz)`,
          )
          .returning(['conversationId', 'seq']),
      )
      .updateTable('conversations')
      .set({
        lastSeq: sql`(select max(seq) from added where conversation_id = conversations.id)`,
        lastMessageAt: now,
      })
      .where(sql<boolean>`id = any(array(select conversation_id from added))`),
)

/**
 * Numbers and stores messages under their conversations' locks. A removal takes the same lock, so the
 * members read here are exactly those who may write and be told. Gives a message or a refusal for each,
 * and ends the transaction.
 */
export async function storeMessages(tx: Tx, postings: Posting[]): Promise<(MessageView | Refused)[]> {
  const ids = [...new Set(postings.map(({ conversationId }) => conversationId))]
  // One round trip, in which the readings run once the locks are held.
  const [locked, membersOf, earlier] = await Promise.all([
    lockConversations(tx.db, { ids }),
    loadMembers(
      tx,
      ids,
      postings.map(({ authorId }) => authorId),
    ),
    selectEarlier(tx.db, { ids: postings.map(({ id }) => id) }),
  ])
  const conversations = new Map(locked.map((row) => [row.id, row]))
  const stored = new Map(earlier.map((message) => [message.conversationId + message.id, message]))
  const rows: object[] = []
  const audiences = new Map<string, Audience>()
  await holdDocuments(
    tx,
    postings.flatMap(({ documentId }) => documentId ?? []),
  )

  async function place(posting: Posting): Promise<MessageView | Refused> {
    const { id, conversationId, authorId, body, documentId } = posting
    const conversation = conversations.get(conversationId)
    const members = membersOf.get(conversationId)
    const author = members?.get(authorId)
    if (!conversation || !members || !author) return new Refused('not_found')

    const repeated = stored.get(conversationId + id)
    if (repeated)
      return holds(repeated, { authorId, body, documentId }) ? repeated : new Refused('id_conflict')
    // Its colleague has lost the act, so the message would look sent and reach nobody.
    if (conversation.actId && members.size === 1) return new Refused('nobody_to_write_to')
    const document = documentId
      ? await shareToConversation({ ...tx, me: authorId }, conversation, documentId)
      : null
    if (document instanceof Refused) return document

    const seq = ++conversation.lastSeq
    const message = { seq, author, document, sentAt: tx.now, ...posting }
    stored.set(conversationId + id, message)
    // The name has a line of its own, which the database drops when the document is deleted.
    rows.push({ seq, ...posting, searchKey: ` ${fold(body)}${document ? `\n ${fold(document.name)}` : ''}` })
    const audience = audiences.get(conversationId)
    const othersThanAuthor = (): string[] => [...members.keys()].filter((memberId) => memberId !== authorId)
    if (!audience)
      audiences.set(conversationId, { conversationId, afterSeq: seq - 1, memberIds: othersThanAuthor() })
    // Once two people have written, each has something from the other.
    else if (audience.memberIds.length < members.size && audience.memberIds.includes(authorId))
      audience.memberIds = [...members.keys()]
    tx.publish({
      to: [...members.keys()],
      frame: { type: 'messageAdded', message },
      relayAs: { type: 'hint', kind: 'messages', id: conversationId },
    })
    return message
  }

  const outcomes: (MessageView | Refused)[] = []
  for (const posting of postings) outcomes.push(await place(posting))
  if (rows.length > 0) {
    const values = { rows: JSON.stringify(rows), audiences: JSON.stringify([...audiences.values()]) }
    tx.commitWithNext()
    await insertMessages(tx.db, { now: tx.now, ...values })
  }
  return outcomes
}
