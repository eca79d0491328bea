import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { sql } from 'kysely'
import { outcome } from '#testing/clinic'
import { csv, HEADER, savedList, strangers } from '#testing/lists'
import { expect, test } from '#testing/test'

const run = (member, file, input = {}) => must(member.patientImports.run(input, file))
const said = ({ problems }) => problems.map(({ row, outcome, code }) => `${row} ${outcome} ${code}`)

async function stored(clinic, { id }) {
  const { rows } = await sql`select count(distinct patients.id)::int as files, count(audit.id)::int as audited
    from patients left join audit_events audit
      on audit.patient_id = patients.id and action = 'patient_imported' and actor_id = owner_id
    where owner_id = ${id}`.execute(clinic.server.services.db)
  return rows[0]
}

const THREE = [
  [4, 'Lefèvre', 'Hélène', '1952-03-25', 'f', '284052A32102552', '0639981234', 'helene@example.org'],
  [5, 'D’Angelo', 'François', '1970-05-04', 'm', '255081416802538', '0199001234', null],
  [7, 'Lebœuf', 'Zoé', '2003-02-01', 'f', null, null, 'zoe@example.org'],
].map(([row, lastName, firstName, birthDate, sex, healthInsuranceNumber, phone, email]) => ({
  ...{ row, lastName, firstName, birthDate, sex, healthInsuranceNumber, phone, email },
  id: null,
}))

test('one list gives the same patients however LibreOffice saved it, whatever type it claims', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  for (const [name, type, dryRun] of [
    ['list.xlsx', 'text/csv', 'true'],
    ['list-1904.xlsx', 'application/x-www-form-urlencoded', '1'],
    ['list.csv', 'application/json', 'TRUE'],
  ]) {
    const response = await fetch(`${clinic.url}/api/patient-imports?dryRun=${dryRun}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${gp.token}`, 'content-type': type },
      body: savedList(name),
    })
    expect(await response.json(), name).toMatchObject({
      patients: THREE,
      problems: [],
      counts: { ignored: 1 },
    })
  }
  expect(await stored(clinic, gp)).toEqual({ files: 0, audited: 0 })

  const { patients } = await run(gp, savedList('list.xlsx'), { dryRun: '0' })
  const { row, id, ...hélène } = THREE[0]
  expect(await must(gp.patients.get({ patientId: patients[0].id }))).toMatchObject(hélène)
  expect((await must(gp.patients.search({ q: 'leboeuf' }))).items).toHaveLength(1)
  expect((await run(gp, savedList('list.csv'))).counts).toMatchObject({ added: 0, duplicates: 3 })
  expect(await stored(clinic, gp)).toEqual({ files: 3, audited: 3 })

  expect(said(await run(gp, savedList('list.xlsx'), { sheet: '1' }))).toEqual([
    'null question no_header',
    'null note other_sheet',
  ])
  expect(said(await run(gp, savedList('half-converted.xlsx')))).toEqual(
    [3, 4, 5].map((n) => `${n} left_out maybe_swapped`),
  )
  expect(await gp.patientImports.run({}, savedList('locked.xlsx'))).toMatchObject({
    status: 415,
    message: expect.stringContaining('password'),
  })
})

test('a Doctolib export is read, and its open questions are asked', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const file = csv(
    'id;import_identifier;gender;last_name;maiden_name;first_name;birthdate;email;phone_number;secondary_phone_number;address;zipcode;city;insurance_type;crucial_info;referrer;occupation;regular_doctor_name;regular_doctor_city;notes;no_notifications_for_doctor',
    '1;;F;ROUX;PETIT;Léa;04/05/1970;Lea@Example.org;+33639981234;;"3, rue des Lilas";44000;Nantes;;;;;Martin;Nantes;"Deux\nlignes";false',
    '2;;;;BENALI;Sam;01/02/2003;;;0199001234;;;;;;;;;;;false',
  )

  const asked = await run(gp, file)
  expect(asked).toMatchObject({ patients: [], dates: { order: null, basis: 'unknown' } })
  expect(asked.problems[0]).toMatchObject({
    outcome: 'question',
    message: expect.stringContaining('dateOrder'),
  })

  const dated = await run(gp, file, { dateOrder: 'dmy' })
  expect(dated.patients).toMatchObject([
    { lastName: 'ROUX', birthDate: '1970-05-04', email: 'lea@example.org' },
  ])
  expect(dated.problems).toMatchObject([{ row: 3, code: 'unknown_sex', typed: { birthDate: '2003-02-01' } }])

  const rest = await run(gp, file, { dateOrder: 'dmy', unknownSex: 'other' })
  expect(rest.patients).toMatchObject([{ lastName: 'BENALI', sex: 'other', phone: '0199001234' }])
})

test('a fault in an identity leaves out the row, and any other only the value', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const result = await run(
    gp,
    csv(
      `${HEADER};NIR;Téléphone;E-mail`,
      ' Roux ; "Léa" ;04/05/1970;f;2,55E+14;="0639981234";pas de mail',
      'Petit;Zoé;01/02/2003;F;255081416802500;inconnu;',
      `${'x'.repeat(101)};Léa;01/01/1850;F;;;`,
      'Martin;;31/02/1970;M;12;;',
    ),
  )

  expect(result.dates).toEqual({
    order: 'dmy',
    basis: 'french',
    example: { written: '04/05/1970', read: '1970-05-04' },
  })
  expect(result.patients).toMatchObject([
    { lastName: 'Roux', firstName: 'Léa', healthInsuranceNumber: null, phone: '0639981234', email: null },
    { healthInsuranceNumber: '255081416802500', phone: null },
  ])
  expect(result.problems.map(({ row, field, code }) => `${row} ${field} ${code}`).sort()).toEqual([
    '2 email invalid',
    '2 healthInsuranceNumber rounded',
    '3 healthInsuranceNumber wrong_key',
    '3 phone invalid',
    '4 birthDate invalid',
    '4 lastName invalid',
    '5 birthDate not_a_date',
    '5 firstName missing',
    '5 healthInsuranceNumber invalid',
  ])
  expect(result.counts).toMatchObject({ rows: 4, added: 2, warned: 2, leftOut: 2 })
})

test('files made by hand, archived or corrected since all count, and those of colleagues do not', async ({
  clinic,
}) => {
  const [gp, other] = await clinic.verified('gp', 'other')
  const file = csv(HEADER, 'LEFEVRE;HELENE;25/03/1952;F', 'Rouxx;Léa;25/03/1960;F')
  const byHand = await clinic.patient(gp, {
    lastName: 'Lefèvre',
    firstName: 'Hélène',
    birthDate: '1952-03-25',
    sex: 'f',
  })
  await must(gp.patients.setArchived({ patientId: byHand.id, archived: true }))
  const [léa] = (await run(gp, file)).patients
  await must(gp.patients.update({ ...léa, patientId: léa.id, version: 1, lastName: 'Roux' }))

  expect(await run(gp, file, { dryRun: 'true' })).toMatchObject({
    patients: [],
    problems: [
      { code: 'archived', patientId: byHand.id },
      { code: 'exists', patientId: léa.id },
    ],
  })
  expect(await run(other, file)).toMatchObject({ counts: { added: 2 }, problems: [] })
})

test('an interrupted import, then two at once, add everyone once and with their trail', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { db } = clinic.server.services
  const rows = strangers(1200)
  const importId = randomUUID()

  await sql`alter table patients add constraint interrupts check (last_name <> 'Nom600') not valid`.execute(
    db,
  )
  await expect(run(gp, csv(HEADER, ...rows), { importId })).rejects.toThrow('500')
  await sql`alter table patients drop constraint interrupts`.execute(db)
  expect(await must(gp.patientImports.progress({ importId }))).toEqual({ done: 500, total: 1200 })
  expect(await stored(clinic, gp)).toEqual({ files: 500, audited: 500 })

  const both = await Promise.all([rows, rows.toReversed()].map((order) => run(gp, csv(HEADER, ...order))))
  expect(both[0].patients.length + both[1].patients.length).toBe(700)
  for (const { counts, patients, problems } of both) {
    expect(counts).toMatchObject({ added: patients.length, duplicates: 1200 - patients.length })
    expect(problems).toHaveLength(counts.duplicates)
  }
  expect(await stored(clinic, gp)).toEqual({ files: 1200, audited: 1200 })

  const again = await run(gp, csv(HEADER, ...rows), { dryRun: 'true', limit: '5' })
  expect([again.counts.duplicates, again.problems.length]).toEqual([1200, 5])
})

test('no session imports for someone else', async ({ clinic }) => {
  const [gp, other] = await clinic.verified('gp', 'other')
  for (const caller of [other, await clinic.operator()]) {
    const input = { ownerId: gp.id, importId: randomUUID() }
    expect(outcome(await caller.patientImports.run(input, savedList('list.csv')))).toBe('not_allowed')
    expect(outcome(await caller.patientImports.progress(input))).toBe('not_allowed')
  }
})
