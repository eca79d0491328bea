import { foldedWords } from './fold'

/** A day as `YYYY-MM-DD`. It belongs to no time zone and never becomes an instant. */
export type CalendarDate = string

const MONTH_NAMES = [
  ['january', 'janvier'],
  ['february', 'fevrier'],
  ['march', 'mars'],
  ['april', 'avril'],
  ['may', 'mai'],
  ['june', 'juin'],
  ['july', 'juillet'],
  ['august', 'aout'],
  ['september', 'septembre'],
  ['october', 'octobre'],
  ['november', 'novembre'],
  ['december', 'decembre'],
]

export function isCalendarDate(text: string): boolean {
  if (!/^[1-9]\d{3}-\d\d-\d\d$/.test(text)) return false
  // The 31st of a short month is read as a day of the next.
  return new Date(text).getUTCDate() === Number(text.slice(8))
}

/**
 * Reads a date as people type it: `4/4/1970`, `04041970`, `1970-04-04`, `1er avril 1970`, `April 4, 1970`.
 * Figures are day first. A two-digit year is not a date, since its century would be a guess.
 */
export function parseCalendarDate(typed: string): CalendarDate | null {
  const parts = foldedWords(typed.trim().replace(/^(\d\d)(\d\d)(\d{4})$/, '$1 $2 $3'))
  const [first, second, third] = parts.map((part) => part.replace(/^(\d+)(er|st|nd|rd|th)$/, '$1'))
  if (parts.length !== 3 || !first || !second || !third) return null

  if (/^\d{4}$/.test(first)) return assemble(first, second, third)
  return /^\d/.test(first) ? assemble(third, second, first) : assemble(third, first, second)
}

function assemble(year: string, month: string, day: string): CalendarDate | null {
  const date = `${year}-${monthFigures(month).padStart(2, '0')}-${day.padStart(2, '0')}`
  return isCalendarDate(date) ? date : null
}

function monthFigures(month: string): string {
  const named = MONTH_NAMES.flatMap((names, index) =>
    month.length >= 3 && names.some((name) => name.startsWith(month)) ? [index + 1] : [],
  )
  return named.length === 1 ? String(named[0]) : month
}

/** `04/12/1970`, as `parseCalendarDate` reads it. */
export function dayFirst(date: CalendarDate): string {
  return date.split('-').reverse().join('/')
}

export function yearsBetween(from: CalendarDate, to: CalendarDate): number {
  const years = Number(to.slice(0, 4)) - Number(from.slice(0, 4))
  return to.slice(5) < from.slice(5) ? years - 1 : years
}
