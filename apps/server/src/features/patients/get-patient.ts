import { patients } from '@telemed/contract/patients'
import { loadPatient } from '#core/access/patients'
import { recordOpening } from '#core/audit'
import { query } from '#core/route'
import { presentPatient } from './present'

export const getPatient = query(patients.get, async (ctx, { patientId, opening }) => {
  const patient = await loadPatient(ctx, patientId)
  await recordOpening(ctx, opening, { action: 'patient_viewed', patientId })
  return presentPatient(ctx.db, patient)
})
