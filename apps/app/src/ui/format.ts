import type { CalendarDate } from '@telemed/domain/calendar-date'
import { writeFileSize } from '@telemed/domain/documents/file-size'
import { withFirstOfMonth } from '@telemed/domain/french'
import { type Language, LOCALES } from '@telemed/domain/language'
import { DAY, HOUR, type Instant, MINUTE } from '@telemed/domain/time'
import { useLanguage } from './language'

export interface Format {
  /** A calendar date, the same in every time zone. */
  date(date: CalendarDate): string
  /** These six are in the viewer's time zone. */
  time(instant: Instant): string
  dateTime(instant: Instant): string
  day(instant: Instant): string
  /** The weekday, the date and the time. */
  appointment(instant: Instant): string
  /** The time for today, and the day and time for any other. */
  moment(instant: Instant, now: Instant): string
  /** The time for today, and the day alone for any other. */
  briefMoment(instant: Instant, now: Instant): string
  duration(ms: number): string
  size(bytes: number): string
}

export function localDate(instant: Instant): CalendarDate {
  const date = new Date(instant)
  return new Date(date.getTime() - date.getTimezoneOffset() * MINUTE).toISOString().slice(0, 10)
}

function createFormat(language: Language, days: string): Format {
  const locale = LOCALES[language]
  const formatter = (options: Intl.DateTimeFormatOptions): ((text: string) => string) => {
    let format: Intl.DateTimeFormat | undefined
    return (text) => {
      format ??= new Intl.DateTimeFormat(locale, options)
      return withFirstOfMonth(format.format(new Date(text)), locale)
    }
  }
  const clock = { hour: '2-digit', minute: '2-digit' } as const
  const time = formatter(clock)
  const dayAndTime = formatter({ day: 'numeric', month: 'short', ...clock })
  const dateTime = formatter({ day: 'numeric', month: 'short', year: 'numeric', ...clock })
  const dayAlone = formatter({ day: 'numeric', month: 'short' })
  const dayAndYear = formatter({ day: 'numeric', month: 'short', year: 'numeric' })
  const byAge =
    (thisYear: Format['time'], earlier: Format['time']): Format['moment'] =>
    (instant, now) => {
      if (localDate(instant) === localDate(now)) return time(instant)
      return instant.slice(0, 4) === now.slice(0, 4) ? thisYear(instant) : earlier(instant)
    }
  return {
    time,
    dateTime,
    date: formatter({ day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' }),
    day: formatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    appointment: formatter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric', ...clock }),
    moment: byAge(dayAndTime, dateTime),
    briefMoment: byAge(dayAlone, dayAndYear),
    duration(ms) {
      if (ms < HOUR) return `${Math.max(1, Math.floor(ms / MINUTE))} min`
      return ms < 2 * DAY
        ? `${Math.floor((ms + MINUTE) / HOUR)} h`
        : `${Math.floor((ms + MINUTE) / DAY)} ${days}`
    },
    size: (bytes) => writeFileSize(bytes, language),
  }
}

const FORMATS: Record<Language, Format> = { en: createFormat('en', 'days'), fr: createFormat('fr', 'jours') }

export function useFormat(): Format {
  return FORMATS[useLanguage()]
}

/** Parts of one line, such as "Male · 74". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}
