import type { Instant } from '@telemed/domain/time'
import type { Job } from '#platform/database/tables/deliveries'
import { Undeliverable } from '#platform/mailer'
import type { Services } from '../services'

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
