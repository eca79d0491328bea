import type { PatientSummary } from '@telemed/contract/patients'
import Braces from 'lucide-react-native/icons/braces'
import Download from 'lucide-react-native/icons/download'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactElement } from 'react'
import { Button } from '@/ui/button'
import { Disclosure, Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { AccessLog } from './access-log'
import { useExportTexts } from './texts'
import { useExport } from './use-export'

export function ActRecords({ actId, patient }: { actId: string; patient: PatientSummary }): ReactElement {
  const texts = useExportTexts()
  const { start, isOffline, status } = useExport(patient, actId, texts.formats)
  return (
    <Section title={texts.section}>
      <Inline wrap>
        <Button icon={FileText} label="PDF" disabled={isOffline} onPress={() => start('pdf')} />
        <Button icon={Braces} label="FHIR" disabled={isOffline} onPress={() => start('fhir')} />
      </Inline>
      {status}
    </Section>
  )
}

export function FileRecords({ patient }: { patient: PatientSummary }): ReactElement {
  const texts = useExportTexts()
  const { start, isOffline, status } = useExport(patient, patient.id, texts.archiveHolds)
  return (
    <>
      <Disclosure title={texts.accessLog} summary="">
        <AccessLog patientId={patient.id} />
      </Disclosure>
      <Stack gap={8}>
        <Inline wrap>
          <Button
            icon={Download}
            label={texts.exportFile}
            disabled={isOffline}
            onPress={() => start('archive')}
          />
        </Inline>
        {status}
      </Stack>
    </>
  )
}
