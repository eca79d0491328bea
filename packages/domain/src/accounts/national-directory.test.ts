import { expect, test } from 'vitest'
import { checkAgainstDirectory } from './national-directory'

const entry = (firstName, lastName, professionCode = '10') => ({ firstName, lastName, professionCode })
const check = (firstName, lastName, entries, profession = 'physician') =>
  checkAgainstDirectory({ firstName, lastName, profession }, entries)

test.for([
  ['Hélène', 'Lætitia', 'HELENE', 'LAETITIA', 'match'],
  ['Jean Loïc', 'd’Essai', 'JEAN-LOIC', "D'ESSAI", 'match'],
  ['Yann', 'Legoff', 'YANN', 'LE GOFF', 'match'],
  ['Anne', 'Durand-Morel', 'ANNE', 'DURAND', 'match'],
  ['Anne', 'Morel', 'ANNE', 'DURAND EP. MOREL', 'match'],
  ['Anne', 'Morel née Durand', 'ANNE', 'DURAND MOREL', 'match'],
  ['Hélène', 'Roux', 'MARIE HELENE', 'ROUX', 'match'],
  ['Minh', 'Lê', 'MINH', 'LE', 'match'],
  ['Anne', 'Durand-Morel', 'ANNE', 'DURAND-PETIT', 'name_differs'],
  ['Jean-Paul', 'Roux', 'JEAN-LOIC', 'ROUX', 'name_differs'],
  ['Yann', 'Le', 'YANN', 'LE GOFF', 'name_differs'],
  ['Yann', 'Le Gall', 'YANN', 'LE GOFF', 'name_differs'],
  ['Anne', 'Martin', 'ANNE', 'MARTINEZ', 'name_differs'],
  ['Martin', 'Bernard', 'BERNARD', 'MARTIN', 'name_differs'],
  ['A.', 'Roux', 'A CLAIRE', 'ROUX', 'name_differs'],
  ['-', 'Roux', '', 'ROUX', 'name_differs'],
])('%s %s against %s %s: %s', ([firstName, lastName, listedFirst, listedLast, verdict]) => {
  expect(check(firstName, lastName, [entry(listedFirst, listedLast)])).toBe(verdict)
})

test('the name and the profession must be those of one entry', () => {
  const entries = [entry('ANNE', 'ROUX', '60'), entry('ANNE', 'MOREL', '50')]

  expect(check('Anne', 'Roux', entries, 'nurse')).toBe('match')
  expect(check('Anne', 'Morel', entries, 'other')).toBe('match')
  expect(check('Anne', 'Morel', entries, 'nurse')).toBe('profession_differs')
  expect(check('Anne', 'Roux', entries, 'other')).toBe('profession_differs')
  expect(check('Anne', 'Roux', [])).toBe('not_listed')
  expect(check('Anne', 'Roux', null)).toBe('no_directory')
})
