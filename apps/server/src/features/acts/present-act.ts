import type { ActView, AuditEventView } from '@telemed/contract/acts'
import { statusAt } from '@telemed/domain/acts/act'
import { sql } from 'kysely'
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres'
import { roleInAct, seesCase, visibleActs } from '#core/access/acts'
import type { Viewer, ViewerContext } from '#core/access/viewer'
import { person } from '#core/people'
import { found } from '#core/refusal'
import { selectSummaries } from '#features/documents/present'
import { prepared } from '#platform/database/prepared'
import { instant } from '#platform/database/sql'

const selectAct = prepared((db, viewer: Viewer & { actId: string }) =>
  visibleActs(db, viewer)
    .select(['id', 'type', 'status', 'urgency', 'question', 'requesterId', 'expertId', 'report', 'signature'])
    .select(['createdAt', 'consentAt', 'dueAt', 'closedAt', 'closingReason', 'dismissed', 'patientId'])
    .select((eb) => [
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
          .selectFrom('auditEvents')
          .select(['id', 'action', 'actorId', 'documentId', instant('at').as('at')])
          .$narrowType<Pick<AuditEventView, 'action'>>()
          .whereRef('auditEvents.actId', '=', 'acts.id')
          .orderBy('seq'),
      ).as('audit'),
    ])
    .where('acts.id', '=', viewer.actId),
)

export interface LoadedAct {
  view: ActView
  /** Known to the audit trail even when the reader may not know it. */
  patientId: string
}

/** The whole act as this reader may see it, in one query. */
export async function loadAct({ db, me, now }: ViewerContext, actId: string): Promise<LoadedAct> {
  const act = found((await selectAct(db, { me, now, actId }))[0])
  const people = [act.requester, act.expert]
  const view: ActView = {
    ...act,
    status: statusAt(act, now),
    patientId: act.patient?.id ?? null,
    dismissed: act.role === 'requester' && act.dismissed,
    audit: act.audit.map((event) => ({
      ...event,
      actor: people.find((one) => one?.id === event.actorId) ?? null,
    })),
  }
  return { view, patientId: act.patientId }
}

export async function presentAct(ctx: ViewerContext, actId: string): Promise<ActView> {
  return (await loadAct(ctx, actId)).view
}
