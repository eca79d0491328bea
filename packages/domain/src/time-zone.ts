import { withFirstOfMonth } from './french'
import { type Language, LOCALES } from './language'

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
    const zone = new Intl.DateTimeFormat(locale, { timeZoneName: 'long', timeZone })
      .formatToParts(date)
      .find(({ type }) => type === 'timeZoneName')
    return `${withFirstOfMonth(moment, locale)} (${zone?.value ?? timeZone})`
  }
}

/** "Wednesday 6 January 2027 at 14:30 (Central European Standard Time)": an invitation names its zone. */
export const zonedMoment: Zoned = zoned({ dateStyle: 'full', timeStyle: 'short' })

/** "14:30 (Central European Standard Time)". */
export const zonedTime: Zoned = zoned({ timeStyle: 'short' })
