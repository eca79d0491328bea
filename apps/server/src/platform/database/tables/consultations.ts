import type { Measure } from '@telemed/domain/consultations/measurements'
import type { Language } from '@telemed/domain/language'
import type { Instant } from '@telemed/domain/time'
import type { GeneratedAlways } from 'kysely'

export interface ConsultationTables {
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
}
