import type { ConversationNaming } from '@telemed/contract/chat'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'
import { useMessageDraft, useMessageDrafts } from '@/data/chat-drafts'
import { client } from '@/data/client'
import type { LocalFile } from '@/platform/files/picker'
import { useStore } from '@/platform/store'
import { IconButton } from '@/ui/button'
import { useDroppedFiles } from '@/ui/dropped-files'
import { useCommonTexts } from '@/ui/texts'
import { checkFile, type RefusedFile } from '../../documents/check-file'
import { DocumentRow } from '../../documents/document-row'
import { useAskWhenLeft } from '../../documents/left-uploads'
import { RefusedRow, UploadRow } from '../../documents/upload-rows'
import { retryUpload, startUpload, uploads } from '../../documents/uploads'

export interface Attachments {
  rows: ReactElement[]
  /** Some are still uploading, or have failed. */
  isUnsettled: boolean
  /** Files are being dragged over the window. */
  isHovering: boolean
  add(files: LocalFile[]): Promise<void>
}

/** Files upload as soon as they are chosen, and join the draft. Nobody else can read them before it is sent. */
export function useAttachments({ id: conversationId, patient }: ConversationNaming): Attachments {
  const common = useCommonTexts()
  const drafts = useMessageDrafts()
  const { documents } = useMessageDraft(conversationId)
  const holder = `conversation/${conversationId}`
  const underWay = useStore(uploads).filter((upload) => upload.holder === holder)
  const [refused, setRefused] = useState<RefusedFile[]>([])
  const isHovering = useDroppedFiles(add)
  useAskWhenLeft(holder)

  async function add(files: LocalFile[]): Promise<void> {
    const checked = await Promise.all(files.map(checkFile))
    setRefused(checked.filter((file) => !file.ok))
    for (const file of checked.filter((one) => one.ok)) {
      startUpload(file, {
        holder,
        patientId: patient?.id ?? null,
        onStored({ id, name, mimeType, sizeBytes, uploadedAt, ownerId, owner, fromPatient }) {
          const summary = { id, name, mimeType, sizeBytes, uploadedAt, ownerId, owner, fromPatient }
          drafts.change(conversationId, (draft) => ({ documents: [...draft.documents, summary] }))
          return undefined
        },
      })
    }
  }

  function remove(documentId: string): void {
    drafts.change(conversationId, (draft) => ({
      documents: draft.documents.filter(({ id }) => id !== documentId),
    }))
    void client.documents.remove({ documentId })
  }

  const rows = [
    ...documents.map((document) => (
      <DocumentRow
        key={`stored-${document.id}`}
        document={document}
        action={
          <IconButton icon={X} label={common.remove(document.name)} onPress={() => remove(document.id)} />
        }
      />
    )),
    ...underWay.map((upload) => (
      <UploadRow key={upload.id} upload={upload} onRetry={() => retryUpload(upload)} />
    )),
    ...refused.map((file) => (
      <RefusedRow
        key={file.id}
        file={file}
        onRemove={() => setRefused(refused.filter((other) => other !== file))}
      />
    )),
  ]
  return { rows, isUnsettled: underWay.length > 0, isHovering, add }
}
