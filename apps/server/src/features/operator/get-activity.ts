import { operator } from '@telemed/contract/operator'
import type { ActivityView } from '@telemed/contract/operator-views'
import type { Urgency } from '@telemed/domain/acts/act'
import { latestPeriods, type Period } from '@telemed/domain/periods'
import { USUAL_TIME_ZONE } from '@telemed/domain/time-zone'
import { type RawBuilder, sql } from 'kysely'
import { query } from '#core/route'
import type { Database } from '#platform/database/database'

const PERIODS = 12

const counting = (condition: RawBuilder<unknown>): RawBuilder<number> =>
  sql`count(*) filter (where ${condition})`

function medianWait(urgency: Urgency): RawBuilder<number | null> {
  return sql`round(1000 * percentile_cont(0.5) within group (
      order by date_part('epoch', (signature ->> 'at')::timestamptz - created_at))
    filter (where urgency = ${sql.lit(urgency)} and signature is not null))`
}

async function activityIn(db: Database, { firstDay, from, until }: Period): Promise<ActivityView> {
  const figures = await db
    .selectFrom('acts')
    .select([
      counting(sql`type = 'expertise'`).as('expertise'),
      counting(sql`type = 'teleconsultation'`).as('teleconsultation'),
      counting(sql`type = 'assisted'`).as('assisted'),
      counting(sql`type = 'expertise' and signature is not null`).as('answered'),
      counting(sql`type = 'expertise' and status = 'declined'`).as('declined'),
      counting(sql`type = 'expertise' and status = 'expired'`).as('expired'),
      medianWait('urgent').as('urgentMs'),
      medianWait('routine').as('routineMs'),
    ])
    .where('createdAt', '>=', from)
    .where('createdAt', '<', until)
    .executeTakeFirstOrThrow()
  return { firstDay, ...figures }
}

export const getActivity = query(operator.activity, async ({ db, now }, { period, timeZone }) => {
  const periods: ActivityView[] = []
  // One period at a time, so that the embedded database's one connection serves others in between.
  for (const one of latestPeriods(period, PERIODS, now, timeZone ?? USUAL_TIME_ZONE)) {
    periods.push(await activityIn(db, one))
  }
  return { periods }
})
