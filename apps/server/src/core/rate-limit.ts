import { after } from '@telemed/domain/time'
import { sql } from 'kysely'
import { Refused } from './refusal'
import type { Reader } from './transaction'

export interface RateLimit {
  name: string
  most: number
  perMs: number
}

/** Counts one use, in the database, so that every process sees the same count. */
export async function isWithinLimit(
  { db, now }: Reader,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  const resetsAt = after(now, limit.perMs)
  const isOver = sql`rate_limits.resets_at <= ${now}`
  const { count } = await db
    .insertInto('rateLimits')
    .values({ key: `${limit.name}:${subject}`, count: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else rate_limits.count + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow()
  return count <= limit.most
}

/** Gives back a use that turned out not to be what the limit is against. */
export async function refund({ db }: Reader, limit: RateLimit, subject: string): Promise<void> {
  await db
    .updateTable('rateLimits')
    .set({ count: sql`greatest(0, count - 1)` })
    .where('key', '=', `${limit.name}:${subject}`)
    .execute()
}

export async function enforceLimit(reader: Reader, limit: RateLimit, subject: string): Promise<void> {
  if (!(await isWithinLimit(reader, limit, subject))) throw new Refused('too_fast')
}
