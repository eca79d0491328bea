import type { ActView } from '@telemed/contract/acts'
import { displayName } from '@telemed/domain/accounts/professional'
import { acceptExpertise } from '@telemed/domain/acts/accept-expertise'
import { type ActStatus, AWAITING_ANSWER, statusAt } from '@telemed/domain/acts/act'
import { answerExpertise } from '@telemed/domain/acts/answer-expertise'
import { cancelAct } from '@telemed/domain/acts/cancel-act'
import { completeExpertise } from '@telemed/domain/acts/complete-expertise'
import { declineExpertise } from '@telemed/domain/acts/decline-expertise'
import { whyNotDismiss } from '@telemed/domain/acts/dismiss-act'
import { isProgress } from '@telemed/domain/decision'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { Button } from '@/ui/button'
import { ButtonRow } from '@/ui/button-row'
import { FailureNotice } from '@/ui/notice'
import { Panel } from '@/ui/section'
import { Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { DismissButton } from './dismiss-button'
import { type Ending, ReasonDialog } from './reason-dialog'
import { useHeadlineTexts, useReasonInWords, useStepTexts } from './step-texts'
import { useStatusTexts } from './texts'
import { useActStep } from './use-act-step'
import { useActor } from './use-actor'

const COURSE: ActStatus[] = ['requested', 'accepted', 'answered', 'completed']

interface NextStepProps {
  act: ActView
  /** Null once the answer is being written. */
  onAnswer: (() => void) | null
  /** Null unless the reader may ask for more information now. */
  onAskBack: (() => void) | null
  onSendAgain(): void
  /** A member of the network has declined, and no longer sees the request. */
  onLeft(): void
}

/** What is expected next. The rules that the server applies decide which buttons there are. */
export function NextStep({ act, onAnswer, onAskBack, onSendAgain, onLeft }: NextStepProps): ReactElement {
  const texts = useStepTexts()
  const headlines = useHeadlineTexts()
  const now = useNow()
  const step = useActStep()
  const [ending, setEnding] = useState<Ending | null>(null)
  const actor = useActor(act)
  const actId = act.id
  const status = statusAt(act, now)
  const other = act.role === 'requester' ? act.expert : act.requester
  const inWords = useReasonInWords(act)
  // The reason of the last member to decline is listed with the others'.
  const isListed = !act.expert && status === 'declined' && act.declines.at(-1)?.reason === act.closingReason

  const mayAccept = isProgress(acceptExpertise(act, actor, now))
  const mayEnd = {
    decline: isProgress(declineExpertise(act, actor, '', now)),
    cancel: isProgress(cancelAct(act, actor, null, now)),
  }
  const closing = completeExpertise(act, actor, now)
  const isTooEarlyToClose = !closing.ok && closing.code === 'not_answered'
  const cameToNothing = !whyNotDismiss(act, actor, now)
  const stage = act.inquiry === 'asked' && AWAITING_ANSWER.includes(status) ? 'asked' : status
  const buttons = [
    mayAccept && (
      <Button
        key="accept"
        look={onAnswer ? 'filled' : 'outline'}
        label={texts.accept}
        isBusy={step.isBusy}
        onPress={() => step.run(() => client.acts.accept({ actId }))}
      />
    ),
    isProgress(answerExpertise(act, actor, '', now)) && onAnswer && (
      <Button key="answer" look={mayAccept ? 'outline' : 'filled'} label={texts.answer} onPress={onAnswer} />
    ),
    mayEnd.decline && <Button key="decline" label={texts.decline} onPress={() => setEnding('decline')} />,
    onAskBack && <Button key="ask" label={texts.askBack} onPress={onAskBack} />,
    (isProgress(closing) || isTooEarlyToClose) && (
      <Button
        key="close"
        look={isTooEarlyToClose ? 'outline' : 'filled'}
        label={texts.close}
        disabled={isTooEarlyToClose}
        isBusy={step.isBusy}
        onPress={() => step.run(() => client.acts.complete({ actId }))}
      />
    ),
    mayEnd.cancel && <Button key="cancel" label={texts.cancel} onPress={() => setEnding('cancel')} />,
    cameToNothing && <Button key="again" look="filled" label={texts.sendAgain} onPress={onSendAgain} />,
    cameToNothing && !act.dismissed && <DismissButton key="dismiss" act={act} step={step} />,
  ].filter(Boolean)

  return (
    <Panel look="sunken">
      <Stack gap={4} role="status">
        <Text strong>
          {headlines[`${act.role}.${stage}`]?.(other ? displayName(other) : (act.networkName ?? ''))}
        </Text>
        {COURSE.includes(status) && <Course status={status} />}
        {act.closingReason && !isListed ? (
          <Text selectable>{texts.reasonIs(inWords(act.closingReason))}</Text>
        ) : null}
      </Stack>
      <FailureNotice {...step} />
      {buttons.length > 0 && <ButtonRow>{buttons}</ButtonRow>}
      {isTooEarlyToClose && (
        <Text size="small" color="muted">
          {texts.closeLater}
        </Text>
      )}
      {ending && mayEnd[ending] && (
        <ReasonDialog
          act={act}
          ending={ending}
          wording={{
            title: texts[`${ending}Title`],
            text: act.role === 'candidate' ? texts.stepAsideText : texts[`${ending}Text`],
            confirm: texts[`${ending}Confirm`],
          }}
          onClose={() => setEnding(null)}
          onLeft={onLeft}
        />
      )}
    </Panel>
  )
}

function Course({ status }: { status: ActStatus }): ReactElement {
  const statuses = useStatusTexts()
  return (
    <Text size="small" color="muted">
      {COURSE.map((stage, index) => (
        <Text
          key={stage}
          size="small"
          strong={stage === status}
          color={stage === status ? 'text' : 'muted'}
          aria-current={stage === status && 'step'}
        >
          {index > 0 && (
            <Text size="small" color="muted">
              {' › '}
            </Text>
          )}
          {statuses[stage]}
        </Text>
      ))}
    </Text>
  )
}
