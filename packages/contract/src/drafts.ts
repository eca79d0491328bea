import { object } from 'yup'
import { endpoint } from './endpoint'
import { line, matching, verbatim } from './fields'
import * as view from './view'

const key = matching(line(80), /^[a-z0-9.-]+$/, 'bad_character')
const path = '/api/drafts/:key'

export const draftKeys = {
  request: (patientId: string): string => `request.${patientId}`,
  again: (actId: string): string => `again.${actId}`,
  inquiry: (actId: string): string => `inquiry.${actId}`,
  report: (actId: string): string => `report.${actId}`,
  booking: (patientId: string): string => `booking.${patientId}`,
  measurements: (actId: string): string => `measurements.${actId}`,
}

export const drafts = {
  get: endpoint({
    method: 'GET',
    path,
    summary: 'A draft of yours, or null',
    callers: 'verified',
    input: object({ key }),
    output: view.shape({ content: view.text.nullable() }),
  }),
  save: endpoint({
    method: 'PUT',
    path,
    summary: 'Keep what is being written; only its author can read it',
    callers: 'verified',
    input: object({ key, content: verbatim(60_000) }),
    output: view.done,
  }),
  discard: endpoint({
    method: 'DELETE',
    path,
    summary: 'Discard a draft',
    callers: 'verified',
    input: object({ key }),
    output: view.done,
  }),
}
