import type { Failure } from '@telemed/client/result'
import { MINUTE, msBetween } from '@telemed/domain/time'
import { type ReactElement, useState } from 'react'
import { LargeButton } from '@/ui/large/button'
import { LargePage } from '@/ui/large/page'
import { LargeNote, LargeText } from '@/ui/large/text'
import { Appointment } from './appointment'
import type { StepProps } from './journey'
import { useGuestTexts } from './texts'
import { useBusy } from './use-busy'

export function EarlyPage({ journey, visit, onCancel }: StepProps & { onCancel(): void }): ReactElement {
  const texts = useGuestTexts()
  const { appointment } = visit
  return (
    <LargePage title={texts.early}>
      <Appointment appointment={appointment} />
      <LargeText>
        {texts.opensBefore(msBetween(appointment.opensAt, appointment.scheduledAt) / MINUTE)}
      </LargeText>
      <LargeButton look="filled" label={texts.testNow} onPress={() => journey.goTo('permission')} />
      {appointment.mayCancel && <LargeButton label={texts.cancel} onPress={onCancel} />}
      <LargeButton look="link" label={texts.anotherCode} onPress={journey.enterAnotherCode} />
    </LargePage>
  )
}

export function CancelPage({ journey, visit, onBack }: StepProps & { onBack(): void }): ReactElement {
  const texts = useGuestTexts()
  const [failure, setFailure] = useState<Failure | null>(null)
  const [isBusy, cancel] = useBusy(async () => setFailure(await journey.cancel()))
  return (
    <LargePage title={texts.cancelQuestion}>
      <Appointment appointment={visit.appointment} />
      <LargeText>{texts.cancelWarning(visit.appointment.professionalName)}</LargeText>
      {failure && (
        <LargeNote
          tone="danger"
          text={failure.code === 'already_started' ? texts.alreadyStarted : texts.noAnswer}
        />
      )}
      <LargeButton look="danger" label={texts.cancelYes} isBusy={isBusy} onPress={cancel} />
      {/* Last, like the button that led here, so that a double tap cancels nothing. */}
      <LargeButton label={texts.cancelNo} onPress={onBack} />
    </LargePage>
  )
}
