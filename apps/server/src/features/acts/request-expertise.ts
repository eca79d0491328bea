import type { expertiseInput } from '@telemed/contract/acts'
import { type Addressee, requestExpertise } from '@telemed/domain/acts/request-expertise'
import type { InferType } from 'yup'
import { activeMemberIds, adviceLines } from '#core/access/networks'
import { lockPatient, ownPatients } from '#core/access/patients'
import { found, invalid } from '#core/refusal'
import type { CommandContext } from '#core/route'
import { prepared } from '#platform/database/prepared'
import type { NewAct } from './insert-act'

type Request = InferType<typeof expertiseInput>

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
  { patientId, expertId, networkId }: Request,
): Promise<Addressee & { patient: { archived: boolean }; fromOutside: boolean }> {
  if (expertId && networkId) throw invalid({ networkId: { code: 'one_only' } })
  if (expertId) {
    const { archived, ...expert } = found((await lockParties(tx.db, { me: tx.me, patientId, expertId }))[0])
    return { patient: { archived }, expert, fromOutside: false }
  }
  if (!networkId) throw invalid({ expertId: { code: 'required' } })

  const patient = await lockPatient(tx, patientId)
  const memberIds = await activeMemberIds(tx.db, networkId)
  const fromOutside = !memberIds.includes(tx.me)
  if (fromOutside) found(await adviceLines(tx.db).select('id').where('id', '=', networkId).executeTakeFirst())
  return { patient, memberIds, fromOutside }
}

export async function newRequest(tx: CommandContext, input: Request): Promise<NewAct> {
  const { id, type, patientId, expertId, networkId = null, question, urgency, documentIds = [] } = input
  const { fromOutside, ...parties } = await lockAddressee(tx, input)
  return {
    decision: requestExpertise({ requesterId: tx.me, urgency, ...parties }, tx.now),
    details: {
      id,
      patientId,
      networkId,
      fromOutside,
      question,
      urgency,
      durationMin: null,
      consentAt: tx.now,
    },
    asked: { type, ...(expertId && { expertId }) },
    documentIds,
  }
}
