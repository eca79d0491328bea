import type { CalendarDate } from './calendar-date'
import { DAY, type Instant, toInstant } from './time'

export const PERIOD_LENGTHS = ['week', 'month'] as const
export type PeriodLength = (typeof PERIOD_LENGTHS)[number]

export interface Period {
  firstDay: CalendarDate
  from: Instant
  /** The next period's `from`. */
  until: Instant
}

/** The latest weeks (from Monday) or months of a time zone's calendar, oldest first. The last holds `now`. */
export function latestPeriods(length: PeriodLength, count: number, now: Instant, timeZone: string): Period[] {
  // Swedish writes a moment as ISO does.
  const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' })
  const onWall = (epochMs: number): number => Date.parse(`${clock.format(epochMs).replace(' ', 'T')}Z`)
  // Twice, since the first guess may fall on the other side of a clock change.
  const instantOf = (wall: number): Instant => {
    const guess = wall - (onWall(wall) - wall)
    return toInstant(wall - (onWall(guess) - guess))
  }

  const today = new Date(onWall(Date.parse(now)))
  const [year, month] = [today.getUTCFullYear(), today.getUTCMonth()]
  const monday = Date.UTC(year, month, today.getUTCDate() - ((today.getUTCDay() + 6) % 7))
  const start = (ahead: number): number =>
    length === 'week' ? monday + ahead * 7 * DAY : Date.UTC(year, month + ahead)

  return Array.from({ length: count }, (_, index) => index + 1 - count).map((ahead) => ({
    firstDay: toInstant(start(ahead)).slice(0, 10),
    from: instantOf(start(ahead)),
    until: instantOf(start(ahead + 1)),
  }))
}
