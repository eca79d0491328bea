import { fold } from '../../fold'
import { hasRightKey } from '../insurance-number'
import type { Sex } from '../patient'
import type { Reading } from './terms'

const byWord = (words: Partial<Record<Sex, string>>): Map<string, Sex> =>
  new Map(Object.entries(words).flatMap(([sex, list]) => list.split(' ').map((word) => [word, sex as Sex])))

const TITLES = byWord({ m: 'm mr monsieur mister', f: 'mme madame mlle melle mademoiselle mrs ms miss' })
const WORDS = byWord({
  m: 'h homme masculin masc garcon male man boy',
  f: 'f femme feminin fem fille female woman girl',
  other: 'autre other x indetermine',
})
/** As in ISO 5218 and the insurance number. */
const CODES = byWord({ m: '1', f: '2' })

export function sexOfTitle(title: string): Sex | undefined {
  return TITLES.get(fold(title))
}

const code = (text: string): string => text.replace(/[.,]0+$/, '')

/** Takes the whole column, since 1 is a man beside 2, but could be either beside 0. */
export function sexReader(column: string[]): (text: string) => Sex | undefined {
  const written = new Set(column.map(code))
  const readsCodes = written.has('2') || !written.has('0')
  const read = (text: string): Sex | undefined =>
    WORDS.get(fold(text)) ?? sexOfTitle(text) ?? (readsCodes ? CODES.get(code(text)) : undefined)
  const sexes = new Map([...new Set(column)].map((text) => [text, read(text)]))
  return (text) => sexes.get(text)
}

const THOUSANDS = /^[1-9]\d{0,2}([ ,.'’]\d{3}){2,}$/
const SCIENTIFIC = /^\d(?:[.,](\d+))?E\+?(\d+)$/i

/** The figures of a number as a spreadsheet shows it, or null when some were rounded away. */
function unrounded(text: string): string | null {
  const [isScientific, decimals = '', exponent] = text.match(SCIENTIFIC) ?? []
  if (THOUSANDS.test(text)) return text.replace(/\D/g, '')
  if (!isScientific) return text.replace(/^(\d{9,})[.,]0+$/, '$1')
  return decimals.length === Number(exponent) ? text.charAt(0) + decimals : null
}

/** Gives back the 0 or the + that a spreadsheet drops from a French number. */
export function readPhone(text: string): Reading<string> {
  const phone = unrounded(text)
  if (phone === null) return { problem: 'rounded' }
  if (/^[1-9]([ .]?\d\d){4}$/.test(phone)) return { value: `0${phone}` }
  return { value: /^(33|262|59[046])[1-9]\d{8}$/.test(phone) ? `+${phone}` : phone }
}

export function readInsuranceNumber(text: string, key: string): Reading<string> {
  const number = unrounded(text)
  // 2,55E+14 saved once more is 255000000000000, and no number has 000 as its rank of birth.
  if (number === null || /^\d{10}0{3}(00)?$/.test(number)) return { problem: 'rounded' }
  const lacksKey = key && number.replace(/[^\dAB]/gi, '').length === 13
  return { value: lacksKey ? number + key.padStart(2, '0') : number }
}

export function hasWrongKey(number: string | null | undefined): boolean {
  return !!number && !hasRightKey(number)
}
