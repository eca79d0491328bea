import { documents } from '@telemed/contract/documents'
import { holdKnownPatient } from '#core/access/patients'
import { type SignedIn, staged } from '#core/route'
import { presentDocument } from './present'
import { storeDocument } from './store-document'

export const uploadDocument = staged(
  documents.upload,
  async (ctx, { documentId, patientId = null, name }) => {
    await storeDocument<SignedIn>(ctx, {
      id: documentId,
      ownerId: ctx.me,
      patientId,
      name,
      fromPatient: false,
      check: async (tx) => patientId && holdKnownPatient(tx, patientId),
    })
    return presentDocument(ctx, documentId)
  },
)
