import { ACT_TYPES } from '@telemed/domain/acts/act'
import { LANGUAGES } from '@telemed/domain/language'
import { ACCESS_ACTIONS } from '@telemed/domain/records'
import { type InferType, object } from 'yup'
import { endpoint } from './endpoint'
import { choice, cursor, id, optional, timeZone } from './fields'
import { personView } from './people'
import * as view from './view'

const accessView = view.shape({
  id: view.id,
  at: view.instant,
  action: view.oneOf(ACCESS_ACTIONS),
  /** Null for the patient, and for a member of an advice line, whom its requester does not see. */
  actor: personView.nullable(),
  byPatient: view.flag,
  /** `at` is when the opinion was asked for, or the consultation's appointment. */
  act: view.shape({ id: view.id, type: view.oneOf(ACT_TYPES), at: view.instant }).nullable(),
  /** Null also when the document has been deleted. */
  documentName: view.text.nullable(),
})
export type AccessView = InferType<typeof accessView>

const language = optional(choice(LANGUAGES))
/** With `omit`, a lost document is marked as missing instead of stopping the export. */
const unreadable = optional(choice(['refuse', 'omit']))

export const records = {
  pdf: endpoint({
    method: 'GET',
    path: '/api/acts/:actId/report.pdf',
    summary: 'An act that has a signed report, as a letter',
    callers: 'verified',
    input: object({ actId: id, language, timeZone }),
    output: 'file',
  }),
  fhir: endpoint({
    method: 'GET',
    path: '/api/acts/:actId/fhir',
    summary: 'An act that has a signed report, with its documents, as a FHIR R4 Bundle',
    callers: 'verified',
    input: object({ actId: id, language, unreadable }),
    output: 'file',
  }),
  archive: endpoint({
    method: 'GET',
    path: '/api/patients/:patientId/archive.zip',
    summary: 'A whole patient file as a ZIP archive',
    callers: 'verified',
    input: object({ patientId: id, language, timeZone, unreadable }),
    output: 'file',
  }),
  accessLog: endpoint({
    method: 'GET',
    path: '/api/patients/:patientId/access-log',
    summary: 'Who opened or exported what of a patient file, newest first',
    callers: 'verified',
    input: object({ patientId: id, after: cursor }),
    output: view.pageOf(accessView),
  }),
}
