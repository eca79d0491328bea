import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { after, DAY } from '@telemed/domain/time'
import { onTestFinished, vi } from 'vitest'
import { allPages, outcome } from '#testing/clinic'
import { pdf } from '#testing/files'
import { expect, test } from '#testing/test'

const louis = { firstName: 'Louis', lastName: 'Bernard', birthDate: '1952-03-12', sex: 'm' }

const create = (gp, fields) => gp.patients.create({ id: randomUUID(), ...louis, ...fields })
const edit = (gp, patient, fields) => gp.patients.update({ ...patient, patientId: patient.id, ...fields })
const find = async (gp, q, archived) =>
  (await must(gp.patients.search({ q, archived }))).items.map(({ lastName }) => lastName)

async function trail(clinic, patientId) {
  const rows = await clinic.db
    .selectFrom('auditEvents')
    .select('action')
    .where('patientId', '=', patientId)
    .orderBy('seq')
    .execute()
  return rows.map(({ action }) => action)
}

test('search folds case, accents, ligatures, hyphens and apostrophes, and has no wildcards', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  await clinic.patient(gp, { firstName: 'Jean-Pierre', lastName: 'Bélanger' })
  await clinic.patient(gp, { firstName: 'Lætitia', lastName: 'Roux', birthDate: '1970-04-04' })
  await clinic.patient(gp, { firstName: 'Marco', lastName: 'D’Angelo' })

  const searches = {
    Bélanger: ['bela', 'BÉLANGER', 'jean pierre', 'pierre belanger', 'belanger jean-pierre'],
    Roux: ['laetitia', '04/04/1970', '4/4/70', '1970-04-04', '4 avril 1970', 'roux 4/4/1970', '04041970'],
    'D’Angelo': ["d'angelo", 'dangelo', 'angelo'],
  }
  for (const [lastName, typed] of Object.entries(searches)) {
    for (const q of typed) expect(await find(gp, q), q).toEqual([lastName])
  }
  for (const q of ['%', '_', '\\', "' or 1=1 --"]) expect(await find(gp, q), q).toEqual([])
  expect(await find(gp, '')).toEqual(['Bélanger', 'D’Angelo', 'Roux'])
})

test('an insurance number may be typed with spaces and 2A, and a wrong key does not block saving', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const saved = async (healthInsuranceNumber) => {
    const result = await create(gp, { healthInsuranceNumber })
    return result.ok ? result.value.healthInsuranceNumber : result.fields
  }

  expect(await saved('1 85 05 2A 004 123 56')).toBe('185052A00412356')
  expect(await saved('1 85 05 2a 004 123 57')).toBe('185052A00412357')
  expect(await saved(' ')).toBeNull()
  expect(await saved('1 85 05 2A 004 123')).toEqual({
    healthInsuranceNumber: { code: 'not_an_insurance_number' },
  })
})

test('phone numbers are taken as people write or paste them', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')

  for (const phone of [
    '06 12 34 56 78',
    '06.12.34.56.78',
    '+33 (0)6 12 34 56 78',
    '(+596) 696-123456',
    '06\u00a012\u00a034\u00a056\u00a078',
  ]) {
    expect(await must(create(gp, { phone }))).toMatchObject({ phone })
  }
  // Contacts on Apple devices wrap a copied number in direction marks.
  expect(await must(create(gp, { phone: '\u202d06 12 34 56 78\u202c' }))).toMatchObject({
    phone: '06 12 34 56 78',
  })
  expect((await create(gp, { phone: 'ask her son' })).fields).toEqual({ phone: { code: 'not_a_phone' } })
})

test.for([
  ['1970-02-30', 'not_a_date'],
  ['1970-04-04T00:00:00Z', 'not_a_date'],
  ['04/04/1970', 'not_a_date'],
  ['1889-12-31', 'out_of_range'],
  [after(new Date().toISOString(), 2 * DAY).slice(0, 10), 'in_the_future'],
])('the birth date %s is refused as %s', async ([birthDate, code], { clinic }) => {
  expect((await create(await clinic.professional('gp'), { birthDate })).fields).toEqual({
    birthDate: { code },
  })
})

test.for(['Pacific/Auckland', 'America/Martinique'])(
  'a birth date does not move on a server in %s',
  async (zone, { clinic }) => {
    vi.stubEnv('TZ', zone)
    onTestFinished(() => vi.unstubAllEnvs())
    expect(new Date(1970, 3, 4).getTimezoneOffset()).not.toBe(0)
    const [gp, ana] = await clinic.verified('gp', 'ana')
    const birthDate = '1970-04-04'

    const created = await clinic.patient(gp, { birthDate })
    const edited = await must(edit(gp, created, { phone: '0696123456' }))
    const { actId } = await clinic.expertise({ from: gp, to: ana, patientId: created.id })
    const act = await must(ana.acts.answer({ actId, report: 'Fine.' }))
    const [listed] = (await must(gp.patients.search())).items

    expect([created, edited, listed, act.patient, act.signature.patient]).toMatchObject(
      Array(5).fill({ birthDate }),
    )
  },
)

test('a repeated create makes one file, and the same id with other content is refused', async ({
  clinic,
}) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const id = randomUUID()

  const [first, second] = await Promise.all([must(create(gp, { id })), must(create(gp, { id }))])

  expect(second).toEqual(first)
  expect([await create(gp, { id, firstName: 'Luc' }), await create(ana, { id })].map(outcome)).toEqual([
    'id_conflict',
    'id_conflict',
  ])
  expect(await trail(clinic, id)).toEqual(['patient_created'])
})

test('of two concurrent edits one wins and can be repeated, and the other is told', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const patient = await clinic.patient(gp)
  const changes = [{ lastName: 'Morel' }, { phone: '0612345678' }]

  const outcomes = (await Promise.all(changes.map((change) => edit(gp, patient, change)))).map(outcome)

  expect(outcomes.toSorted()).toEqual(['edit_conflict', 'ok'])
  const winner = changes[outcomes.indexOf('ok')]
  expect(await must(edit(gp, patient, winner))).toEqual({ ...patient, ...winner, version: 2 })
  expect(await trail(clinic, patient.id)).toEqual(['patient_created', 'patient_edited'])
})

test('pages hold each file once, in name order, namesakes too', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const names = ['Zola', 'Le Roy', 'Émery', 'Lea', 'abel'].flatMap((name) => Array(8).fill(name))
  await Promise.all(names.map((lastName) => clinic.patient(gp, { lastName })))

  const pages = await allPages(gp.patients.search)

  expect(pages.map(({ length }) => length)).toEqual([20, 20])
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(40)
  expect([...new Set(pages.flat().map(({ lastName }) => lastName))]).toEqual([
    'abel',
    'Émery',
    'Le Roy',
    'Lea',
    'Zola',
  ])
})

test('the longest names are stored and paged in scripts that folding lengthens', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const hangul = (seed) =>
    Array.from({ length: 100 }, (_, at) =>
      at === 50 ? ' ' : String.fromCharCode(0xac00 + (((at + seed) ** 3 * 7919) % 11_172)),
    ).join('')

  for (let seed = 0; seed < 21; seed++)
    await clinic.patient(gp, { firstName: hangul(seed + 500), lastName: hangul(seed) })

  expect((await allPages(gp.patients.search, { q: '12/03/1952' })).flat()).toHaveLength(21)
})

test('a likely duplicate is found among one’s own files, archived ones too, and a twin is not one', async ({
  clinic,
}) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { id } = await clinic.patient(gp)
  await must(gp.patients.setArchived({ patientId: id, archived: true }))
  const duplicates = async (member, fields) =>
    (await must(member.patients.duplicates({ ...louis, ...fields }))).items

  expect(await duplicates(gp, { firstName: 'LOUÏS' })).toMatchObject([{ id }])
  expect(await duplicates(gp, { firstName: 'Bernard', lastName: 'Louis' })).toMatchObject([{ id }])
  expect(await duplicates(gp, { firstName: 'Luc' })).toEqual([])
  expect(await duplicates(ana, {})).toEqual([])
})

test('archiving hides a file and blocks new acts, until it is restored', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { id: patientId } = await clinic.patient(gp)

  for (const _ of [1, 2]) await must(gp.patients.setArchived({ patientId, archived: true }))
  expect([await find(gp, 'louis'), await find(gp, 'louis', true)]).toEqual([[], ['Bernard']])
  await expect(clinic.expertise({ from: gp, to: ana, patientId })).rejects.toThrow('patient_archived')

  await must(gp.patients.setArchived({ patientId, archived: false }))
  await clinic.expertise({ from: gp, to: ana, patientId })
  expect(await trail(clinic, patientId)).toEqual([
    'patient_created',
    'patient_archived',
    'patient_restored',
    'created',
  ])
})

test('a file with an act, even a cancelled one, cannot be deleted', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { actId, patientId } = await clinic.expertise({ from: gp, to: ana })
  await must(gp.acts.cancel({ actId }))

  expect(await gp.patients.remove({ patientId })).toMatchObject({ status: 409, code: 'patient_has_acts' })
  expect(await must(gp.patients.get({ patientId }))).toMatchObject({ hasActs: true })
})

test('deleting a file takes its documents, and its trail stays, with each deletion once', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { id: patientId } = await clinic.patient(gp)
  const [kept, deleted] = [
    await clinic.document(gp, patientId, pdf()),
    await clinic.document(gp, patientId, pdf()),
  ]
  const opening = randomUUID()
  for (const _ of [1, 2]) await must(gp.patients.get({ patientId, opening }))
  await must(gp.documents.remove({ documentId: deleted.id }))

  await must(gp.patients.remove({ patientId }))

  expect(
    [await gp.patients.get({ patientId }), await gp.documents.content({ documentId: kept.id })].map(outcome),
  ).toEqual(['not_found', 'not_found'])
  expect(await trail(clinic, patientId)).toEqual([
    'patient_created',
    'document_uploaded',
    'document_uploaded',
    'patient_viewed',
    'document_deleted',
    'document_deleted',
    'patient_deleted',
  ])
})

test('a deletion and a request that race have one winner', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')

  for (let round = 0; round < 8; round++) {
    const { id: patientId } = await clinic.patient(gp)
    const outcomes = await Promise.all([
      clinic.expertise({ from: gp, to: ana, patientId }).then(
        () => 'ok',
        (error) => error.failure.code,
      ),
      gp.patients.remove({ patientId }).then(outcome),
    ])
    expect([
      ['ok', 'patient_has_acts'],
      ['not_found', 'ok'],
    ]).toContainEqual(outcomes)
  }
})

test('an edit that leaves out the e-mail address keeps it, and an empty one erases it', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { email, ...patient } = await clinic.patient(gp, { email: ' Louis@Example.org' })
  const edit = (changes) => must(gp.patients.update({ ...patient, patientId: patient.id, ...changes }))

  expect(email).toBe('louis@example.org')
  expect(await edit({ firstName: 'Lou' })).toMatchObject({ firstName: 'Lou', email })
  expect(await edit({ version: 2, email: '' })).toMatchObject({ email: null })
})
