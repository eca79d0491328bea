import { expect, test } from 'vitest'
import { zonedTime } from './time-zone'

test.for([
  ['2027-01-06T13:30:00Z', 'Europe/Paris', 'fr', '14:30 (heure de Paris)'],
  ['2027-07-06T12:30:00Z', 'Europe/Paris', 'en', '14:30 (Paris time)'],
  ['2027-10-31T00:30:00Z', 'Europe/Paris', 'en', '02:30 (Central European Summer Time)'],
  ['2027-10-31T01:30:00Z', 'Europe/Paris', 'en', '02:30 (Central European Standard Time)'],
  ['2027-01-06T13:30:00Z', 'Indian/Reunion', 'en', '17:30 (Réunion Time)'],
])('%s in %s names its zone as people do', ([instant, zone, language, written]) => {
  expect(zonedTime(instant, zone, language)).toBe(written)
})
