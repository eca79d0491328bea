import { type ActView, acts } from '@telemed/contract/acts'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { RestoredNotice } from '@/features/unsaved/restored-notice'
import { useKeptForm } from '@/features/unsaved/use-kept-form'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { TextField } from '@/ui/field'
import { FailureNotice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { useStepTexts } from './step-texts'
import { useActStep } from './use-act-step'

export type Ending = 'decline' | 'cancel'

export function ReasonDialog({
  act,
  ending,
  wording,
  shortcut,
  onClose,
  onLeft,
}: {
  act: ActView
  ending: Ending
  wording: { title: string; text: string; confirm: string }
  /** A reason that takes one tap. */
  shortcut?: { label: string; reason: string } | undefined
  onClose(): void
  onLeft(): void
}): ReactElement {
  const texts = useStepTexts()
  const step = useActStep()
  const end = (reason: string): Promise<void> =>
    step.run(
      () => client.acts[ending]({ actId: act.id, reason }),
      (after) => (after ? onClose() : onLeft()),
    )
  const form = useKeptForm(`${ending}/${act.id}`, {
    schema: acts[ending].input,
    initial: { actId: act.id, reason: '' },
    failure: step.failure,
    onValid: ({ reason }) => end(reason ?? ''),
  })
  return (
    <Dialog
      title={wording.title}
      closeLabel={texts.keep}
      hasUnsaved={form.hasUnsaved}
      onClose={onClose}
      action={<Button look="danger" label={wording.confirm} onPress={form.submit} isBusy={step.isBusy} />}
    >
      <Text>{wording.text}</Text>
      {form.isRestored && <RestoredNotice />}
      {shortcut && <Button label={shortcut.label} onPress={() => end(shortcut.reason)} />}
      <TextField
        {...form.field('reason')}
        label={texts.reason}
        isOptional={ending === 'cancel'}
        multiline
        style={{ minHeight: 96 }}
      />
      <FailureNotice
        failure={form.failure}
        retry={shortcut && !form.values.reason ? step.retry : form.submit}
      />
    </Dialog>
  )
}
