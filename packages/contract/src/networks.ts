import { MAX_NETWORK_MEMBERS } from '@telemed/domain/networks/network'
import { type InferType, object } from 'yup'
import { endpoint } from './endpoint'
import { requestGuidance } from './experts'
import { cursor, flag, id, line, optional, setOf, text } from './fields'
import { personFields } from './people'
import * as view from './view'

const naming = { name: line(60, 3), description: optional(text(500)) }

/** All that someone outside sees of an advice line. */
const lineFields = { id: view.id, name: view.text, requestGuidance: view.text }
const adviceLineView = view.shape(lineFields)
export type AdviceLineView = InferType<typeof adviceLineView>

const summaryFields = {
  ...lineFields,
  isAdviceLine: view.flag,
  description: view.text,
  ownerId: view.id,
  conversationId: view.id,
  memberIds: view.listOf(view.id),
  createdAt: view.instant,
}
const summaryView = view.shape(summaryFields)
export type NetworkSummary = InferType<typeof summaryView>

const networkView = view.shape({
  ...summaryFields,
  members: view.listOf(
    view.shape({ ...personFields, competences: view.listOf(view.text), suspended: view.flag }),
  ),
})
export type NetworkView = InferType<typeof networkView>

export const networks = {
  create: endpoint({
    method: 'POST',
    path: '/api/networks',
    summary: 'Create a network, which you own',
    callers: 'verified',
    input: object({ id, ...naming, memberIds: setOf(id, MAX_NETWORK_MEMBERS - 1).optional() }),
    output: networkView,
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/networks',
    summary: 'Your networks, by name',
    callers: 'verified',
    input: object({ after: cursor }),
    output: view.pageOf(summaryView),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/networks/:networkId',
    summary: 'A network of yours, with its members',
    callers: 'verified',
    input: object({ networkId: id }),
    output: networkView,
  }),
  rename: endpoint({
    method: 'PUT',
    path: '/api/networks/:networkId',
    summary: 'Change the name, and the description if one is given',
    callers: 'verified',
    input: object({ networkId: id, ...naming }),
    output: networkView,
  }),
  setIntake: endpoint({
    method: 'PUT',
    path: '/api/networks/:networkId/intake',
    summary: 'Say what the network needs in a request, or open it as an advice line; a field left out stays',
    callers: 'verified',
    input: object({ networkId: id, requestGuidance, isAdviceLine: flag.optional() }),
    output: networkView,
  }),
  adviceLines: endpoint({
    method: 'POST',
    path: '/api/advice-lines/search',
    summary: 'Find by name the networks of others that anyone verified may ask',
    callers: 'verified',
    input: object({ q: optional(line(100)), after: cursor }),
    output: view.pageOf(adviceLineView),
  }),
  invite: endpoint({
    method: 'POST',
    path: '/api/networks/:networkId/members',
    summary: 'Add a colleague, who can read the history of the channel at once',
    callers: 'verified',
    input: object({ networkId: id, professionalId: id }),
    output: networkView,
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/api/networks/:networkId/members/:professionalId',
    summary: 'Remove a member or, with your own id, leave',
    callers: 'verified',
    input: object({ networkId: id, professionalId: id }),
    output: view.done,
  }),
  handOver: endpoint({
    method: 'PUT',
    path: '/api/networks/:networkId/owner',
    summary: 'Make another member the owner',
    callers: 'verified',
    input: object({ networkId: id, professionalId: id }),
    output: networkView,
  }),
}
