import { acts } from '@telemed/contract/acts'
import { requestExpertise } from '@telemed/domain/acts/request-expertise'
import { visibleActs } from '#core/access/acts'
import { lockPatient } from '#core/access/patients'
import { allowed, checkIsRetry, found, Refused } from '#core/refusal'
import { command } from '#core/route'
import { announceAct } from './apply-decision'
import { shareToAct } from './attach-documents'
import { presentAct } from './present-act'

export const create = command(acts.create, async (tx, input) => {
  const { id, type, patientId, expertId, question, urgency, documentIds = [] } = input
  const patient = await lockPatient(tx, patientId, 'share')
  // Held until the commit, so that a suspension either comes first or sees this request.
  const expert = await tx.db
    .selectFrom('professionals')
    .select(['id', 'status', 'acceptsExpertise'])
    .where('id', '=', expertId)
    .where('status', '!=', 'pending')
    .forShare()
    .executeTakeFirst()
  const decision = requestExpertise({ requesterId: tx.me, patient, expert: found(expert), urgency }, tx.now)

  const asked = { type, patientId, question, urgency }
  const act =
    decision.ok &&
    (await tx.db
      .insertInto('acts')
      .values({ id, ...asked, ...decision.next, consentAt: tx.now, createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst())

  if (act) {
    await announceAct(tx, act, decision.effects)
    await shareToAct(tx, act, [], documentIds)
    return presentAct(tx, id)
  }

  // A retry succeeds even if the rules would refuse the request by now.
  const earlier = await visibleActs(tx.db, tx).selectAll().where('id', '=', id).executeTakeFirst()
  if (!earlier) allowed(decision)
  checkIsRetry(earlier, { ...asked, requesterId: tx.me, expertId })
  const view = await presentAct(tx, id)
  if (documentIds.some((wanted) => !view.documents.some((one) => one.id === wanted)))
    throw new Refused('id_conflict')
  return view
})
