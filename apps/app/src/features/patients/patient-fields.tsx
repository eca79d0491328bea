import { parseCalendarDate } from '@telemed/domain/calendar-date'
import { SEXES } from '@telemed/domain/patients/patient'
import type { ReactElement } from 'react'
import { Choice } from '@/ui/choice'
import { TextField } from '@/ui/field'
import type { Form } from '@/ui/form'
import { useFormat } from '@/ui/format'
import { useSexTexts } from './naming'
import { usePatientTexts } from './texts'
import type { TypedPatient } from './typed-patient'

const REQUIRED = ['lastName', 'firstName', 'birthDate', 'sex'] as const

export function PatientFields({
  form,
  autoFocus,
}: {
  form: Form<TypedPatient>
  autoFocus: boolean
}): ReactElement {
  const texts = usePatientTexts()
  const sexes = useSexTexts()
  const format = useFormat()
  const birthDate = parseCalendarDate(form.values.birthDate)
  const missing = REQUIRED.find((name) => !form.values[name])
  const plain = {
    autoComplete: 'off',
    autoCorrect: false,
    // The keyboard's own key leads to what is still missing, so a new file takes no tap between fields.
    enterKeyHint: missing ? 'next' : 'done',
    onSubmitEditing: () => (missing ? form.focus(missing) : form.submit()),
    blurOnSubmit: false,
  } as const
  return (
    <>
      <TextField
        {...form.field('lastName')}
        {...plain}
        label={texts.lastName}
        autoFocus={autoFocus}
        autoCapitalize="words"
      />
      <TextField {...form.field('firstName')} {...plain} label={texts.firstName} autoCapitalize="words" />
      <TextField
        {...form.field('birthDate')}
        {...plain}
        label={texts.birthDate}
        inputMode="numeric"
        hint={birthDate ? format.date(birthDate) : texts.dateForm}
      />
      <Choice
        {...form.field('sex')}
        label={texts.sex}
        options={SEXES.map((value) => ({ value, label: sexes[value] }))}
      />
      <TextField
        {...form.field('healthInsuranceNumber')}
        {...plain}
        label={texts.healthInsuranceNumber}
        isOptional
        autoCapitalize="characters"
      />
      <TextField {...form.field('phone')} {...plain} label={texts.phone} isOptional inputMode="tel" />
      <TextField
        {...form.field('email')}
        {...plain}
        label={texts.email}
        isOptional
        inputMode="email"
        autoCapitalize="none"
      />
    </>
  )
}
