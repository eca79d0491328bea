import type { Identity } from '@telemed/domain/accounts/professional'
import type {
  ActStatus,
  ActType,
  Conclusion,
  FollowUpState,
  InquiryState,
  NurseStatus,
  Urgency,
} from '@telemed/domain/acts/act'
import type { CalendarDate } from '@telemed/domain/calendar-date'
import type { PatientIdentity } from '@telemed/domain/patients/patient'
import type { Instant } from '@telemed/domain/time'
import type { Generated, GeneratedAlways } from 'kysely'

export interface Signature {
  at: Instant
  author: Identity
  patient: PatientIdentity & { id: string }
}

export interface ActTables {
  acts: {
    id: string
    type: ActType
    status: ActStatus
    patientId: string
    requesterId: string
    expertId: string | null
    networkId: string | null
    /** Sent to an advice line by someone who is not of its network. */
    fromOutside: Generated<boolean>
    question: string
    urgency: Urgency | null
    durationMin: number | null
    nurseId: string | null
    nurseStatus: NurseStatus | null
    consentAt: Instant | null
    dueAt: Instant
    report: string | null
    signature: Signature | null
    reminded: Generated<boolean>
    inquiry: InquiryState | null
    conclusion: Conclusion | null
    followUpOn: CalendarDate | null
    followUp: FollowUpState | null
    closingReason: string | null
    dismissed: Generated<boolean>
    createdAt: Instant
    closedAt: Instant | null
  }
  addenda: {
    id: string
    seq: GeneratedAlways<number>
    actId: string
    authorId: string
    author: Identity
    body: string
    signedAt: Instant
  }
  inquiries: {
    id: string
    seq: GeneratedAlways<number>
    actId: string
    question: string
    askedAt: Instant
    reply: string | null
    repliedAt: Instant | null
  }
  answerTemplates: { ownerId: string; id: string; title: string; body: string }
  actDocuments: { actId: string; documentId: string; seq: GeneratedAlways<number> }
  actDeclines: { actId: string; professionalId: string; reason: string; declinedAt: Instant }
}
