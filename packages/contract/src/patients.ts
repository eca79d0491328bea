import { INSURANCE_NUMBER } from '@telemed/domain/patients/insurance-number'
import { EARLIEST_BIRTH_DATE, SEXES } from '@telemed/domain/patients/patient'
import { type InferType, object } from 'yup'
import { endpoint } from './endpoint'
import {
  calendarDate,
  choice,
  cleaned,
  cursor,
  email,
  flag,
  id,
  integer,
  line,
  matching,
  opening,
  optional,
  rule,
} from './fields'
import * as view from './view'

const naming = {
  firstName: line(100),
  lastName: line(100),
  birthDate: calendarDate.test(rule({ code: 'out_of_range' }, (date: string) => date >= EARLIEST_BIRTH_DATE)),
}

export const phone = matching(line(30), /^[+(]*(\d[\s.()/-]*){6,17}$/, 'not_a_phone')

export const patientInput = object({
  ...naming,
  sex: choice(SEXES),
  healthInsuranceNumber: optional(
    matching(
      cleaned((typed) => typed.replace(/[\s.|/-]/g, '').toUpperCase()),
      INSURANCE_NUMBER,
      'not_an_insurance_number',
    ),
  ),
  phone: optional(phone),
  email: optional(email),
})
export type PatientInput = InferType<typeof patientInput>

const summaryFields = {
  id: view.id,
  firstName: view.text,
  lastName: view.text,
  birthDate: view.calendarDate,
  sex: view.oneOf(SEXES),
}
export const patientSummaryView = view.shape(summaryFields)
export type PatientSummary = InferType<typeof patientSummaryView>

const identityFields = { ...summaryFields, healthInsuranceNumber: view.text.nullable() }
export const patientIdentityView = view.shape(identityFields)

const patientView = view.shape({
  ...identityFields,
  ownerId: view.id,
  phone: view.text.nullable(),
  email: view.text.nullable(),
  archived: view.flag,
  hasActs: view.flag,
  version: view.count,
  createdAt: view.instant,
})
export type PatientView = InferType<typeof patientView>

export const patients = {
  create: endpoint({
    method: 'POST',
    path: '/api/patients',
    summary: 'Create a patient file',
    callers: 'verified',
    input: patientInput.shape({ id }),
    output: patientView,
  }),
  search: endpoint({
    method: 'POST',
    path: '/api/patients/search',
    summary: 'Search your patients by name or birth date, in name order',
    callers: 'verified',
    input: object({ q: optional(line(100)), archived: flag.optional(), after: cursor }),
    output: view.pageOf(patientSummaryView),
  }),
  duplicates: endpoint({
    method: 'POST',
    path: '/api/patients/duplicates',
    summary: 'Your files, archived ones included, that are likely to be the same person',
    callers: 'verified',
    input: object(naming),
    output: view.pageOf(patientSummaryView),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/patients/:patientId',
    summary: 'Open a patient file',
    callers: 'verified',
    input: object({ patientId: id, opening }),
    output: patientView,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/api/patients/:patientId',
    summary: 'Edit a patient file; `version` is the one that you read. An `email` left out is kept',
    callers: 'verified',
    input: patientInput.shape({ patientId: id, version: integer(1) }),
    output: patientView,
  }),
  setArchived: endpoint({
    method: 'PUT',
    path: '/api/patients/:patientId/archived',
    summary: 'Archive a patient file, or restore it',
    callers: 'verified',
    input: object({ patientId: id, archived: flag }),
    output: patientView,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/patients/:patientId',
    summary: 'Delete a patient file that has no act, with its documents',
    callers: 'verified',
    input: object({ patientId: id }),
    output: view.done,
  }),
}
