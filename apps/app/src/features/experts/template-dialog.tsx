import { experts, type TemplateView } from '@telemed/contract/experts'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { RestoredNotice } from '@/features/unsaved/restored-notice'
import { useKeptForm } from '@/features/unsaved/use-kept-form'
import { newId } from '@/platform/device'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { TextField } from '@/ui/field'
import { FailureNotice, Notice } from '@/ui/notice'
import { Inline } from '@/ui/stack'
import { useCommonTexts } from '@/ui/texts'
import { useExpertTexts } from './texts'

/** A template without an id is a new one. */
export function TemplateDialog({
  template,
  onClose,
}: {
  template: Partial<TemplateView>
  onClose(): void
}): ReactElement {
  const texts = useExpertTexts()
  const write = useWrite()
  const [initial] = useState(() => ({ title: '', body: '', id: newId(), ...template }))
  const [isDeleting, setDeleting] = useState(false)
  const form = useKeptForm(`template/${template.id ?? 'new'}`, {
    schema: experts.saveTemplate.input,
    initial,
    failure: write.failure,
    onValid: (input) => write.run(() => client.experts.saveTemplate(input), onClose),
  })
  const { id } = initial
  return (
    <Dialog
      title={template.id ? texts.template : texts.newTemplate}
      hasUnsaved={form.hasUnsaved}
      onClose={onClose}
      action={
        <Button look="filled" label={useCommonTexts().save} onPress={form.submit} isBusy={write.isBusy} />
      }
    >
      {form.isRestored && <RestoredNotice />}
      <TextField {...form.field('title')} label={texts.templateTitle} />
      <TextField {...form.field('body')} label={texts.templateBody} hint={texts.templateHint} multiline />
      <FailureNotice failure={form.failure} retry={write.retry} />
      {template.id && !isDeleting && (
        <Inline>
          <Button look="quiet" label={texts.deleteTemplate} onPress={() => setDeleting(true)} />
        </Inline>
      )}
      {isDeleting && (
        <Notice tone="warning" title={texts.deleteTitle(initial.title)} text={texts.deleteText}>
          <Button
            look="danger"
            label={texts.deleteTemplate}
            onPress={() => write.run(() => client.experts.removeTemplate({ id }), onClose)}
          />
        </Notice>
      )}
    </Dialog>
  )
}
