import type { CalendarDate } from '../calendar-date'

/** The time to answer is the median of the latest answers, and is shown once there are enough to mean something. */
export const ANSWERS_MEASURED = { least: 5, most: 20 }

export const MAX_GUIDANCE_LENGTH = 500
export const MAX_TEMPLATES = 100

/** Both days are included. An absence informs requesters, and blocks nothing: availability does that. */
export interface Absence {
  from: CalendarDate
  until: CalendarDate
}

export function isAbsentBetween(absence: Absence, first: CalendarDate, last: CalendarDate): boolean {
  return absence.from <= last && absence.until >= first
}
