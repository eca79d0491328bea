import type { Identity } from '@telemed/domain/accounts/professional'
import type { CalendarDate } from '@telemed/domain/calendar-date'
import { withFirstOfMonth } from '@telemed/domain/french'
import { type Language, LOCALES } from '@telemed/domain/language'
import type { Instant } from '@telemed/domain/time'
import { USUAL_TIME_ZONE } from '@telemed/domain/time-zone'
import { person } from '#core/people'
import type { QueryContext } from '#core/route'
import { WORDING, type Wording } from './wording'

/** Who an export is made for, when, and how they read. */
export interface Reader {
  person: Identity
  now: Instant
  origin: string
  language: Language
  timeZone: string
  words: Wording
  date(date: CalendarDate): string
  /** With its offset, since an hour comes twice when the clocks go back. */
  moment(instant: Instant): string
  /** The day of an instant, in the reader's zone. */
  day(instant: Instant): string
}

export function createReader(
  known: Pick<Reader, 'person' | 'now' | 'origin' | 'language'>,
  timeZone: string = USUAL_TIME_ZONE,
): Reader {
  const locale = LOCALES[known.language]
  const day = { day: 'numeric', month: 'long', year: 'numeric' } as const
  const clock = { hour: '2-digit', minute: '2-digit', timeZoneName: 'shortOffset' } as const
  const dates = new Intl.DateTimeFormat(locale, { ...day, timeZone: 'UTC' })
  const days = new Intl.DateTimeFormat(locale, { ...day, timeZone })
  const moments = new Intl.DateTimeFormat(locale, { ...day, ...clock, timeZone })
  const write = (format: Intl.DateTimeFormat, when: string): string =>
    withFirstOfMonth(format.format(new Date(when)), locale)
  return {
    ...known,
    timeZone: days.resolvedOptions().timeZone,
    words: WORDING[known.language],
    date: (date) => write(dates, date),
    day: (instant) => write(days, instant),
    moment: (instant) => write(moments, instant).replace(/ (GMT|UTC)(\+0$)?/, '\u00a0UTC'),
  }
}

/** Unless asked otherwise, the account's language and the usual time zone. */
export async function readerOf(
  { db, me, now, origin }: QueryContext,
  wishes: { language?: string | null; timeZone?: string | null },
): Promise<Reader> {
  const account = await db
    .selectFrom('accounts')
    .select(['language', person('accounts.id').as('person')])
    .where('id', '=', me)
    .executeTakeFirstOrThrow()
  const language = (wishes.language as Language | null) ?? account.language
  return createReader({ person: account.person, now, origin, language }, wishes.timeZone ?? undefined)
}
