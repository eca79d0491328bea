import type { ActView } from '@telemed/contract/acts'
import { displayName } from '@telemed/domain/accounts/professional'
import { isBystander, statusAt, whyClosed } from '@telemed/domain/acts/act'
import { cancelAct } from '@telemed/domain/acts/cancel-act'
import { whyNotDismiss } from '@telemed/domain/acts/dismiss-act'
import { NO_SHOW } from '@telemed/domain/consultations/invitation'
import { whyNotJoin } from '@telemed/domain/consultations/join'
import { replyAsNurse } from '@telemed/domain/consultations/nurse'
import { whyNotRearrange } from '@telemed/domain/consultations/schedule'
import { isProgress } from '@telemed/domain/decision'
import type { Instant } from '@telemed/domain/time'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { DismissButton } from '@/features/acts/dismiss-button'
import { ReasonDialog } from '@/features/acts/reason-dialog'
import { useReasonInWords, useStepTexts } from '@/features/acts/step-texts'
import { useActTexts } from '@/features/acts/texts'
import { useActStep } from '@/features/acts/use-act-step'
import { useActor } from '@/features/acts/use-actor'
import { JoinButton } from '@/features/call/join-button'
import { Button } from '@/ui/button'
import { dotted, useFormat } from '@/ui/format'
import { FailureNotice } from '@/ui/notice'
import { Panel } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { isReportNext } from './closing'
import { NurseDialog, RescheduleDialog } from './rearrange-dialogs'
import { useConsultationTexts, useSituationTexts } from './step-texts'

function situationOf(act: ActView, now: Instant): string {
  const status = statusAt(act, now)
  if (act.role === 'nurse' && act.nurseStatus === 'declined') return 'nurse.declined'
  if (status === 'cancelled' || status === 'expired') return status
  if (act.guestWaiting && !whyNotJoin(act, now)) return 'waiting'
  if (act.requesterAwaited && act.role === 'requester') return 'requester.awaited'
  return `${act.role}.${status === 'scheduled' ? (act.nurseStatus ?? status) : status}`
}

/** What is expected next. The rules that the server applies decide which buttons there are. */
export function NextStep({ act }: { act: ActView }): ReactElement {
  const texts = useConsultationTexts()
  const stepTexts = useStepTexts()
  const actTexts = useActTexts()
  const situations = useSituationTexts()
  const inWords = useReasonInWords(act)
  const format = useFormat()
  const now = useNow()
  const step = useActStep()
  const [dialog, setDialog] = useState<'reschedule' | 'nurse' | 'cancel' | 'decline' | null>(null)
  const close = (): void => setDialog(null)
  const actor = useActor(act)
  const actId = act.id
  const other = act.role === 'requester' ? act.nurse : act.requester

  const mayAccept = isProgress(replyAsNurse(act, actor, 'accepted', now))
  const mayJoin = !whyClosed(act, now) && !isBystander(act, actor) && !mayAccept
  const mayRearrange = !whyNotRearrange(act, actor, now)
  const mayEnd = {
    decline: isProgress(replyAsNurse(act, actor, 'declined', now)),
    cancel: isProgress(cancelAct(act, actor, null, now)),
  }
  const needsNurse = mayRearrange && act.nurseStatus === 'declined'
  const mayBeNoShow = now >= act.dueAt || act.status === 'in_progress'
  // Under a button as wide as the panel, the ways to put the consultation off are only words.
  const isAside = mayJoin && !needsNurse && whyNotJoin(act, now) !== 'too_early'
  const look = isAside ? 'quiet' : 'outline'
  const buttons = [
    mayAccept && (
      <Button
        key="accept"
        look="filled"
        label={stepTexts.accept}
        isBusy={step.isBusy}
        onPress={() => step.run(() => client.acts.accept({ actId }))}
      />
    ),
    mayEnd.decline && (
      <Button
        key="decline"
        look={look}
        label={mayAccept ? stepTexts.decline : texts.withdraw}
        onPress={() => setDialog('decline')}
      />
    ),
    mayRearrange && act.type === 'assisted' && (
      <Button
        key="nurse"
        look={needsNurse ? 'filled' : look}
        label={texts.changeNurse}
        onPress={() => setDialog('nurse')}
      />
    ),
    mayRearrange && (
      <Button key="reschedule" look={look} label={texts.reschedule} onPress={() => setDialog('reschedule')} />
    ),
    mayEnd.cancel && (
      <Button key="cancel" look={look} label={stepTexts.cancel} onPress={() => setDialog('cancel')} />
    ),
    !whyNotDismiss(act, actor, now) && !act.dismissed && (
      <DismissButton key="dismiss" act={act} step={step} />
    ),
  ].filter(Boolean)

  return (
    <Panel look="sunken">
      <Stack gap={4} role="status">
        <Text strong>{situations[situationOf(act, now)]?.(other ? displayName(other) : '')}</Text>
        <Text size="small" color="muted">
          {dotted(actTexts[act.type], format.appointment(act.dueAt), `${act.durationMin} min`)}
        </Text>
        {act.closingReason ? <Text selectable>{stepTexts.reasonIs(inWords(act.closingReason))}</Text> : null}
      </Stack>
      <FailureNotice {...step} />
      {mayJoin && <JoinButton act={act} look={needsNurse || isReportNext(act) ? 'outline' : 'filled'} />}
      {buttons.length > 0 && (
        <Inline wrap gap={isAside ? 0 : 8} style={isAside && { marginHorizontal: -12, marginVertical: -8 }}>
          {buttons}
        </Inline>
      )}
      {dialog === 'reschedule' && mayRearrange && <RescheduleDialog act={act} onClose={close} />}
      {dialog === 'nurse' && mayRearrange && <NurseDialog act={act} onClose={close} />}
      {(dialog === 'cancel' || dialog === 'decline') && mayEnd[dialog] && (
        <ReasonDialog
          act={act}
          ending={dialog}
          wording={texts[dialog]}
          shortcut={dialog === 'cancel' && mayBeNoShow ? { label: texts.noShow, reason: NO_SHOW } : undefined}
          onClose={close}
          onLeft={close}
        />
      )}
    </Panel>
  )
}
