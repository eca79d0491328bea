export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }))
  } catch {
    return false
  }
}

/** "Wednesday 6 January 2027 at 14:30 (Central European Standard Time)": an invitation names its zone. */
export function zonedMoment(instant: string, timeZone: string, language: 'en' | 'fr'): string {
  const locale = language === 'fr' ? 'fr-FR' : 'en-GB'
  const date = new Date(instant)
  const moment = new Intl.DateTimeFormat(locale, { dateStyle: 'full', timeStyle: 'short', timeZone }).format(
    date,
  )
  const zone = new Intl.DateTimeFormat(locale, { timeZoneName: 'long', timeZone })
    .formatToParts(date)
    .find(({ type }) => type === 'timeZoneName')
  return `${moment} (${zone?.value ?? timeZone})`
}
