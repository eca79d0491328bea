import {
  type AnyObject,
  type InferType,
  type ISchema,
  type SchemaObjectDescription,
  type ValidateOptions,
  ValidationError,
} from 'yup'

/** A yup object. Whether one fits yup's own `AnyObjectSchema` depends on the order in which files are checked. */
export interface InputSchema extends ISchema<AnyObject> {
  fields: object
  describe(): SchemaObjectDescription
  omit(names: never[]): { describe(): SchemaObjectDescription }
  validateSync(value: unknown, options?: ValidateOptions): unknown
}

export const FIELD_PROBLEMS = {
  required: 'is required',
  wrong_type: 'has the wrong type',
  too_short: 'is too short',
  too_long: 'is too long',
  too_many: 'has too many items',
  out_of_range: 'is out of range',
  bad_character: 'holds a NUL, control or broken character',
  not_a_choice: 'is not one of the allowed values',
  not_an_id: 'is not a UUID',
  not_an_email: 'is not an e-mail address',
  not_a_date: 'is not a real date written YYYY-MM-DD',
  not_an_instant: 'is not a time such as 2027-01-06T09:30:00Z, with its zone',
  one_only: 'cannot be given together with its alternative',
  not_a_code: 'must have 8 letters and digits',
  not_a_phone: 'is not a phone number',
  not_a_professional_id: 'must have 11 digits',
  not_an_insurance_number: 'must have 15 characters: digits, with 2A or 2B for Corsica',
  in_the_future: 'is in the future',
  has_passed: 'has passed',
  before_start: 'is before the start',
  must_be_ticked: 'must be true',
  common_password: 'is too common',
  wrong_password: 'is wrong',
  wrong_code: 'is wrong',
  not_a_factor_code: 'must be 6 digits, or a recovery code of 16 characters',
} as const

export interface FieldProblem {
  code: keyof typeof FIELD_PROBLEMS
  limit?: number
}
export type FieldProblems = Record<string, FieldProblem>

export type Validated<Value> = { ok: true; value: Value } | { ok: false; fields: FieldProblems }

/** The one check of an input, for forms and for the server. Unknown keys are dropped. */
export function validate<S extends InputSchema>(schema: S, input: object): Validated<InferType<S>> {
  const known = Object.entries(input).filter(([name]) => Object.hasOwn(schema.fields, name))
  // Inputs are flat. yup would stringify a nested value, which a crafted one turns into a crash.
  const nested = known.find(([, value]) => [value].flat().some((item) => typeof item === 'object' && item))
  if (nested) return { ok: false, fields: { [nested[0]]: { code: 'wrong_type' } } }

  try {
    const options = { abortEarly: false, disableStackTrace: true }
    return { ok: true, value: schema.validateSync(Object.fromEntries(known), options) as InferType<S> }
  } catch (error) {
    if (!ValidationError.isError(error)) throw error
    const fields: FieldProblems = {}
    for (const problem of error.inner) fields[problem.path ?? ''] ??= toFieldProblem(problem)
    return { ok: false, fields }
  }
}

function toFieldProblem({ type, errors }: ValidationError): FieldProblem {
  // Our own tests give a problem as their message; yup's built-in ones give a sentence that quotes the value.
  const [message] = errors as unknown[]
  if (typeof message === 'object') return message as FieldProblem
  if (type === 'typeError') return { code: 'wrong_type' }
  return { code: type === 'oneOf' ? 'not_a_choice' : 'required' }
}

export function describeProblems(fields: FieldProblems): string {
  return Object.entries(fields)
    .map(([name, { code, limit }]) => `${name} ${FIELD_PROBLEMS[code]}${limit ? ` (limit ${limit})` : ''}.`)
    .join(' ')
}
