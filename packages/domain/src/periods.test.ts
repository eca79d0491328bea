import { expect, test } from 'vitest'
import { latestPeriods } from './periods'

test('weeks and months follow the zone’s calendar, across a clock change and a new year', () => {
  // Monday in Paris, and still Sunday in UTC.
  expect(latestPeriods('week', 2, '2027-03-28T22:30:00.000Z', 'Europe/Paris')).toEqual([
    { firstDay: '2027-03-22', from: '2027-03-21T23:00:00.000Z', until: '2027-03-28T22:00:00.000Z' },
    { firstDay: '2027-03-29', from: '2027-03-28T22:00:00.000Z', until: '2027-04-04T22:00:00.000Z' },
  ])
  expect(latestPeriods('month', 2, '2027-02-01T02:00:00.000Z', 'America/Martinique')).toEqual([
    { firstDay: '2026-12-01', from: '2026-12-01T04:00:00.000Z', until: '2027-01-01T04:00:00.000Z' },
    { firstDay: '2027-01-01', from: '2027-01-01T04:00:00.000Z', until: '2027-02-01T04:00:00.000Z' },
  ])
})
