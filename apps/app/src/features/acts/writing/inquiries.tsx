import { type ActView, acts } from '@telemed/contract/acts'
import { draftKeys } from '@telemed/contract/drafts'
import { displayName } from '@telemed/domain/accounts/professional'
import { askBack, replyToInquiry } from '@telemed/domain/acts/inquiry'
import type { Instant } from '@telemed/domain/time'
import { type ReactElement, useEffect, useState } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { type Draft, useDraft } from '@/data/drafts'
import { useMe } from '@/data/session'
import { newId } from '@/platform/device'
import { Button } from '@/ui/button'
import { TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { dotted, useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { FailureNotice } from '@/ui/notice'
import { Divider, Panel, Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { useActStep } from '../use-act-step'
import { DiscardButton } from './discard-button'
import { DraftStatus } from './draft-status'

const useTexts = defineTexts({
  title: ['More information', 'Précisions'],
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
  unsent: ['What you had written', 'Ce que vous aviez écrit'],
})

/** The expert's question, or the requester's reply. */
interface Note {
  id: string
  text: string
}

const blankNote = (): Note => ({ id: newId(), text: '' })

interface Inquiries {
  inquiries: ReactElement | null
  /** Null unless the reader may ask now. */
  startAsking: (() => void) | null
}

export function useInquiries(act: ActView): Inquiries {
  const texts = useTexts()
  const now = useNow()
  const actor = { id: useMe().id, role: act.role }
  const reading = useDraft(draftKeys.inquiry(act.id), blankNote)
  const [isAsking, setAsking] = useState(false)
  const draft = reading.value
  const text = draft?.content.text.trim()
  const latest = act.inquiries.at(-1)

  // It was sent, and its answer lost on the way back.
  const isSent =
    !!text &&
    act.inquiries.some(
      ({ id, reply }) => id === draft?.content.id && (act.role === 'expert' || reply === text),
    )
  useEffect(() => void (isSent && draft?.discard()))

  const mayAsk = askBack(act, actor, act.inquiries.length, now).ok
  const repliesTo = replyToInquiry(act, actor, now).ok ? latest?.id : undefined
  const isWriting = !!repliesTo || (mayAsk && (isAsking || !!text))
  const startAsking = mayAsk && !isWriting ? () => setAsking(true) : null
  if (!latest && !isWriting && !text) return { inquiries: null, startAsking }

  const inquiries = (
    <Section title={texts.title}>
      {act.inquiries.map((inquiry) => (
        <Panel key={inquiry.id}>
          <Said by={act.expert} at={inquiry.askedAt} text={inquiry.question} />
          {inquiry.reply !== null && inquiry.repliedAt && (
            <>
              <Divider />
              <Said by={act.requester} at={inquiry.repliedAt} text={inquiry.reply} />
            </>
          )}
        </Panel>
      ))}
      {isWriting && (
        <Loaded reading={reading}>
          {(loaded) => (
            <NoteForm
              actId={act.id}
              repliesTo={repliesTo}
              draft={loaded}
              autoFocus={isAsking}
              onOpenChange={setAsking}
            />
          )}
        </Loaded>
      )}
      {!isWriting && text && draft && (
        <Panel look="sunken">
          <Text strong>{texts.unsent}</Text>
          <Text selectable>{text}</Text>
          <Inline>
            <DiscardButton hasText onDiscard={draft.discard} />
          </Inline>
        </Panel>
      )}
    </Section>
  )
  return { inquiries, startAsking }
}

function Said({ by, at, text }: { by: ActView['expert']; at: Instant; text: string }): ReactElement {
  return (
    <Stack gap={4}>
      <Text size="small" color="muted">
        {dotted(by && displayName(by), useFormat().dateTime(at))}
      </Text>
      <Text selectable>{text}</Text>
    </Stack>
  )
}

interface NoteFormProps {
  actId: string
  repliesTo: string | undefined
  draft: Draft<Note>
  autoFocus: boolean
  onOpenChange(isOpen: boolean): void
}

function NoteForm({ actId, repliesTo, draft, autoFocus, onOpenChange }: NoteFormProps): ReactElement {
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
      <FailureNotice failure={form.failure} retry={form.submit} />
      <Inline wrap gap={12}>
        <Button
          look="filled"
          label={repliesTo ? texts.sendReply : texts.sendQuestion}
          onPress={form.submit}
          isBusy={step.isBusy}
        />
        {!repliesTo && <DiscardButton hasText={hasText} onDiscard={finish} />}
        {hasText && <DraftStatus status={draft.status} />}
      </Inline>
    </Stack>
  )
}
