import { parseCalendarDate } from '../calendar-date'
import { foldedWords, searchKey, sortKey } from '../fold'
import type { PatientIdentity } from './patient'

type Searchable = Pick<PatientIdentity, 'firstName' | 'lastName' | 'birthDate'>

/** Names, and the birth date as one word in each order that people type it. */
export function patientSearchKey({ firstName, lastName, birthDate }: Searchable): string {
  const [year = '', month, day] = birthDate.split('-')
  const dates = [`${day}${month}${year}`, `${day}${month}${year.slice(2)}`, `${year}${month}${day}`]
  return searchKey(...dates, lastName, firstName)
}

export function patientSortKey(patient: Searchable): string {
  return sortKey(patient)
}

/** The words to look for. A date, whole or half typed, becomes one word. */
export function patientSearchWords(typed: string): string[] {
  const date = parseCalendarDate(typed)
  const lacksLastFigure = /^\d{4}-\d\d-\d$/.test(typed)
  if (date && !lacksLastFigure) return [date.replaceAll('-', '')]

  const joinFigures = (figures: string): string =>
    figures
      .split(/[/.-]/)
      .map((part, index, parts) => {
        const isStillTyped = index === parts.length - 1 && (index === 2 || part === '0' || part === '1')
        return isStillTyped ? part : part.padStart(2, '0')
      })
      .join('')
  return foldedWords(typed.replace(/\d+(?:[/.-]\d+)+/g, joinFigures))
}
