import { ACT_TYPES } from '@telemed/domain/acts/act'
import { spacedInsuranceNumber } from '@telemed/domain/patients/naming'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useIsOffline } from '@/data/offline'
import { usePages } from '@/data/read'
import { ACT_ICONS, ActRow } from '@/features/acts/list/act-row'
import { NoActOffline } from '@/features/acts/offline-notice'
import { useActTexts } from '@/features/acts/texts'
import { DocumentRow } from '@/features/documents/document-row'
import { Uploader } from '@/features/documents/uploader'
import { FileExports } from '@/features/exports/records'
import { FileActions } from '@/features/patients/file-actions'
import { usePatientTexts } from '@/features/patients/texts'
import { Button, IconButton } from '@/ui/button'
import { Notice } from '@/ui/notice'
import { Divider, Facts, Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { PatientPage } from './patient-page'
import { FORM_OF, go, type ScreenProps } from './routes'

export function PatientScreen({ route }: ScreenProps<'Patient'>): ReactElement {
  const { patientId } = route.params
  const texts = usePatientTexts()
  const actTexts = useActTexts()
  const isOffline = useIsOffline()
  const acts = usePages(client.acts.list, { patientId })
  const documents = usePages(client.documents.list, { patientId })

  return (
    <PatientPage
      patientId={patientId}
      actions={
        <IconButton icon={Pencil} label={texts.edit} onPress={() => go.to('EditPatient', { patientId })} />
      }
    >
      {(patient) => (
        <>
          {patient.archived && <Notice tone="warning" title={texts.archived} text={texts.archivedHelp} />}
          <NoActOffline />
          <Inline wrap>
            {ACT_TYPES.map((type) => (
              <Stack
                key={type}
                style={{ flexGrow: 1, flexBasis: type === 'expertise' ? '100%' : 'auto', maxWidth: '100%' }}
              >
                <Button
                  look={type === 'expertise' ? 'filled' : 'outline'}
                  icon={ACT_ICONS[type]}
                  label={type === 'expertise' ? actTexts.askOpinion : actTexts[type]}
                  disabled={patient.archived || isOffline}
                  onPress={() => go.to(FORM_OF[type], { patientId })}
                />
              </Stack>
            ))}
          </Inline>
          <Section title={texts.identity}>
            <Facts
              facts={[
                [
                  texts.healthInsuranceNumber,
                  spacedInsuranceNumber(patient.healthInsuranceNumber ?? '') || texts.notRecorded,
                ],
                [texts.phone, patient.phone ?? texts.notRecorded],
                [texts.email, patient.email ?? texts.notRecorded],
              ]}
            />
          </Section>
          <Section title={texts.acts}>
            <PagedList pages={acts} empty={<Text color="muted">{texts.noActs}</Text>}>
              {(act) => (
                <ActRow
                  key={act.id}
                  act={act}
                  context="file"
                  onPress={() => go.to('Act', { actId: act.id })}
                />
              )}
            </PagedList>
          </Section>
          <Section title={texts.documents}>
            <PagedList pages={documents} empty={<Text color="muted">{texts.noDocuments}</Text>}>
              {(document) => (
                <DocumentRow
                  key={document.id}
                  document={document}
                  onPress={() => go.to('Document', { documentId: document.id })}
                />
              )}
            </PagedList>
            <Uploader patientId={patientId} />
          </Section>
          <Divider />
          <FileExports key={patient.id} patient={patient} />
          <FileActions patient={patient} onDeleted={go.toStart} />
        </>
      )}
    </PatientPage>
  )
}
