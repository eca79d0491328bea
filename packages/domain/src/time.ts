/** A moment as `Date.toISOString()` writes it. In that one form, instants compare as strings. */
export type Instant = string

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
/** Elapsed time, never a calendar day: a clock change does not move a deadline. */
export const DAY = 24 * HOUR

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString()
}

export function after(instant: Instant, ms: number): Instant {
  return toInstant(Date.parse(instant) + ms)
}

export function msBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from)
}

export function earlier(a: Instant, b: Instant): Instant {
  return msBetween(a, b) > 0 ? a : b
}

export function later(a: Instant, b: Instant): Instant {
  return msBetween(a, b) > 0 ? b : a
}
