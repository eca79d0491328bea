import type { ActSummary } from '@telemed/contract/acts'
import { statusAt } from '@telemed/domain/acts/act'
import type { Instant } from '@telemed/domain/time'
import type { AliasedRawBuilder, SelectQueryBuilder } from 'kysely'
import { sql } from 'kysely'
import { knownNetworkName, roleInAct, seesCase, visibleActs } from '#core/access/acts'
import type { Viewer } from '#core/access/viewer'
import { PAGE_SIZE } from '#core/paging'
import { patientIf, person } from '#core/people'
import type { Database } from '#platform/database/database'
import { instant } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'

export type Acts<Row = object> = SelectQueryBuilder<Tables, 'acts', Row>

export const COURSE_COLUMNS = ['inquiry', 'conclusion', 'followUpOn', 'followUp'] as const

export interface Ordering {
  column: 'dueAt' | 'createdAt'
  direction: 'asc' | 'desc'
  afterKey: string
  afterId: string
}

/**
 * A page of the acts that any of the branches finds. Each branch follows one index and stops at a page,
 * and only the rows that are kept get their names, so the cost does not grow with a person's history.
 */
export function selectSummaryPage(
  db: Database,
  viewer: Viewer,
  { column, direction, afterKey, afterId }: Ordering,
  branches: ((acts: Acts) => Acts)[],
): Acts<ActSummary> {
  const limit = sql.lit(PAGE_SIZE + 1)
  const beyond = sql<boolean>`(${sql.ref(column)}, id) ${sql.raw(direction === 'asc' ? '>' : '<')} (${afterKey}, ${afterId})`
  const pages = branches.map((branch) =>
    branch(db.selectFrom('acts'))
      .select(['id', column])
      .where(beyond)
      .orderBy(column, direction)
      .orderBy('id', direction)
      .limit(limit),
  )
  const order = sql`${sql.ref(column)} ${sql.raw(direction)}, id ${sql.raw(direction)}`
  const ids = sql<string>`array(select id from (${sql.join(pages, sql` union all `)}) found order by ${order} limit ${limit})`

  return visibleActs(db, viewer)
    .select(['id', 'type', 'status', 'urgency', 'networkId', ...COURSE_COLUMNS])
    .select(networkColumns(viewer))
    .select(['durationMin', 'nurseStatus', ...consultationColumns(viewer)])
    .select([
      // PostgreSQL writes forty instants in far less time than the driver parses them.
      instant('acts.dueAt').as('dueAt'),
      instant('acts.createdAt').as('createdAt'),
      roleInAct(viewer).as('role'),
      person('acts.requesterId').as('requester'),
      person<ActSummary['expert']>('acts.expertId').as('expert'),
      patientIf(seesCase(viewer), 'acts.patientId').as('patient'),
    ])
    .where(sql<boolean>`acts.id = any(${ids})`)
    .orderBy(`acts.${column}`, direction)
    .orderBy('acts.id', direction)
}

/** Which network was asked, and what its members learn of the patient before they accept. */
export function networkColumns(
  viewer: Viewer,
): [AliasedRawBuilder<string | null, 'networkName'>, AliasedRawBuilder<ActSummary['outline'], 'outline'>] {
  return [
    knownNetworkName(viewer).as('networkName'),
    sql<ActSummary['outline']>`case when ${roleInAct(viewer)} = 'candidate' then (
      select json_build_object('sex', sex, 'age', extract(year from age(${viewer.now}::timestamptz at time zone 'UTC', birth_date)),
        'documentCount', (select count(*) from act_documents where act_id = acts.id))
      from patients where patients.id = acts.patient_id) end`.as('outline'),
  ]
}

export function consultationColumns(
  viewer: Viewer,
): [
  AliasedRawBuilder<Instant | null, 'scheduledAt'>,
  AliasedRawBuilder<ActSummary['nurse'], 'nurse'>,
  AliasedRawBuilder<boolean, 'guestWaiting'>,
  AliasedRawBuilder<boolean, 'requesterAwaited'>,
] {
  return [
    sql<Instant | null>`case when acts.type <> 'expertise' then ${instant('acts.dueAt')} end`.as(
      'scheduledAt',
    ),
    person<ActSummary['nurse']>('acts.nurseId').as('nurse'),
    sql<boolean>`(acts.type <> 'expertise' and ${seesCase(viewer)} and coalesce(
      (select waiting_until > ${viewer.now} from invitations where act_id = acts.id), false)) is true`.as(
      'guestWaiting',
    ),
    sql<boolean>`(acts.type = 'assisted' and acts.status = 'in_progress' and not exists (select from audit_events
      where act_id = acts.id and action = 'joined' and actor_id = acts.requester_id offset 0))`.as(
      'requesterAwaited',
    ),
  ]
}

export function presentSummary(act: ActSummary, now: Instant): ActSummary {
  return { ...act, status: statusAt(act, now) }
}
