import { must } from '@telemed/client/result'
import { allPages } from '#testing/clinic'
import { expect, test } from '#testing/test'

test('colleagues are found by name or competence, in either language, among the verified', async ({
  clinic,
}) => {
  const competences = ['cardiology']
  const gp = await clinic.professional('gp', { competences })
  await clinic.professional('inès', { lastName: 'Costa', competences })
  await clinic.professional('marc', { lastName: 'Abel', competences, acceptsExpertise: false })
  await clinic.professional('léa', { lastName: 'Costa', competences: ['dermatology'] })
  await clinic.professional('paul', { competences, status: 'pending' })
  await clinic.professional('sam', { competences, status: 'suspended' })
  const find = async (q, experts) =>
    (await must(gp.directory.search({ q, experts }))).items.map(({ firstName }) => firstName)

  for (const q of ['cardio', 'CARDIOLOGUE', 'coeur', 'SM04'])
    expect(await find(q), q).toEqual(['Marc', 'Inès'])
  for (const q of ['ines', 'costa cardio', 'Dr Inès Costa']) expect(await find(q), q).toEqual(['Inès'])
  expect(await find('cardio', true)).toEqual(['Inès'])
  expect(await find('%')).toEqual([])
})

test('namesakes come in pages, each once', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp', ...Array(25).fill('zoe'))

  const pages = await allPages(gp.directory.search, { q: 'zoe' })

  expect(pages.map(({ length }) => length)).toEqual([20, 5])
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(25)
})
