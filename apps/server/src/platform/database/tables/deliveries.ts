import type { NotificationKind } from '@telemed/domain/notifications'
import type { Instant } from '@telemed/domain/time'
import type { Generated, GeneratedAlways } from 'kysely'
import type { Mail } from '../../mailer'

export type Job = { kind: 'mail'; mail: Mail }

export interface DeliveryTables {
  outbox: {
    id: GeneratedAlways<number>
    job: Job
    attempts: Generated<number>
    /** Null once the job has failed for good. */
    runAt: Instant | null
    failure: string | null
    createdAt: Instant
  }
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
}
