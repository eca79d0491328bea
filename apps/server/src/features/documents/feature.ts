import type { Feature } from '#core/feature'
import { deleteDocument } from './delete-document'
import { discardSweep } from './discard-sweep'
import { getDocument } from './get-document'
import { keySweep } from './key-sweep'
import { listDocuments } from './list-documents'
import { exportContent, readContent, readPreview, readThumbnail } from './read-document'
import { uploadDocument } from './upload-document'

export const documentsFeature: Feature = {
  routes: [
    uploadDocument,
    getDocument,
    listDocuments,
    readContent,
    exportContent,
    readPreview,
    readThumbnail,
    deleteDocument,
  ],
  sweeps: [discardSweep, keySweep],
}
