import type { Result } from '@telemed/client/result'
import { experts } from '@telemed/contract/experts'
import type { ReactElement } from 'react'
import { useWrite } from '@/data/write'
import { RestoredNotice } from '@/features/unsaved/restored-notice'
import { useKeptForm } from '@/features/unsaved/use-kept-form'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { TextField } from '@/ui/field'
import { FailureNotice } from '@/ui/notice'
import { useCommonTexts } from '@/ui/texts'
import { useExpertTexts } from './texts'

interface GuidanceDialogProps {
  /** The expert or the network. */
  ofId: string
  guidance: string
  save(input: { requestGuidance: string }): Promise<Result<unknown>>
  onClose(): void
}

/** What an expert or a network needs in a request. */
export function GuidanceDialog({ ofId, guidance, save, onClose }: GuidanceDialogProps): ReactElement {
  const texts = useExpertTexts()
  const write = useWrite()
  const form = useKeptForm(`guidance/${ofId}`, {
    schema: experts.setGuidance.input,
    initial: { requestGuidance: guidance },
    failure: write.failure,
    onValid: ({ requestGuidance }) =>
      write.run(() => save({ requestGuidance: requestGuidance ?? '' }), onClose),
  })
  return (
    <Dialog
      title={texts.guidance}
      hasUnsaved={form.hasUnsaved}
      onClose={onClose}
      action={
        <Button look="filled" label={useCommonTexts().save} onPress={form.submit} isBusy={write.isBusy} />
      }
    >
      {form.isRestored && <RestoredNotice />}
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
