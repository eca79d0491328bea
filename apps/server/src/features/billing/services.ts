import type { ActivityItem } from '@telemed/contract/billing'
import type { Service } from '@telemed/domain/billing/activity'
import { USUAL_TIME_ZONE } from '@telemed/domain/time-zone'
import { type SelectQueryBuilder, sql } from 'kysely'
import { jsonObjectFrom } from 'kysely/helpers/postgres'
import { PARTICIPANT_COLUMNS, roleInAct, seesCase } from '#core/access/acts'
import type { ViewerContext } from '#core/access/viewer'
import type { Tables } from '#platform/database/tables'

export type ServiceRow = Omit<Service, 'date'> & Pick<ActivityItem, 'actId' | 'patient'> & { at: string }

/** The acts with a signed report in which the viewer had a part, with their patient as signed. */
export function selectServices(ctx: ViewerContext): SelectQueryBuilder<Tables, 'acts', ServiceRow> {
  return ctx.db
    .selectFrom('acts')
    .select((eb) => [
      'id as actId',
      'type',
      roleInAct(ctx).as('role'),
      sql<string>`case when type = 'expertise' then (signature->>'at')::timestamptz else due_at end`.as('at'),
      sql<ServiceRow['patient']>`signature->'patient'`.as('patient'),
      jsonObjectFrom(
        eb
          .selectFrom('billings')
          .select(['code', 'billed', 'billedCents'])
          .whereRef('actId', '=', 'acts.id')
          .where('professionalId', '=', ctx.me),
      ).as('noted'),
    ])
    .where(
      sql<boolean>`(${sql.join(
        PARTICIPANT_COLUMNS.map((column) => sql`${sql.ref(column)} = ${ctx.me}`),
        sql` or `,
      )})`,
    )
    .where('report', 'is not', null)
    .where(seesCase(ctx))
}

/** Gives a service its day, in the professional's zone. */
export function dating(
  timeZone: string | null | undefined,
): (row: ServiceRow) => Omit<ServiceRow, 'at'> & Service {
  // Swedish writes dates as ISO 8601 does.
  const format = new Intl.DateTimeFormat('sv', { timeZone: timeZone ?? USUAL_TIME_ZONE })
  return ({ at, ...service }) => ({ ...service, date: format.format(new Date(at)) })
}
