import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fold, foldedWords, matchesKey, searchKey, sortKey } from './fold'

const texts = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(..."aÉœÆßİıǅ’'- %_\\1") }),
)

test.for([
  ['  Cœur ', 'coeur'],
  ['LÆTITIA', 'laetitia'],
  ['D’Angelo', 'd angelo'],
  ['NʼDiaye', 'n diaye'],
  ['Jean–Éric', 'jean eric'],
  ['Łukasz Weiß', 'lukasz weiss'],
  ['İnce Yıldız', 'ince yildiz'],
  ['结果', '结果'],
])('%s folds to %s', ([text, folded]) => {
  expect(fold(text)).toBe(folded)
})

test('folding is stable, blind to composition, and leaves nothing that SQL would read as a wildcard', () => {
  fc.assert(
    fc.property(texts, (text) => {
      const folded = fold(text)
      expect([fold(folded), fold(text.normalize('NFD'))]).toEqual([folded, folded])
      expect(folded).toMatch(/^([\p{L}\p{N}]+( [\p{L}\p{N}]+)*)?$/u)
    }),
    { seed: 1, numRuns: 500 },
  )
})

test('a person is found by their names in either order, at each keystroke', () => {
  fc.assert(
    fc.property(texts, texts, fc.nat(20), (first, last, keystrokes) => {
      for (const typed of [`${first} ${last}`, `${last} ${first}`]) {
        expect(
          matchesKey(searchKey(first, last), foldedWords([...typed].slice(0, keystrokes).join(''))),
        ).toBe(true)
      }
    }),
    { seed: 1, numRuns: 300 },
  )
})

test('a Greek name is found while its last typed letter is a capital sigma', () => {
  expect(matchesKey(searchKey('Κώστας'), foldedWords('ΚΩΣ'))).toBe(true)
})

test('the keys of the longest names fit in an index row', () => {
  for (const letter of ['ﷺ', '한', '𠀋']) {
    const [firstName, lastName] = [`a ${letter.repeat(98)}`, `b ${letter.repeat(98)}`]
    expect(Buffer.byteLength(searchKey(firstName, lastName) + sortKey({ firstName, lastName }))).toBeLessThan(
      2600,
    )
  }
})
