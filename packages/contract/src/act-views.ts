import {
  ACT_ROLES,
  ACT_STATUSES,
  ACT_TYPES,
  CONCLUSIONS,
  FOLLOW_UP_STATES,
  INQUIRY_STATES,
  NURSE_STATUSES,
  URGENCIES,
} from '@telemed/domain/acts/act'
import { ACT_AUDIT_ACTIONS } from '@telemed/domain/audit'
import { SEXES } from '@telemed/domain/patients/patient'
import type { InferType } from 'yup'
import { documentSummaryView } from './documents'
import { patientIdentityView, patientSummaryView } from './patients'
import { identityView, personView } from './people'
import * as view from './view'

/** A field that belongs to another type of act is null. */
const summaryFields = {
  id: view.id,
  type: view.oneOf(ACT_TYPES),
  status: view.oneOf(ACT_STATUSES),
  /** The reader's role. */
  role: view.oneOf(ACT_ROLES),
  /** The deadline of a request, or the start of a consultation. */
  dueAt: view.instant,
  createdAt: view.instant,
  requester: personView,

  urgency: view.oneOf(URGENCIES).nullable(),
  expert: personView.nullable(),
  networkId: view.id.nullable(),
  networkName: view.text.nullable(),
  /** All that a member of the network learns of the patient before accepting. Null for other readers. */
  outline: view.shape({ age: view.count, sex: view.oneOf(SEXES), documentCount: view.count }).nullable(),
  /** Where the expert's latest request for more information stands. */
  inquiry: view.oneOf(INQUIRY_STATES).nullable(),
  conclusion: view.oneOf(CONCLUSIONS).nullable(),
  followUpOn: view.calendarDate.nullable(),
  followUp: view.oneOf(FOLLOW_UP_STATES).nullable(),

  scheduledAt: view.instant.nullable(),
  durationMin: view.count.nullable(),
  nurse: personView.nullable(),
  nurseStatus: view.oneOf(NURSE_STATUSES).nullable(),
  /** The patient is in the waiting room, or alone in the call. */
  guestWaiting: view.flag,
  /** The nurse has started the consultation, and its requester has not been in the call yet. */
  requesterAwaited: view.flag,
}

/** `patient` is null once the reader may no longer know who it is. */
export const actSummaryView = view.shape({ ...summaryFields, patient: patientSummaryView.nullable() })
export type ActSummary = InferType<typeof actSummaryView>

const auditEventView = view.shape({
  id: view.id,
  actId: view.id,
  action: view.oneOf(ACT_AUDIT_ACTIONS),
  at: view.instant,
  /**
   * `guest` for the patient, and `member` for someone of an advice line, whom its requester does not see.
   * Null for what happened by itself, or by the operator's doing.
   */
  actorId: view.text.nullable(),
  actor: personView.nullable(),
  documentId: view.id.nullable(),
})
export type AuditEventView = InferType<typeof auditEventView>

const measure = view.count.nullable()
const measurementView = view.shape({
  id: view.id,
  author: personView,
  takenAt: view.instant,
  systolic: measure,
  diastolic: measure,
  pulse: measure,
  temperature: measure,
  oxygen: measure,
  weight: measure,
  pain: measure,
  glucose: measure,
})
export type MeasurementView = InferType<typeof measurementView>

/** For the requester alone. */
const invitationView = view.shape({
  link: view.text,
  patientEmail: view.text.nullable(),
  patientPhone: view.text.nullable(),
  timeZone: view.text,
  /** A device has entered with the code, so another would be refused. */
  isInUse: view.flag,
})
export type InvitationView = InferType<typeof invitationView>

export const actView = view.shape({
  ...summaryFields,
  patientId: view.id.nullable(),
  patient: patientIdentityView.nullable(),
  requesterId: view.id,
  expertId: view.id.nullable(),
  nurseId: view.id.nullable(),
  /** The question of a request, or the reason for a consultation, which may be empty. */
  question: view.text,
  consentAt: view.instant.nullable(),
  closedAt: view.instant.nullable(),
  closingReason: view.text.nullable(),
  /** The requester has taken this declined or expired act off Home. */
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
  inquiries: view.listOf(
    view.shape({
      id: view.id,
      question: view.text,
      askedAt: view.instant,
      reply: view.text.nullable(),
      repliedAt: view.instant.nullable(),
    }),
  ),
  /** The members of the network, or the nurses, who declined; for the requester alone, unless they asked from outside. */
  declines: view.listOf(view.shape({ member: personView, reason: view.text })),
  audit: view.listOf(auditEventView),

  roomName: view.text.nullable(),
  inviteCode: view.text.nullable(),
  inviteExpiresAt: view.instant.nullable(),
  invitation: invitationView.nullable(),
  measurements: view.listOf(measurementView),
  incidents: view.listOf(
    view.shape({
      id: view.id,
      reporter: personView,
      startedAt: view.instant,
      seconds: view.count,
      recovered: view.flag,
    }),
  ),
})
export type ActView = InferType<typeof actView>
