import type { Identity } from '@telemed/domain/accounts/professional'
import type { ActStatus, ActType, NurseStatus, Urgency } from '@telemed/domain/acts/act'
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
  actDocuments: { actId: string; documentId: string; seq: GeneratedAlways<number> }
  actDeclines: { actId: string; professionalId: string; reason: string; declinedAt: Instant }
}
