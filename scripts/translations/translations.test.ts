import { readdirSync, readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { checkTexts } from './translations'

test('every text of the app, the mails, the pushes and the letters is in French too', () => {
  const files = ['apps/app/src', 'apps/server/src'].flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .map((file) => `${folder}/${file}`),
  )
  const checked = files
    .map((file) => [file, readFileSync(file, 'utf8')])
    .filter(([file, code]) => file.endsWith('x') || /defineTexts|\bfr\b|[éè]/.test(code))
    .map(([file, code]) => ({ file, ...checkTexts(file, code) }))

  expect(checked.flatMap(({ file, faults }) => faults.map((fault) => `${file}: ${fault}`))).toEqual([])
  for (const part of [
    'ui/failure-texts',
    'pushes/wording',
    'letters/wording',
    'second-factor/mails',
    'patient-mail',
  ])
    expect(checked.find(({ file }) => file.endsWith(`${part}.ts`)).pairs, part).toBeGreaterThan(0)
})

test('each permission that a phone asks for is explained in both languages', () => {
  const [en, fr] = ['en', 'fr'].map(
    (name) => JSON.parse(readFileSync(`apps/app/locales/${name}.json`, 'utf8')).ios,
  )
  expect(Object.keys(fr)).toEqual(Object.keys(en))
  expect(
    checkTexts(
      'locales.ts',
      `export default { en: ${JSON.stringify(Object.values(en))}, fr: ${JSON.stringify(Object.values(fr))} }`,
    ),
  ).toEqual({ pairs: 1, faults: [] })
})

test.for([
  ["defineTexts({ a: ['Save', ''] })", 'Empty: Save'],
  ["defineTexts({ a: [{ b: 'Save' }, { b: 'Save' }] })", 'Copied from the English: Save'],
  ["defineTexts({ a: ['Close it?', 'Fermer?'] })", 'No space at the punctuation: Fermer?'],
  [`defineTexts({ a: ['The act', "L'acte"] })`, "Not French punctuation: L'acte"],
  ['<Text>Not saved</Text>', 'In no pair: Not saved'],
  ["<Button label={isNew ? 'Add' : texts.save} />", 'In no pair: Add'],
  ["confirm({ title: 'Sure' })", 'In no pair: Sure'],
])('%s is caught', ([code, fault]) => {
  expect(checkTexts('apps/app/planted.tsx', code).faults).toEqual([fault])
})
