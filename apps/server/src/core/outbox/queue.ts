import type { Instant } from '@telemed/domain/time'
import { sql } from 'kysely'
import type { Database } from '#platform/database/database'
import type { Job } from '#platform/database/tables/deliveries'
import type { Reader, Tx } from '../transaction'

/** The job is saved with the action that calls for it, and runs at least once after the commit. */
export async function enqueue(tx: Tx, job: Job): Promise<void> {
  await enqueueFor(tx, tx.now, [job])
  nudgeOutbox(tx, job.kind)
}

/** A job about a conversation is dropped when its device already has one. */
export async function enqueueFor({ db, now }: Reader, runAt: Instant, jobs: Job[]): Promise<void> {
  if (jobs.length === 0) return
  await db
    .insertInto('outbox')
    .values(jobs.map((job) => ({ job, runAt, createdAt: now })))
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

export async function discard(db: Database, ids: number[]): Promise<void> {
  if (ids.length > 0) await db.deleteFrom('outbox').where(sql<boolean>`id = any(${ids})`).execute()
}

/** The account that a row of the outbox is for. Null for a patient. */
export const JOB_ACCOUNT = sql<string | null>`coalesce((outbox.job ->> 'accountId')::uuid,
  (select recipient_id from notifications
    where id = (coalesce(outbox.job -> 'push', outbox.job) ->> 'notificationId')::uuid),
  (select account_id from push_devices
    where id = (coalesce(outbox.job -> 'push', outbox.job) ->> 'deviceId')::uuid))`

export const sweepName = (kind: Job['kind']): string => `outbox.${kind}`

export function nudgeOutbox(tx: Tx, kind: Job['kind']): void {
  tx.nudge(sweepName(kind))
}
