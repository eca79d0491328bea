import { ERRORS, type ErrorBody, type ErrorCode } from '@telemed/contract/errors'
import { describeProblems, type FieldProblems, type InputSchema, validate } from '@telemed/contract/validate'
import type { Decision, Effect } from '@telemed/domain/decision'
import type { InferType } from 'yup'

/** Thrown to answer with a 4xx. Inside a command it also rolls the transaction back. */
export class Refused extends Error {
  readonly body: ErrorBody

  constructor(code: ErrorCode, message: string = ERRORS[code][1], fields?: FieldProblems) {
    super(code)
    this.body = { code, message, ...(fields && { fields }) }
  }
}

export function invalid(fields: FieldProblems): Refused {
  return new Refused('invalid', describeProblems(fields), fields)
}

export function valid<Schema extends InputSchema>(schema: Schema, input: object): InferType<Schema> {
  const result = validate(schema, input)
  if (!result.ok) throw invalid(result.fields)
  return result.value
}

/** What someone may not see answers exactly like what does not exist. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refused('not_found')
  return row
}

/** Takes the answer of a `why…` rule. */
export function refuseIf(code: ErrorCode | null): void {
  if (code) throw new Refused(code)
}

export function allowed<State>(decision: Decision<State>): { next: State; effects: Effect[] } {
  if (!decision.ok) throw new Refused(decision.code)
  return decision
}

export function holds<Row extends object>(row: Row, values: Partial<Row>): boolean {
  return Object.entries(values).every(([name, value]) => row[name as keyof Row] === value)
}

/** A create that meets its own id is a retry only if it says the same. Otherwise its content would be lost. */
export function checkIsRetry<Row extends object>(
  row: Row | undefined,
  values: Partial<Row>,
): asserts row is Row {
  if (!row || !holds(row, values)) throw new Refused('id_conflict')
}
