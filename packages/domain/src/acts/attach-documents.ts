import { allow, audit, type Decision, refuse } from '../decision'
import { MAX_DOCUMENTS_PER_ACT } from '../documents/file-rules'
import type { Instant } from '../time'
import { type Act, whyClosed } from './act'

export interface Attachment {
  patientId: string
  attachedIds: string[]
  documents: { id: string; patientId: string | null }[]
}

export function attachDocuments(act: Act, attachment: Attachment, now: Instant): Decision<Act> {
  const { patientId, attachedIds, documents } = attachment
  const added = documents.filter(({ id }) => !attachedIds.includes(id))
  if (added.length === 0) return allow(act, [])
  const closed = whyClosed(act, now)
  if (closed) return refuse(closed)
  if (added.some((document) => (document.patientId ?? patientId) !== patientId))
    return refuse('other_patient')
  if (attachedIds.length + added.length > MAX_DOCUMENTS_PER_ACT) return refuse('too_many_documents')

  return allow(
    act,
    added.map(({ id }) => audit('document_added', id)),
  )
}
