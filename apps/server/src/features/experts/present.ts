import type { ExpertView } from '@telemed/contract/experts'
import { ANSWERS_MEASURED } from '@telemed/domain/accounts/expert'
import { earliestToday } from '@telemed/domain/acts/follow-up'
import type { Instant } from '@telemed/domain/time'
import { type AliasedRawBuilder, sql } from 'kysely'
import type { Viewer } from '#core/access/viewer'
import type { Reader } from '#core/transaction'

type Column<Name extends keyof ExpertView> = AliasedRawBuilder<ExpertView[Name], Name>

/** Of a row of `professionals`. */
export function expertColumns(
  now: Instant,
): ['requestGuidance', Column<'absence'>, Column<'medianAnswerMinutes'>] {
  const { least, most } = ANSWERS_MEASURED
  return [
    'requestGuidance',
    sql<ExpertView['absence']>`case when absent_until >= ${earliestToday(now)}
      then json_build_object('from', absent_from, 'until', absent_until) end`.as('absence'),
    sql<number | null>`(select ceil(percentile_cont(0.5) within group (order by seconds) / 60)::integer from (
        select extract(epoch from (signature->>'at')::timestamptz - created_at) as seconds from acts
        where expert_id = professionals.id and report is not null order by created_at desc limit ${sql.lit(most)}
      ) answers having count(*) >= ${sql.lit(least)})`.as('medianAnswerMinutes'),
  ]
}

export function presentExpert({ db, me, now }: Reader & Viewer): Promise<ExpertView> {
  return db
    .selectFrom('professionals')
    .select(expertColumns(now))
    .where('id', '=', me)
    .executeTakeFirstOrThrow()
}
