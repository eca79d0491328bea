import type { PatientSummary, PatientView } from '@telemed/contract/patients'
import type { PatientRow } from '#core/access/patients'
import type { Database } from '#platform/database/database'

export function presentPatientSummary({
  id,
  firstName,
  lastName,
  birthDate,
  sex,
}: PatientSummary): PatientSummary {
  return { id, firstName, lastName, birthDate, sex }
}

export async function presentPatient(db: Database, patient: PatientRow): Promise<PatientView> {
  const { ownerId, healthInsuranceNumber, phone, email, archived, version, createdAt } = patient
  const details = { ownerId, healthInsuranceNumber, phone, email, archived, version, createdAt }
  return { ...presentPatientSummary(patient), ...details, hasActs: await hasActs(db, patient) }
}

export async function hasActs(db: Database, patient: PatientRow): Promise<boolean> {
  return (
    (await db.selectFrom('acts').select('id').where('patientId', '=', patient.id).limit(1).execute()).length >
    0
  )
}
