import fc from 'fast-check'
import { expect, test } from 'vitest'
import { priceYear, totalsOf } from './activity'
import { tariffOn, tariffsWith } from './tariffs'

test('the operator’s tariff holds from its date on, also over a later bundled one', () => {
  const tariffs = tariffsWith([{ code: 'TE2', validFrom: '2025-06-01', cents: 2100, yearlyCap: 4 }])
  const on = (date) => tariffOn(tariffs, 'TE2', date).cents
  expect(['2025-05-31', '2025-06-01', '2026-02-01'].map(on)).toEqual([2000, 2100, 2100])
})

test('no more than four answers a year for one person are ever counted as still to be billed', () => {
  const answers = fc.array(
    fc.record({
      lastName: fc.constantFrom('Lefèvre', 'LEFEVRE', 'Martin'),
      noted: fc.constantFrom(null, null, { code: null, billed: false, billedCents: null }),
    }),
    { maxLength: 20 },
  )
  fc.assert(
    fc.property(answers, (some) => {
      const services = some.map(({ lastName, noted }) => ({
        type: 'expertise',
        role: 'expert',
        date: '2027-01-06',
        patient: { firstName: 'Anne', lastName, birthDate: '1950-01-01' },
        noted,
      }))
      const counted = (initial) =>
        Math.min(4, some.filter(({ lastName, noted }) => !noted && lastName[0] === initial).length)
      const items = priceYear(services, { profession: 'physician', competences: [] }, tariffsWith([]))
      expect(totalsOf(items).toBillCents).toBe(2300 * (counted('L') + counted('M')))
    }),
    { seed: 1 },
  )
})
