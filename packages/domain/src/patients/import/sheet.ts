/** A cell as a spreadsheet holds it. A date cell is that day in UTC; in a CSV every cell is text. */
export type Cell = string | number | boolean | Date | null | undefined

export interface Sheet {
  name: string
  /** Empty rows included, so that a row's number is the one that the person sees. */
  rows: Cell[][]
  /** From this row on, a stray quotation mark hides where cells end. */
  brokenRow?: number
  /** Its workbook counts days from 1904, as old Macs did. */
  countsFrom1904?: boolean
}

export const MAX_LIST_ROWS = 100_000
export const MAX_TITLE_ROWS = 50
export const MAX_LIST_COLUMNS = 256
export const MAX_UNZIPPED_BYTES = 150 * 1024 * 1024

/** Most cells are one word that needs no tidying. */
const TIDY = /^[\wÀ-ÿ@./+-]+$/
const NOTHING = /^([-–—?./]*|n\/a|N\/A|#N\/A|NA|NC|NULL|null|NaN|nan|None)$/

/** What a cell says, without what programs wrap it in to keep it as text: `="0612…"` or `'0612…`. */
export function textOf(cell: Cell): string {
  if (cell === null || cell === undefined || cell === '') return ''
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#'
  const raw = String(cell)
  const text = TIDY.test(raw) ? raw : tidied(raw)
  return NOTHING.test(text) ? '' : text
}

function tidied(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\0\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/[０-９]/g, (figure) => figure.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$|^'([+\d].*)$/, '$1$2')
    .trim()
}

/** 0 is A, and 26 is AA. */
export function columnLetter(index: number): string {
  return (
    (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26))
  )
}

export function columnIndex(letters: string): number {
  return [...letters.toUpperCase()].reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0) - 1
}
