import { withFirstOfMonth } from './french'
import { type Language, LOCALES } from './language'
import { HOUR } from './time'

/** For a caller who names none. */
export const USUAL_TIME_ZONE = 'Europe/Paris'

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }))
  } catch {
    return false
  }
}

/** Without a zone, the device's own. */
type Zoned = (instant: string, timeZone: string | undefined, language: Language) => string

function zoned(parts: Intl.DateTimeFormatOptions): Zoned {
  return (instant, timeZone, language) => {
    const locale = LOCALES[language]
    const date = new Date(instant)
    const moment = new Intl.DateTimeFormat(locale, { ...parts, timeZone }).format(date)
    return `${withFirstOfMonth(moment, locale)} (${zoneName(date.getTime(), timeZone, locale)})`
  }
}

/** Nobody in France says "Central European Standard Time", but only that tells the hours of a clock change apart. */
function zoneName(ms: number, timeZone: string | undefined, locale: string): string | undefined {
  const names = new Intl.DateTimeFormat(locale, { timeZoneName: 'long', timeZone })
  const nameAt = (at: number) => names.formatToParts(at).find(({ type }) => type === 'timeZoneName')?.value
  if (names.resolvedOptions().timeZone === 'Europe/Paris' && nameAt(ms - HOUR) === nameAt(ms + HOUR))
    return locale === LOCALES.fr ? 'heure de Paris' : 'Paris time'
  return nameAt(ms) ?? timeZone
}

/** "Wednesday 6 January 2027 at 14:30 (Paris time)": an invitation names its zone. */
export const zonedMoment: Zoned = zoned({ dateStyle: 'full', timeStyle: 'short' })

/** "14:30 (Paris time)". */
export const zonedTime: Zoned = zoned({ timeStyle: 'short' })
