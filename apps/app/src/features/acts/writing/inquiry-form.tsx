import { acts } from '@telemed/contract/acts'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import type { Draft } from '@/data/drafts'
import { newId } from '@/platform/device'
import { TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { defineTexts } from '@/ui/language'
import { Stack } from '@/ui/stack'
import { useActStep } from '../use-act-step'
import { DiscardButton } from './discard-button'
import { DraftStatus } from './draft-status'
import { SendRow } from './send-row'

const useTexts = defineTexts({
  question: ['What do you need to know?', 'Que souhaitez-vous savoir ?'],
  questionHint: [
    'It stays on the requester’s Home until they reply. The deadline does not move.',
    'La question reste sur l’accueil du requérant jusqu’à sa réponse. L’échéance ne change pas.',
  ],
  sendQuestion: ['Send question', 'Envoyer la question'],
  reply: ['Your reply', 'Votre réponse'],
  replyHint: [
    'Add any photo or result under Documents.',
    'Ajoutez les photos ou les résultats dans la rubrique Documents.',
  ],
  sendReply: ['Send reply', 'Envoyer la réponse'],
})

/** The expert's question, or the requester's reply. */
interface Note {
  id: string
  text: string
}

export const blankNote = (): Note => ({ id: newId(), text: '' })

interface InquiryFormProps {
  actId: string
  repliesTo: string | undefined
  draft: Draft<Note>
  autoFocus: boolean
  onOpenChange(isOpen: boolean): void
}

export function InquiryForm({
  actId,
  repliesTo,
  draft,
  autoFocus,
  onOpenChange,
}: InquiryFormProps): ReactElement {
  const texts = useTexts()
  const step = useActStep()
  const id = repliesTo ?? draft.content.id

  function finish(): void {
    draft.discard()
    onOpenChange(false)
  }

  const form = useForm({
    // A question and a reply have the same limits.
    schema: acts.askBack.input,
    initial: { question: draft.content.text },
    prepare: (typed) => ({ ...typed, actId, id }),
    failure: step.failure,
    onValid: ({ question }) =>
      step.run(
        () =>
          repliesTo
            ? client.acts.reply({ actId, inquiryId: id, reply: question })
            : client.acts.askBack({ actId, id, question }),
        finish,
      ),
  })
  const field = form.field('question')
  const hasText = field.value !== ''

  return (
    <Stack gap={12}>
      <TextField
        {...field}
        onChange={(text) => {
          field.onChange(text)
          draft.change({ id, text })
          if (!repliesTo) onOpenChange(true)
        }}
        label={repliesTo ? texts.reply : texts.question}
        hint={repliesTo ? texts.replyHint : texts.questionHint}
        multiline
        autoFocus={autoFocus}
        style={{ minHeight: 96 }}
      />
      <SendRow form={form} label={repliesTo ? texts.sendReply : texts.sendQuestion} isBusy={step.isBusy}>
        {!repliesTo && <DiscardButton hasText={hasText} onDiscard={finish} />}
        {hasText && <DraftStatus status={draft.status} />}
      </SendRow>
    </Stack>
  )
}
