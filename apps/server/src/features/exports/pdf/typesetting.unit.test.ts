import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readPdf } from '#testing/features/records'
import typeset from './letter-worker'
import { PAGE } from './sheet'

async function set(...texts: string[]) {
  const blocks = texts.map((text) => ({ kind: 'text', text }) as const)
  const letter = { title: 'T', author: 'A', language: 'en', createdAt: '2027-01-06T10:00:00.000Z' } as const
  const read = await readPdf(
    await typeset({ ...letter, header: 'H', footer: 'F', pageWords: ['Page', 'of'], blocks }),
  )
  const body = read.pieces.flat().filter(({ y, text }) => y > 60 && y < PAGE.height - 60 && text.trim())
  return { ...read, body, written: body.map(({ text }) => text).join('') }
}

const unspaced = (text: string) => text.replace(/\s/g, '')

test('every script and symbol that a report may hold is drawn as itself', async () => {
  const lines = [
    'Łukasz Dvořák, cœur, İstanbul, ǅ, Nguyễn Thị Hường',
    'Ελένη ᾧ Щербаков Їжак Ґ Արամ ნინო ⵜⴰⵎⴰⵣⵉⵖⵜ',
    '心电图正常。醫院 ひらがな カタカナ 한국어 똠',
    'SpO₂ ≥ 94 %, 10⁹/L, Na⁺ ↑, ½ ℞ ⚕ ♀ ♂ ± ≠ ≈ ∞ √ ∑ ‰ ℃ ✓ Ⅳ ① 𝑥 ⌀ € →',
    '💊 😀 🩺 👍',
  ]
  expect(unspaced((await set(...lines)).written)).toBe(unspaced(lines.join('')))
})

test('a character that no font has is shown by its number', async () => {
  const { written } = await set('a\u{13000}b\uf0b7c\u0007d\u{10ffff}e\u0e48')
  expect(unspaced(written)).toBe('a[U+13000]b[U+F0B7]c[U+0007]d[U+10FFFF]e[U+0E48]')
})

test('Arabic and Hebrew read from the right, and their figures from the left', async () => {
  const fromLeft = async (text) =>
    (await set(text)).body.sort((a, b) => a.x - b.x).flatMap(({ text }) => text.trim())

  expect(await fromLeft('She said שלום עולם 120 מג twice')).toEqual([
    'She said',
    'מג',
    '120',
    'שלום עולם',
    'twice',
  ])
  expect(await fromLeft('ضغط الدم 130 mmHg مرتفع')).toEqual(['مرتفع', 'mmHg', '130', 'ضغط الدم'])
  const [{ x, width }] = (await set('שלום')).body
  expect(x + width).toBeCloseTo(PAGE.width - PAGE.margin, 0)
})

test('long words, tabs and long texts stay within the margins, whole and in order', async () => {
  const words = Array.from({ length: 2500 }, (_, index) => `word${index}`)
  const texts = [
    'W'.repeat(3000),
    `Na\t140\tmmol/L${'\t'.repeat(40)}end`,
    `a${' '.repeat(900)}b`,
    words.join(' '),
  ]

  const { body, written, pages } = await set(...texts)

  expect(unspaced(written)).toBe(unspaced(texts.join('')))
  expect(Math.min(...body.map(({ x }) => x))).toBeGreaterThanOrEqual(PAGE.margin)
  expect(Math.max(...body.map(({ x, width }) => x + width))).toBeLessThan(PAGE.width - PAGE.margin + 2)
  expect(body.find(({ text }) => text === '140').x).toBe(PAGE.margin + 28)
  expect(pages.length).toBeGreaterThan(5)
  for (const [index, page] of pages.entries()) expect(page).toContain(`Page ${index + 1} of ${pages.length}`)
})

test('no character is lost, whatever is typed', async () => {
  const between = (min, max) => fc.integer({ min, max }).map((point) => String.fromCodePoint(point))
  const character = fc.oneof(
    fc.constantFrom(' ', '\n', '\t', '\u200d', '\u202e', '\ufe0f'),
    ...[
      [0x1, 0x24f],
      [0x300, 0x52f],
      [0x590, 0x6ff],
      [0xe00, 0x10ff],
      [0x1e00, 0x2bff],
      [0x3000, 0xd7ff],
      [0x1f000, 0x1faff],
      [0xe000, 0x10ffff],
    ].map(([min, max]) => between(min, max)),
  )
  // Whatever their order, and however they are composed. A bracket is drawn mirrored in text that reads from the right.
  const tally = (text: string) =>
    [...text.normalize('NFKD').replace(/[\s\u0085\p{Default_Ignorable_Code_Point}]/gu, '')]
      .map((one) => (/\p{Bidi_Mirrored}/u.test(one) ? '(' : one))
      .sort()

  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: character, minLength: 1, maxLength: 150, size: 'max' }),
      async (text) => {
        const { written } = await set(text)
        const restored = written.replace(/\[U\+([0-9A-F]+)\]/g, (_, hex) =>
          String.fromCodePoint(Number.parseInt(hex, 16)),
        )
        expect(tally(restored)).toEqual(tally(text))
      },
    ),
    { seed: 7, numRuns: 25 },
  )
})
