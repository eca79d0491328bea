import type { AccountTables } from './tables/accounts'
import type { ActTables } from './tables/acts'
import type { AuditTables } from './tables/audit'
import type { BillingTables } from './tables/billing'
import type { ChatTables } from './tables/chat'
import type { ConsultationTables } from './tables/consultations'
import type { DeliveryTables } from './tables/deliveries'
import type { DirectoryTables } from './tables/directory'
import type { PatientTables } from './tables/patients'

/** The tables of `migrations/`, whose snake_case names Kysely maps to these. */
export interface Tables
  extends AccountTables,
    DeliveryTables,
    DirectoryTables,
    PatientTables,
    ActTables,
    AuditTables,
    BillingTables,
    ChatTables,
    ConsultationTables {}
