/** The kinds of field that inputs are made of. None of them casts: a number is not a text, nor "true" a flag. */
import { isCalendarDate } from '@telemed/domain/calendar-date'
import { isTimeZone } from '@telemed/domain/time-zone'
import {
  type ArraySchema,
  array,
  type BooleanSchema,
  boolean,
  type ISchema,
  type NumberSchema,
  number,
  type StringSchema,
  string,
  type TestConfig,
} from 'yup'
import type { FieldProblem } from './validate'

type Text = StringSchema<string>

/** A check that is skipped for an absent value, which `required` and `optional` deal with. */
export function rule<Value>(
  problem: FieldProblem,
  holds: (value: Value) => boolean,
): TestConfig<Value | null | undefined> {
  return {
    name: problem.code,
    message: { ...problem },
    skipAbsent: true,
    test: (value) => value === '' || holds(value as Value),
  }
}

/** A required string, tidied by `clean`. */
export function cleaned(clean: (typed: string) => string): Text {
  return string()
    .transform((_, typed: unknown) => (typeof typed === 'string' ? clean(typed) : typed))
    .required()
}

function sized(field: Text, min: number, max: number, forbidden: RegExp): Text {
  return field
    .meta({ minLength: min, maxLength: max })
    .test(rule({ code: 'bad_character' }, (value: string) => !forbidden.test(value)))
    .test(rule({ code: 'too_short', limit: min }, (value: string) => [...value].length >= min))
    .test(rule({ code: 'too_long', limit: max }, (value: string) => [...value].length <= max))
}

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Cs}]/u

/** Text kept exactly as typed. */
export function verbatim(max: number, min = 1): Text {
  return sized(
    cleaned((typed) => typed),
    min,
    max,
    UNSTORABLE,
  )
}

/** Text of several lines. */
export function text(max: number, min = 1): Text {
  return sized(
    cleaned((typed) => typed.trim().replaceAll('\r\n', '\n')),
    min,
    max,
    UNSTORABLE,
  )
}

/** Pasted names and numbers carry these unseen. Kept, they could disguise a name. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g

/** One line of plain text. */
export function line(max: number, min = 1): Text {
  const field = cleaned((typed) =>
    typed
      .replace(DIRECTION_MARKS, '')
      .trim()
      .replace(/[\t\n\r ]+/g, ' '),
  )
  return sized(field, min, max, /[\p{Cc}\p{Cs}]/u)
}

export function matching(field: Text, pattern: RegExp, code: FieldProblem['code']): Text {
  return field.meta({ pattern: pattern.source }).test(rule({ code }, (value: string) => pattern.test(value)))
}

/** Lets a field be absent, null or left empty. */
export function optional(field: Text): StringSchema<string | null | undefined> {
  return field.transform((value: unknown) => (value === '' ? null : value)).notRequired()
}

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

export const id: Text = matching(
  cleaned((typed) => typed.toLowerCase()),
  UUID,
  'not_an_id',
)

export const email: Text = matching(
  cleaned((typed) => typed.trim().toLowerCase()),
  /^(?=.{3,254}$)[\w.!#$%&'*+/=?^`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/,
  'not_an_email',
)

export const calendarDate: Text = cleaned((typed) => typed.trim())
  .meta({ format: 'date' })
  .test(rule({ code: 'not_a_date' }, isCalendarDate))

const INSTANT = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/

function isInstant(typed: string): boolean {
  return INSTANT.test(typed) && isCalendarDate(typed.slice(0, 10)) && !Number.isNaN(Date.parse(typed))
}

/** A time with its zone, which becomes an `Instant`. Without a zone it would be a guess. */
export const instant: Text = cleaned((typed) => (isInstant(typed) ? new Date(typed).toISOString() : typed))
  .meta({ format: 'date-time' })
  .test(rule({ code: 'not_an_instant' }, isInstant))

/** A message's number, in a query. */
export const position: Text = matching(line(9), /^\d+$/, 'out_of_range')

export function choice<Value extends string>(values: readonly Value[]): StringSchema<Value> {
  return cleaned((typed) => typed.trim().toLowerCase()).oneOf(values)
}

export const flag: BooleanSchema<boolean> = boolean()
  .transform((_, typed: unknown) => typed)
  .required()

export const ticked: BooleanSchema<boolean> = flag.test(
  rule({ code: 'must_be_ticked' }, (value: boolean) => value),
)

export const decimal: NumberSchema<number> = number()
  .transform((_, typed: unknown) => typed)
  .required()

export function integer(min: number, max = 2 ** 31 - 1): NumberSchema<number> {
  return decimal
    .meta({ minimum: min, maximum: max })
    .test(rule({ code: 'out_of_range' }, (n: number) => Number.isInteger(n) && n >= min && n <= max))
}

/** A list without repeats. It is cut just past its limit, so that a huge one is refused without being read. */
export function setOf<Item>(item: ISchema<Item>, max: number): ArraySchema<Item[], object> {
  return array(item)
    .transform((items: unknown) => (Array.isArray(items) ? [...new Set(items)].slice(0, max + 1) : items))
    .required()
    .meta({ maxItems: max })
    .test(rule({ code: 'too_many', limit: max }, (items: Item[]) => items.length <= max))
}

/** The `next` of the previous page. */
export const cursor: StringSchema<string | null | undefined> = optional(verbatim(2000))

/** An id that a client makes when someone opens something. Reads that repeat it are one "viewed" in the audit trail. */
export const opening: StringSchema<string | null | undefined> = optional(id)

/** Such as Indian/Reunion. Left out, it is Europe/Paris. */
export const timeZone: StringSchema<string | null | undefined> = optional(
  line(60).test(rule({ code: 'not_a_choice' }, isTimeZone)),
)
