import { randomUUID } from 'node:crypto'
import { BOTH_SIDES, OWNER, type Rows } from '../answers'
import { document, patient } from '../scene'

export const rows: Rows = {
  'documents.upload': [BOTH_SIDES, ({ patientId }) => ({ documentId: randomUUID(), patientId })],
  'documents.get': [BOTH_SIDES, document],
  'documents.list': [OWNER, patient],
  'documents.content': [BOTH_SIDES, document],
  'documents.export': [BOTH_SIDES, document],
  'documents.preview': [BOTH_SIDES, document],
  'documents.thumbnail': [BOTH_SIDES, document],
  'documents.remove': [
    OWNER,
    async ({ clinic, requester, patientId, file }) => ({
      documentId: (await clinic.document(requester, patientId, file)).id,
    }),
  ],
}
