import { MINUTE, toInstant } from '@telemed/domain/time'
import { afterEach, expect, test, vi } from 'vitest'
import { endOfDay, instantOf, instantsAt, wallTimeOf } from './wall-time'

afterEach(() => vi.unstubAllEnvs())

test('a skipped time has no instant, a repeated one has two, and an unfinished one none', () => {
  vi.stubEnv('TZ', 'Europe/Paris')
  expect(instantsAt({ date: '2027-03-28', time: '02:30' })).toEqual([])
  expect(instantsAt({ date: '2027-03-28', time: '03:00' })).toEqual(['2027-03-28T01:00:00.000Z'])
  expect(instantsAt({ date: '2027-10-31', time: '02:30' })).toEqual([
    '2027-10-31T00:30:00.000Z',
    '2027-10-31T01:30:00.000Z',
  ])
  expect(instantsAt({ date: '2027-10-31', time: '' })).toEqual([])
  expect(endOfDay('2027-03-27T23:30:00.000Z')).toBe('2027-03-28T22:00:00.000Z')
})

test.each([
  ['Europe/Paris', '2027-03-28'],
  ['Europe/Paris', '2027-10-31'],
  ['America/Miquelon', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-03'],
])('in %s around %s, every instant comes back from its wall time', (zone, day) => {
  vi.stubEnv('TZ', zone)
  for (let minutes = -1440; minutes < 1440; minutes += 15) {
    const instant = toInstant(Date.parse(day) + minutes * MINUTE)
    expect(instantOf(wallTimeOf(instant))).toBe(instant)
  }
})
