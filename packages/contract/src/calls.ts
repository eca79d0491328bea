import { MAX_MESSAGE_LENGTH } from '@telemed/domain/chat/message'
import { object } from 'yup'
import { callMessageView, ticketView } from './call-views'
import { endpoint } from './endpoint'
import { flag, id, instant, integer, optional, text } from './fields'
import * as view from './view'

export const calls = {
  ticket: endpoint({
    method: 'POST',
    path: '/api/acts/:actId/call/tickets',
    summary: "A token for the act's room, with relay credentials",
    callers: 'verified',
    input: object({ actId: id }),
    output: ticketView,
  }),
  admit: endpoint({
    method: 'POST',
    path: '/api/acts/:actId/call/admit',
    summary: 'Admit the waiting guest whom the room lists as `partyId`',
    callers: 'verified',
    input: object({ actId: id, partyId: id }),
    output: view.done,
  }),
  messages: endpoint({
    method: 'GET',
    path: '/api/acts/:actId/call/messages',
    summary: 'What was written and shared in the call',
    callers: 'verified',
    input: object({ actId: id }),
    output: view.pageOf(callMessageView),
  }),
  send: endpoint({
    method: 'POST',
    path: '/api/acts/:actId/call/messages',
    summary: 'Write to everyone in the call, the patient included, or share a document of yours',
    callers: 'verified',
    input: object({ actId: id, id, body: optional(text(MAX_MESSAGE_LENGTH)), documentId: optional(id) }),
    output: view.done,
  }),
  reportIncident: endpoint({
    method: 'POST',
    path: '/api/acts/:actId/call/incidents',
    summary: 'Record a drop of the connection',
    callers: 'verified',
    input: object({ actId: id, id, startedAt: instant, seconds: integer(0, 3600), recovered: flag }),
    output: view.done,
  }),
}
