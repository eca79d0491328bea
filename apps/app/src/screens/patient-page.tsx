import type { PatientView } from '@telemed/contract/patients'
import type { ReactElement, ReactNode } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { patientName, usePatientLine } from '@/features/patients/naming'
import { usePatientTexts } from '@/features/patients/texts'
import { Page } from '@/ui/page'
import { Loaded } from '@/ui/states'
import { useWidth } from '@/ui/width'

interface PatientPageProps {
  patientId: string
  /** What is being done for the patient. */
  purpose?: string
  actions?: ReactNode
  children(patient: PatientView): ReactNode
}

/** A page under the patient's name, sex, age and birth date. */
export function PatientPage({ patientId, purpose, actions, children }: PatientPageProps): ReactElement {
  const texts = usePatientTexts()
  const patientLine = usePatientLine()
  const reading = useRead(client.patients.get, { patientId })
  const patient = reading.value
  // On a phone the two would share a line only by cutting the birth date in half.
  const separator = useWidth() === 'phone' ? '\n' : ' · '
  return (
    <Page
      title={patient ? patientName(patient) : texts.patient}
      subtitle={[patient && patientLine(patient), purpose].filter(Boolean).join(separator)}
      actions={patient && actions}
    >
      <Loaded reading={reading}>{children}</Loaded>
    </Page>
  )
}
