import { zonedTime } from '@telemed/domain/time-zone'
import type { ReactElement } from 'react'
import { useStore } from '@/platform/store'
import { useLanguage } from '@/ui/language'
import { LargeButton } from '@/ui/large/button'
import { LargePage } from '@/ui/large/page'
import { LargeNote, LargeText } from '@/ui/large/text'
import { useStageTexts } from '../call/stage-texts'
import { LocalTime } from './appointment'
import { DeviceTroubles, OwnPicture, TurnOnButtons } from './devices'
import type { StepProps } from './journey'
import { useGuestTexts } from './texts'

export function WaitingPage(props: StepProps & { onHelp(): void; onLeave(): void }): ReactElement {
  const { journey, visit, onHelp, onLeave } = props
  const texts = useGuestTexts()
  const { reconnecting } = useStageTexts()
  const { phase, participants } = useStore(journey.stay)
  const { media } = journey.stay
  const { professionalName, scheduledAt, timeZone } = visit.appointment
  const time = zonedTime(scheduledAt, timeZone, useLanguage())
  const host = participants.find(({ role, away }) => role !== 'guest' && !away)
  const isSeated = phase === 'connected' || phase === 'reconnecting'

  return (
    <LargePage
      position={texts.step(3)}
      place={texts.waitingRoom}
      title={isSeated ? texts.waiting(visit.firstName ?? '') : texts.arriving}
    >
      {phase === 'reconnecting' && <LargeNote tone="warning" text={reconnecting} />}
      {host && phase === 'connected' ? (
        <LargeNote tone="success" text={texts.isHere(host.name)} />
      ) : (
        <>
          <LargeText strong>{texts.willJoin(professionalName, time)}</LargeText>
          <LocalTime appointment={visit.appointment} />
        </>
      )}
      <LargeText>{texts.keepOpen}</LargeText>
      <DeviceTroubles media={media} />
      <OwnPicture media={media} />
      <TurnOnButtons media={media} />
      <LargeButton label={texts.help} onPress={onHelp} />
      <LargeButton look="link" label={texts.leave} onPress={onLeave} />
    </LargePage>
  )
}

export function LeavePage({ journey, onBack }: StepProps & { onBack(): void }): ReactElement {
  const texts = useGuestTexts()
  return (
    <LargePage title={texts.leaveQuestion}>
      <LargeText>{texts.leaveWarning}</LargeText>
      <LargeButton look="filled" label={texts.leaveNo} onPress={onBack} />
      <LargeButton label={texts.leaveYes} onPress={journey.leaveWaitingRoom} />
    </LargePage>
  )
}
