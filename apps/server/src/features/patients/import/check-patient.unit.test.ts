import { patientInput } from '@telemed/contract/patients'
import { validate } from '@telemed/contract/validate'
import { expect, test } from 'vitest'
import { patientChecker } from './check-patient'

test('a row of a list is judged and cleaned as a form is', () => {
  // A rule across fields would be passed by.
  expect([...patientInput.tests, ...patientInput.transforms]).toEqual([])
  const good = { firstName: 'Zoé', lastName: 'Roux', birthDate: '1952-03-12', sex: 'f' }
  const values = [
    undefined,
    null,
    '',
    ' Léa  M ',
    'M',
    '1880-01-01',
    '1990-02-03',
    '06 39 98 00 00',
    'A@B.fr',
    '1 80 01 00 000 001 42',
  ]
  const check = patientChecker()
  for (const value of [...values, ...values]) {
    for (const field of Object.keys(patientInput.fields)) {
      const typed = { ...good, [field]: value }
      expect(check(typed)).toEqual(validate(patientInput, typed))
    }
  }
})
