import type { PatientInput } from '@telemed/contract/patients'
import { isInTheFuture } from '@telemed/domain/patients/patient'
import { patientSearchKey, patientSortKey } from '@telemed/domain/patients/search'
import type { Instant } from '@telemed/domain/time'
import type { PatientRow } from '#core/access/patients'
import { invalid } from '#core/refusal'

type Columns = Pick<PatientRow, keyof PatientInput | 'searchKey' | 'sortKey'>

/** What a form says of a patient, with the keys that find and order the file. */
export function patientColumns(input: PatientInput, now: Instant): Columns {
  const {
    firstName,
    lastName,
    birthDate,
    sex,
    healthInsuranceNumber = null,
    phone = null,
    email = null,
  } = input
  if (isInTheFuture(birthDate, now)) throw invalid({ birthDate: { code: 'in_the_future' } })

  const keys = { searchKey: patientSearchKey(input), sortKey: patientSortKey(input) }
  return { firstName, lastName, birthDate, sex, healthInsuranceNumber, phone, email, ...keys }
}
