import fc from 'fast-check'
import { expect, test } from 'vitest'
import { matchesKey } from '../fold'
import { hasRightKey, INSURANCE_NUMBER } from './insurance-number'
import { isInTheFuture, isLikelyDuplicate } from './patient'
import { patientSearchKey, patientSearchWords } from './search'

const marie = { firstName: 'Marie-Ève', lastName: 'Roux', birthDate: '1970-04-04' }

test.for([
  ['255081416802538', true],
  ['284052A32102552', true],
  ['284052B32102579', true],
  ['284992B32102531', true],
  ['185052A00412356', true],
  ['185052A00412357', false],
  ['255081416802500', false],
  ['123456789012244', false],
])('the key of %s is right: %s', ([number, isRight]) => {
  expect(number).toMatch(INSURANCE_NUMBER)
  expect(hasRightKey(number)).toBe(isRight)
})

test('a patient stays in the results at each keystroke of their birth date', () => {
  fc.assert(
    fc.property(
      fc.date({ min: new Date('1900-01-01'), max: new Date('2030-12-31'), noInvalidDate: true }),
      (moment) => {
        const birthDate = moment.toISOString().slice(0, 10)
        const [year, month, day] = birthDate.split('-')
        const key = patientSearchKey({ ...marie, birthDate })
        for (const whole of [
          `${day}/${month}/${year}`,
          `${day}${month}${year}`,
          `roux ${day}.${month}.${year}`,
          birthDate,
        ]) {
          for (let length = 1; length <= whole.length; length++) {
            const typed = whole.slice(0, length)
            expect(matchesKey(key, patientSearchWords(typed)), `${typed} for ${birthDate}`).toBe(true)
          }
        }
        expect(matchesKey(key, patientSearchWords(`${+day}/${+month}/${year.slice(2)}`))).toBe(true)
      },
    ),
    { seed: 1 },
  )
})

test.for([
  [{ lastName: 'Morel' }, true],
  [{ firstName: 'marie eve' }, true],
  [{ firstName: 'Roux', lastName: 'Marie' }, true],
  [{ firstName: 'Claire' }, false],
  [{ birthDate: '1970-04-05' }, false],
])('with %j, a likely duplicate: %s', ([change, expected]) => {
  const other = { ...marie, ...change }
  expect([isLikelyDuplicate(marie, other), isLikelyDuplicate(other, marie)]).toEqual([expected, expected])
})

test('a birth date is in the future only while that day has begun nowhere', () => {
  expect(isInTheFuture('2027-01-02', '2027-01-01T09:59:59.999Z')).toBe(true)
  expect(isInTheFuture('2027-01-02', '2027-01-01T10:00:00.000Z')).toBe(false)
})
