import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { HOUR } from '@telemed/domain/time'
import { outcome, registration } from '#testing/clinic'
import { importEntries } from '#testing/features/directory'
import { expect, test } from '#testing/test'

const people = (count, from = 0) =>
  Array.from({ length: count }, (_, n) => `${99_910_000_000 + from + n}|10|Médecin|NOM|PRENOM`)
const inForce = async ({ operator }) => (await must(operator.overview())).directory?.entries
const stored = async ({ db }) => (await db.selectFrom('directoryEntries').select('importId').execute()).length

test('the queue says what the directory says, of an identity and of a change to it', async ({ clinic }) => {
  const admin = await clinic.operator()
  const ana = await clinic.professional('ana', { lastName: 'Quéméner', professionalId: '99900000029' })
  const read = async () => (await must(admin.operator.search({ q: ana.email }))).items[0]
  expect(await read()).toMatchObject({
    directory: { verdict: 'no_directory', importedAt: null },
    requestedDirectory: null,
  })

  const { importedAt } = await importEntries(
    admin,
    '99900000029|10|Médecin|QUEMENER|ANA',
    '99900000037|60|Infirmier|MOREL|ANNE',
  )

  expect((await read()).directory).toEqual({
    verdict: 'match',
    importedAt,
    entries: [{ lastName: 'QUEMENER', firstName: 'ANA', professionCode: '10', professionLabel: 'Médecin' }],
  })
  for (const [professionalId, profession, verdict] of [
    ['99900000029', 'physician', 'name_differs'],
    ['99900000037', 'physician', 'profession_differs'],
    ['99900000037', 'nurse', 'match'],
    ['99900000045', 'nurse', 'not_listed'],
  ]) {
    await must(ana.profile.changeIdentity(registration({ lastName: 'Morel', professionalId, profession })))
    expect(await read()).toMatchObject({ directory: { verdict: 'match' }, requestedDirectory: { verdict } })
  }
})

test('an import counts only once it is finished, whole and not much smaller, and then the old one goes', async ({
  clinic,
}) => {
  const admin = await clinic.operator()
  const { addDirectoryPart, finishDirectoryImport } = admin.operator
  const first = randomUUID()
  for (const part of [0, 1, 1, 2]) {
    // Parts overlap, as the rows of one person may.
    await must(addDirectoryPart({ importId: first, part, lines: people(1001, part * 1000).join('\n') }))
  }
  await must(finishDirectoryImport({ importId: first, parts: 3 }))
  expect(await must(finishDirectoryImport({ importId: first, parts: 3 }))).toMatchObject({ entries: 3001 })

  const importId = randomUUID()
  const lines = people(10).join('\n')
  await must(addDirectoryPart({ importId, part: 0, lines }))
  expect(
    [
      await addDirectoryPart({ importId, part: 2, lines }),
      await addDirectoryPart({ importId: first, part: 3, lines }),
      await addDirectoryPart({ importId, part: 1, lines: `${lines}\n` }),
      await finishDirectoryImport({ importId, parts: 2, allowSmaller: true }),
      await finishDirectoryImport({ importId, parts: 1 }),
    ].map(outcome),
  ).toEqual(['parts_missing', 'parts_missing', 'invalid', 'parts_missing', 'directory_smaller'])
  await clinic.server.sweep()
  expect(await inForce(admin)).toBe(3001)

  await must(finishDirectoryImport({ importId, parts: 1, allowSmaller: true }))
  expect(await inForce(admin)).toBe(10)
  await clinic.server.sweep()
  expect(await stored(clinic)).toBe(10)
})

test('an abandoned import is removed and cannot go on, and of two at once one stands', async ({ clinic }) => {
  const admin = await clinic.operator()
  await Promise.all([importEntries(admin, ...people(5)), importEntries(admin, ...people(5, 100))])
  const abandoned = { importId: randomUUID(), lines: people(7).join('\n') }
  await must(admin.operator.addDirectoryPart({ ...abandoned, part: 0 }))

  await clinic.advance(2 * HOUR)

  expect(outcome(await admin.operator.addDirectoryPart({ ...abandoned, part: 1 }))).toBe('not_found')
  expect([await inForce(admin), await stored(clinic)]).toEqual([5, 5])
})
