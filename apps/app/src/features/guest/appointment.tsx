import type { AppointmentView } from '@telemed/contract/guest'
import { zonedMoment, zonedTime } from '@telemed/domain/time-zone'
import type { ReactElement } from 'react'
import { useLanguage } from '@/ui/language'
import { LargeText } from '@/ui/large/text'
import { Stack } from '@/ui/stack'
import { RADIUS, useColors } from '@/ui/tokens'
import { useGuestTexts } from './texts'

/** The time on the guest's own clock, if they are in another zone than the invitation. */
export function LocalTime({
  appointment,
  withDay,
}: {
  appointment: AppointmentView
  withDay?: boolean
}): ReactElement | null {
  const texts = useGuestTexts()
  const language = useLanguage()
  const { scheduledAt, timeZone } = appointment
  const wallClock = (zone?: string): string =>
    new Date(scheduledAt).toLocaleString('en-GB', { timeZone: zone })
  if (wallClock() === wallClock(timeZone)) return null
  return (
    <LargeText>
      {texts.localTime((withDay ? zonedMoment : zonedTime)(scheduledAt, undefined, language))}
    </LargeText>
  )
}

export function Appointment({ appointment }: { appointment: AppointmentView }): ReactElement {
  const texts = useGuestTexts()
  const moment = zonedMoment(appointment.scheduledAt, appointment.timeZone, useLanguage())
  return (
    <Stack
      gap={8}
      padding={16}
      style={{ borderRadius: RADIUS.card, backgroundColor: useColors().primarySoft }}
    >
      <LargeText>{texts.with(appointment.professionalName)}</LargeText>
      <LargeText strong>{moment.charAt(0).toUpperCase() + moment.slice(1)}</LargeText>
      <LocalTime withDay appointment={appointment} />
    </Stack>
  )
}
