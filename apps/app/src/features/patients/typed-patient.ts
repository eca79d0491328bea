import { dayFirst, parseCalendarDate } from '@telemed/domain/calendar-date'
import { spacedInsuranceNumber } from '@telemed/domain/patients/naming'
import { SEXES, type Sex } from '@telemed/domain/patients/patient'

/** A patient as the form holds them. */
export interface TypedPatient {
  lastName: string
  firstName: string
  birthDate: string
  sex: Sex | undefined
  healthInsuranceNumber: string
  phone: string
  email: string
}

export type PartlyKnown = { [Name in keyof TypedPatient]?: string | null | undefined }

export function toTyped(patient: PartlyKnown | undefined): TypedPatient {
  return {
    lastName: patient?.lastName ?? '',
    firstName: patient?.firstName ?? '',
    birthDate: dayFirst(patient?.birthDate ?? ''),
    sex: SEXES.find((sex) => sex === patient?.sex),
    healthInsuranceNumber: spacedInsuranceNumber(patient?.healthInsuranceNumber ?? ''),
    phone: patient?.phone ?? '',
    email: patient?.email ?? '',
  }
}

export function fromTyped(typed: TypedPatient): object {
  return { ...typed, birthDate: parseCalendarDate(typed.birthDate) ?? typed.birthDate }
}

/** The fields of `after` that differ from `before`. */
export function differences(before: TypedPatient, after: TypedPatient): Partial<TypedPatient> {
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => before[name as keyof TypedPatient] !== value),
  )
}
