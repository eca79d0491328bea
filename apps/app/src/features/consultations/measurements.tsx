import type { ActView, MeasurementView } from '@telemed/contract/acts'
import { draftKeys } from '@telemed/contract/drafts'
import { displayName } from '@telemed/domain/accounts/professional'
import { isBystander, whyClosed } from '@telemed/domain/acts/act'
import { unusualMeasures } from '@telemed/domain/consultations/measurements'
import { measuresOf, READINGS } from '@telemed/domain/consultations/readings'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactElement, useEffect, useState } from 'react'
import { useNow } from '@/data/clock'
import { useDraft } from '@/data/drafts'
import { useActor } from '@/features/acts/use-actor'
import { Badge } from '@/ui/badge'
import { Button } from '@/ui/button'
import { dotted, useFormat } from '@/ui/format'
import { Panel, Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { blankReadings, MeasurementForm } from './measurement-form'
import { useMeasurementTexts, useReadingNames, useReadingText } from './measurement-texts'

/** What was measured, the latest first, and the form for more while the act is open. */
export function Measurements({ act }: { act: ActView }): ReactElement | null {
  const texts = useMeasurementTexts()
  const actor = useActor(act)
  const mayRecord = !whyClosed(act, useNow()) && !isBystander(act, actor)
  if (!mayRecord && act.measurements.length === 0) return null
  return (
    <Section title={texts.title}>
      {mayRecord && <Entry key={act.id} act={act} />}
      {[...act.measurements].reverse().map((taken) => (
        <Taken key={taken.id} taken={taken} />
      ))}
    </Section>
  )
}

function Entry({ act }: { act: ActView }): ReactElement {
  const texts = useMeasurementTexts()
  const reading = useDraft(draftKeys.measurements(act.id), blankReadings)
  const [isAsked, setAsked] = useState(false)
  const draft = reading.value
  const isBegun = !!draft && READINGS.some((name) => name in draft.content)

  // The entry was saved, and its answer lost on the way back.
  const isSaved = !!draft && act.measurements.some(({ id }) => id === draft.content.id)
  useEffect(() => {
    if (!isSaved) return
    draft.discard()
    setAsked(false)
  })

  if (!isAsked && !isBegun)
    return (
      <Inline>
        <Button icon={HeartPulse} label={texts.record} onPress={() => setAsked(true)} />
      </Inline>
    )
  return (
    <Loaded reading={reading}>
      {(loaded) => <MeasurementForm actId={act.id} draft={loaded} onClose={() => setAsked(false)} />}
    </Loaded>
  )
}

function Taken({ taken }: { taken: MeasurementView }): ReactElement {
  const texts = useMeasurementTexts()
  const names = useReadingNames()
  const write = useReadingText()
  const format = useFormat()
  const now = useNow()
  const unusual = unusualMeasures(taken)
  return (
    <Panel>
      <Inline wrap gap={12} align="flex-start" style={{ columnGap: 24 }}>
        {READINGS.filter((reading) => taken[reading] !== null).map((reading) => (
          <Stack key={reading} gap={0} align="flex-start">
            <Text size="small" color="muted">
              {names[reading]}
            </Text>
            <Text size="subheading" selectable style={{ fontVariant: ['tabular-nums'] }}>
              {write(reading, taken)}
            </Text>
            {measuresOf(reading).some((measure) => unusual.includes(measure)) && (
              <Badge tone="warning" icon={TriangleAlert} label={texts.unusual} />
            )}
          </Stack>
        ))}
      </Inline>
      <Text size="small" color="muted">
        {dotted(format.moment(taken.takenAt, now), displayName(taken.author))}
      </Text>
    </Panel>
  )
}
