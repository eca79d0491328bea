import type { CalendarDate } from '../../calendar-date'
import type { PatientIdentity, Sex } from '../patient'
import { isGarbled, splitName } from './names'
import type { ListField, ProblemCode, Reading } from './terms'
import { hasWrongKey, readInsuranceNumber, readPhone, sexOfTitle } from './values'

export interface ListedPatient extends PatientIdentity {
  phone: string | null
  email: string | null
}
type PatientField = keyof ListedPatient
export type Typed = Partial<Record<PatientField, string | null | undefined>>

/** The one validation of a patient, which the contract holds. */
export type Check = (typed: Typed) => { ok: true; value: object } | { ok: false; fields: object }

export interface RowRules {
  check: Check
  readSex(text: string): Sex | undefined
  unknownSexIsOther: boolean
}

export interface RowReading {
  patient: ListedPatient | null
  /** What could be read, for a form to start from. */
  typed: Typed
  faults: { field: ListField; code: ProblemCode }[]
}

const BOTH_NAMES = ['lastThenFirst', 'firstThenLast', 'fullName'] as const
const OPTIONAL = { healthInsuranceNumber: null, phone: null, email: null }

/** A fault in a name, the birth date or the sex leaves the row out. Any other leaves out that value alone. */
export function readRow(
  text: (field: ListField) => string,
  birthDate: Reading<CalendarDate>,
  { check, readSex, unknownSexIsOther }: RowRules,
): RowReading {
  const typed: Typed = {}
  const faults: RowReading['faults'] = []
  const settled = new Set<string>()
  function take(field: PatientField, { value, problem }: Reading<string>, source: ListField = field): void {
    if (value) typed[field] = value
    if (problem) faults.push({ field: source, code: problem })
    if (problem && !value) settled.add(field)
  }

  const both = text('firstName') && text('lastName') ? undefined : BOTH_NAMES.find(text)
  const split = both && splitName(text(both), both)
  const names = split?.value ?? {
    lastName: text('lastName') || text('birthName'),
    firstName: text('firstName'),
  }
  if (both && split?.problem) {
    take('lastName', { problem: split.problem }, both)
    settled.add('firstName')
  } else {
    for (const field of ['lastName', 'firstName'] as const) take(field, readName(names[field]), both ?? field)
  }
  take('birthDate', birthDate)

  // A title stands in for an empty cell, and never overrules one.
  const sex = text('sex') ? readSex(text('sex')) : sexOfTitle(text('title') || (split?.title ?? ''))
  const unknown: Reading<Sex> = unknownSexIsOther
    ? { value: 'other', problem: 'sex_as_other' }
    : { problem: 'unknown_sex' }
  take('sex', sex ? { value: sex } : unknown)

  const phone = text('phone') ? 'phone' : 'otherPhone'
  take('healthInsuranceNumber', readInsuranceNumber(text('healthInsuranceNumber'), text('insuranceKey')))
  take('phone', readPhone(text(phone)), phone)
  take('email', { value: text('email').replace(/^mailto:/i, '') })

  let checked = check(typed)
  if (!checked.ok) {
    const wrong = Object.keys(checked.fields) as PatientField[]
    for (const field of wrong.filter((one) => !settled.has(one))) {
      faults.push({ field: field === 'phone' ? phone : field, code: 'invalid' })
      delete typed[field]
    }
    if (wrong.every((field) => field in OPTIONAL)) checked = check(typed)
  }
  const patient = checked.ok ? ({ ...OPTIONAL, ...checked.value } as ListedPatient) : null
  if (hasWrongKey(patient?.healthInsuranceNumber))
    faults.push({ field: 'healthInsuranceNumber', code: 'wrong_key' })
  return { patient, typed, faults }
}

function readName(name: string): Reading<string> {
  if (!name) return { problem: 'missing' }
  if (isGarbled(name)) return { problem: 'garbled' }
  return /\p{L}/u.test(name) && !/^#[A-Z/0]+[!?]$/.test(name) ? { value: name } : { problem: 'invalid' }
}
