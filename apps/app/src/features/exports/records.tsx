import type { ActView } from '@telemed/contract/acts'
import type { PatientSummary } from '@telemed/contract/patients'
import { RECORD_TYPES, type RecordType, recordName } from '@telemed/domain/records'
import Braces from 'lucide-react-native/icons/braces'
import Download from 'lucide-react-native/icons/download'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { Button } from '@/ui/button'
import { useLanguage } from '@/ui/language'
import { Disclosure, Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { deviceTimeZone } from '@/ui/wall-time'
import { AccessLog } from './access-log'
import { useExportTexts } from './texts'
import { type Export, useExport } from './use-export'

/** `id` is the act's, or the patient's for an archive. */
function useRecord(patient: PatientSummary, id: string): (type: RecordType) => Export {
  const texts = useExportTexts()
  const language = useLanguage()
  const requests: Record<RecordType, Export['request']> = {
    archive: (unreadable) =>
      client.records.archive({ patientId: id, language, unreadable, timeZone: deviceTimeZone() }),
    pdf: () => client.records.pdf({ actId: id, language, timeZone: deviceTimeZone() }),
    fhir: (unreadable) => client.records.fhir({ actId: id, language, unreadable }),
  }
  return (type) => ({
    title: texts[`${type}Title`],
    file: { name: recordName(type, patient, id), mimeType: RECORD_TYPES[type].mimeType },
    request: requests[type],
  })
}

/** Nothing until there is a signed report, for a reader who knows the patient. */
export function ActExports({ act: { id, patient, signature } }: { act: ActView }): ReactElement | null {
  return patient && signature && <ActRecords key={id} actId={id} patient={signature.patient} />
}

function ActRecords({ actId, patient }: { actId: string; patient: PatientSummary }): ReactElement {
  const texts = useExportTexts()
  const { start, isOffline, status } = useExport(texts.formats)
  const record = useRecord(patient, actId)
  return (
    <Section title={texts.section}>
      <Inline wrap>
        <Button icon={FileText} label="PDF" disabled={isOffline} onPress={() => start(record('pdf'))} />
        <Button icon={Braces} label="FHIR" disabled={isOffline} onPress={() => start(record('fhir'))} />
      </Inline>
      {status}
    </Section>
  )
}

export function FileExports({ patient }: { patient: PatientSummary }): ReactElement {
  const texts = useExportTexts()
  const { start, isOffline, status } = useExport(texts.archiveHolds)
  const record = useRecord(patient, patient.id)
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
            onPress={() => start(record('archive'))}
          />
        </Inline>
        {status}
      </Stack>
    </>
  )
}
