const UNDECOMPOSED: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
}

/** Keys are indexed, an index row holds 2,704 bytes, and folding can multiply a name's length (Hangul, by three). */
const MAX_SEARCH_KEY = 450
const MAX_SORT_KEY = 150

/** The form in which texts are compared: lower case, no accents, words parted by one space. */
export function fold(text: string): string {
  // Most names are one plain word, and an import folds hundreds of thousands.
  if (/^[A-Za-z\d]*$/.test(text)) return text.toLowerCase()
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[œæßøłđıς]/g, (letter) => UNDECOMPOSED[letter] ?? letter)
    .replace(/(?:[^\p{L}\p{N}]|ʼ)+/gu, ' ')
    .trim()
}

export function foldedWords(text: string): string[] {
  return fold(text).split(' ').filter(Boolean)
}

/**
 * What a search looks in: every word, each after a space. A name of several words is also there in one
 * piece, so that "dangelo" finds D’Angelo.
 */
export function searchKey(...names: string[]): string {
  const words = new Set<string>()
  for (const parts of names.map(foldedWords)) for (const word of [...parts, parts.join('')]) words.add(word)
  return cut(['', ...words].join(' '), MAX_SEARCH_KEY)
}

/** Orders people by last name, then first name. */
export function sortKey({ firstName, lastName }: { firstName: string; lastName: string }): string {
  return cut(`${fold(lastName)}  ${fold(firstName)}`, MAX_SORT_KEY)
}

function cut(text: string, most: number): string {
  return text.length <= most ? text : [...text].slice(0, most).join('')
}

/** A key matches when each typed word starts one of its words. */
export function matchesKey(key: string, words: string[]): boolean {
  return words.every((word) => key.includes(` ${word}`))
}
