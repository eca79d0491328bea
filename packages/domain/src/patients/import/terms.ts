/** The words in which an import is asked for and reported. The app loads these without the rules. */

export const LIST_FIELDS = [
  'lastName',
  'firstName',
  /** Both names in one cell: in an order that each cell must show, or in a known one. */
  'fullName',
  'lastThenFirst',
  'firstThenLast',
  'birthName',
  'birthDate',
  'sex',
  'title',
  'healthInsuranceNumber',
  'insuranceKey',
  'phone',
  'otherPhone',
  'email',
] as const
export type ListField = (typeof LIST_FIELDS)[number]

const CORRECTION = `(${LIST_FIELDS.join('|')}):([A-Za-z]{1,2}|-)`
/** Such as `lastName:B,phone:-`, where a dash reads the field from no column. */
export const CORRECTIONS = new RegExp(`^${CORRECTION}(,${CORRECTION})*$`)

export const DATE_ORDERS = ['dmy', 'mdy'] as const
export type DateOrder = (typeof DATE_ORDERS)[number]

/** Why day and month were read as they were. The last two leave the order open. */
export const DATE_BASES = ['plain', 'chosen', 'dates', 'header', 'french', 'unknown', 'mixed'] as const
export type DateBasis = (typeof DATE_BASES)[number]

/** `question` and `note` are about the whole file; the others say what became of a row. */
export const OUTCOMES = ['question', 'note', 'left_out', 'duplicate', 'imported'] as const
export type Outcome = (typeof OUTCOMES)[number]

export const LIST_PROBLEMS = [
  'no_header',
  'no_rows',
  'no_such_sheet',
  'broken_quotes',
  'missing_column',
  'date_order',
  'other_sheet',
  'column_twice',
  'date_serials',
  'missing',
  'invalid',
  'garbled',
  'name_order',
  'not_a_date',
  'in_the_future',
  'day_or_month',
  'other_order',
  'century',
  'maybe_swapped',
  'time_zone',
  'unknown_sex',
  'sex_as_other',
  'rounded',
  'wrong_key',
  'exists',
  'archived',
  'repeated',
  'namesake',
  'similar',
] as const
export type ProblemCode = (typeof LIST_PROBLEMS)[number]

/** A value, or why there is none. With both, the value is kept and the doubt reported. */
export interface Reading<Value> {
  value?: Value
  problem?: ProblemCode
}
