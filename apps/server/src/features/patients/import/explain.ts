import type { ImportProblem } from '@telemed/contract/patient-imports'
import type { Problem } from '@telemed/domain/patients/import/read-list'
import type { Outcome, ProblemCode } from '@telemed/domain/patients/import/terms'

const where = ({ otherRow }: Problem): string => (otherRow ? `in row ${otherRow}` : 'who has a file')

/** Sentences for scripts and the command line. The app has its own words. */
const CAUSES: Record<ProblemCode, (problem: Problem) => string> = {
  no_header: () => 'No row of headings was recognised. Say which column holds what (columns).',
  no_rows: () => 'The sheet lists nobody.',
  no_such_sheet: ({ value }) => `The file has no sheet number ${value}.`,
  broken_quotes: ({ value }) =>
    `A quotation mark in row ${value} is misplaced or never closed, so the rows cannot be told apart.`,
  missing_column: ({ field }) => `No column was recognised as ${field}. Say which one it is (columns).`,
  date_order: () =>
    'The file does not settle whether the day or the month comes first. Choose dmy or mdy (dateOrder).',
  other_sheet: ({ value }) => `The sheet "${value}" lists patients too, and was not read (sheet).`,
  column_twice: ({ field, value }) => `Column ${value} is also headed ${field}, and was not read (columns).`,
  date_serials: () =>
    'Some birth dates are plain numbers, and were read as a spreadsheet counts days. Check one.',
  missing: ({ field }) => `${field} is empty.`,
  invalid: ({ field, value }) => `"${value}" is not a valid ${field}.`,
  garbled: ({ value }) => `The accents of "${value}" are garbled. Save the list as CSV UTF-8 or as xlsx.`,
  name_order: ({ value }) =>
    `"${value}" does not show which part is the last name. Write "LAST, First", or read the column as lastThenFirst or firstThenLast (columns).`,
  not_a_date: ({ value }) => `The birth date "${value}" is not a real date.`,
  in_the_future: ({ value }) => `The birth date "${value}" is in the future.`,
  day_or_month: ({ value }) => `The birth date "${value}" is ambiguous: day or month first (dateOrder)?`,
  other_order: ({ value }) => `The birth date "${value}" has its day and month in the other order.`,
  century: ({ value }) => `The birth date "${value}" could be in either century. Write the year in full.`,
  maybe_swapped: ({ value }) =>
    `The spreadsheet may have swapped day and month in ${value}: it made dates only of those that can be swapped.`,
  time_zone: ({ value }) => `The birth date "${value}" is an evening in UTC, and may mean the next day.`,
  unknown_sex: ({ value }) =>
    `The sex ${value ? `"${value}" is not recognised` : 'is not given'}. Fill it in, or import it as other (unknownSex).`,
  sex_as_other: () => 'The sex is not known, and is recorded as other.',
  rounded: ({ field, value }) =>
    `A spreadsheet rounded ${field} to ${value}. Its figures cannot be recovered, so it is not stored.`,
  wrong_key: ({ value }) =>
    `The key of the insurance number ${value} does not match. Check it against the card.`,
  exists: ({ value }) => `${value} already has a file.`,
  archived: ({ value }) => `${value} already has a file, which is archived.`,
  repeated: ({ otherRow }) => `The same person as in row ${otherRow}.`,
  namesake: (problem) =>
    `The names and birth date of ${problem.value}, ${where(problem)}, but another sex or insurance number.`,
  similar: (problem) => `May be the same person as ${problem.value}, ${where(problem)}.`,
}

const FATES: Partial<Record<Outcome, string>> = {
  left_out: 'left out',
  duplicate: 'duplicate',
  imported: 'to check',
}

export function explain(problem: Problem): ImportProblem {
  const { row, outcome, code } = problem
  const dropped = outcome === 'imported' && code === 'invalid' ? ' It is not stored.' : ''
  const message = `${row ? `Row ${row}, ${FATES[outcome]}: ` : ''}${CAUSES[code](problem)}${dropped}`
  return { ...problem, message } as ImportProblem
}
