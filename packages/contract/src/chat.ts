import { CONVERSATION_KINDS, MAX_MESSAGE_LENGTH } from '@telemed/domain/chat/message'
import { type InferType, object } from 'yup'
import { documentSummaryView } from './documents'
import { endpoint } from './endpoint'
import { cursor, id, instant, integer, line, optional, position, text } from './fields'
import { patientSummaryView } from './patients'
import { personFields, personView } from './people'
import * as view from './view'

export const MESSAGES_A_PAGE = 50
/** Unread counts stop here. */
export const MAX_UNREAD = 100
/** For one person, on one server: a burst, then a steady rate. */
export const MESSAGE_RATE = { burst: 500, perSecond: 100 }

const messageFields = {
  id: view.id,
  conversationId: view.id,
  /** 1, 2, 3… without a gap, in each conversation. */
  seq: view.count,
  authorId: view.id,
  author: personView,
  body: view.text,
  documentId: view.id.nullable(),
  /** Null with a `documentId` when the document went with its patient's file. */
  document: documentSummaryView.nullable(),
  writtenAt: view.instant,
  sentAt: view.instant,
}
const messageView = view.shape(messageFields)
export type MessageView = InferType<typeof messageView>

const namingFields = {
  id: view.id,
  kind: view.oneOf(CONVERSATION_KINDS),
  networkId: view.id.nullable(),
  networkName: view.text.nullable(),
  actId: view.id.nullable(),
  patient: patientSummaryView.nullable(),
  /** The other person of a direct or an act conversation. */
  other: personView.nullable(),
}
const namingView = view.shape(namingFields)
export type ConversationNaming = InferType<typeof namingView>

const summaryFields = {
  ...namingFields,
  lastSeq: view.count,
  lastMessageAt: view.instant,
  unread: view.count,
  /** The reader's own horizon. */
  deliveredSeq: view.count,
  lastMessage: messageView.nullable(),
}
const summaryView = view.shape(summaryFields)
export type ConversationSummary = InferType<typeof summaryView>

const horizonFields = { deliveredSeq: view.count, readSeq: view.count }

const conversationView = view.shape({
  ...namingFields,
  lastSeq: view.count,
  lastMessageAt: view.instant,
  participantIds: view.listOf(view.id),
  members: view.listOf(view.shape({ ...personFields, ...horizonFields, sinceSeq: view.count })),
})
export type ConversationView = InferType<typeof conversationView>

export const chat = {
  createConversation: endpoint({
    method: 'POST',
    path: '/api/conversations',
    summary: 'The conversation with a colleague, or about an act; it is made the first time',
    callers: 'verified',
    socket: true,
    input: object({ professionalId: optional(id), actId: optional(id) }),
    output: conversationView,
  }),
  addParticipant: endpoint({
    method: 'POST',
    path: '/api/conversations/:conversationId/participants',
    summary: "Invite a colleague to the network whose channel this is; the owner's call",
    callers: 'verified',
    socket: true,
    input: object({ conversationId: id, professionalId: id }),
    output: conversationView,
  }),
  send: endpoint({
    method: 'POST',
    path: '/api/conversations/:conversationId/messages',
    summary: 'Send a text, a document of yours, or both; the same `id` is stored once',
    callers: 'verified',
    socket: true,
    input: object({
      conversationId: id,
      id,
      body: optional(text(MAX_MESSAGE_LENGTH)),
      documentId: optional(id),
      writtenAt: optional(instant),
    }),
    output: messageView,
  }),
  raiseHorizon: endpoint({
    method: 'PUT',
    path: '/api/conversations/:conversationId/horizon',
    summary: 'Say up to which message you have received and read',
    callers: 'verified',
    socket: true,
    input: object({
      conversationId: id,
      deliveredSeq: integer(0).optional(),
      readSeq: integer(0).optional(),
    }),
    output: view.shape(horizonFields),
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/conversations',
    summary: 'Your conversations, the latest first',
    callers: 'verified',
    input: object({ after: cursor }),
    output: view.pageOf(summaryView),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/api/conversations/unread',
    summary: 'Your conversations with unread messages, the latest first, and their total',
    callers: 'verified',
    input: object({}),
    output: view.shape({ items: view.listOf(summaryView), next: view.text.nullable(), count: view.count }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/conversations/:conversationId',
    summary: 'A conversation, with its members and their horizons',
    callers: 'verified',
    input: object({ conversationId: id }),
    output: conversationView,
  }),
  messages: endpoint({
    method: 'GET',
    path: '/api/conversations/:conversationId/messages',
    summary:
      'Messages in order: those just `after` or `before` a `seq`, or else the latest. `next` goes on the same way',
    callers: 'verified',
    input: object({ conversationId: id, after: optional(position), before: optional(position) }),
    output: view.pageOf(messageView),
  }),
  search: endpoint({
    method: 'POST',
    path: '/api/messages/search',
    summary: 'The latest 50 messages of your conversations that hold these words',
    callers: 'verified',
    input: object({ q: line(100) }),
    output: view.pageOf(view.shape({ ...messageFields, conversation: namingView })),
  }),
}
