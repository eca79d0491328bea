import { ACT_ROLES, ACT_TYPES } from '@telemed/domain/acts/act'
import { CAP_STATES } from '@telemed/domain/billing/activity'
import { BILLING_CODES } from '@telemed/domain/billing/tariffs'
import { LANGUAGES } from '@telemed/domain/language'
import { type InferType, object } from 'yup'
import { endpoint } from './endpoint'
import { calendarDate, choice, cleaned, flag, id, integer, line, matching, timeZone } from './fields'
import { patientIdentityView } from './patients'
import * as view from './view'

const code = cleaned((typed) => typed.trim().toUpperCase()).oneOf(BILLING_CODES)
const codeView = view.oneOf(BILLING_CODES)

const ofMonth = { month: matching(line(7), /^2\d{3}-(0[1-9]|1[0-2])$/, 'out_of_range'), timeZone }

const itemView = view.shape({
  actId: view.id,
  type: view.oneOf(ACT_TYPES),
  role: view.oneOf(ACT_ROLES),
  /** Of the answer, or of the consultation. */
  date: view.calendarDate,
  patient: patientIdentityView,
  /** Null until one is chosen, or when the act is not to be billed. */
  code: codeView.nullable(),
  codes: view.listOf(codeView),
  cents: view.count.nullable(),
  /** The last act that the yearly cap allows for this patient, or one past it. */
  cap: view.oneOf(CAP_STATES).nullable(),
  billed: view.flag,
})
export type ActivityItem = InferType<typeof itemView>

const tariffsView = view.pageOf(
  view.shape({
    code: codeView,
    validFrom: view.calendarDate,
    cents: view.count,
    yearlyCap: view.count.nullable(),
  }),
)

export const billing = {
  month: endpoint({
    method: 'GET',
    path: '/api/activity/:month',
    summary: 'Your billable acts of one month, such as 2027-01',
    callers: 'verified',
    input: object(ofMonth),
    output: view.shape({
      items: view.listOf(itemView),
      next: view.text.nullable(),
      billedCents: view.count,
      toBillCents: view.count,
    }),
  }),
  csv: endpoint({
    method: 'GET',
    path: '/api/activity/:month/csv',
    summary: 'The same for a French spreadsheet',
    callers: 'verified',
    input: object({ ...ofMonth, language: choice(LANGUAGES).optional() }),
    output: 'file',
  }),
  note: endpoint({
    method: 'PUT',
    path: '/api/acts/:actId/billing',
    summary: 'Choose your code for an act, or null for none, and say whether you have billed it',
    callers: 'verified',
    input: object({ actId: id, code: code.nullable(), billed: flag, timeZone }),
    output: view.done,
  }),
  tariffs: endpoint({
    method: 'GET',
    path: '/api/operator/tariffs',
    summary: 'The tariffs in force, with their dates',
    callers: 'operator',
    input: object({}),
    output: tariffsView,
  }),
  setTariff: endpoint({
    method: 'PUT',
    path: '/api/operator/tariffs',
    summary: 'Set a tariff from a date on. A cap left out stays as it was on that date, and null lifts it',
    callers: 'operator',
    input: object({
      code,
      validFrom: calendarDate,
      cents: integer(0, 100_000),
      yearlyCap: integer(1, 366).notRequired(),
    }),
    output: tariffsView,
  }),
}
