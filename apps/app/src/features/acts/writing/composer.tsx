import { type ActView, acts } from '@telemed/contract/acts'
import { calendarDate, rule } from '@telemed/contract/fields'
import type { Advice } from '@telemed/domain/acts/answer-expertise'
import { isFollowUpDate } from '@telemed/domain/acts/follow-up'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { serverNow } from '@/data/clock'
import type { Draft } from '@/data/drafts'
import { TemplatePicker } from '@/features/experts/template-picker'
import { patientName } from '@/features/patients/naming'
import { newId } from '@/platform/device'
import { confirm } from '@/ui/dialog'
import { TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { Notice } from '@/ui/notice'
import { Stack } from '@/ui/stack'
import { useAdviceInWords } from '../advice-texts'
import { useReportTexts } from '../texts'
import { useActStep } from '../use-act-step'
import { AdviceFields } from './advice-fields'
import { DiscardButton } from './discard-button'
import { DraftStatus } from './draft-status'
import { SendRow } from './send-row'

export interface Writing extends Advice {
  /** Of the addendum that this may become. */
  id: string
  body: string
  /** Typed while the act still waited for its answer or its report. */
  isOpinion: boolean
}

export const blankWriting = (): Writing => ({
  id: newId(),
  body: '',
  isOpinion: false,
  conclusion: null,
  followUpOn: null,
})

/** An opinion and an addendum have the same limits. */
const answerInput = acts.addAddendum.input.concat(acts.answer.input.pick(['conclusion'])).shape({
  followUpOn: calendarDate
    .test(rule({ code: 'out_of_range' }, (date: string) => isFollowUpDate(date, serverNow())))
    .nullable(),
})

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
  const inWords = useAdviceInWords()
  const step = useActStep()
  const isAnswer = kind === 'answer'
  const advice = inWords(draft.content)

  function finish(): void {
    draft.discard()
    onClose()
  }

  const form = useForm({
    schema: answerInput,
    initial: { ...draft.content, actId: act.id },
    // An addendum has no place for advice but its text.
    prepare: (typed) =>
      isAnswer
        ? typed
        : { ...typed, body: typed.body && [typed.body, ...advice].join('\n\n'), followUpOn: null },
    onChange: (changes) => draft.change({ ...changes, isOpinion: isAnswer }),
    failure: step.failure,
    async onValid({ actId, id, body, conclusion, followUpOn }) {
      const title = texts.signTitle(act.patient ? patientName(act.patient) : texts.thePatient)
      const text = [...advice, texts.signText].join('\n')
      if (!(await confirm({ title, text, confirmLabel: texts.sign }))) return
      await step.run(
        () =>
          isAnswer
            ? client.acts.answer({ actId, report: body, conclusion, followUpOn })
            : client.acts.addAddendum({ actId, id, body }),
        finish,
      )
    },
  })
  const body = form.field('body')
  const hasText = body.value !== ''

  return (
    <Stack gap={12}>
      {!isAnswer && hasText && (act.role === 'expert' || draft.content.isOpinion) && act.report === null && (
        <Notice tone="info" text={[texts.cutShort, ...advice].join('\n')} />
      )}
      <TextField
        {...body}
        label={isAnswer ? texts.yourOpinion : texts.addendum}
        multiline
        autoFocus={autoFocus}
        style={{ minHeight: 192 }}
      />
      {isAnswer && (
        <>
          <TemplatePicker
            text={body.value}
            onPick={(template) =>
              body.onChange([body.value.trimEnd(), template].filter(Boolean).join('\n\n'))
            }
          />
          <AdviceFields conclusion={form.field('conclusion')} followUpOn={form.field('followUpOn')} />
        </>
      )}
      <SendRow form={form} label={isAnswer ? texts.sendAnswer : texts.sendAddendum} isBusy={step.isBusy}>
        <DiscardButton hasText={hasText} onDiscard={finish} />
        {hasText && <DraftStatus status={draft.status} />}
      </SendRow>
    </Stack>
  )
}
