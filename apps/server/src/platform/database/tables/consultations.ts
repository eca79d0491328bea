import type { Party, RoomEnding } from '@telemed/contract/room'
import type { Measure } from '@telemed/domain/consultations/measurements'
import type { Language } from '@telemed/domain/language'
import type { Instant } from '@telemed/domain/time'
import type { Generated, GeneratedAlways } from 'kysely'

/** One person on one device. */
export interface Holder extends Pick<Party, 'role' | 'name'> {
  /** A professional's session id, or the hash of a guest's device. */
  key: string
  /** Null for a guest. */
  accountId: string | null
}

export interface ConsultationTables {
  callTickets: { tokenHash: string; actId: string; holder: Holder; expiresAt: Instant }
  callSeats: {
    actId: string
    partyId: string
    seq: GeneratedAlways<number>
    holder: Holder
    admitted: boolean
    /** The socket that holds it, on whichever server. Null while it has none. */
    lineId: string | null
    /** When its party was last heard, or when it ended. */
    heardAt: Generated<Instant>
    ended: RoomEnding | 'left' | null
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
}
