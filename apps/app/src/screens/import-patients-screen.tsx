import type { ReactElement } from 'react'
import { PatientImport } from '@/features/patients/import/patient-import'
import { usePatientTexts } from '@/features/patients/texts'
import { Page } from '@/ui/page'
import { go } from './routes'

export function ImportPatientsScreen(): ReactElement {
  return (
    <Page title={usePatientTexts().importShort}>
      <PatientImport onOpen={(patientId) => go.to('Patient', { patientId })} onDone={go.back} />
    </Page>
  )
}
