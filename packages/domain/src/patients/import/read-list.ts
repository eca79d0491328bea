import type { Instant } from '../../time'
import { presumedOrder } from './columns'
import { readBirthDates } from './dates'
import { type FileProblem, findLayout, type Layout } from './layout'
import { type Check, type ListedPatient, readRow, type Typed } from './read-row'
import type { Match, Register } from './register'
import { columnLetter, type Sheet, textOf } from './sheet'
import {
  type DateBasis,
  type DateOrder,
  LIST_FIELDS,
  type ListField,
  type Outcome,
  type ProblemCode,
} from './terms'
import { sexReader } from './values'

export interface Choices {
  sheet?: number | null | undefined
  columns?: string | null | undefined
  dateOrder?: DateOrder | null | undefined
  unknownSex?: 'other' | null | undefined
}

export interface Problem {
  row: number | null
  outcome: Outcome
  code: ProblemCode
  field: ListField | null
  /** The cell at fault or, for a duplicate, who it is taken for. */
  value: string
  /** The names in the row. */
  name: string
  /** The file or the earlier row that this one resembles. */
  patientId?: string
  otherRow?: number
  /** What could be read of a row that was left out. */
  typed?: Typed
}

export interface ListReading {
  sheets: string[]
  sheet: number
  headerRow: number | null
  columns: { column: string; header: string; sample: string; field: ListField | null }[]
  dates: { order: DateOrder | null; basis: DateBasis; example: { written: string; read: string } | null }
  counts: Record<'rows' | 'added' | 'duplicates' | 'leftOut' | 'warned' | 'ignored', number>
  patients: (ListedPatient & { row: number })[]
  problems: Problem[]
}

const NAMES: ListField[] = ['lastName', 'firstName', 'fullName', 'lastThenFirst', 'firstThenLast']

/** A cell as it is quoted back. */
const quoted = (text: string): string =>
  text.length > 80 ? `${[...text.slice(0, 160)].slice(0, 79).join('')}…` : text

function fileProblem(outcome: Outcome, { code, field, value = '' }: FileProblem): Problem {
  return { row: null, outcome, code, field: field ?? null, value: quoted(value), name: '' }
}

/** Turns a file's sheets into the patients that are new to `register`, and says what became of every other row. */
export function readList(
  sheets: Sheet[],
  choices: Choices,
  { check, register, now }: { check: Check; register: Register; now: Instant },
): ListReading {
  const layout = findLayout(sheets, choices.sheet ?? null, choices.columns ?? '')
  const { mapping, header, questions, notes } = layout
  const rows = questions.length > 0 ? [] : layout.rows
  const cellsOf = (field: ListField) => rows.map(({ cells }) => cells[mapping[field] ?? -1])

  const written = cellsOf('birthDate')
  const presumed = presumedOrder(header, mapping)
  const { order, basis, hasSerials, readings } = readBirthDates(written, {
    chosen: choices.dateOrder ?? null,
    presumed,
    countsFrom1904: sheets[layout.sheet - 1]?.countsFrom1904,
    now,
  })
  const problems = [
    ...questions.map((question) => fileProblem('question', question)),
    ...(order || basis === 'plain'
      ? []
      : [fileProblem('question', { code: 'date_order', field: 'birthDate' })]),
    ...notes.map((note) => fileProblem('note', note)),
    ...(hasSerials ? [fileProblem('note', { code: 'date_serials', field: 'birthDate' })] : []),
  ]

  const readSex = sexReader(cellsOf('sex').map(textOf))
  const rules = { check, readSex, unknownSexIsOther: choices.unknownSex === 'other' }
  const patients: ListReading['patients'] = []
  const unread = layout.rows.length - rows.length
  const counts = {
    rows: layout.rows.length,
    added: 0,
    duplicates: 0,
    leftOut: unread,
    warned: 0,
    ignored: layout.ignored,
  }
  for (const [index, { row, cells }] of rows.entries()) {
    const texts: Partial<Record<ListField, string>> = {}
    for (const field of LIST_FIELDS)
      texts[field] = field in mapping ? textOf(cells[mapping[field] ?? -1]) : ''
    const text = (field: ListField): string => texts[field] ?? ''
    const { patient, typed, faults } = readRow(text, readings[index] ?? {}, rules)
    const match = patient && register.find(patient, text('birthName'))
    const outcome =
      match?.kind === 'same' ? 'duplicate' : !patient || match?.kind === 'namesake' ? 'left_out' : 'imported'

    const about = {
      row,
      outcome,
      name: quoted(NAMES.map(text).filter(Boolean).join(' ')),
      ...(outcome === 'left_out' && { typed }),
    } as const
    if (match) problems.push({ ...about, ...describeMatch(match) })
    if (outcome === 'duplicate') {
      counts.duplicates++
      continue
    }
    for (const { field, code } of faults) problems.push({ ...about, code, field, value: quoted(text(field)) })
    if (outcome === 'left_out') counts.leftOut++
    else if (patient) {
      const listed = { row, ...patient }
      counts.added++
      if (match || faults.length > 0) counts.warned++
      patients.push(listed)
      register.add(listed)
    }
  }

  // The most telling example is a date that could have been read the other way.
  const isTelling = ({ value = '' }): boolean =>
    value > '' && value.slice(8) <= '12' && value.slice(8) !== value.slice(5, 7)
  const shown =
    [readings.findIndex(isTelling), readings.findIndex(({ value }) => value)].find((at) => at >= 0) ?? -1
  const read = readings[shown]?.value
  return {
    sheets: sheets.map(({ name }) => quoted(name)),
    sheet: layout.sheet,
    headerRow: layout.headerRow,
    columns: describeColumns(layout),
    dates: { order, basis, example: read ? { written: textOf(written[shown]), read } : null },
    counts,
    patients,
    problems,
  }
}

function describeMatch({
  kind,
  known,
}: Match): Pick<Problem, 'code' | 'field' | 'value' | 'patientId' | 'otherRow'> {
  const same = known.row ? 'repeated' : known.archived ? 'archived' : 'exists'
  return {
    code: kind === 'same' ? same : kind,
    field: null,
    value: `${known.lastName} ${known.firstName}`,
    ...(known.id && { patientId: known.id }),
    ...(known.row && { otherRow: known.row }),
  }
}

function describeColumns({ header, mapping, rows }: Layout): ListReading['columns'] {
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), header.length)
  return Array.from({ length: width }, (_, index) => ({
    column: columnLetter(index),
    header: quoted(textOf(header[index])),
    sample: quoted(textOf(rows.find(({ cells }) => textOf(cells[index]))?.cells[index])),
    field: LIST_FIELDS.find((field) => mapping[field] === index) ?? null,
  })).filter((column) => column.header || column.sample)
}
