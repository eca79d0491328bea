import { ACT_TYPES } from '@telemed/domain/acts/act'
import type { ReactElement } from 'react'
import { PatientForm } from '@/features/patients/patient-form'
import { usePatientTexts } from '@/features/patients/texts'
import { Page } from '@/ui/page'
import { PatientPage } from './patient-page'
import { FORM_OF, go, type ScreenProps } from './routes'

export function NewPatientScreen({ route }: ScreenProps<'NewPatient'>): ReactElement {
  const next = ACT_TYPES.find((type) => type === route.params?.next)
  return (
    <Page title={usePatientTexts().newPatient}>
      <PatientForm onSaved={({ id }) => go.instead(next ? FORM_OF[next] : 'Patient', { patientId: id })} />
    </Page>
  )
}

export function EditPatientScreen({ route }: ScreenProps<'EditPatient'>): ReactElement {
  return (
    <PatientPage patientId={route.params.patientId} purpose={usePatientTexts().editPatient}>
      {(patient) => <PatientForm patient={patient} onSaved={() => go.backTo('Patient', route.params)} />}
    </PatientPage>
  )
}
