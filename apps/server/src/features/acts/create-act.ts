import { acts } from '@telemed/contract/acts'
import type { Expertise } from '@telemed/domain/acts/act'
import { type Addressee, requestExpertise } from '@telemed/domain/acts/request-expertise'
import type { Instant } from '@telemed/domain/time'
import { type ActRow, visibleActs } from '#core/access/acts'
import { activeMemberIds } from '#core/access/networks'
import { lockPatient, ownPatients } from '#core/access/patients'
import { allowed, checkIsRetry, found, invalid, Refused } from '#core/refusal'
import { type CommandContext, command } from '#core/route'
import { prepared } from '#platform/database/prepared'
import { announceAct } from './apply-decision'
import { shareToAct } from './attach-documents'
import { presentAct } from './present-act'

/** Held until the commit, so that archiving or a suspension either comes first or sees this request. */
const lockParties = prepared((db, values: { me: string; patientId: string; expertId: string }) =>
  ownPatients(db, values)
    .innerJoin('professionals as expert', (join) => join.on('expert.id', '=', values.expertId))
    .select(['archived', 'expert.id', 'expert.status', 'expert.acceptsExpertise'])
    .where('patients.id', '=', values.patientId)
    .where('expert.status', '!=', 'pending')
    .forShare(),
)

async function lockAddressee(
  tx: CommandContext,
  patientId: string,
  expertId: string | null,
  networkId: string | null,
): Promise<Addressee & { patient: { archived: boolean } }> {
  if (expertId && networkId) throw invalid({ networkId: { code: 'one_only' } })
  if (expertId) {
    const { archived, ...expert } = found((await lockParties(tx.db, { me: tx.me, patientId, expertId }))[0])
    return { patient: { archived }, expert }
  }
  if (!networkId) throw invalid({ expertId: { code: 'required' } })

  const patient = await lockPatient(tx, patientId)
  const memberIds = await activeMemberIds(tx.db, networkId)
  return found(memberIds.includes(tx.me) ? { patient, memberIds } : undefined)
}

type NewAct = Expertise &
  Pick<ActRow, 'id' | 'type' | 'patientId' | 'networkId' | 'question' | 'urgency'> & { now: Instant }

const insertAct = prepared((db, act: NewAct) => {
  const { id, type, status, patientId, requesterId, expertId, question, urgency, dueAt, now } = act
  const parties = { patientId, requesterId, expertId, networkId: act.networkId }
  return db
    .insertInto('acts')
    .values({ id, type, status, ...parties, question, urgency, dueAt, consentAt: now, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
})

export const create = command(acts.create, async (tx, input) => {
  const {
    id,
    type,
    patientId,
    expertId = null,
    networkId = null,
    question,
    urgency,
    documentIds = [],
  } = input
  const addressee = await lockAddressee(tx, patientId, expertId, networkId)
  const decision = requestExpertise({ ...addressee, requesterId: tx.me, urgency }, tx.now)

  const asked = { type, patientId, networkId, question, urgency }
  const act = decision.ok && (await insertAct(tx.db, { id, ...asked, ...decision.next, now: tx.now }))[0]
  if (act) {
    await announceAct(tx, act, decision.effects)
    await shareToAct(tx, act, [], documentIds)
    return presentAct(tx, id)
  }

  // A retry succeeds even if the rules would refuse the request by now.
  const earlier = await visibleActs(tx.db, tx).selectAll().where('id', '=', id).executeTakeFirst()
  if (!earlier) allowed(decision)
  checkIsRetry(earlier, { ...asked, requesterId: tx.me, ...(expertId && { expertId }) })
  const view = await presentAct(tx, id)
  if (documentIds.some((wanted) => !view.documents.some((one) => one.id === wanted)))
    throw new Refused('id_conflict')
  return view
})
