import type { NotificationKind, Topic } from '@telemed/domain/notifications'
import type { Instant } from '@telemed/domain/time'
import type { Generated, GeneratedAlways } from 'kysely'
import type { Mail } from '../../mailer'

/** A kind of device, and of the jobs that reach it. */
export type PushKind = 'expoPush' | 'webPush'

/** It holds ids alone. What it says, and whether it may still go, is decided when it is sent. */
export type PushJob<Kind extends PushKind = PushKind> = {
  [One in Kind]: { kind: One; deviceId: string } & (
    | { notificationId: string }
    | { conversationId: string; afterSeq: number }
  )
}[Kind]

/** Whom a job is for, without their address. A mail that 0.1.0 queued has neither. */
interface Addressee {
  accountId?: string
  isForPatient?: true
}

export type Job =
  | ({ kind: 'mail'; mail: Mail } & Addressee)
  | { kind: 'urgentMail'; notificationId: string }
  | PushJob
  | { kind: 'expoReceipt'; ticketId: string; push: PushJob<'expoPush'>; sentAt: Instant }

export interface DeliveryTables {
  outbox: {
    id: GeneratedAlways<number>
    /** Only its kind and addressee are kept once it has failed for good. */
    job: Job | (Pick<Job, 'kind'> & Addressee)
    attempts: Generated<number>
    /** Null once the job has failed for good. */
    runAt: Instant | null
    /** A server has taken it, and `runAt` is when another may, should that one have died. */
    isRunning: Generated<boolean>
    /** A short code for the latest failure. */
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
    /** Set when the recipient leaves the network. */
    networkName: string | null
    read: Generated<boolean>
    createdAt: Instant
  }
  pushDevices: {
    id: string
    sessionId: string
    accountId: string
    kind: PushKind
    /** An Expo token, or the endpoint of a Web Push subscription. */
    address: string
    keys: { p256dh: string; auth: string } | null
    registeredAt: Instant
  }
  mutedTopics: { accountId: string; topic: Topic }
}
