import { type ActView, acts } from '@telemed/contract/acts'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import type { Draft } from '@/data/drafts'
import { patientName } from '@/features/patients/naming'
import { newId } from '@/platform/device'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialog'
import { TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { FailureNotice, Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { useCommonTexts } from '@/ui/texts'
import { DraftStatus } from './draft-status'
import { useActTexts, useReportTexts } from './texts'
import { useActStep } from './use-act-step'

export interface Writing {
  /** Of the addendum that this may become. */
  id: string
  body: string
  /** Typed while the act still waited for its answer or its report. */
  isOpinion: boolean
}

export const blankWriting = (): Writing => ({ id: newId(), body: '', isOpinion: false })

interface ComposerProps {
  act: ActView
  /** The same text becomes an addendum if the act closes while it is being written. */
  kind: 'answer' | 'addendum'
  draft: Draft<Writing>
  autoFocus: boolean
  onClose(): void
}

export function Composer({ act, kind, draft, autoFocus, onClose }: ComposerProps): ReactElement {
  const texts = useReportTexts()
  const actTexts = useActTexts()
  const common = useCommonTexts()
  const step = useActStep()
  const isAnswer = kind === 'answer'

  function finish(): void {
    draft.discard()
    onClose()
  }

  const form = useForm({
    // An opinion and an addendum have the same limits.
    schema: acts.addAddendum.input,
    initial: { ...draft.content, actId: act.id },
    onChange: (changes) => draft.change({ ...changes, isOpinion: isAnswer }),
    failure: step.failure,
    async onValid({ actId, id, body }) {
      const title = texts.signTitle(act.patient ? patientName(act.patient) : texts.thePatient)
      if (!(await confirm({ title, text: texts.signText, confirmLabel: texts.sign }))) return
      await step.run(
        () =>
          isAnswer
            ? client.acts.answer({ actId, report: body })
            : client.acts.addAddendum({ actId, id, body }),
        finish,
      )
    },
  })
  const hasText = form.values.body !== ''

  async function abandon(): Promise<void> {
    const question = {
      title: actTexts.discardTitle,
      text: actTexts.discardText,
      confirmLabel: actTexts.discardDraft,
      isDestructive: true,
    }
    if (!hasText || (await confirm(question))) finish()
  }

  return (
    <Stack gap={12}>
      {!isAnswer && hasText && (act.role === 'expert' || draft.content.isOpinion) && act.report === null && (
        <Notice tone="info" text={texts.cutShort} />
      )}
      <TextField
        {...form.field('body')}
        label={isAnswer ? texts.yourOpinion : texts.addendum}
        multiline
        autoFocus={autoFocus}
        style={{ minHeight: 192 }}
      />
      <FailureNotice failure={form.failure} retry={form.submit} />
      <Inline wrap gap={12}>
        <Button
          look="filled"
          label={isAnswer ? texts.sendAnswer : texts.sendAddendum}
          onPress={form.submit}
          isBusy={step.isBusy}
        />
        <Button look="quiet" label={hasText ? actTexts.discardDraft : common.cancel} onPress={abandon} />
        {hasText && <DraftStatus status={draft.status} />}
      </Inline>
    </Stack>
  )
}
