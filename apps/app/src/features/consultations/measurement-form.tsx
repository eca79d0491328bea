import { acts } from '@telemed/contract/acts'
import { type FieldProblems, validate } from '@telemed/contract/validate'
import {
  readMeasure,
  readPressure,
  SCALES,
  unusualMeasures,
  type Measurements as Values,
} from '@telemed/domain/consultations/measurements'
import { measuresOf, READINGS, type Reading } from '@telemed/domain/consultations/readings'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import type { Draft } from '@/data/drafts'
import { useActStep } from '@/features/acts/use-act-step'
import { newId } from '@/platform/device'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialog'
import { TextField } from '@/ui/field'
import { FailureNotice, Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { useCommonTexts } from '@/ui/texts'
import { useMeasurementTexts, useReadingNames, useReadingText } from './measurement-texts'

const CELL = { flexGrow: 1, flexBasis: 150 }

export type TypedReadings = { id: string } & Partial<Record<Reading, string>>

export const blankReadings = (): TypedReadings => ({ id: newId() })

/** What cannot be read becomes NaN, which the schema refuses. */
function readValues(typed: TypedReadings): Values {
  const values: Values = {}
  for (const reading of READINGS) {
    const text = typed[reading]?.trim()
    if (!text) continue
    if (reading === 'systolic') Object.assign(values, readPressure(text) ?? { systolic: Number.NaN })
    else values[reading] = readMeasure(reading, text)
  }
  return values
}

interface MeasurementFormProps {
  actId: string
  draft: Draft<TypedReadings>
  onClose(): void
}

export function MeasurementForm({ actId, draft, onClose }: MeasurementFormProps): ReactElement {
  const texts = useMeasurementTexts()
  const common = useCommonTexts()
  const names = useReadingNames()
  const write = useReadingText()
  const step = useActStep()
  const [isSubmitted, setSubmitted] = useState(false)

  const values = readValues(draft.content)
  const isEmpty = Object.keys(values).length === 0
  const checked = validate(acts.addMeasurements.input, { actId, id: draft.content.id, ...values })
  const problems: FieldProblems = isSubmitted && !checked.ok ? checked.fields : {}

  function finish(): void {
    draft.discard()
    onClose()
  }

  async function submit(): Promise<void> {
    setSubmitted(true)
    if (!checked.ok || isEmpty) return
    const unusual = unusualMeasures(values)
    const lines = READINGS.filter((reading) => measuresOf(reading).some((one) => unusual.includes(one))).map(
      (reading) => `${names[reading]} ${write(reading, values)}`,
    )
    const question = {
      title: texts.unusualTitle,
      text: texts.unusualText(lines.join('\n')),
      confirmLabel: texts.saveAnyway,
      cancelLabel: texts.correct,
    }
    if (lines.length === 0 || (await confirm(question)))
      await step.run(() => client.acts.addMeasurements(checked.value), finish)
  }

  return (
    <Stack gap={12}>
      <Inline wrap gap={0} align="flex-start" style={{ columnGap: 12, marginBottom: -12 }}>
        {READINGS.map((reading) => {
          const read = write(reading, values)
          const unit = reading === 'systolic' ? texts.pressureHint : SCALES[reading].unit
          return (
            <Stack key={reading} style={[CELL, { paddingBottom: 12 }]}>
              <TextField
                label={names[reading]}
                value={draft.content[reading] ?? ''}
                // Other figures are another entry: the same id would be refused if the first had got through.
                onChange={(text) => draft.change({ [reading]: text, id: newId() })}
                onSubmitEditing={submit}
                // A pressure needs "/", and glucose may come with its unit.
                inputMode={reading === 'systolic' || reading === 'glucose' ? 'text' : 'decimal'}
                autoComplete="off"
                autoCorrect={false}
                maxLength={20}
                hint={read ? texts.readAs(read) : unit}
                problem={measuresOf(reading).flatMap((measure) => problems[measure] ?? [])[0]}
              />
            </Stack>
          )
        })}
        {/* Empty cells keep the last line's fields as wide as the others. */}
        <Stack style={CELL} />
        <Stack style={CELL} />
      </Inline>
      {isSubmitted && isEmpty && <Notice tone="danger" text={texts.noneTyped} />}
      <FailureNotice failure={step.failure} retry={submit} />
      <Inline wrap>
        <Button label={texts.save} onPress={submit} isBusy={step.isBusy} />
        <Button look="quiet" label={isEmpty ? common.cancel : common.clear} onPress={finish} />
      </Inline>
    </Stack>
  )
}
