import type { ReactElement } from 'react'
import { PatientForm } from '@/features/patients/patient-form'
import { usePatientTexts } from '@/features/patients/texts'
import { Page } from '@/ui/page'
import { PatientPage } from './patient-page'
import { go, type ScreenProps } from './routes'

export function NewPatientScreen(): ReactElement {
  return (
    <Page title={usePatientTexts().newPatient}>
      <PatientForm keptAs="newPatient" onSaved={({ id }) => go.instead('Patient', { patientId: id })} />
    </Page>
  )
}

export function EditPatientScreen({ route }: ScreenProps<'EditPatient'>): ReactElement {
  return (
    <PatientPage patientId={route.params.patientId} purpose={usePatientTexts().editPatient}>
      {(patient) => (
        <PatientForm
          key={patient.id}
          keptAs={`patient/${patient.id}`}
          patient={patient}
          onSaved={() => go.backTo('Patient', route.params)}
        />
      )}
    </PatientPage>
  )
}
