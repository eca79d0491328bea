import { guest } from '@telemed/contract/guest'
import { attachDocuments } from '@telemed/domain/acts/attach-documents'
import { recordAudit } from '#core/audit'
import { allowed, found } from '#core/refusal'
import { type AsGuest, command, type Download, type Route, staged } from '#core/route'
import { hint, type Tx } from '#core/transaction'
import { attachedDocumentIds, linkDocuments } from '#features/acts/attach-documents'
import { openStored } from '#features/documents/read-document'
import { storeDocument } from '#features/documents/store-document'
import { postMessage, readMessages } from './call-messages'
import { lockAdmittedVisit, type Visit } from './guest-visit'

const asAuthor = ({ invitation }: Visit) => ({ authorId: null, authorName: invitation.guestName ?? '' })

export const guestMessages = command(guest.messages, async (tx) => {
  const { act, afterSeq } = await lockAdmittedVisit(tx)
  return { items: await readMessages(tx, act.id, afterSeq), next: null }
})

export const guestSend = command(guest.send, async (tx, { id, body }) => {
  const visit = await lockAdmittedVisit(tx)
  await postMessage(tx, visit.act, { id, ...asAuthor(visit), body, documentId: null })
  // The professionals may have left the room, whose news would then reach nobody.
  hint(tx, [visit.act.requesterId, visit.act.nurseId], { kind: 'act', id: visit.act.id })
  return {}
})

/** The document goes into the patient's file and onto the act, under the requester's care. */
export const guestUpload = staged(guest.upload, async (ctx, { documentId, name }) => {
  const { requesterId, patientId } = (await ctx.transaction((tx) => lockAdmittedVisit(tx))).act

  async function decide(tx: Tx & AsGuest) {
    const visit = await lockAdmittedVisit(tx)
    const attachment = {
      patientId,
      attachedIds: await attachedDocumentIds(tx, visit.act.id),
      documents: [{ id: documentId, patientId }],
    }
    return { visit, ...allowed(attachDocuments(visit.act, attachment, tx.now)) }
  }

  await storeDocument<AsGuest>(ctx, {
    id: documentId,
    ownerId: requesterId,
    patientId,
    name,
    fromPatient: true,
    check: decide,
    async onStored(tx) {
      const { visit, effects } = await decide(tx)
      await linkDocuments(tx, visit.act, [documentId], effects)
      await postMessage(tx, visit.act, { id: documentId, ...asAuthor(visit), body: '', documentId })
    },
  })
  return {}
})

function readShared(endpoint: typeof guest.content, part: 'original' | 'preview'): Route {
  return staged(endpoint, async (ctx, { documentId }): Promise<Download> => {
    const document = await ctx.transaction(async (tx) => {
      const { act, afterSeq } = await lockAdmittedVisit(tx)
      const shared = await tx.db
        .selectFrom('callMessages')
        .innerJoin('documents', 'documents.id', 'callMessages.documentId')
        .selectAll('documents')
        .where('actId', '=', act.id)
        .where('seq', '>', afterSeq)
        .where('documentId', '=', documentId)
        .executeTakeFirst()
      await recordAudit(tx, [
        { action: 'document_viewed', actId: act.id, patientId: act.patientId, documentId: found(shared).id },
      ])
      return found(shared)
    })
    return openStored(ctx.services.files, document, part)
  })
}

export const guestContent = readShared(guest.content, 'original')
export const guestPreview = readShared(guest.preview, 'preview')
