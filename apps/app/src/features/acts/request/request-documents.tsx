import type { DocumentSummary } from '@telemed/contract/documents'
import { MAX_DOCUMENTS_PER_ACT } from '@telemed/domain/documents/file-rules'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { DocumentRow } from '@/features/documents/document-row'
import { Uploader } from '@/features/documents/uploader'
import { IconButton } from '@/ui/button'
import { List } from '@/ui/list'
import { Section } from '@/ui/section'
import { useCommonTexts } from '@/ui/texts'
import { FromPatientFile } from '../from-patient-file'
import { useActTexts } from '../texts'

interface RequestDocumentsProps {
  patientId: string
  documents: DocumentSummary[]
  onAdd(document: DocumentSummary): void
  onRemove(documentId: string): void
  onOpen(documentId: string): void
  onUnsettledChange(count: number): void
}

/** The documents that will go with a request. */
export function RequestDocuments({
  patientId,
  documents,
  onAdd,
  onRemove,
  onOpen,
  onUnsettledChange,
}: RequestDocumentsProps): ReactElement {
  const texts = useActTexts()
  const common = useCommonTexts()
  const room = MAX_DOCUMENTS_PER_ACT - documents.length
  return (
    <Section title={texts.documents(documents.length, MAX_DOCUMENTS_PER_ACT)}>
      {documents.length > 0 && (
        <List>
          {documents.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              onPress={() => onOpen(document.id)}
              action={
                <IconButton
                  icon={X}
                  label={common.remove(document.name)}
                  onPress={() => onRemove(document.id)}
                />
              }
            />
          ))}
        </List>
      )}
      <Uploader
        patientId={patientId}
        room={room}
        onStored={(document) => void onAdd(document)}
        onUnsettledChange={onUnsettledChange}
      />
      {room > 0 && <FromPatientFile patientId={patientId} except={documents} onPick={onAdd} />}
    </Section>
  )
}
