import { type ActView, acts } from '@telemed/contract/acts'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useActStep } from '@/features/acts/use-act-step'
import { ColleaguePicker } from '@/features/directory/colleague-picker'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { useForm } from '@/ui/form'
import { FailureNotice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { wallTimeOf } from '../../ui/wall-time'
import { useBookingTexts } from './booking-texts'
import { bookableInstant, SlotFields } from './slot-fields'

interface RearrangeProps {
  act: ActView
  onClose(): void
}

const schema = acts.reschedule.input.shape({ scheduledAt: bookableInstant })

export function RescheduleDialog({ act, onClose }: RearrangeProps): ReactElement {
  const texts = useBookingTexts()
  const step = useActStep()
  const [wall, setWall] = useState(() => wallTimeOf(act.dueAt))
  const form = useForm({
    schema,
    initial: { actId: act.id, scheduledAt: act.dueAt, durationMin: act.durationMin ?? 0 },
    failure: step.failure,
    onValid: (input) => step.run(() => client.acts.reschedule(input), onClose),
  })
  const hasNurse = !!act.nurse && act.nurseStatus !== 'declined'
  return (
    <Dialog
      title={texts.rescheduleTitle}
      onClose={onClose}
      action={<Button look="filled" label={texts.reschedule} onPress={form.submit} isBusy={step.isBusy} />}
    >
      <Text>
        {act.invitation?.patientEmail ? texts.newCodeMailed : texts.newCodeToGive}
        {hasNurse && ` ${texts.nurseAgain}`}
      </Text>
      <SlotFields
        actId={act.id}
        wall={wall}
        onWallChange={setWall}
        scheduledAt={form.field('scheduledAt')}
        duration={form.field('durationMin')}
      />
      <FailureNotice failure={form.failure} retry={form.submit} />
    </Dialog>
  )
}

export function NurseDialog({ act, onClose }: RearrangeProps): ReactElement {
  const texts = useBookingTexts()
  const step = useActStep()
  return (
    <Dialog title={texts.chooseNurse} closeLabel={useCommonTexts().cancel} onClose={onClose}>
      <FailureNotice {...step} />
      <ColleaguePicker
        professionFirst="nurse"
        exceptIds={act.nurseId && act.nurseStatus !== 'declined' ? [act.nurseId] : []}
        onPick={({ id }) => step.run(() => client.acts.chooseNurse({ actId: act.id, nurseId: id }), onClose)}
      />
    </Dialog>
  )
}
