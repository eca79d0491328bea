const UNDECOMPOSED: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i' }

/** The form in which texts are compared: lower case, no accents, words parted by one space. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[œæßøłđı]/g, (letter) => UNDECOMPOSED[letter] ?? letter)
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
  const words = names.flatMap((name) => [...foldedWords(name), foldedWords(name).join('')])
  return [...new Set(words)].map((word) => ` ${word}`).join('')
}

/** A key matches when each typed word starts one of its words. */
export function matchesKey(key: string, words: string[]): boolean {
  return words.every((word) => key.includes(` ${word}`))
}
