import { columnIndex } from '@telemed/domain/patients/import/sheet'

const ROW_OR_CELL = /<(?:\w+:)?(?:row|c)\s[^<>]*>/g
const PLACE = /\sr\s*=\s*["']([^"'\d]*)([^"']*)/

/**
 * How many cells the workbook's reader would make of this XML. It fills the rectangle up to the last cell
 * that holds something, and counts rows up to the last one named, however few the file really has.
 */
export function sheetArea(xml: string): number {
  let [rows, filledRows, filledColumns, row] = [0, 0, 0, 0]
  for (const [tag] of xml.matchAll(ROW_OR_CELL)) {
    const [, letters = '', figures] = tag.match(PLACE) ?? []
    const number = Number(figures) || 0
    if (!letters) row = number
    rows = Math.max(rows, number)
    if (!letters || tag.endsWith('/>')) continue
    filledRows = Math.max(filledRows, row, number)
    filledColumns = Math.max(filledColumns, columnIndex(letters.slice(0, 9)) + 1)
  }
  return Math.max(rows, filledRows * filledColumns)
}
