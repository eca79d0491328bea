import fc from 'fast-check'
import { expect, test } from 'vitest'
import { after, MINUTE, msBetween } from '../time'
import { countAttempt } from './lockout'
import { passesLuhn } from './professional-id'
import { sessionEnd } from './session'

const START = '2027-01-01T00:00:00.000Z'

test('an attempt is refused exactly when five were checked within 15 minutes, less than 15 minutes ago', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(0, 1, 3, 5, 14, 15), { maxLength: 40, size: 'max' }), (gaps) => {
      let attempt = { failures: [], lockedUntil: null }
      let minute = 0
      const checked = []
      for (const gap of gaps) {
        minute += gap
        const isLocked =
          checked.length >= 5 && checked.at(-1) - checked.at(-5) < 15 && minute - checked.at(-1) < 15
        const counted = countAttempt(attempt, after(START, minute * MINUTE))
        expect(counted === null).toBe(isLocked)
        if (counted) checked.push(minute)
        attempt = counted ?? attempt
      }
    }),
    { seed: 1 },
  )
})

test('a shared session ends 30 minutes after activity or 12 hours after it began; an own device, after 30 days', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 720 }), (minute) => {
      const end = (ownDevice) =>
        msBetween(START, sessionEnd({ ownDevice, createdAt: START }, after(START, minute * MINUTE))) / MINUTE
      expect([end(false), end(true)]).toEqual([Math.min(minute + 30, 720), 30 * 24 * 60])
    }),
    { seed: 1 },
  )
})

test.for(['99900000011', '99900000029', '99900000037'])(
  '%s passes its check, and fails it with any one digit wrong',
  (id) => {
    expect(passesLuhn(id)).toBe(true)
    for (let at = 0; at < 11; at++) {
      const passing = [...'0123456789'].filter((digit) =>
        passesLuhn(id.slice(0, at) + digit + id.slice(at + 1)),
      )
      expect(passing).toEqual([id[at]])
    }
  },
)
