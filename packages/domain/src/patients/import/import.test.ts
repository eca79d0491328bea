import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readBirthDates } from './dates'
import { splitName } from './names'
import { readList } from './read-list'
import { Register } from './register'
import { readInsuranceNumber, readPhone } from './values'

const now = '2027-01-06T09:00:00.000Z'
const SEEDED = { seed: 7, numRuns: 100 }
const FRENCH = { order: 'dmy', basis: 'french' }

/** Stands in for the contract's validation, which the API's tests run. */
function check(typed) {
  const absent = ['firstName', 'lastName', 'birthDate', 'sex'].filter((field) => !typed[field])
  return absent.length > 0
    ? { ok: false, fields: Object.fromEntries(absent.map((field) => [field, {}])) }
    : { ok: true, value: typed }
}

const read = (lines, choices = {}, register = new Register((key) => `#${key}`)) =>
  readList([{ name: '', rows: lines.map((line) => line.split(';')) }], choices, { check, register, now })
const said = ({ problems }) => problems.map(({ row, outcome, code }) => `${row} ${outcome} ${code}`)
const dates = (cells, options = {}) => {
  const { readings, basis } = readBirthDates(cells, { chosen: null, presumed: null, now, ...options })
  return [basis, ...readings.map(({ value, problem }) => value ?? problem)]
}

test.for([
  [
    '  NOM ;PRENOM;DDN;Sexe (M/F);N° SS;Tél.;E-mail',
    'lastName firstName birthDate sex healthInsuranceNumber phone email',
  ],
  ['lastName;first_name;Date of Birth;Gender;Phone number', 'lastName firstName birthDate sex phone'],
  ['Civilité;Nom du patient;Né(e) le;Nom du médecin;Téléphone (médecin)', 'title fullName birthDate - -'],
  [
    'Nom;Nom d’usage;Prénom(s);Date de naissance (JJ/MM/AAAA);Lieu de naissance',
    'birthName lastName firstName birthDate -',
  ],
  ['Name;First name;DOB;Téléphone;Portable', 'lastName firstName birthDate otherPhone phone'],
  [
    'Prénom et nom;Naissance;Numéro de sécurité sociale;Clé',
    'firstThenLast birthDate healthInsuranceNumber insuranceKey',
  ],
])('the headings %s are recognised', ([header, fields]) => {
  const { columns } = read([header, header.replace(/[^;]+/g, 'x y')])
  expect(columns.map(({ field }) => field ?? '-').join(' ')).toBe(fields)
})

test('a heading given twice is reported, and the mapping can be corrected', () => {
  const lines = ['Nom;Prénom;Naissance;Sexe;Nom', 'Docteur;Léa;25/03/1952;F;Roux']
  expect(said(read(lines))).toEqual(['null note column_twice'])
  expect(read(lines, { columns: 'lastName:E' })).toMatchObject({
    patients: [{ lastName: 'Roux' }],
    problems: [],
  })

  const bare = ['Roux;Léa;25/03/1952;F']
  expect(said(read(bare))).toEqual(['null question no_header'])
  expect(read(bare, { columns: 'lastName:A,firstName:B,birthDate:C,sex:D' }).patients).toMatchObject([
    { row: 1 },
  ])
  expect(read(['Nom;Vorname;Naissance;Sexe', ...bare], { columns: 'firstName:B' }).counts.added).toBe(1)
})

test('titles, totals and a repeated header are nobody, but an incomplete patient is somebody', () => {
  const header = 'Nom;Prénom;Naissance;Sexe'
  const list = read([
    'Liste des patients',
    '',
    header,
    'Total;Léa;25/03/1952;F',
    ';;;',
    header,
    'Page;Jean;;M',
    'Dupont',
    'Total;;2',
    ';2;;Nombre de patients',
    'Exporté le 06/01/2027',
  ])
  expect(list.counts).toMatchObject({ rows: 3, added: 1, leftOut: 2, ignored: 4 })
  expect([...new Set(list.problems.map(({ row }) => row))]).toEqual([7, 8])
})

test.for(
  [
    ['1952-03-12', '1952/3/12', '19520312', '12031952', '12.03.1952', '12-3-52', '12 mars 1952', '12-Mar-52'],
    [
      'March 12, 1952',
      'mercredi 12 mars 1952',
      '12MAR1952',
      '12/03/1952 00:00',
      '12/03/1952 à 14h30',
      '19065',
    ],
    [
      '1952-03-12T00:00:00.000Z',
      '1952-03-12T23:30:00+01:00',
      '12/3/1952 12:00:00 AM',
      19065.5,
      new Date('1952-03-12'),
    ],
  ].flat(),
)('%s is 12 March 1952 in a French file', (cell) => {
  expect(dates([cell], { presumed: FRENCH })[1]).toBe('1952-03-12')
})

test.for([
  ['31/02/1980', 'not_a_date'],
  ['1952', 'not_a_date'],
  ['00/00/1952', 'not_a_date'],
  ['120352', 'not_a_date'],
  ['25/03/2030', 'in_the_future'],
  ['25/03/24', 'century'],
  ['25/03/27', '1927-03-25'],
  ['25/03/05', '2005-03-25'],
  ['1952-03-11T23:00:00Z', 'time_zone'],
  ['', 'missing'],
])('%s gives %s', ([cell, expected]) => {
  expect(dates([cell])[1]).toBe(expected)
})

test('the order of day and month is settled for the file, or asked for', () => {
  const open = '04/05/1970'
  const american = ['03/25/1952', '11/13/1948', '12/31/1960']
  expect(dates([open, '25/03/1952'])).toEqual(['dates', '1970-05-04', '1952-03-25'])
  expect(dates([open, '03/25/1952'])).toEqual(['dates', '1970-04-05', '1952-03-25'])
  expect(dates([open, '04/04/1970'])).toEqual(['unknown', 'day_or_month', '1970-04-04'])
  expect(dates([open], { presumed: FRENCH })).toEqual(['french', '1970-05-04'])
  expect(dates([open, american[0]], { presumed: FRENCH })).toEqual(['mixed', 'day_or_month', '1952-03-25'])
  expect(dates([open, ...american], { presumed: FRENCH }).slice(0, 2)).toEqual(['dates', '1970-04-05'])

  const mixed = [open, '25/03/1952', '26/03/1952', '03/27/1952']
  expect(dates(mixed)).toEqual(['mixed', 'day_or_month', '1952-03-25', '1952-03-26', 'other_order'])
  expect(dates(mixed, { chosen: 'mdy' })).toEqual([
    'chosen',
    '1970-04-05',
    'other_order',
    'other_order',
    '1952-03-27',
  ])
  expect(read(['Name;First;DOB (MM/DD/YYYY);Sex', `A;B;${open};F`]).patients[0].birthDate).toBe('1970-04-05')
})

test('a number of days follows its workbook, and is no date beside dates of six figures', () => {
  expect(dates([17603], { countsFrom1904: true })[1]).toBe('1952-03-12')
  expect(dates(['40570', '120352'])).toEqual(['plain', 'not_a_date', 'not_a_date'])
})

const birthDay = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10))

test('whatever the order and spelling of a file, no date is read as another', () => {
  const spelling = fc.record({
    order: fc.constantFrom('dmy', 'mdy'),
    separator: fc.constantFrom('/', '-', '.', ' '),
    figure: fc.constantFrom(String, Number),
    time: fc.constantFrom('', ' 00:00:00'),
  })
  fc.assert(
    fc.property(fc.array(birthDay, { minLength: 1, maxLength: 5 }), spelling, (days, how) => {
      const cells = days.map((date) => {
        const [year, month, day] = date.split('-').map(how.figure)
        return (how.order === 'dmy' ? [day, month, year] : [month, day, year]).join(how.separator) + how.time
      })
      const [basis, ...values] = dates(cells)
      const isSettled = days.some((date) => date.slice(8) > '12')
      const isPlain = (date) => date.slice(5, 7) === date.slice(8)
      expect(values).toEqual(days.map((date) => (isSettled || isPlain(date) ? date : 'day_or_month')))
      expect(basis).not.toBe('mixed')
      expect(dates(cells, { chosen: how.order }).slice(1)).toEqual(days)
    }),
    SEEDED,
  )
})

test.for([
  ['DE LA TOUR Jean Pierre', 'fullName', 'DE LA TOUR|Jean Pierre'],
  ['Marie-Hélène de GAULLE', 'fullName', 'de GAULLE|Marie-Hélène'],
  ['Mme LEFÈVRE Zoé', 'fullName', 'LEFÈVRE|Zoé'],
  ['Le Goff, Anne Marie', 'fullName', 'Le Goff|Anne Marie'],
  ['LE GOFF MARIE', 'lastThenFirst', 'LE GOFF|MARIE'],
  ['Louis Martin', 'firstThenLast', 'Martin|Louis'],
  ['Louis Martin', 'fullName', 'name_order'],
  ['MARTIN JEAN PIERRE', 'lastThenFirst', 'name_order'],
  ['MARTIN née ROUX Léa', 'fullName', 'name_order'],
  ['John F Kennedy', 'fullName', 'name_order'],
  ['Martin J', 'fullName', 'name_order'],
])('%s as %s is %s', ([text, order, expected]) => {
  const { value, problem } = splitName(text, order)
  expect(problem ?? `${value.lastName}|${value.firstName}`).toBe(expected)
})

test('names spoiled by another encoding are left out, and rare ones are not', () => {
  const rows = (names) =>
    read(['Nom;Prénom;Naissance;Sexe', ...names.map((name) => `${name};${name};25/03/1952;F`)])
  expect(rows(['ZoÃ©', 'ZoŽ', 'Zo‚', 'No‘l', 'Zo\ufffd', 'H?l?ne', '#REF!', '12']).counts.added).toBe(0)
  expect(rows(['JOÃO', 'Žižek', 'N’Diaye', 'Nguyễn', 'CHÂTEAU', '李']).problems).toEqual([])
})

test('a sex is read or hinted by a title, and never guessed', () => {
  const sexes = (cells, choices) => {
    const rows = cells.map((cell, index) => `Roux;Enfant${index};25/03/1952;${cell}`)
    const { patients } = read(['Nom;Prénom;Naissance;Sexe;Civilité;NIR', ...rows], choices)
    return rows.map((_, index) => patients.find(({ row }) => row === index + 2)?.sex ?? '-').join(' ')
  }
  expect(sexes(['H', 'Féminin', 'male', '1', '2.0', ';Mme', ';M.', 'F;M.', 'Autre'])).toBe(
    'm f m m f f m f other',
  )
  expect(sexes(['', ';Dr', 'U;Mme', ';;255081416802538', '0', '1'])).toBe('- - - - - -')
  expect(sexes(['', 'F'], { unknownSex: 'other' })).toBe('other f')
})

test('what a spreadsheet did to a number is undone where it can be, and otherwise reported', () => {
  for (const text of ['639981234', '639981234.0', '639,981,234', '6.39981234E+08'])
    expect(readPhone(text)).toEqual({ value: '0639981234' })
  expect(readPhone('33639981234')).toEqual({ value: '+33639981234' })
  expect(readPhone('6,4E+08')).toEqual({ problem: 'rounded' })

  for (const text of ['2,55E+14', '2.55081E+14', '255000000000000', '255081000000000'])
    expect(readInsuranceNumber(text, '')).toEqual({ problem: 'rounded' })
  for (const [text, key] of [
    ['2.55081416802538E+14', ''],
    ['2550814168025', '38'],
  ])
    expect(readInsuranceNumber(text, key)).toEqual({ value: '255081416802538' })
})

test('only the same person is a duplicate', () => {
  const list = read([
    'Nom;Prénom;Naissance;Sexe;NIR;Nom de naissance',
    'Lefèvre;Jean-Pierre;25/03/2015;M;255081416802538',
    'Lefèvre;Jean-Paul;25/03/2015;M;255081416802538',
    'Lefèvre;Zoé;25/03/2015;F;255081416802538',
    'Lefèvre;Zoé;25/08/1985;F;255081416802538',
    'LEFEVRE;JEAN PIERRE;2015-03-25;M',
    'Zoé;Lefèvre;25/03/2015;F',
    'Roux;Zoé;25/08/1985;F;;Lefèvre',
    'Petit;Zoé;25/08/1985;F;255081416802538',
    'Martin;Zoé;25/08/1985;F',
    'Lefèvre;Zoé;25/08/1985;F;284052A32102552',
  ])
  expect(list.patients.map(({ row }) => row)).toEqual([2, 3, 4, 5, 10])
  expect(said(list)).toEqual([
    '3 imported similar',
    ...[6, 7, 8, 9].map((row) => `${row} duplicate repeated`),
    '10 imported similar',
    '11 left_out namesake',
  ])
})

test('every row is accounted for, and a second reading adds nobody', () => {
  const name = fc.constantFrom('Léa', 'LEA', 'Jean Paul', 'Jean-Pierre', 'Martin', '')
  const row = fc.tuple(
    name,
    name,
    fc.constantFrom('25/03/1952', '1952-03-25', '04/05/1970', '31/02/1970'),
    fc.constantFrom('F', 'M', ''),
    fc.constantFrom('', '255081416802538', '284052A32102552', '2,55E+14'),
    name,
  )
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 30, size: 'max' }), (rows) => {
      const lines = [
        'Nom;Prénom;Naissance;Sexe;NIR;Nom de naissance',
        ...rows.map((cells) => cells.join(';')),
      ]
      const first = read(lines)
      const unadded = new Set(
        first.problems.filter((one) => one.row && one.outcome !== 'imported').map((one) => one.row),
      )
      expect(first.patients.length + unadded.size).toBe(rows.length)
      expect(first.counts.duplicates + first.counts.leftOut).toBe(unadded.size)

      const register = new Register((key) => `#${key}`)
      for (const { row: id, ...patient } of first.patients.toReversed()) register.add({ ...patient, id })
      expect(read(lines, {}, register).patients).toEqual([])
    }),
    SEEDED,
  )
})
