import { documents } from '@telemed/contract/documents'
import { query } from '#core/route'
import { presentDocument } from './present'

export const getDocument = query(documents.get, (ctx, { documentId }) => presentDocument(ctx, documentId))
