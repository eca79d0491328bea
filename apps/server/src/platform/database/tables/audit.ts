import type { AuditAction } from '@telemed/domain/audit'
import type { Instant } from '@telemed/domain/time'
import type { GeneratedAlways } from 'kysely'

export interface AuditTables {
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
}
