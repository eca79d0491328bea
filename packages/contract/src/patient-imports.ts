import {
  CORRECTIONS,
  DATE_BASES,
  DATE_ORDERS,
  LIST_FIELDS,
  LIST_PROBLEMS,
  OUTCOMES,
} from '@telemed/domain/patients/import/terms'
import { SEXES } from '@telemed/domain/patients/patient'
import { type InferType, object } from 'yup'
import { endpoint } from './endpoint'
import { choice, id, line, matching, optional } from './fields'
import * as view from './view'

/** A query holds text alone. */
const fromOne = optional(matching(line(6), /^[1-9]\d*$/, 'out_of_range'))
/** Whose patients they are. The command line alone gives it: anyone else imports their own. */
const ownerId = optional(id)

const field = view.oneOf(LIST_FIELDS).nullable()
const maybe = view.text.nullable().optional()

const problemView = view.shape({
  /** As the spreadsheet numbers it, or null for the whole file. */
  row: view.count.nullable(),
  outcome: view.oneOf(OUTCOMES),
  code: view.oneOf(LIST_PROBLEMS),
  field,
  value: view.text,
  name: view.text,
  message: view.text,
  patientId: view.id.optional(),
  otherRow: view.count.optional(),
  typed: view
    .shape({
      firstName: maybe,
      lastName: maybe,
      birthDate: maybe,
      sex: maybe,
      healthInsuranceNumber: maybe,
      phone: maybe,
      email: maybe,
    })
    .optional(),
})
export type ImportProblem = InferType<typeof problemView>

const importView = view.shape({
  dryRun: view.flag,
  /** Those who were added or, in a dry run, would be: they then have no id. */
  patients: view.listOf(
    view.shape({
      id: view.id.nullable(),
      row: view.count,
      firstName: view.text,
      lastName: view.text,
      birthDate: view.calendarDate,
      sex: view.oneOf(SEXES),
      healthInsuranceNumber: view.text.nullable(),
      phone: view.text.nullable(),
      email: view.text.nullable(),
    }),
  ),
  problems: view.listOf(problemView),
  counts: view.shape({
    rows: view.count,
    added: view.count,
    duplicates: view.count,
    leftOut: view.count,
    /** Imported, with something to check. */
    warned: view.count,
    ignored: view.count,
  }),
  sheets: view.listOf(view.text),
  sheet: view.count,
  headerRow: view.count.nullable(),
  columns: view.listOf(view.shape({ column: view.text, header: view.text, sample: view.text, field })),
  dates: view.shape({
    order: view.oneOf(DATE_ORDERS).nullable(),
    basis: view.oneOf(DATE_BASES),
    example: view.shape({ written: view.text, read: view.calendarDate }).nullable(),
  }),
})
export type ImportView = InferType<typeof importView>

export const patientImports = {
  run: endpoint({
    method: 'POST',
    path: '/api/patient-imports',
    summary: 'Import a patient list from a CSV or xlsx file, or preview it with `dryRun`',
    callers: 'verified',
    console: true,
    upload: true,
    input: object({
      dryRun: choice(['true', 'false', '1', '0']).optional(),
      dateOrder: choice(DATE_ORDERS).optional(),
      columns: optional(matching(line(400), CORRECTIONS, 'not_a_choice')),
      sheet: fromOne,
      unknownSex: choice(['other']).optional(),
      /** At most this many patients, and this many problems of each outcome, are listed. */
      limit: fromOne,
      /** An id by which to ask for its progress. */
      importId: optional(id),
      ownerId,
    }),
    output: importView,
  }),
  progress: endpoint({
    method: 'GET',
    path: '/api/patient-imports/:importId',
    summary: 'How many of its new patients an import has saved; not found until the file has been read',
    callers: 'verified',
    console: true,
    input: object({ importId: id, ownerId }),
    output: view.shape({ done: view.count, total: view.count }),
  }),
}
