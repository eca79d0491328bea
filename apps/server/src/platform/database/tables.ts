import type { Identity, Profession, ProfessionalStatus } from '@telemed/domain/accounts/professional'
import type { ActStatus, ActType, NurseStatus, Urgency } from '@telemed/domain/acts/act'
import type { AuditAction } from '@telemed/domain/audit'
import type { CalendarDate } from '@telemed/domain/calendar-date'
import type { ConversationKind } from '@telemed/domain/chat/message'
import type { Measure } from '@telemed/domain/consultations/measurements'
import type { MimeType } from '@telemed/domain/documents/file-rules'
import type { Language } from '@telemed/domain/language'
import type { NotificationKind } from '@telemed/domain/notifications'
import type { PatientIdentity, Sex } from '@telemed/domain/patients/patient'
import type { Instant } from '@telemed/domain/time'
import type { Generated, GeneratedAlways } from 'kysely'
import type { Mail } from '../mailer'

export type Job = { kind: 'mail'; mail: Mail }

export type LinkPurpose = 'confirm' | 'reset' | 'setup'

export interface Signature {
  at: Instant
  author: Identity
  patient: PatientIdentity & { id: string }
}

/** The tables of `migrations/`, whose snake_case names Kysely maps to these. */
export interface Tables {
  settings: { name: string; value: string }
  accounts: {
    id: string
    email: string
    passwordHash: string
    emailConfirmed: Generated<boolean>
    language: Generated<Language>
    createdAt: Instant
  }
  professionals: {
    id: string
    firstName: string
    lastName: string
    profession: Profession
    professionalId: string
    status: ProfessionalStatus
    requestedIdentity: Identity | null
    revision: Generated<number>
    competences: Generated<string[]>
    acceptsExpertise: Generated<boolean>
    profileSetUp: Generated<boolean>
    searchKey: string
    sortKey: string
  }
  sessions: {
    id: string
    tokenHash: string
    accountId: string
    ownDevice: boolean
    createdAt: Instant
    expiresAt: Instant
  }
  loginAttempts: {
    email: string
    failures: Generated<Instant[]>
    lockedUntil: Instant | null
    forgetAt: Instant
  }
  links: { tokenHash: string; purpose: LinkPurpose; accountId: string | null; expiresAt: Instant }
  rateLimits: { key: string; count: number; resetsAt: Instant }
  outbox: {
    id: GeneratedAlways<number>
    job: Job
    attempts: Generated<number>
    /** Null once the job has failed for good. */
    runAt: Instant | null
    failure: string | null
    createdAt: Instant
  }
  auditEvents: {
    id: string
    seq: GeneratedAlways<number>
    action: AuditAction
    at: Instant
    actorId: string | null
    actId: string | null
    patientId: string | null
    documentId: string | null
    accountId: string | null
    networkId: string | null
  }
  patients: {
    id: string
    ownerId: string
    firstName: string
    lastName: string
    birthDate: CalendarDate
    sex: Sex
    healthInsuranceNumber: string | null
    phone: string | null
    archived: Generated<boolean>
    version: Generated<number>
    searchKey: string
    sortKey: string
    createdAt: Instant
  }
  acts: {
    id: string
    type: ActType
    status: ActStatus
    patientId: string
    requesterId: string
    expertId: string | null
    networkId: string | null
    question: string
    urgency: Urgency | null
    durationMin: number | null
    nurseId: string | null
    nurseStatus: NurseStatus | null
    consentAt: Instant | null
    dueAt: Instant
    report: string | null
    signature: Signature | null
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
  documents: {
    id: string
    ownerId: string
    patientId: string | null
    /** Only a `stored` document is visible. The other states tell the sweep which files to remove. */
    state: 'uploading' | 'stored' | 'discarded'
    name: string
    mimeType: MimeType
    sizeBytes: number
    sha256: string
    storagePath: string
    fromPatient: Generated<boolean>
    uploadedAt: Instant
  }
  actDocuments: { actId: string; documentId: string; seq: GeneratedAlways<number> }
  drafts: { ownerId: string; key: string; content: string; savedAt: Instant }
  notifications: {
    id: string
    seq: GeneratedAlways<number>
    recipientId: string
    kind: NotificationKind
    actorId: string | null
    actId: string | null
    networkId: string | null
    read: Generated<boolean>
    createdAt: Instant
  }
  networks: {
    id: string
    ownerId: string
    name: string
    description: string
    sortKey: string
    createdAt: Instant
  }
  networkMembers: { networkId: string; professionalId: string; sinceSeq: number; seq: Generated<number> }
  actDeclines: { actId: string; professionalId: string; reason: string; declinedAt: Instant }
  conversations: {
    id: string
    kind: ConversationKind
    networkId: string | null
    actId: string | null
    /** The pair of a direct conversation, the lower id first. */
    firstId: string | null
    secondId: string | null
    lastSeq: Generated<number>
    lastMessageAt: Instant
  }
  messages: {
    conversationId: string
    seq: number
    id: string
    authorId: string
    body: string
    documentId: string | null
    searchKey: string
    writtenAt: Instant
    sentAt: Instant
  }
  invitations: {
    actId: string
    code: string
    /** How many codes came before this one. */
    issue: number
    patientEmail: string | null
    patientPhone: string | null
    timeZone: string
    language: Language
    remindAt: Instant | null
    deviceHash: string | null
    guestName: string | null
    /** Null until the guest is admitted. They read the call's messages after this one. */
    admittedAfterSeq: number | null
    waitingUntil: Instant | null
  }
  callMessages: {
    actId: string
    seq: number
    id: string
    authorId: string | null
    authorName: string
    body: string
    documentId: string | null
    sentAt: Instant
  }
  measurements: Record<Measure, number | null> & {
    id: string
    seq: GeneratedAlways<number>
    actId: string
    authorId: string
    takenAt: Instant
  }
  incidents: {
    actId: string
    id: string
    reporterId: string
    startedAt: Instant
    seconds: number
    recovered: boolean
  }
  horizons: { conversationId: string; memberId: string; deliveredSeq: number; readSeq: number }
}
