import { after, HOUR, MINUTE, SECOND } from '@telemed/domain/time'
import { sql } from 'kysely'
import type { Job } from '#platform/database/tables/deliveries'
import { Undeliverable } from '#platform/mailer'
import type { Services } from './services'
import type { Sweep } from './sweeps'
import type { Tx } from './transaction'

const BATCH = 10
/** With waits that double from 30 seconds up to an hour, about a day. */
const MAX_ATTEMPTS = 30
/** Longer than any delivery. If the process dies meanwhile, the job runs again after this. */
const LEASE_MS = 5 * MINUTE

/** The job is saved with the action that calls for it, and runs at least once after the commit. */
export async function enqueue(tx: Tx, job: Job): Promise<void> {
  await tx.db.insertInto('outbox').values({ job, runAt: tx.now, createdAt: tx.now }).execute()
  tx.nudge(outboxSweep.name)
}

export const outboxSweep: Sweep = {
  name: 'outbox',
  everyMs: 5 * SECOND,
  async run(services) {
    for (let jobs = await claim(services); jobs.length > 0; jobs = await claim(services)) {
      await Promise.all(jobs.map((job) => attempt(services, job)))
    }
  },
}

interface Claimed {
  id: number
  job: Job
  attempts: number
}

function claim({ db, clock }: Services): Promise<Claimed[]> {
  const now = clock.now()
  return db
    .with('due', (due) =>
      due
        .selectFrom('outbox')
        .select('id')
        .where('runAt', '<=', now)
        .orderBy('runAt')
        .limit(BATCH)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('outbox')
    .from('due')
    .set({ runAt: after(now, LEASE_MS), attempts: sql`attempts + 1` })
    .whereRef('outbox.id', '=', 'due.id')
    .returning(['outbox.id', 'job', 'attempts'])
    .execute()
}

async function attempt({ db, clock, log, mailer }: Services, { id, job, attempts }: Claimed): Promise<void> {
  try {
    await mailer(job.mail)
  } catch (err) {
    const final = err instanceof Undeliverable || attempts >= MAX_ATTEMPTS
    const runAt = final ? null : after(clock.now(), Math.min(HOUR, 15 * SECOND * 2 ** attempts))
    const failure = (err as { code?: string }).code ?? 'unknown'
    log.warn({ err, job: id, attempts, final }, 'A delivery failed')
    // The text of a mail can hold a link that signs someone in, so it is not kept once it cannot go.
    const kept = final ? { ...job, mail: { to: job.mail.to, subject: job.mail.subject, text: '' } } : job
    await db.updateTable('outbox').set({ runAt, failure, job: kept }).where('id', '=', id).execute()
    return
  }
  await db.deleteFrom('outbox').where('id', '=', id).execute()
}
