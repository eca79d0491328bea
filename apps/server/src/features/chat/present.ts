import type { ConversationNaming, ConversationView, MessageView } from '@telemed/contract/chat'
import { type SelectQueryBuilder, sql } from 'kysely'
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres'
import { type Conversations, memberships, visibleConversations } from '#core/access/conversations'
import type { Viewer, ViewerContext } from '#core/access/viewer'
import { patientIf, person } from '#core/people'
import { found } from '#core/refusal'
import { selectSummaries } from '#features/documents/present'
import type { Database } from '#platform/database/database'
import { prepared } from '#platform/database/prepared'
import { instant } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'

/** Not limited to any conversation: the caller has checked membership, and says which. */
export function selectMessages(db: Database): SelectQueryBuilder<Tables, 'messages', MessageView> {
  return db
    .selectFrom('messages')
    .select([
      'messages.id',
      'messages.conversationId',
      'messages.seq',
      'messages.authorId',
      'messages.body',
      'messages.documentId',
      instant('messages.writtenAt').as('writtenAt'),
      instant('messages.sentAt').as('sentAt'),
      person('messages.authorId').as('author'),
      jsonObjectFrom(
        selectSummaries(db.selectFrom('documents'))
          .where('documents.id', '=', sql.ref<string>('messages.documentId'))
          .where('documents.state', '=', 'stored'),
      ).as('document'),
    ])
}

/** What the viewer calls each of their conversations. A member of an act's conversation knows its patient. */
export function selectNaming(db: Database, viewer: Viewer): Conversations<ConversationNaming> {
  const otherOf = (first: string, second: string) =>
    sql`case when ${sql.ref(first)} = ${viewer.me} then ${person(second)} else ${person(first)} end`
  const fromAct = <Value>(value: unknown) =>
    sql<Value>`(select ${value} from acts where acts.id = conversations.act_id)`
  return visibleConversations(db, viewer).select([
    'conversations.id',
    'conversations.kind',
    'conversations.networkId',
    'conversations.actId',
    sql<string | null>`(select name from networks where networks.id = conversations.network_id)`.as(
      'networkName',
    ),
    fromAct<ConversationNaming['patient']>(patientIf(sql`true`, 'acts.patientId')).as('patient'),
    sql<ConversationNaming['other']>`coalesce(${otherOf('conversations.firstId', 'conversations.secondId')},
      ${fromAct(otherOf('acts.requesterId', 'acts.expertId'))}, ${fromAct(otherOf('acts.requesterId', 'acts.nurseId'))})`.as(
      'other',
    ),
  ])
}

const selectConversation = prepared((db, values: Viewer & { conversationId: string }) =>
  selectNaming(db, values)
    .select(['lastSeq', instant('conversations.lastMessageAt').as('lastMessageAt')])
    .select(
      jsonArrayFrom(
        db
          .selectFrom(memberships(values.now))
          .innerJoin('professionals', 'professionals.id', 'memberships.memberId')
          .leftJoin('horizons', (join) =>
            join
              .on('horizons.conversationId', '=', values.conversationId)
              .onRef('horizons.memberId', '=', 'memberships.memberId'),
          )
          .select(['professionals.id', 'firstName', 'lastName', 'profession', 'professionalId', 'sinceSeq'])
          .select([
            sql<number>`coalesce(delivered_seq, 0)`.as('deliveredSeq'),
            sql<number>`coalesce(read_seq, 0)`.as('readSeq'),
          ])
          .where('memberships.conversationId', '=', values.conversationId)
          .where('status', '=', 'verified')
          .orderBy('sortKey')
          .orderBy('professionals.id'),
      ).as('members'),
    )
    .where('conversations.id', '=', values.conversationId),
)

export async function presentConversation(
  { db, me, now }: ViewerContext,
  conversationId: string,
): Promise<ConversationView> {
  const conversation = found((await selectConversation(db, { me, now, conversationId }))[0])
  return { ...conversation, participantIds: conversation.members.map(({ id }) => id) }
}
