import { patients } from '@telemed/contract/patients'
import { lockPatient } from '#core/access/patients'
import { holds, Refused } from '#core/refusal'
import { command } from '#core/route'
import { patientColumns } from './columns'
import { presentPatient } from './present'
import { recordChange } from './record-change'

export const updatePatient = command(patients.update, async (tx, input) => {
  const patient = await lockPatient(tx, input.patientId)
  // A program written for 0.1.0 knows no e-mail address, and must not erase one.
  const { email = patient.email } = input
  const columns = patientColumns({ ...input, email }, tx.now)
  if (holds(patient, columns)) return presentPatient(tx.db, patient)
  if (patient.version !== input.version) throw new Refused('edit_conflict')

  const changes = { ...columns, version: patient.version + 1 }
  await tx.db.updateTable('patients').set(changes).where('id', '=', patient.id).execute()
  await recordChange(tx, patient.id, 'patient_edited')
  return presentPatient(tx.db, { ...patient, ...changes })
})
