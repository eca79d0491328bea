import { after, DAY, HOUR, type Instant, MINUTE, SECOND } from '@telemed/domain/time'
import { sql } from 'kysely'
import type { Database } from '#platform/database/database'
import type { Job } from '#platform/database/tables/deliveries'
import { type Mail, Undeliverable } from '#platform/mailer'
import type { Services } from './services'
import type { Sweep } from './sweeps'
import type { Reader, Tx } from './transaction'

/** With waits that double up to an hour, about a day. */
const MAX_ATTEMPTS = 30
/** Longer than any delivery. If the process dies meanwhile, the job runs again after this. */
const LEASE_MS = 5 * MINUTE
const FAILURES_KEPT_MS = 30 * DAY

export type JobOf<Kind extends Job['kind']> = Extract<Job, { kind: Kind }>

export interface Claimed<Of extends Job = Job> {
  id: number
  job: Of
  attempts: number
  /** Why the attempt before this one failed. */
  failure: string | null
}

export type Outcome =
  | { is: 'done' }
  /** The job stays in the outbox, as this, for another turn. */
  | { is: 'continued'; job: Job; runAt: Instant }
  /** The operator reads `code`, so it holds nothing of the content or the recipient. */
  | { is: 'failed'; code: string; isFinal: boolean; waitMs?: number }

export const DONE: Outcome = { is: 'done' }

/** Runs the jobs of one kind. */
export interface Handler<Kind extends Job['kind']> {
  kind: Kind
  /** How many jobs it takes at a time. */
  batch: number
  everyMs: number
  /** The wait after a first failure. Each further one doubles it. */
  retryMs: number
  /** Gives each job's outcome, by its id. If it throws, all of them are tried again. */
  run(services: Services, jobs: Claimed<JobOf<Kind>>[]): Promise<Map<number, Outcome>>
}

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

/** All that stays of a job that is given up. A mail can hold a patient's address, or a link that signs someone in. */
const REMAINS = sql`jsonb_strip_nulls(jsonb_build_object(
  'kind', outbox.job -> 'kind', 'accountId', ${JOB_ACCOUNT}, 'isForPatient', outbox.job -> 'isForPatient'))`

const sweepName = (kind: Job['kind']): string => `outbox.${kind}`

export function nudgeOutbox(tx: Tx, kind: Job['kind']): void {
  tx.nudge(sweepName(kind))
}

/** Each kind has a sweep of its own, so a service that is down holds up no other. */
export function outboxSweep<Kind extends Job['kind']>(handler: Handler<Kind>): Sweep {
  return {
    name: sweepName(handler.kind),
    everyMs: handler.everyMs,
    async run(services) {
      for (
        let jobs = await claim(services, handler);
        jobs.length > 0;
        jobs = await claim(services, handler)
      ) {
        await attempt(services, handler, jobs)
      }
    },
  }
}

/** For a handler whose jobs go one by one, side by side. */
export async function eachAlone<One extends { id: number }>(
  jobs: One[],
  run: (one: One) => Promise<Outcome>,
): Promise<Map<number, Outcome>> {
  return new Map(
    await Promise.all(jobs.map(async (one) => [one.id, await run(one).catch(failureOf)] as const)),
  )
}

/** An error's message can quote an address, so only its code is kept. */
export function failureOf(error: Error & { code?: unknown; cause?: { code?: unknown } }): Outcome {
  const code = [error.code, error.cause?.code].find((one) => typeof one === 'string') ?? error.name
  return { is: 'failed', code, isFinal: error instanceof Undeliverable }
}

async function claim<Kind extends Job['kind']>(
  { db, clock }: Services,
  { kind, batch }: Handler<Kind>,
): Promise<Claimed<JobOf<Kind>>[]> {
  const now = clock.now()
  const rows = await db
    .with('due', (due) =>
      due
        .selectFrom('outbox')
        .select('id')
        .where(sql`job->>'kind'`, '=', kind)
        .where('runAt', '<=', now)
        .orderBy('runAt')
        .limit(batch)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('outbox')
    .from('due')
    .set({ runAt: after(now, LEASE_MS), attempts: sql`attempts + 1` })
    .whereRef('outbox.id', '=', 'due.id')
    .returning(['outbox.id', 'job', 'attempts', 'failure'])
    .execute()
  return (rows as Claimed<JobOf<Kind>>[]).sort((a, b) => a.id - b.id)
}

async function attempt<Kind extends Job['kind']>(
  services: Services,
  { kind, retryMs, run }: Handler<Kind>,
  jobs: Claimed<JobOf<Kind>>[],
): Promise<void> {
  const { db, clock, log } = services
  const outcomes = await run(services, jobs).catch((err) => {
    log.warn({ err, kind }, 'A batch of deliveries failed')
    return new Map(jobs.map(({ id }) => [id, failureOf(err)]))
  })

  const doneIds: number[] = []
  const kept: object[] = []
  for (const { id, job, attempts } of jobs) {
    const outcome = outcomes.get(id) ?? { is: 'failed', code: 'no_outcome', isFinal: false }
    if (outcome.is === 'done') doneIds.push(id)
    else if (outcome.is === 'continued')
      kept.push({ id, job: outcome.job, runAt: outcome.runAt, attempts: 0 })
    else {
      const failure = outcome.code.slice(0, 40)
      const final = outcome.isFinal || attempts >= MAX_ATTEMPTS
      const waitMs = Math.min(HOUR, Math.max(outcome.waitMs ?? 0, retryMs * 2 ** (attempts - 1)))
      log.warn({ job: id, kind, failure, attempts, final }, 'A delivery failed')
      kept.push({ id, attempts, failure, ...(!final && { job, runAt: after(clock.now(), waitMs) }) })
    }
  }

  await discard(db, doneIds)
  if (kept.length === 0) return
  await sql`update outbox set job = coalesce(kept.job, ${REMAINS}),
      run_at = kept."runAt", attempts = kept.attempts, failure = kept.failure
    from jsonb_to_recordset(${JSON.stringify(kept)})
      as kept(id bigint, job jsonb, "runAt" timestamptz, attempts integer, failure text)
    where outbox.id = kept.id`.execute(db)
}

/** The pace of every kind of job that ends in a mail. */
export const MAIL_PACE = { batch: 10, everyMs: 5 * SECOND, retryMs: 30 * SECOND }

export async function sendMail({ mailer }: Services, mail: Mail): Promise<Outcome> {
  await mailer(mail)
  return DONE
}

export const mailSweep = outboxSweep({
  kind: 'mail',
  ...MAIL_PACE,
  run: (services, jobs) => eachAlone(jobs, ({ job }) => sendMail(services, job.mail)),
})

export const oldFailuresSweep: Sweep = {
  name: 'old-failures',
  everyMs: HOUR,
  run: ({ db, clock }) =>
    db
      .deleteFrom('outbox')
      .where('runAt', 'is', null)
      .where('createdAt', '<=', after(clock.now(), -FAILURES_KEPT_MS))
      .execute(),
}
