import { instant, rule } from '@telemed/contract/fields'
import { DURATIONS_MIN, whyNotAt } from '@telemed/domain/consultations/schedule'
import { after, type Instant, MINUTE, toInstant } from '@telemed/domain/time'
import { zonedMoment } from '@telemed/domain/time-zone'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { serverNow, useNow } from '@/data/clock'
import { useRead } from '@/data/read'
import { useActTexts } from '@/features/acts/texts'
import { patientName } from '@/features/patients/naming'
import { Button } from '@/ui/button'
import { Choice } from '@/ui/choice'
import { useFailureTexts } from '@/ui/failure-texts'
import { Problem } from '@/ui/field'
import type { FieldBinding } from '@/ui/form'
import { dotted, useFormat } from '@/ui/format'
import { useLanguage } from '@/ui/language'
import { MomentField } from '@/ui/moment-field'
import { Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { deviceTimeZone, instantOf, instantsAt, type WallTime, wallTimeOf } from '../../ui/wall-time'
import { useBookingTexts } from './booking-texts'

const SOON_MIN = [15, 30]
const ROUND_MS = 5 * MINUTE

/** For a form's schema: a time that the server would take. */
export const bookableInstant = instant.test(
  rule({ code: 'out_of_range' }, (at: Instant) => !whyNotAt(at, serverNow())),
)

interface SlotFieldsProps {
  /** A consultation does not overlap itself. */
  actId: string
  wall: WallTime
  onWallChange(wall: WallTime): void
  /** Follows `wall`, and is empty while that names no instant. */
  scheduledAt: FieldBinding<Instant>
  duration: FieldBinding<number>
}

export function SlotFields({
  actId,
  wall,
  onWallChange,
  scheduledAt,
  duration,
}: SlotFieldsProps): ReactElement {
  const texts = useBookingTexts()
  const failures = useFailureTexts()
  const language = useLanguage()
  const now = useNow()
  const at = scheduledAt.value
  const count = instantsAt(wall).length
  // A year that is still being typed reads as 0002, then 0020.
  const isTyped = wall.date >= '1000' && wall.time !== ''
  const refusal = isTyped && at && whyNotAt(at, now)
  const wrong = isTyped && count === 0 ? texts.skipped : refusal && failures[refusal]
  const isWrong = !!wrong || !!scheduledAt.problem

  function change(changes: Partial<WallTime>): void {
    const next = { ...wall, ...changes }
    onWallChange(next)
    scheduledAt.onChange(instantOf(next) ?? '')
  }

  function chooseIn(minutes: number): void {
    change(
      wallTimeOf(
        toInstant(Math.ceil(Date.parse(after(serverNow(), minutes * MINUTE)) / ROUND_MS) * ROUND_MS),
      ),
    )
  }

  return (
    <Stack>
      <Stack gap={8}>
        <Inline wrap gap={12}>
          <MomentField
            kind="date"
            label={texts.date}
            value={wall.date}
            onChange={(date) => change({ date })}
            isWrong={isWrong && (isTyped || !wall.date)}
          />
          <MomentField
            ref={scheduledAt.ref}
            kind="time"
            label={texts.time}
            value={wall.time}
            onChange={(time) => change({ time })}
            isWrong={isWrong}
          />
        </Inline>
        <Inline wrap gap={0} style={{ marginHorizontal: -12 }}>
          <Button look="quiet" label={texts.now} onPress={() => change(wallTimeOf(serverNow()))} />
          {SOON_MIN.map((minutes) => (
            <Button
              key={minutes}
              look="quiet"
              label={texts.inMinutes(minutes)}
              onPress={() => chooseIn(minutes)}
            />
          ))}
        </Inline>
        {wrong ? (
          <Notice tone="danger" text={wrong} />
        ) : (
          <Problem problem={scheduledAt.problem && { code: 'not_an_instant' }} />
        )}
        {count === 2 && (
          <Choice
            label={texts.repeated}
            value={wall.isSecond ? 'second' : 'first'}
            onChange={(which) => change({ isSecond: which === 'second' })}
            options={[
              { value: 'first', label: texts.beforeChange },
              { value: 'second', label: texts.afterChange },
            ]}
          />
        )}
        {isTyped && !wrong && at !== '' && (
          <Text size="small" color="muted">
            {zonedMoment(at, deviceTimeZone(), language)}
          </Text>
        )}
      </Stack>
      <Choice
        {...duration}
        label={texts.duration}
        options={DURATIONS_MIN.map((value: number) => ({ value, label: `${value} min` }))}
      />
      {isTyped && !wrong && at !== '' && (
        <Overlaps actId={actId} scheduledAt={at} durationMin={duration.value} />
      )}
    </Stack>
  )
}

function Overlaps({
  actId,
  ...slot
}: {
  actId: string
  scheduledAt: Instant
  durationMin: number
}): ReactElement | null {
  const texts = useBookingTexts()
  const actTexts = useActTexts()
  const format = useFormat()
  const others = useRead(client.acts.overlaps, slot).value?.items.filter(({ id }) => id !== actId)
  if (!others?.length) return null
  const lines = others.map(({ type, dueAt, durationMin, patient }) =>
    dotted(format.time(dueAt), `${durationMin} min`, patient ? patientName(patient) : actTexts[type]),
  )
  return <Notice tone="warning" title={texts.overlap} text={lines.join('\n')} />
}
