import type { CalendarDate } from '../calendar-date'
import type { Refusal } from '../decision'
import { foldedWords } from '../fold'
import { after, HOUR, type Instant } from '../time'

export const SEXES = ['f', 'm', 'other'] as const
export type Sex = (typeof SEXES)[number]

export interface PatientIdentity {
  firstName: string
  lastName: string
  birthDate: CalendarDate
  sex: Sex
  healthInsuranceNumber: string | null
}

export const EARLIEST_BIRTH_DATE: CalendarDate = '1890-01-01'

/** A child born today where it is already tomorrow (up to UTC+14) has a valid birth date. */
export function isInTheFuture(birthDate: CalendarDate, now: Instant): boolean {
  return birthDate > after(now, 14 * HOUR).slice(0, 10)
}

export function whyNotDelete(file: { hasActs: boolean }): Refusal | null {
  return file.hasActs ? 'patient_has_acts' : null
}

type Named = Pick<PatientIdentity, 'firstName' | 'lastName' | 'birthDate'>

/**
 * Born the same day, with the same first name or the two names swapped: the surname may have changed.
 * Twins differ by first name, and a child may carry a parent's insurance number, so neither counts.
 */
export function isLikelyDuplicate(a: Named, b: Named): boolean {
  const overlap = (x: string, y: string): boolean =>
    foldedWords(x).join('') === foldedWords(y).join('') || foldedWords(x)[0] === foldedWords(y)[0]
  const swapped = overlap(a.firstName, b.lastName) && overlap(a.lastName, b.firstName)
  return a.birthDate === b.birthDate && (overlap(a.firstName, b.firstName) || swapped)
}
