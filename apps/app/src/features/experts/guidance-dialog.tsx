import type { Result } from '@telemed/client/result'
import { experts } from '@telemed/contract/experts'
import type { ReactElement } from 'react'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { FailureNotice } from '@/ui/notice'
import { useCommonTexts } from '@/ui/texts'
import { useExpertTexts } from './texts'

interface GuidanceDialogProps {
  guidance: string
  save(input: { requestGuidance: string }): Promise<Result<unknown>>
  onClose(): void
}

/** What an expert or a network needs in a request. */
export function GuidanceDialog({ guidance, save, onClose }: GuidanceDialogProps): ReactElement {
  const texts = useExpertTexts()
  const write = useWrite()
  const form = useForm({
    schema: experts.setGuidance.input,
    initial: { requestGuidance: guidance },
    failure: write.failure,
    onValid: ({ requestGuidance }) =>
      write.run(() => save({ requestGuidance: requestGuidance ?? '' }), onClose),
  })
  return (
    <Dialog
      title={texts.guidance}
      hasUnsaved={form.values.requestGuidance !== guidance}
      onClose={onClose}
      action={
        <Button look="filled" label={useCommonTexts().save} onPress={form.submit} isBusy={write.isBusy} />
      }
    >
      <TextField
        {...form.field('requestGuidance')}
        label={texts.templateBody}
        hint={texts.guidanceHint}
        multiline
      />
      <FailureNotice failure={form.failure} retry={form.submit} />
    </Dialog>
  )
}
