import type { Result } from '@telemed/client/result'
import type { ActView } from '@telemed/contract/acts'
import type { DocumentSummary } from '@telemed/contract/documents'
import { whyClosed } from '@telemed/domain/acts/act'
import { MAX_DOCUMENTS_PER_ACT } from '@telemed/domain/documents/file-rules'
import Columns from 'lucide-react-native/icons/columns-2'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { DocumentRow } from '@/features/documents/document-row'
import { Uploader } from '@/features/documents/uploader'
import { Button } from '@/ui/button'
import { List } from '@/ui/list'
import { FailureNotice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { Inline } from '@/ui/stack'
import { FromPatientFile } from './from-patient-file'
import { useActTexts } from './texts'
import { useActStep } from './use-act-step'

export function imagesOf({ documents }: ActView): DocumentSummary[] {
  return documents.filter(({ mimeType }) => mimeType !== 'application/pdf')
}

export function ActDocuments({
  act,
  onOpen,
  onCompare,
}: {
  act: ActView
  onOpen(documentId: string): void
  onCompare(): void
}): ReactElement | null {
  const texts = useActTexts()
  const step = useActStep()
  const isOpen = !whyClosed(act, useNow())
  const { documents, patientId } = act
  if (!patientId || (!isOpen && documents.length === 0)) return null

  const room = MAX_DOCUMENTS_PER_ACT - documents.length
  const attach = ({ id }: DocumentSummary): Promise<Result<ActView>> =>
    client.acts.attach({ actId: act.id, documentIds: [id] })
  return (
    <Section title={texts.documents(documents.length, MAX_DOCUMENTS_PER_ACT)}>
      {documents.length > 0 && (
        <List>
          {documents.map((document) => (
            <DocumentRow key={document.id} document={document} onPress={() => onOpen(document.id)} />
          ))}
        </List>
      )}
      {imagesOf(act).length > 1 && (
        <Inline>
          <Button icon={Columns} label={texts.compare} onPress={onCompare} />
        </Inline>
      )}
      {isOpen && <Uploader patientId={patientId} room={room} onStored={attach} />}
      {isOpen && room > 0 && act.role === 'requester' && (
        <FromPatientFile
          patientId={patientId}
          except={documents}
          onPick={(document) => step.run(() => attach(document))}
        />
      )}
      <FailureNotice {...step} />
    </Section>
  )
}
