import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { create, type Font } from 'fontkit'

const require = createRequire(import.meta.url)

/** One file at one weight. The PDF library takes a font, and gives it no direction, so each has its own. */
export interface Face {
  ltr: Font
  rtl: Font
}

interface Slice {
  ranges: number[][]
  file(weight: number): string
}

const REGULAR = 400
const BOLD = 600

/** Text is copied by its glyphs, so where a script allows it each character keeps one of its own. */
function shapingOf(text: string): Record<string, boolean> {
  return { liga: false, ccmp: /\p{Extended_Pictographic}|\p{RI}|\u20e3|\p{sc=Devanagari}/u.test(text) }
}

function once<Value>(make: () => Value): () => Value {
  let made: Value | undefined
  return () => (made ??= make())
}

/** These families come cut into files by Unicode range, so a letter opens only the few that it needs. */
function sliced(name: string): () => Slice[] {
  const root = `@fontsource-variable/${name}`
  return once(() =>
    Object.entries<string>(require(`${root}/unicode.json`))
      .map(([slice, ranges]) => ({
        ranges: ranges.split(',').map((range) =>
          range
            .slice(2)
            .split('-')
            .map((hex) => Number.parseInt(hex, 16)),
        ),
        file: () => `${root}/files/${name}-${slice.replace(/[[\]]/g, '')}-wght-normal.woff2`,
      }))
      // Where ranges overlap, the later one is the commoner.
      .reverse(),
  )
}

/** As WOFF, since fontkit cannot subset a WOFF2 that is not variable. */
function whole(name: string, boldWeight: number): () => Slice[] {
  const file = (weight: number): string =>
    `@fontsource/${name}/files/${name}-latin-${weight === BOLD ? boldWeight : REGULAR}-normal.woff`
  return () => [{ ranges: [[0, 0x10ffff]], file }]
}

const TEXT = sliced('noto-sans')
/** Symbols, Arabic, Hebrew and more. Its Arabic has a glyph for each letter, so the text can be copied. */
const WIDE = whole('dejavu-sans', 700)
const EMOJI = sliced('noto-emoji')
const OTHERS = [sliced('noto-sans-sc'), sliced('noto-sans-kr'), whole('noto-sans-math', REGULAR)]

const faces = new Map<string, Face>()

function openFace(file: string, weight: number): Face {
  const key = `${file}:${weight}`
  const known = faces.get(key)
  if (known) return known

  const opened = create(readFileSync(require.resolve(file))) as Font
  const font = opened.variationAxes.wght ? opened.getVariation({ wght: weight }) : opened
  const directed = (direction: 'ltr' | 'rtl'): Font =>
    Object.create(font, {
      // The library takes two fonts of one name for the same.
      postscriptName: {
        value: `${file.replace(/^.*\/|(-wght|-\d00)-normal.*/g, '')}-${weight}-${direction}`,
      },
      layout: { value: (text: string) => font.layout(text, shapingOf(text), null, null, direction) },
    })
  const face = { ltr: directed('ltr'), rtl: directed('rtl') }
  faces.set(key, face)
  return face
}

/** The first face that has every one of these characters. */
export function faceFor(
  characters: string,
  { isBold, prefers }: { isBold: boolean; prefers?: 'emoji' | 'rtl' },
): Face | null {
  const points = [...characters].map((character) => character.codePointAt(0) as number)
  const first = { emoji: [EMOJI], rtl: [WIDE], text: [] }[prefers ?? 'text']
  const weight = isBold ? BOLD : REGULAR
  for (const family of [...first, TEXT, WIDE, ...OTHERS, EMOJI]) {
    for (const { ranges, file } of family()) {
      if (!points.every((point) => ranges.some(([from = 0, to = from]) => point >= from && point <= to)))
        continue
      const face = openFace(file(weight), weight)
      if (points.every((point) => face.ltr.hasGlyphForCodePoint(point))) return face
    }
  }
  return isBold ? faceFor(characters, { isBold: false, prefers }) : null
}
