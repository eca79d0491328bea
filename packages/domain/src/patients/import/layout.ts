import { fold } from '../../fold'
import { correctMapping, findHeader, type Mapping, missingFields, recogniseColumns } from './columns'
import { type Cell, columnLetter, type Sheet, textOf } from './sheet'
import type { ListField, ProblemCode } from './terms'

export interface FileProblem {
  code: ProblemCode
  field?: ListField
  value?: string
}

/** Where the patients are in a file. Sheets and rows count from 1. */
export interface Layout {
  sheet: number
  headerRow: number | null
  header: Cell[]
  mapping: Mapping
  rows: { row: number; cells: Cell[] }[]
  /** Rows under the header that are nobody: totals, footers, the header again. */
  ignored: number
  /** With any, no row can be read. */
  questions: FileProblem[]
  notes: FileProblem[]
}

const FOOTER =
  /^((sous |sub ?|grand )?tota(l|ls|ux)|nombre|nb|count|sum|moyenne|page \d+|export(e|ed)?|extrait|edite (le|par)|edition|imprime|genere|generated|printed|source|fin d[eu]|end of|\d+ (patient|ligne|row|record|resultat)s?)\b/

export function findLayout(sheets: Sheet[], chosenSheet: number | null, corrections: string): Layout {
  const headers = sheets.map(({ rows }) => findHeader(rows))
  const isList = sheets.map(({ rows }, index) => {
    const found = headers[index]
    if (!found || !rows.slice(found.index + 1).some((row) => row.some(textOf))) return false
    return missingFields(recogniseColumns(rows[found.index] ?? [], []).mapping).length === 0
  })
  const best = [isList.indexOf(true), headers.findIndex(Boolean), 0].find((index) => index >= 0) ?? 0
  const sheet = chosenSheet ?? best + 1
  const all = sheets[sheet - 1]?.rows ?? []
  const headerRow = (headers[sheet - 1]?.index ?? -1) + 1
  const header = all[headerRow - 1] ?? []

  const filled = all.flatMap((cells, index) =>
    index >= headerRow && cells.some(textOf) ? [{ row: index + 1, cells }] : [],
  )
  const recognised = recogniseColumns(
    header,
    filled.map(({ cells }) => cells),
  )
  const mapping = correctMapping(recognised.mapping, corrections)
  const rows = filled.filter(({ cells }) => !isNobody(cells, header, mapping))

  function questions(): FileProblem[] {
    if (!sheets[sheet - 1]) return [{ code: 'no_such_sheet', value: String(sheet) }]
    const brokenRow = sheets[sheet - 1]?.brokenRow
    if (brokenRow) return [{ code: 'broken_quotes', value: String(brokenRow) }]
    if (rows.length === 0) return [{ code: 'no_rows' }]
    if (!headerRow && Object.keys(mapping).length === 0) return [{ code: 'no_header' }]
    return missingFields(mapping).map((field) => ({ code: 'missing_column', field }))
  }
  const notes: FileProblem[] = [
    ...sheets
      .filter((_, index) => isList[index] && index !== sheet - 1)
      .map(({ name }) => ({ code: 'other_sheet' as const, value: name })),
    ...recognised.twice
      .filter(({ field }) => !corrections.includes(`${field}:`))
      .map(({ field, column }) => ({ code: 'column_twice' as const, field, value: columnLetter(column) })),
  ]
  const ignored = filled.length - rows.length
  return {
    sheet,
    headerRow: headerRow || null,
    header,
    mapping,
    rows,
    ignored,
    questions: questions(),
    notes,
  }
}

const isLabel = (text: string): boolean => FOOTER.test(fold(text))

/** In doubt a row is somebody, so that it is reported and not dropped. */
function isNobody(cells: Cell[], header: Cell[], { birthDate = -1, firstName = -1 }: Mapping): boolean {
  const born = textOf(cells[birthDate])
  if (born && born === textOf(header[birthDate])) return true
  if (/^\d+([/.-]\d+){2}$/.test(born)) return false

  const name = textOf(cells[firstName])
  const isNamed = /\p{L}/u.test(name) && !isLabel(name)
  const isDated = /\d\D+\d+\D+\d|\d{5}|\p{L}\W+\d/u.test(born) && !isLabel(born)
  return !isNamed && !isDated && cells.some((cell) => isLabel(textOf(cell)))
}
