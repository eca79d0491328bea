import { type ActView, acts } from '@telemed/contract/acts'
import { draftKeys } from '@telemed/contract/drafts'
import { validate } from '@telemed/contract/validate'
import { completeConsultation } from '@telemed/domain/consultations/complete'
import { type ReactElement, useRef, useState } from 'react'
import type { TextInput } from 'react-native'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { useDraft } from '@/data/drafts'
import { useStepTexts } from '@/features/acts/step-texts'
import { useReportTexts } from '@/features/acts/texts'
import { useActStep } from '@/features/acts/use-act-step'
import { useActor } from '@/features/acts/use-actor'
import { blankWriting } from '@/features/acts/writing/composer'
import { patientName } from '@/features/patients/naming'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialog'
import { useFailureTexts } from '@/ui/failure-texts'
import { FailureNotice, Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { ReportDraft } from './report-draft'
import { useConsultationTexts } from './step-texts'

/** Whether closing comes before joining, as the page's main action. */
export function isReportNext({ role, status, guestWaiting, requesterAwaited }: ActView): boolean {
  return role === 'requester' && status === 'in_progress' && !guestWaiting && !requesterAwaited
}

/** The report of an open consultation. Signing it is what closes the act. */
export function Closing({ act }: { act: ActView }): ReactElement {
  const texts = useConsultationTexts()
  const stepTexts = useStepTexts()
  const reportTexts = useReportTexts()
  const failures = useFailureTexts()
  const step = useActStep()
  const field = useRef<TextInput>(null)
  const [wasTried, setTried] = useState(false)
  const draft = useDraft(draftKeys.report(act.id), blankWriting).value
  const report = draft?.content.body.trim() ?? ''

  const decision = completeConsultation(act, useActor(act), report, useNow())
  const refusal = decision.ok ? null : decision.code
  const checked = validate(acts.complete.input, { actId: act.id, report })

  async function sign(): Promise<void> {
    setTried(true)
    if (refusal || !checked.ok) return field.current?.focus()
    const title = reportTexts.signTitle(act.patient ? patientName(act.patient) : reportTexts.thePatient)
    if (await confirm({ title, text: reportTexts.signText, confirmLabel: texts.signAndClose }))
      await step.run(() => client.acts.complete(checked.value), draft?.discard)
  }

  return (
    <Stack gap={12}>
      <ReportDraft ref={field} act={act} problem={checked.ok ? undefined : checked.fields.report} />
      {wasTried && refusal && <Notice tone="danger" text={failures[refusal]} />}
      <FailureNotice failure={step.failure} retry={sign} />
      <Inline wrap gap={12}>
        <Button
          look={isReportNext(act) ? 'filled' : 'outline'}
          label={stepTexts.close}
          onPress={sign}
          isBusy={step.isBusy}
          disabled={refusal === 'not_started'}
        />
        {refusal === 'not_started' && (
          <Text size="small" color="muted">
            {texts.closeLater}
          </Text>
        )}
      </Inline>
    </Stack>
  )
}
