import { after, DAY, HOUR, MINUTE } from '@telemed/domain/time'
import { sql } from 'kysely'
import type { Job } from '#platform/database/tables/deliveries'
import type { Services } from '../services'
import type { Sweep } from '../sweeps'
import { type Claimed, failureOf, type Handler, type JobOf } from './handler'
import { discard, JOB_ACCOUNT, sweepName } from './queue'

/** With waits that double up to an hour, about a day. */
const MAX_ATTEMPTS = 30
/** Longer than any delivery. If the process dies meanwhile, the job runs again after this. */
const LEASE_MS = 5 * MINUTE
const FAILURES_KEPT_MS = 30 * DAY

/** All that stays of a job that is given up. A mail can hold a patient's address, or a link that signs someone in. */
const REMAINS = sql`jsonb_strip_nulls(jsonb_build_object(
  'kind', outbox.job -> 'kind', 'accountId', ${JOB_ACCOUNT}, 'isForPatient', outbox.job -> 'isForPatient'))`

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
    .set({ runAt: after(now, LEASE_MS), isRunning: true, attempts: sql`attempts + 1` })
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
      run_at = kept."runAt", attempts = kept.attempts, failure = kept.failure, is_running = false
    from jsonb_to_recordset(${JSON.stringify(kept)})
      as kept(id bigint, job jsonb, "runAt" timestamptz, attempts integer, failure text)
    where outbox.id = kept.id`.execute(db)
}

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
