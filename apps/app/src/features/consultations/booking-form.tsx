import { consultationInput } from '@telemed/contract/acts'
import type { ColleagueView } from '@telemed/contract/directory'
import { draftKeys } from '@telemed/contract/drafts'
import { id as anId, optional } from '@telemed/contract/fields'
import type { PatientView } from '@telemed/contract/patients'
import type { Booking } from '@telemed/domain/consultations/schedule'
import type { ReactElement } from 'react'
import { serverNow } from '@/data/clock'
import type { Draft } from '@/data/drafts'
import { useIsOffline } from '@/data/offline'
import { NewActDraft } from '@/features/acts/new-act-draft'
import { NoActOffline } from '@/features/acts/offline-notice'
import { useCreateAct } from '@/features/acts/use-act-step'
import { DiscardButton } from '@/features/acts/writing/discard-button'
import { SendRow } from '@/features/acts/writing/send-row'
import { ColleaguePicker } from '@/features/directory/colleague-picker'
import { ColleagueRow } from '@/features/directory/colleague-row'
import { newId } from '@/platform/device'
import { Button } from '@/ui/button'
import { Problem, TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { localDate } from '@/ui/format'
import { useLanguage } from '@/ui/language'
import { List } from '@/ui/list'
import { Section } from '@/ui/section'
import { Stack } from '@/ui/stack'
import { useCommonTexts } from '@/ui/texts'
import { deviceTimeZone, instantOf, type WallTime } from '../../ui/wall-time'
import { useBookingTexts } from './booking-texts'
import { ContactFields } from './contact-fields'
import { bookableInstant, SlotFields } from './slot-fields'

const schema = consultationInput.shape({
  scheduledAt: bookableInstant,
  nurseId: optional(anId).when('type', ([type], field) => (type === 'assisted' ? anId : field)),
})

interface TypedBooking {
  /** Made with the draft, so that sending it again after a reload cannot make a second act. */
  id: string
  wall: WallTime
  durationMin: number
  nurse: ColleagueView | null
  reason: string
  /** The file's address and number, until others are typed. */
  patientEmail?: string
  patientPhone?: string
}

const blankBooking = (): TypedBooking => ({
  id: newId(),
  wall: { date: localDate(serverNow()), time: '', isSecond: false },
  durationMin: 15,
  nurse: null,
  reason: '',
})

export interface BookingFormProps {
  type: Booking['type']
  patient: PatientView
  onScheduled(actId: string): void
}

export function BookingForm(props: BookingFormProps): ReactElement {
  return (
    <NewActDraft draftKey={draftKeys.booking(props.patient.id)} blank={blankBooking}>
      {(draft) => <Fields draft={draft} {...props} />}
    </NewActDraft>
  )
}

function Fields({
  draft,
  type,
  patient,
  onScheduled,
}: BookingFormProps & { draft: Draft<TypedBooking> }): ReactElement {
  const texts = useBookingTexts()

  const common = useCommonTexts()
  const language = useLanguage()
  const isOffline = useIsOffline()
  const { create, failure, isBusy } = useCreateAct(draft, onScheduled)
  const {
    id,
    wall,
    durationMin,
    nurse,
    reason,
    patientEmail = patient.email ?? '',
    patientPhone = patient.phone ?? '',
  } = draft.content
  const isAssisted = type === 'assisted'

  const form = useForm({
    schema,
    initial: {
      scheduledAt: instantOf(wall) ?? '',
      durationMin,
      nurseId: isAssisted ? nurse?.id : undefined,
      reason,
      patientEmail,
      patientPhone,
    },
    prepare: (typed) => ({ ...typed, id, type, patientId: patient.id, timeZone: deviceTimeZone(), language }),
    onChange: draft.change,
    failure,
    onValid: create,
  })
  const nurseField = form.field('nurseId')

  function chooseNurse(chosen: ColleagueView | null): void {
    nurseField.onChange(chosen?.id)
    draft.change({ nurse: chosen })
  }

  return (
    <Stack gap={24}>
      <SlotFields
        actId={id}
        wall={wall}
        onWallChange={(next) => draft.change({ wall: next })}
        scheduledAt={form.field('scheduledAt')}
        duration={form.field('durationMin')}
      />
      {isAssisted && (
        <Section title={texts.nurse}>
          {nurse ? (
            <List>
              <ColleagueRow
                colleague={nurse}
                action={<Button look="quiet" label={common.change} onPress={() => chooseNurse(null)} />}
              />
            </List>
          ) : (
            <ColleaguePicker ref={nurseField.ref} professionFirst="nurse" onPick={chooseNurse} />
          )}
          <Problem problem={nurseField.problem} />
        </Section>
      )}
      <TextField
        {...form.field('reason')}
        label={texts.reason}
        hint={texts.reasonHint}
        isOptional
        multiline
        style={{ minHeight: 72 }}
      />
      <ContactFields email={form.field('patientEmail')} phone={form.field('patientPhone')} />
      <NoActOffline />
      <SendRow form={form} label={texts.schedule} isBusy={isBusy} disabled={isOffline}>
        {wall.time !== '' && <DiscardButton hasText onDiscard={draft.discard} />}
      </SendRow>
    </Stack>
  )
}
