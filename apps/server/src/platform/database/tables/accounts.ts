import type { Identity, Profession, ProfessionalStatus } from '@telemed/domain/accounts/professional'
import type { Language } from '@telemed/domain/language'
import type { Instant } from '@telemed/domain/time'
import type { Generated } from 'kysely'

export type LinkPurpose = 'confirm' | 'reset' | 'setup'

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
}
