import type { Result } from '@telemed/client/result'
import { type PatientInput, type PatientView, patientInput } from '@telemed/contract/patients'
import { parseCalendarDate } from '@telemed/domain/calendar-date'
import { hasRightKey } from '@telemed/domain/patients/insurance-number'
import { SEXES } from '@telemed/domain/patients/patient'
import { type ReactElement, useEffect, useState } from 'react'
import { client } from '@/data/client'
import { remember } from '@/data/read'
import { useWrite } from '@/data/write'
import { RestoredNotice } from '@/features/unsaved/restored-notice'
import { useUnsaved } from '@/features/unsaved/use-unsaved'
import { newId } from '@/platform/device'
import { Button } from '@/ui/button'
import { Choice } from '@/ui/choice'
import { confirm } from '@/ui/dialog'
import { TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { useFormat } from '@/ui/format'
import { useLeaveGuard } from '@/ui/leave-guard'
import { FailureNotice, Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { useCommonTexts } from '@/ui/texts'
import { patientName, usePatientLine, useSexTexts } from './naming'
import { usePatientTexts } from './texts'
import { differences, fromTyped, type PartlyKnown, type TypedPatient, toTyped } from './typed-patient'

interface PatientFormProps {
  /** The file as the server has it now, or nothing for a new one. */
  patient?: PatientView
  /** What is already known of someone new. */
  start?: PartlyKnown | undefined
  /** The name under which the device keeps what is typed. */
  keptAs?: string
  onSaved(patient: PatientView): void
  /** For a form that is part of another page. */
  onCancel?(): void
}

const REQUIRED = ['lastName', 'firstName', 'birthDate', 'sex'] as const

export function PatientForm({ patient, start, keptAs, onSaved, onCancel }: PatientFormProps): ReactElement {
  const texts = usePatientTexts()
  const common = useCommonTexts()
  const sexes = useSexTexts()
  const format = useFormat()
  const patientLine = usePatientLine()
  const write = useWrite()
  const [id] = useState(() => patient?.id ?? newId())
  const { restored, keep } = useUnsaved<Partial<TypedPatient> & { version?: number | undefined }>(keptAs)
  const { version, ...restoredFields } = restored ?? {}
  // The version that the form was filled from. The server refuses a save on top of any other.
  const [base, setBase] = useState(patient && { ...patient, version: version ?? patient.version })
  const [isRestored, setRestored] = useState(!!restored)

  async function doubts(input: PatientInput): Promise<string[]> {
    const { healthInsuranceNumber: number, firstName, lastName, birthDate } = input
    const isRenamed =
      base?.firstName !== firstName || base.lastName !== lastName || base.birthDate !== birthDate
    const similar = isRenamed ? await client.patients.duplicates({ firstName, lastName, birthDate }) : null
    const others = similar?.ok ? similar.value.items.filter((other) => other.id !== id) : []
    return [
      ...(number && number !== base?.healthInsuranceNumber && !hasRightKey(number) ? [texts.wrongKey] : []),
      ...others.map((other) => texts.duplicate(`${patientName(other)} (${patientLine(other)})`)),
    ]
  }

  async function save(input: PatientInput): Promise<Result<PatientView | null>> {
    const text = (await doubts(input)).join('\n\n')
    const question = {
      title: texts.checkFirst,
      text,
      confirmLabel: texts.saveAnyway,
      cancelLabel: texts.keepEditing,
    }
    if (text && !(await confirm(question))) return { ok: true, value: null }
    return base
      ? client.patients.update({ ...input, patientId: id, version: base.version })
      : client.patients.create({ ...input, id })
  }

  const form = useForm({
    schema: patientInput,
    initial: { ...toTyped(patient ?? start), ...restoredFields },
    prepare: fromTyped,
    failure: write.failure,
    onValid: (input) =>
      write.run(
        () => save(input),
        (saved) => {
          if (!saved) return
          remember(client.patients.get, { patientId: id }, saved)
          guard.release()
          onSaved(saved)
        },
      ),
  })
  const mine = differences(toTyped(base ?? start), form.values)
  const hasUnsaved = Object.keys(mine).length > 0
  const guard = useLeaveGuard(hasUnsaved)
  useEffect(() => keep(hasUnsaved ? { ...mine, version: base?.version } : undefined))

  function startOver(): void {
    form.reset(toTyped(patient))
    setBase(patient)
    setRestored(false)
  }

  const isStale = patient && base && patient.version !== base.version && !write.isBusy
  // After a time-out the older version is gone, so the file is held against what is typed.
  const before = base?.version === version ? form.values : toTyped(base)
  const theirs = Object.entries(differences(before, toTyped(patient))).map(([name, value]) => {
    const shown = name === 'sex' && patient ? sexes[patient.sex] : value || texts.notRecorded
    return `${texts[name as keyof TypedPatient]} — ${shown}`
  })
  function rebase(): void {
    form.reset({ ...toTyped(patient), ...mine })
    setBase(patient)
  }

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
    <Stack>
      {isRestored && (
        <RestoredNotice>
          <Button label={patient ? texts.undoChanges : texts.startOver} onPress={startOver} />
        </RestoredNotice>
      )}
      <TextField
        {...form.field('lastName')}
        {...plain}
        label={texts.lastName}
        autoFocus={!patient}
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
      {isStale && (
        <Notice tone="warning" text={[texts.changedElsewhere, ...theirs].join('\n')}>
          <Button label={texts.applyMine} onPress={rebase} />
        </Notice>
      )}
      {(isStale || form.failure?.code !== 'edit_conflict') && (
        <FailureNotice failure={form.failure} retry={form.submit} />
      )}
      <Inline>
        <Button look="filled" label={common.save} onPress={form.submit} isBusy={write.isBusy} />
        {onCancel && (
          <Button
            look="quiet"
            label={common.cancel}
            onPress={async () => (await guard.mayLeave()) && onCancel()}
          />
        )}
      </Inline>
    </Stack>
  )
}
