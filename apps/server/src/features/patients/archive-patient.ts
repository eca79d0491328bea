import { patients } from '@telemed/contract/patients'
import { lockPatient } from '#core/access/patients'
import { command } from '#core/route'
import { presentPatient } from './present'
import { recordChange } from './record-change'

export const archivePatient = command(patients.setArchived, async (tx, { patientId, archived }) => {
  const patient = await lockPatient(tx, patientId)
  if (patient.archived !== archived) {
    await tx.db.updateTable('patients').set({ archived }).where('id', '=', patientId).execute()
    await recordChange(tx, patientId, archived ? 'patient_archived' : 'patient_restored')
  }
  return presentPatient(tx.db, { ...patient, archived })
})
