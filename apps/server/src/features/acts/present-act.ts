import type { ActView, AuditEventView } from '@telemed/contract/acts'
import type { ErrorCode } from '@telemed/contract/errors'
import type { PersonView } from '@telemed/contract/people'
import { isBystander, statusAt, whyClosed, whyNotExpert } from '@telemed/domain/acts/act'
import type { Instant } from '@telemed/domain/time'
import { type RawBuilder, sql } from 'kysely'
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres'
import {
  hasDeclined,
  isHiddenDecline,
  isHiddenMember,
  roleInAct,
  seesCase,
  visibleActs,
} from '#core/access/acts'
import { GUEST_ID } from '#core/access/guests'
import type { Viewer, ViewerContext } from '#core/access/viewer'
import { person } from '#core/people'
import { Refused } from '#core/refusal'
import { selectSummaries } from '#features/documents/present'
import { type Database, PooledDatabase } from '#platform/database/kysely'
import { preparedAsJson, preparedTogether } from '#platform/database/prepared'
import { instant } from '#platform/database/sql'
import { NO_DETAILS, presentDetails } from './consultations/present-details'
import { COURSE_COLUMNS, consultationColumns, networkColumns } from './present-summary'

/** Someone who had to do with the act, unless the viewer may not know who. */
export function namedTo(viewer: Pick<Viewer, 'me'>, idColumn: string): RawBuilder<PersonView | null> {
  return sql`case when not ${isHiddenMember(viewer, idColumn)} then ${person(idColumn)} end`
}

const actQuery = (db: Database, viewer: Viewer & { actId: string }) =>
  visibleActs(db, viewer)
    .select(['id', 'type', 'status', 'urgency', 'question', 'requesterId', 'expertId', 'report', 'signature'])
    .select([
      'closingReason',
      'dismissed',
      'patientId',
      instant('createdAt').as('createdAt'),
      instant('dueAt').as('dueAt'),
    ])
    .select([
      instant<Instant | null>('consentAt').as('consentAt'),
      instant<Instant | null>('closedAt').as('closedAt'),
    ])
    .select(['networkId', ...COURSE_COLUMNS, ...networkColumns(viewer)])
    .select(['durationMin', 'nurseId', 'nurseStatus', ...consultationColumns(viewer)])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('actDeclines')
          .select(['reason', person('actDeclines.professionalId').as('member')])
          .whereRef('actDeclines.actId', '=', 'acts.id')
          .where('acts.requesterId', '=', viewer.me)
          .where('acts.fromOutside', 'is', false)
          .orderBy('declinedAt'),
      ).as('declines'),
      roleInAct(viewer).as('role'),
      person('acts.requesterId').as('requester'),
      person<ActView['expert']>('acts.expertId').as('expert'),
      jsonObjectFrom(
        eb
          .selectFrom('patients')
          .select(['id', 'firstName', 'lastName', 'birthDate', 'sex', 'healthInsuranceNumber'])
          .whereRef('patients.id', '=', 'acts.patientId')
          .where(seesCase(viewer)),
      ).as('patient'),
      jsonArrayFrom(
        selectSummaries(db.selectFrom('documents'))
          .innerJoin('actDocuments', 'actDocuments.documentId', 'documents.id')
          .where('actDocuments.actId', '=', sql.ref<string>('acts.id'))
          .where(seesCase(viewer))
          .orderBy('actDocuments.seq'),
      ).as('documents'),
      jsonArrayFrom(
        eb
          .selectFrom('addenda')
          .select(['id', 'body', 'authorId', 'author', instant('signedAt').as('signedAt')])
          .whereRef('addenda.actId', '=', 'acts.id')
          .orderBy('seq'),
      ).as('addenda'),
      jsonArrayFrom(
        eb
          .selectFrom('inquiries')
          .select([
            'id',
            'question',
            'reply',
            instant('askedAt').as('askedAt'),
            instant('repliedAt').as('repliedAt'),
          ])
          .whereRef('inquiries.actId', '=', 'acts.id')
          .where(sql<boolean>`acts.inquiry is not null`)
          .where(seesCase(viewer))
          .orderBy('seq'),
      ).as('inquiries'),
      jsonArrayFrom(
        eb
          .selectFrom('auditEvents')
          .select(['id', 'action', 'documentId', instant('at').as('at')])
          .select(
            sql<
              string | null
            >`case when ${isHiddenMember(viewer, 'actorId')} then 'member' else actor_id::text end`.as(
              'actorId',
            ),
          )
          .select(
            sql<PersonView | null>`case when actor_id not in (acts.requester_id, coalesce(acts.expert_id, acts.requester_id))
            then ${namedTo(viewer, 'auditEvents.actorId')} end`.as('actor'),
          )
          .$narrowType<Pick<AuditEventView, 'action'>>()
          .whereRef('auditEvents.actId', '=', 'acts.id')
          .where(sql<boolean>`not ${isHiddenDecline(viewer)}`)
          .orderBy('seq'),
      ).as('audit'),
    ])
    .where('acts.id', '=', viewer.actId)

const selectAlone = preparedAsJson(actQuery)
const selectTogether = preparedTogether({ me: 'uuid', now: 'timestamptz', actId: 'uuid' }, actQuery)

type Presenter = ViewerContext & { origin: string }

export interface LoadedAct {
  view: ActView
  /** Known to the audit trail even when the reader may not know it. */
  patientId: string
}

/** What is written later is free text, which may name the patient. */
const NO_COURSE = { audit: [], addenda: [], closingReason: null }

/** The whole act as this reader may see it, in one query. */
export async function loadAct(ctx: Presenter, actId: string): Promise<LoadedAct> {
  const { db, me, now } = ctx
  const [act] = await (db instanceof PooledDatabase ? selectTogether : selectAlone)(db, { me, now, actId })
  if (!act) throw new Refused(await whyUnseen(ctx, actId))
  const people = [act.requester, act.expert]
  const view: ActView = {
    ...act,
    ...(act.type !== 'expertise' && act.patient ? await presentDetails(ctx, act) : NO_DETAILS),
    status: statusAt(act, now),
    patientId: act.patient?.id ?? null,
    dismissed: act.role === 'requester' && act.dismissed,
    audit: act.audit.map((event) => ({
      ...event,
      actId: act.id,
      actorId: event.actorId === GUEST_ID ? 'guest' : event.actorId,
      actor: event.actor ?? people.find((one) => one?.id === event.actorId) ?? null,
    })),
  }
  return { view: isBystander(view, act) ? { ...view, ...NO_COURSE } : view, patientId: act.patientId }
}

/** Of a request that is no longer on offer, the other members of the network keep only why. */
async function whyUnseen(ctx: ViewerContext, actId: string): Promise<ErrorCode> {
  const act = await ctx.db
    .selectFrom('acts')
    .selectAll()
    .where('id', '=', actId)
    .where(roleInAct(ctx), '=', 'candidate')
    .where((eb) => eb.not(hasDeclined(ctx.me)))
    .executeTakeFirst()
  return (
    (act && (whyNotExpert(act, { id: ctx.me, role: 'candidate' }) ?? whyClosed(act, ctx.now))) ?? 'not_found'
  )
}

export async function presentAct(ctx: Presenter, actId: string): Promise<ActView> {
  return (await loadAct(ctx, actId)).view
}
