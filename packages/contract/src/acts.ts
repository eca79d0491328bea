import { ACT_ROLES, ACT_STATUSES, URGENCIES } from '@telemed/domain/acts/act'
import { ACT_AUDIT_ACTIONS } from '@telemed/domain/audit'
import { MAX_DOCUMENTS_PER_ACT } from '@telemed/domain/documents/file-rules'
import { SEXES } from '@telemed/domain/patients/patient'
import { type InferType, type ObjectShape, object } from 'yup'
import { documentSummaryView } from './documents'
import { endpoint } from './endpoint'
import { choice, cursor, id, opening, optional, setOf, text, ticked } from './fields'
import { patientIdentityView, patientSummaryView } from './patients'
import { identityView, personView } from './people'
import * as view from './view'

export const QUESTION_LENGTH = { min: 20, max: 4000 }
export const MAX_REPORT_LENGTH = 20_000
const reason = text(1000)
const documentIds = setOf(id, MAX_DOCUMENTS_PER_ACT)

const summaryFields = {
  id: view.id,
  type: view.oneOf(['expertise']),
  status: view.oneOf(ACT_STATUSES),
  /** The reader's role. */
  role: view.oneOf(ACT_ROLES),
  urgency: view.oneOf(URGENCIES),
  dueAt: view.instant,
  createdAt: view.instant,
  requester: personView,
  expert: personView.nullable(),
  networkId: view.id.nullable(),
  networkName: view.text.nullable(),
  /** All that a member of the network learns of the patient before accepting. Null for other readers. */
  outline: view.shape({ age: view.count, sex: view.oneOf(SEXES), documentCount: view.count }).nullable(),
}

/** `patient` is null once the reader may no longer know who it is. */
const actSummaryView = view.shape({ ...summaryFields, patient: patientSummaryView.nullable() })
export type ActSummary = InferType<typeof actSummaryView>

const auditEventView = view.shape({
  id: view.id,
  action: view.oneOf(ACT_AUDIT_ACTIONS),
  at: view.instant,
  /** Null for what happened by itself, or by the operator's doing. */
  actorId: view.id.nullable(),
  actor: personView.nullable(),
  documentId: view.id.nullable(),
})
export type AuditEventView = InferType<typeof auditEventView>

const actView = view.shape({
  ...summaryFields,
  patientId: view.id.nullable(),
  patient: patientIdentityView.nullable(),
  requesterId: view.id,
  expertId: view.id.nullable(),
  question: view.text,
  consentAt: view.instant,
  closedAt: view.instant.nullable(),
  closingReason: view.text.nullable(),
  /** The requester has taken this declined or expired request off Home. */
  dismissed: view.flag,
  report: view.text.nullable(),
  /** Who signed the report, and about whom, as both were named at that moment. */
  signature: view.shape({ at: view.instant, author: identityView, patient: patientIdentityView }).nullable(),
  addenda: view.listOf(
    view.shape({
      id: view.id,
      body: view.text,
      signedAt: view.instant,
      authorId: view.id,
      author: identityView,
    }),
  ),
  documents: view.listOf(documentSummaryView),
  /** The members of the network who declined, for the requester alone. */
  declines: view.listOf(view.shape({ member: personView, reason: view.text })),
  audit: view.listOf(auditEventView),
})
export type ActView = InferType<typeof actView>

const step = <Fields extends ObjectShape>(name: string, summary: string, fields: Fields) =>
  endpoint({
    method: 'POST',
    path: `/api/acts/:actId/${name}`,
    summary,
    callers: 'verified',
    input: object({ actId: id, ...fields }),
    output: actView,
  })

export const acts = {
  create: endpoint({
    method: 'POST',
    path: '/api/acts',
    summary: 'Send a tele-expertise request, to an expert or to a network of yours',
    callers: 'verified',
    input: object({
      id,
      type: choice(['expertise']),
      patientId: id,
      expertId: optional(id),
      networkId: optional(id),
      question: text(QUESTION_LENGTH.max, QUESTION_LENGTH.min),
      urgency: choice(URGENCIES),
      documentIds: documentIds.optional(),
      consent: ticked,
    }),
    output: actView,
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/acts',
    summary: 'The acts that you take part in, newest first',
    callers: 'verified',
    input: object({ patientId: optional(id), after: cursor }),
    output: view.pageOf(actSummaryView),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/acts/:actId',
    summary: 'Open an act, with its audit trail',
    callers: 'verified',
    input: object({ actId: id, opening }),
    output: actView,
  }),
  accept: step('accept', 'Accept a request', {}),
  decline: endpoint({
    ...step('decline', 'Decline a request; a member of a network is answered null, and sees it no more', {
      reason,
    }),
    output: actView.nullable(),
  }),
  answer: step('answer', 'Sign and send the opinion', { report: text(MAX_REPORT_LENGTH) }),
  complete: step('complete', 'Close an answered request', {}),
  cancel: step('cancel', 'Cancel an open act', { reason: optional(reason) }),
  dismiss: step('dismiss', 'Take a declined or expired request off Home', {}),
  attach: step('documents', 'Share documents of yours to the act', { documentIds }),
  addAddendum: step('addenda', 'Sign an addendum', { id, body: text(MAX_REPORT_LENGTH) }),
}

export const home = {
  get: endpoint({
    method: 'GET',
    path: '/api/home',
    summary:
      'By due time, the acts that need you or, with `group=waiting`, your requests that wait for an answer',
    callers: 'verified',
    input: object({ group: choice(['todo', 'waiting']).optional(), after: cursor }),
    output: view.pageOf(actSummaryView),
  }),
}
