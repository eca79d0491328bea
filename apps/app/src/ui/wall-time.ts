import { DAY, type Instant, MINUTE, toInstant } from '@telemed/domain/time'

/** A date and a time as the device's clock shows them. */
export interface WallTime {
  date: string
  time: string
  /** When clocks go back, an hour comes twice. */
  isSecond: boolean
}

const offsetAt = (epochMs: number): number => new Date(epochMs).getTimezoneOffset() * MINUTE

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone
}

/** Usually one. None in the hour that a clock change skips, and two in the hour that it repeats. */
export function instantsAt({ date, time }: Pick<WallTime, 'date' | 'time'>): Instant[] {
  const figures = Date.parse(`${date}T${time}:00Z`)
  const offsets = new Set([offsetAt(figures - DAY), offsetAt(figures + DAY)])
  return [...offsets]
    .filter((offset) => offsetAt(figures + offset) === offset)
    .map((offset) => toInstant(figures + offset))
}

export function instantOf(wall: WallTime): Instant | undefined {
  return instantsAt(wall).at(wall.isSecond ? -1 : 0)
}

export function wallTimeOf(instant: Instant): WallTime {
  const epochMs = Date.parse(instant)
  const figures = toInstant(epochMs - offsetAt(epochMs))
  const wall = { date: figures.slice(0, 10), time: figures.slice(11, 16) }
  const second = instantsAt(wall)[1]
  return { ...wall, isSecond: !!second && instant >= second }
}

export function endOfDay(now: Instant): Instant {
  return toInstant(new Date(now).setHours(24, 0, 0, 0))
}
