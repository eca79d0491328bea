import type { Result } from '@telemed/client/result'
import type { ActView } from '@telemed/contract/acts'
import type { DocumentSummary } from '@telemed/contract/documents'
import { MAX_DOCUMENTS_PER_ACT } from '@telemed/domain/documents/file-rules'
import Share2 from 'lucide-react-native/icons/share-2'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useMe } from '@/data/session'
import { useWrite } from '@/data/write'
import { FromPatientFile } from '@/features/acts/from-patient-file'
import { useActTexts } from '@/features/acts/texts'
import { DocumentRow } from '@/features/documents/document-row'
import { Uploader } from '@/features/documents/uploader'
import { newId } from '@/platform/device'
import { IconButton } from '@/ui/button'
import { List } from '@/ui/list'
import { FailureNotice, Notice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { Text } from '@/ui/text'
import { useCallTexts } from '../texts'

interface CallDocumentsProps {
  act: ActView
  onRead(documentId: string): void
}

/** The act's documents are the professionals'. The patient sees only those that are shared into the call. */
export function CallDocuments({ act, onRead }: CallDocumentsProps): ReactElement {
  const texts = useCallTexts()
  const actTexts = useActTexts()
  const me = useMe()
  const write = useWrite()
  const [lastShared, setLastShared] = useState<string | null>(null)
  const { documents, patientId } = act
  const room = MAX_DOCUMENTS_PER_ACT - documents.length
  const isOpen = act.closedAt === null

  async function send(document: DocumentSummary, id: string): Promise<Result<unknown>> {
    const result = await client.calls.send({ actId: act.id, id, documentId: document.id })
    setLastShared(result.ok ? document.name : null)
    return result
  }

  function share(document: DocumentSummary): void {
    const id = newId()
    void write.run(() => send(document, id))
  }

  return (
    <>
      {isOpen && patientId && (
        <Section title={texts.shareNew}>
          {/* A new file's message takes the file's id, so that a retry does not share it twice. */}
          <Uploader patientId={patientId} room={room} onStored={(document) => send(document, document.id)} />
          {room > 0 && act.role === 'requester' && (
            <FromPatientFile patientId={patientId} except={documents} onPick={share} />
          )}
        </Section>
      )}
      <FailureNotice {...write} title={texts.notShared} />
      {lastShared !== null && <Notice tone="success" text={texts.shared(lastShared)} />}
      <Section title={actTexts.documents(documents.length, MAX_DOCUMENTS_PER_ACT)}>
        {documents.length === 0 ? (
          <Text size="small" color="muted">
            {texts.noDocuments}
          </Text>
        ) : (
          <List>
            {documents.map((document) => (
              <DocumentRow
                key={document.id}
                document={document}
                onPress={() => onRead(document.id)}
                action={
                  isOpen &&
                  document.ownerId === me.id && (
                    <IconButton
                      icon={Share2}
                      label={texts.shareOne(document.name)}
                      onPress={() => share(document)}
                    />
                  )
                }
              />
            ))}
          </List>
        )}
      </Section>
    </>
  )
}
