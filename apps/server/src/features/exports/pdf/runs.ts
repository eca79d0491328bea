import bidiFactory from 'bidi-js'
import { LineBreaker } from 'linebreak'
import { type Face, faceFor } from './fonts'

/** Text in one face and one direction. An odd level reads from right to left. */
export interface Run {
  text: string
  face: Face
  level: number
}

/** A word is what a line may not be broken in, with the spaces after it. It has a run for each character. */
export interface Paragraph {
  words: Run[][]
  level: number
}

const bidi = bidiFactory()

/** A character with its accents, a flag, or emoji joined into one. */
const CLUSTER = /\p{RI}\p{RI}|.(?:\p{M}|\p{Emoji_Modifier}|\u200c|\u200d\p{Extended_Pictographic}?){0,30}/gsu
/** Soft hyphens, direction marks and the like have no shape. The two joiners change that of their neighbours. */
const UNSEEN = /(?![\u200c\u200d])\p{Default_Ignorable_Code_Point}/gu
const JOINERS = /\u200c|\u200d/g
const EMOJI = /\p{Emoji_Presentation}|\p{Emoji_Modifier}|\ufe0f/u

export function paragraphsOf(text: string, isBold: boolean, direction: 'ltr' | 'auto'): Paragraph[] {
  const known = new Map<string, Run[]>()
  const runs = (cluster: string, level: number): Run[] => {
    const key = `${level} ${cluster}`
    if (!known.has(key)) known.set(key, runsOf(cluster, level, isBold))
    return known.get(key) as Run[]
  }
  return text
    .normalize('NFC')
    .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
    .map((line) => {
      const { levels, paragraphs } = bidi.getEmbeddingLevels(line, direction === 'ltr' ? 'ltr' : undefined)
      const breaks = new Set([...new LineBreaker(line)].map(({ position }) => position))
      const words: Run[][] = [[]]
      for (const { 0: cluster, index } of line.matchAll(CLUSTER)) {
        if (breaks.has(index)) words.push([])
        words.at(-1)?.push(...runs(cluster, levels[index] ?? 0))
      }
      return { words, level: paragraphs[0]?.level ?? 0 }
    })
}

function runsOf(cluster: string, level: number, isBold: boolean): Run[] {
  const isRtl = level % 2 === 1
  const seen = cluster.replace(UNSEEN, '')
  const text = isRtl ? (bidi.getMirroredCharacter(seen) ?? seen) : seen
  const plain = text.replace(JOINERS, '')
  if (plain === '') return []

  const prefers = EMOJI.test(cluster) ? 'emoji' : isRtl ? 'rtl' : undefined
  const find = (characters: string): Face | null => faceFor(characters, { isBold, prefers })
  if (text === '\t') return [{ text, level, face: find(' ') as Face }]

  for (const candidate of /\p{Cc}|\p{Co}/u.test(text) ? [] : [text, plain]) {
    const face = find(candidate)
    if (face) return [{ text: candidate, face, level }]
  }
  if ([...plain].length > 1) return [...plain].flatMap((one) => runsOf(one, level, isBold))
  // Shown by its number rather than lost. A private character means nothing outside the font that it came with.
  const number = plain.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')
  return [{ text: `[U+${number}]`, face: faceFor('[', { isBold }) as Face, level: isRtl ? level + 1 : level }]
}

/** Joins neighbours that can be shaped together, which Arabic letters must be. */
export function joined(runs: Run[]): Run[] {
  const longer: Run[] = []
  for (const run of runs) {
    const last = longer.at(-1)
    const continues =
      last?.face === run.face && last.level === run.level && last.text !== '\t' && run.text !== '\t'
    if (continues) last.text += run.text
    else longer.push({ ...run })
  }
  return longer
}

/** From the order of reading to that on the page: rule L2 of Unicode's bidirectional algorithm. */
export function leftToRight<Item extends { level: number }>(items: Item[], level = 0): Item[] {
  const groups: Item[][] = []
  for (const item of items) {
    const last = groups.at(-1)
    if (item.level > level && last?.[0] && last[0].level > level) last.push(item)
    else groups.push([item])
  }
  if (level % 2 === 1) groups.reverse()
  return groups.flatMap((group) => (group[0]?.level === level ? group : leftToRight(group, level + 1)))
}
