import { MIME_TYPES } from '@telemed/domain/documents/file-rules'
import type { InferType } from 'yup'
import * as view from './view'

export const ticketView = view.shape({
  roomName: view.text,
  /** Works once, for two minutes, for this person. */
  token: view.text,
  iceServers: view.listOf(
    view.shape({ urls: view.listOf(view.text), username: view.text, credential: view.text }),
  ),
})
export type Ticket = InferType<typeof ticketView>

export const callMessageView = view.shape({
  id: view.id,
  seq: view.count,
  /** Null for the guest. */
  authorId: view.id.nullable(),
  authorName: view.text,
  body: view.text,
  document: view
    .shape({ id: view.id, name: view.text, mimeType: view.oneOf(MIME_TYPES), sizeBytes: view.count })
    .nullable(),
  sentAt: view.instant,
})
export type CallMessageView = InferType<typeof callMessageView>
