import type { PatientIdentity } from './patient'

export type PatientNames = Pick<PatientIdentity, 'firstName' | 'lastName'>

/** The surname in capitals comes first, as on a wristband. */
export function patientName({ firstName, lastName }: PatientNames): string {
  return `${lastName.toUpperCase()} ${firstName}`
}

/** In the groups of the insurance card. */
export function spacedInsuranceNumber(number: string): string {
  return number.replace(/^(.)(..)(..)(..)(...)(...)(..)$/, '$1 $2 $3 $4 $5 $6 $7')
}
