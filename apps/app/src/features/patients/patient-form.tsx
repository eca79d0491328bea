import type { Result } from '@telemed/client/result'
import { type PatientInput, type PatientView, patientInput } from '@telemed/contract/patients'
import { type ReactElement, useEffect, useState } from 'react'
import { client } from '@/data/client'
import { remember } from '@/data/read'
import { useWrite } from '@/data/write'
import { RestoredNotice } from '@/features/unsaved/restored-notice'
import { useUnsaved } from '@/features/unsaved/use-unsaved'
import { newId } from '@/platform/device'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialog'
import { useForm } from '@/ui/form'
import { useLeaveGuard } from '@/ui/leave-guard'
import { FailureNotice, Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { useCommonTexts } from '@/ui/texts'
import { useSexTexts } from './naming'
import { PatientFields } from './patient-fields'
import { usePatientTexts } from './texts'
import { differences, fromTyped, type PartlyKnown, type TypedPatient, toTyped } from './typed-patient'
import { useDoubts } from './use-doubts'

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

export function PatientForm({ patient, start, keptAs, onSaved, onCancel }: PatientFormProps): ReactElement {
  const texts = usePatientTexts()
  const common = useCommonTexts()
  const sexes = useSexTexts()
  const write = useWrite()
  const [id] = useState(() => patient?.id ?? newId())
  const { restored, keep } = useUnsaved<Partial<TypedPatient> & { version?: number | undefined }>(keptAs)
  const { version, ...restoredFields } = restored ?? {}
  // The version that the form was filled from. The server refuses a save on top of any other.
  const [base, setBase] = useState(patient && { ...patient, version: version ?? patient.version })
  const [isRestored, setRestored] = useState(!!restored)
  const doubts = useDoubts(id, base)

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

  return (
    <Stack>
      {isRestored && (
        <RestoredNotice>
          <Button label={patient ? texts.undoChanges : texts.startOver} onPress={startOver} />
        </RestoredNotice>
      )}
      <PatientFields form={form} autoFocus={!patient} />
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
