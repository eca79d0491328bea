import { acts } from '@telemed/contract/acts'
import { attendsConsultation, whyClosed } from '@telemed/domain/acts/act'
import { MEASURES, type Measurements } from '@telemed/domain/consultations/measurements'
import { audit } from '@telemed/domain/decision'
import { lockAct } from '#core/access/acts'
import { checkIsRetry, invalid, Refused, refuseIf } from '#core/refusal'
import { command } from '#core/route'
import { announceAct } from '../apply-decision'
import { presentAct } from '../present-act'

function checkValues(values: Measurements): void {
  const { systolic, diastolic } = values
  if (MEASURES.every((measure) => values[measure] === null)) throw invalid({ pulse: { code: 'required' } })
  if (!systolic !== !diastolic) throw invalid({ [systolic ? 'diastolic' : 'systolic']: { code: 'required' } })
  if (systolic && diastolic && systolic <= diastolic) throw invalid({ diastolic: { code: 'out_of_range' } })
}

export const addMeasurements = command(acts.addMeasurements, async (tx, { actId, id, ...typed }) => {
  const { act, actor } = await lockAct(tx, actId)
  if (!attendsConsultation(act, actor)) throw new Refused('not_your_role')
  const values: Measurements = Object.fromEntries(
    MEASURES.map((measure) => [measure, typed[measure] ?? null]),
  )
  checkValues(values)

  const taken = { actId, authorId: tx.me, ...values }
  const earlier = await tx.db.selectFrom('measurements').selectAll().where('id', '=', id).executeTakeFirst()
  if (earlier) {
    checkIsRetry(earlier, taken)
    return presentAct(tx, actId)
  }

  refuseIf(whyClosed(act, tx.now))
  await tx.db
    .insertInto('measurements')
    .values({ id, ...taken, takenAt: tx.now })
    .execute()
  await announceAct(tx, act, [audit('measurements_added')])
  return presentAct(tx, actId)
})
