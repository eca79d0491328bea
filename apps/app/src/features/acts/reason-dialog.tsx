import { type ActView, acts } from '@telemed/contract/acts'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { FailureNotice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { useStepTexts } from './step-texts'
import { useActStep } from './use-act-step'

export type Ending = 'decline' | 'cancel'

export function ReasonDialog({
  act,
  ending,
  onClose,
  onLeft,
}: {
  act: ActView
  ending: Ending
  onClose(): void
  onLeft(): void
}): ReactElement {
  const texts = useStepTexts()
  const step = useActStep()
  const form = useForm({
    schema: acts[ending].input,
    initial: { actId: act.id, reason: '' },
    failure: step.failure,
    onValid: ({ actId, reason }) =>
      step.run(
        () => client.acts[ending]({ actId, reason: reason ?? '' }),
        (after) => (after ? onClose() : onLeft()),
      ),
  })
  return (
    <Dialog
      title={texts[`${ending}Title`]}
      closeLabel={texts.keep}
      onClose={onClose}
      action={
        <Button look="danger" label={texts[`${ending}Confirm`]} onPress={form.submit} isBusy={step.isBusy} />
      }
    >
      <Text>{act.role === 'candidate' ? texts.stepAsideText : texts[`${ending}Text`]}</Text>
      <TextField
        {...form.field('reason')}
        label={texts.reason}
        isOptional={ending === 'cancel'}
        multiline
        style={{ minHeight: 96 }}
      />
      <FailureNotice failure={form.failure} retry={form.submit} />
    </Dialog>
  )
}
