import type { Device } from '@telemed/domain/accounts/device'
import type { Identity, Profession, ProfessionalStatus } from '@telemed/domain/accounts/professional'
import type { CalendarDate } from '@telemed/domain/calendar-date'
import type { Language } from '@telemed/domain/language'
import type { Instant } from '@telemed/domain/time'
import type { Generated } from 'kysely'

export type LinkPurpose = 'confirm' | 'reset' | 'setup'

export interface SecondFactorRow {
  accountId: string
  /** Not encrypted, like the clinical rows beside it: docs/security.md says why. */
  secret: string
  /** The 30-second step of the last code that was accepted. */
  lastStep: number
  recoveryHashes: string[]
  /** The session that confirmed it, by which a retry is known. */
  setUpBy: string
  setUpAt: Instant
}

export interface AccountTables {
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
    requestGuidance: Generated<string>
    absentFrom: CalendarDate | null
    absentUntil: CalendarDate | null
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
    /** Null for a session that version 0.1.0 issued. */
    device: Device | null
    lastActiveAt: Instant | null
    /** A key that this session was given, and has not confirmed yet. */
    factorSetup: (Pick<SecondFactorRow, 'secret' | 'recoveryHashes'> & { expiresAt: Instant }) | null
  }
  secondFactors: SecondFactorRow
  loginAttempts: {
    email: string
    failures: Generated<Instant[]>
    lockedUntil: Instant | null
    forgetAt: Instant
  }
  links: { tokenHash: string; purpose: LinkPurpose; accountId: string | null; expiresAt: Instant }
  rateLimits: { key: string; count: number; resetsAt: Instant }
  drafts: { ownerId: string; key: string; content: string; savedAt: Instant }
}
