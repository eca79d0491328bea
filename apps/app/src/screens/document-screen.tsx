import FolderOpen from 'lucide-react-native/icons/folder-open'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { DocumentBar } from '@/features/documents/document-bar'
import { Viewer } from '@/features/documents/viewer/viewer'
import { patientName, usePatientLine } from '@/features/patients/naming'
import { IconButton } from '@/ui/button'
import { defineTexts } from '@/ui/language'
import { Page } from '@/ui/page'
import { Loaded } from '@/ui/states'
import { go, type ScreenProps } from './routes'

const useTexts = defineTexts({
  title: ['Document', 'Document'],
  patientFile: ['Open the patient’s file', 'Ouvrir le dossier du patient'],
})

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const texts = useTexts()
  const patientLine = usePatientLine()
  const reading = useRead(client.documents.get, { documentId: route.params.documentId })
  const document = reading.value
  if (!document) {
    return (
      <Page title={texts.title}>
        <Loaded reading={reading} />
      </Page>
    )
  }

  const { patient, patientId, ownsPatientFile } = document
  return (
    <Page
      kind="bare"
      title={patient ? patientName(patient) : texts.title}
      subtitle={patient ? patientLine(patient) : undefined}
      actions={
        ownsPatientFile &&
        patientId && (
          <IconButton
            icon={FolderOpen}
            label={texts.patientFile}
            onPress={() => go.to('Patient', { patientId })}
          />
        )
      }
      pinned={<DocumentBar key={document.id} document={document} onDeleted={go.back} />}
    >
      <Viewer key={document.id} document={document} />
    </Page>
  )
}
