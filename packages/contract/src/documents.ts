import { MIME_TYPES } from '@telemed/domain/documents/file-rules'
import { type InferType, object } from 'yup'
import { endpoint } from './endpoint'
import { cursor, id, line, opening, optional } from './fields'
import { patientSummaryView } from './patients'
import { personView } from './people'
import * as view from './view'

const summaryFields = {
  id: view.id,
  name: view.text,
  mimeType: view.oneOf(MIME_TYPES),
  sizeBytes: view.count,
  uploadedAt: view.instant,
  ownerId: view.id,
  owner: personView,
  /** The patient sent it during a call, and it is in the owner's care. */
  fromPatient: view.flag,
}
export const documentSummaryView = view.shape(summaryFields)
export type DocumentSummary = InferType<typeof documentSummaryView>

const documentView = view.shape({
  ...summaryFields,
  sha256: view.text,
  patientId: view.id.nullable(),
  /** Null when the document has no patient, or the reader may not know who it is. */
  patient: patientSummaryView.nullable(),
  ownsPatientFile: view.flag,
  /** The acts that hold the document, among those that the reader takes part in. */
  actIds: view.listOf(view.id),
  shared: view.flag,
})
export type DocumentView = InferType<typeof documentView>

const bytes = (part: string, summary: string) =>
  endpoint({
    method: 'GET',
    path: `/api/documents/:documentId/${part}`,
    summary,
    callers: 'verified',
    input: object({ documentId: id, opening }),
    output: 'file',
  })

export const documents = {
  upload: endpoint({
    method: 'PUT',
    path: '/api/documents/:documentId',
    summary: 'Store a JPEG, PNG, HEIC or PDF of at most 20 MB',
    callers: 'verified',
    upload: true,
    input: object({ documentId: id, patientId: optional(id), name: optional(line(255)) }),
    output: documentView,
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/documents/:documentId',
    summary: 'The metadata of a document',
    callers: 'verified',
    input: object({ documentId: id }),
    output: documentView,
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/patients/:patientId/documents',
    summary: 'The documents of a patient file, newest first',
    callers: 'verified',
    input: object({ patientId: id, after: cursor }),
    output: view.pageOf(documentSummaryView),
  }),
  content: bytes('content', 'The original, byte for byte'),
  export: bytes('export', 'The original, audited as having left the app'),
  preview: bytes('preview', 'An upright JPEG of an image, without its metadata'),
  thumbnail: bytes('thumbnail', 'A small JPEG of an image, for lists'),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/documents/:documentId',
    summary: 'Delete a document of yours that was never shared',
    callers: 'verified',
    input: object({ documentId: id }),
    output: view.done,
  }),
}
