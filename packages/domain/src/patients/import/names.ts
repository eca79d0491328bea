import { fold } from '../../fold'
import type { Reading } from './terms'
import { sexOfTitle } from './values'

export interface Names {
  firstName: string
  lastName: string
}

const PARTICLES = new Set('le la les de du des d van von der den da di do dos del el al mc mac'.split(' '))

/** What is left of an accent that was saved in one encoding and read in another. */
const GARBLED = /[\ufffd\u0080-\u009f‚ƒ„†‡ˆ‰‹•™©®¨]|[ÃÂ][\u00a0-\u00bf]|\p{Ll}[ŽŠ‘?]|\p{Lu}Ž\p{Ll}|\?\p{L}/u

export function isGarbled(name: string): boolean {
  return GARBLED.test(name)
}

const isInCapitals = (word: string): boolean => word === word.toUpperCase()

/** Parts both names by a comma, by a surname in capitals or, where there are only two, by the column's order. */
export function splitName(
  text: string,
  order: 'fullName' | 'lastThenFirst' | 'firstThenLast',
): Reading<Names> & { title?: string } {
  const [first = '', ...rest] = text.split(' ')
  // A bare M may be an initial.
  if (rest.length >= 2 && first !== 'M' && (sexOfTitle(first) || /^[dp]r\.?$/i.test(first))) {
    return { ...splitName(rest.join(' '), order), title: first }
  }
  const ordered = ([a = '', b = '']: string[]): Reading<Names> => ({
    value: order === 'firstThenLast' ? { firstName: a, lastName: b } : { lastName: a, firstName: b },
  })
  const halves = text.split(',').map((half) => half.trim())
  if (halves.length > 1) return halves.length === 2 ? ordered(halves) : { problem: 'name_order' }

  // A particle goes with the word after it.
  const parts: { text: string; isInCapitals: boolean }[] = []
  let particles = ''
  for (const word of text.split(' ')) {
    if (PARTICLES.has(fold(word))) particles += `${word} `
    else {
      parts.push({ text: particles + word, isInCapitals: isInCapitals(word.replace(/^[dl]['’]/, '')) })
      particles = ''
    }
  }
  if (particles) parts.push({ text: particles.trim(), isInCapitals: isInCapitals(particles) })

  const changes = parts.filter(
    (part, index) => index > 0 && part.isInCapitals !== parts[index - 1]?.isInCapitals,
  )
  const joined = (capitals: boolean): string =>
    parts.flatMap((part) => (part.isInCapitals === capitals ? [part.text] : [])).join(' ')
  // An initial is in capitals too.
  if (changes.length === 1 && /\p{L}{2}/u.test(joined(true))) {
    return { value: { lastName: joined(true), firstName: joined(false) } }
  }
  const isClear = parts.length === 2 && order !== 'fullName'
  return isClear ? ordered(parts.map((part) => part.text)) : { problem: 'name_order' }
}
