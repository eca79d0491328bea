import { ACT_TYPES, type ActType } from '@telemed/domain/acts/act'
import type { Booking } from '@telemed/domain/consultations/schedule'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { type ReactElement, useState } from 'react'
import { useIsOffline } from '@/data/offline'
import { NoActOffline } from '@/features/acts/offline-notice'
import { RequestForm, type RequestFormProps } from '@/features/acts/request/request-form'
import { SendAgainForm } from '@/features/acts/request/send-again'
import { useActTexts } from '@/features/acts/texts'
import { BookingForm } from '@/features/consultations/booking-form'
import { PatientForm } from '@/features/patients/patient-form'
import { PatientList } from '@/features/patients/patient-list'
import { usePatientTexts } from '@/features/patients/texts'
import { useWasInterrupted } from '@/features/unsaved/use-unsaved'
import { Button } from '@/ui/button'
import { Choice } from '@/ui/choice'
import { SearchField } from '@/ui/field'
import { Page } from '@/ui/page'
import { Section } from '@/ui/section'
import { Inline } from '@/ui/stack'
import { PatientPage } from './patient-page'
import { FORM_OF, go, type ScreenProps } from './routes'

const NEW_PATIENT = 'newActPatient'

export function NewActScreen(): ReactElement {
  const texts = useActTexts()
  const patientTexts = usePatientTexts()
  const [type, setType] = useState<ActType>('expertise')
  const [q, setQ] = useState('')
  const wasInterrupted = useWasInterrupted()
  const [isCreating, setCreating] = useState(() => wasInterrupted(NEW_PATIENT))
  const addPatient = (): void => setCreating(true)
  const start = (patientId: string): void => go.instead(FORM_OF[type], { patientId })
  // What was typed of a new patient stays through a lost connection.
  if (useIsOffline() && !isCreating) {
    return (
      <Page title={texts.newAct}>
        <NoActOffline />
      </Page>
    )
  }
  return (
    <Page title={texts.newAct}>
      <Choice
        label={texts.type}
        value={type}
        onChange={setType}
        options={ACT_TYPES.map((value) => ({ value, label: texts[value], hint: texts[`${value}Hint`] }))}
      />
      {isCreating ? (
        <Section title={patientTexts.newPatient}>
          <PatientForm
            keptAs={NEW_PATIENT}
            onCancel={() => setCreating(false)}
            onSaved={({ id }) => start(id)}
          />
        </Section>
      ) : (
        <Section title={patientTexts.patient}>
          <SearchField label={patientTexts.search} value={q} onChange={setQ} />
          <Inline>
            <Button look="quiet" icon={UserPlus} label={patientTexts.newPatient} onPress={addPatient} />
          </Inline>
          <PatientList q={q} onPick={start} onAdd={addPatient} />
        </Section>
      )}
    </Page>
  )
}

export function NewExpertiseScreen({ route }: ScreenProps<'NewExpertise'>): ReactElement {
  const { patientId, again } = route.params
  const form: RequestFormProps = {
    patientId,
    onSent: (actId) => go.instead('Act', { actId }),
    onOpenDocument: (documentId) => go.to('Document', { documentId }),
  }
  return (
    <PatientPage patientId={patientId} purpose={useActTexts().expertise}>
      {() =>
        again ? (
          <SendAgainForm key={again} actId={again} {...form} />
        ) : (
          <RequestForm key={patientId} {...form} />
        )
      }
    </PatientPage>
  )
}

export function NewTeleconsultationScreen({ route }: ScreenProps<'NewTeleconsultation'>): ReactElement {
  return <BookingPage type="teleconsultation" patientId={route.params.patientId} />
}

export function NewAssistedScreen({ route }: ScreenProps<'NewAssisted'>): ReactElement {
  return <BookingPage type="assisted" patientId={route.params.patientId} />
}

function BookingPage({ type, patientId }: { type: Booking['type']; patientId: string }): ReactElement {
  return (
    <PatientPage patientId={patientId} purpose={useActTexts()[type]}>
      {(patient) => (
        <BookingForm
          key={patient.id}
          type={type}
          patient={patient}
          onScheduled={(actId) => go.instead('Act', { actId })}
        />
      )}
    </PatientPage>
  )
}
