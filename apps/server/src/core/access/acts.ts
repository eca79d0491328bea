import { AWAITING_ANSWER, AWAITING_REPORT, GRACE_MS, type Participant } from '@telemed/domain/acts/act'
import { type RawBuilder, type Selectable, type SelectQueryBuilder, type SqlBool, sql } from 'kysely'
import type { Database } from '#platform/database/database'
import { prepared } from '#platform/database/prepared'
import { isOneOf } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'
import { found } from '../refusal'
import { belongsTo } from './networks'
import type { Viewer, ViewerContext } from './viewer'

export type ActRow = Selectable<Tables['acts']>

/** The viewer's role in the act, or null for someone who takes no part in it. */
export function roleInAct({ me }: Viewer): RawBuilder<Participant['role']> {
  return sql`case when acts.requester_id = ${me} then 'requester' when acts.expert_id = ${me} then 'expert'
    when acts.nurse_id = ${me} then 'nurse' when acts.network_id is not null and ${belongsTo({ me }, sql.ref('acts.networkId'))} then 'candidate' end`
}

/** The columns that name an act's professionals. */
export const PARTICIPANT_COLUMNS = ['acts.requesterId', 'acts.expertId', 'acts.nurseId']

/** One's open consultations: as their requester, and as their nurse. Each condition follows an index. */
export function consultationsOf({ me }: Viewer): RawBuilder<boolean>[] {
  const isOpen = isOneOf('acts.status', AWAITING_REPORT)
  return [
    sql`(acts.requester_id = ${me} and ${isOpen})`,
    sql`(acts.nurse_id = ${me} and ${isOpen} and acts.nurse_status <> 'declined')`,
  ]
}

/** Sent to a network, and nobody has accepted yet. */
export function isOnOffer({ now }: Pick<Viewer, 'now'>): RawBuilder<SqlBool> {
  return sql`(acts.status = 'requested' and acts.expert_id is null and acts.due_at > ${now})`
}

export function hasDeclined(member: RawBuilder<unknown> | string): RawBuilder<boolean> {
  return sql`exists (select from act_declines where act_declines.act_id = acts.id and act_declines.professional_id = ${member})`
}

/** A subquery of the ids of the members who may still accept. */
export function membersYetToAnswer(): RawBuilder<string> {
  return sql`select p.id from network_members m join professionals p on p.id = m.professional_id
    where m.network_id = acts.network_id and p.status = 'verified' and p.id <> acts.requester_id
      and not ${hasDeclined(sql.ref('p.id'))}`
}

export async function candidateIds(db: Database, actId: string): Promise<string[]> {
  const { ids } = await db
    .selectFrom('acts')
    .select(sql<string[]>`array(${membersYetToAnswer()})::text[]`.as('ids'))
    .where('id', '=', actId)
    .executeTakeFirstOrThrow()
  return ids
}

/** Whoever asks an advice line from outside learns of no member but the one who takes the request. */
export function isHiddenMember({ me }: Pick<Viewer, 'me'>, idColumn: string): RawBuilder<boolean> {
  const id = sql.ref(idColumn)
  return sql`coalesce(acts.from_outside and acts.requester_id = ${me} and ${id} <> ${me}
    and ${id} is distinct from acts.expert_id, false)`
}

/** To whoever asks from outside, an advice line is one addressee: a member's decline counts only if it ends the request. */
export function isHiddenDecline(viewer: Pick<Viewer, 'me'>): RawBuilder<boolean> {
  return sql`(audit_events.action = 'declined' and ${isHiddenMember(viewer, 'auditEvents.actorId')} and (acts.status <> 'declined'
    or exists (select from audit_events later where later.act_id = acts.id and later.action = 'declined' and later.seq > audit_events.seq)))`
}

/** Members follow a renaming. Anyone else keeps the name that the network had when the act was sent. */
export function knownNetworkName(viewer: Pick<Viewer, 'me'>): RawBuilder<string | null> {
  return sql`case when acts.network_id is not null then coalesce(
    (select name from former_network_names former where former.network_id = acts.network_id and renamed_at >= acts.created_at
      and not ${belongsTo(viewer, sql.ref('acts.networkId'))} order by seq limit 1),
    (select name from networks where networks.id = acts.network_id)) end`
}

export function awaitsAnswer({ now }: Pick<Viewer, 'now'>): RawBuilder<SqlBool> {
  return sql`(${isOneOf('acts.status', AWAITING_ANSWER)} and acts.due_at > ${now})`
}

export function awaitsStart({ now }: Pick<Viewer, 'now'>): RawBuilder<SqlBool> {
  return sql`(acts.status = 'scheduled' and acts.due_at + ${sql.lit(GRACE_MS)} * interval '1 millisecond' > ${now})`
}

/** Whether the viewer may know the act's patient and read its documents. Who declines, or never replies, loses both. */
export function seesCase(viewer: {
  me: RawBuilder<unknown> | string
  now: Viewer['now']
}): RawBuilder<boolean> {
  return sql`(acts.requester_id = ${viewer.me} or (acts.nurse_id = ${viewer.me} and
      (acts.nurse_status = 'accepted' or (acts.nurse_status = 'invited' and ${awaitsStart(viewer)}))) or
    (acts.expert_id = ${viewer.me} and (acts.report is not null or ${awaitsAnswer(viewer)})))`
}

/** A member of the network sees a request while it is on offer, unless they have declined it. */
export function visibleActs(db: Database, viewer: Viewer): SelectQueryBuilder<Tables, 'acts', object> {
  return db.selectFrom('acts').where(
    sql<boolean>`case ${roleInAct(viewer)} when 'candidate' then ${isOnOffer(viewer)} and not ${hasDeclined(viewer.me)}
      else ${roleInAct(viewer)} is not null end`,
  )
}

const lockById = prepared((db, values: Viewer & { actId: string }) =>
  db
    .selectFrom('acts')
    .selectAll()
    .select(roleInAct(values).as('role'))
    .where('id', '=', values.actId)
    .forNoKeyUpdate(),
)

export interface LockedAct {
  act: ActRow
  actor: Participant
}

/**
 * Locks first and judges after, so that the loser of a race reads the winner's result.
 * `declined` is true for a member of the network who has already said no.
 */
export async function lockRequest(
  tx: ViewerContext,
  actId: string,
): Promise<LockedAct & { declined: boolean }> {
  const rows = await lockById(tx.db, { me: tx.me, now: tx.now, actId })
  const { role, ...act } = found(rows.find((row) => row.role !== null))
  const declined =
    role === 'candidate' &&
    (await tx.db.selectFrom('acts').select('id').where('id', '=', actId).where(hasDeclined(tx.me)).execute())
      .length > 0
  return { act, actor: { id: tx.me, role }, declined }
}

export async function lockAct(tx: ViewerContext, actId: string): Promise<LockedAct> {
  const locked = await lockRequest(tx, actId)
  return found(locked.declined ? undefined : locked)
}
