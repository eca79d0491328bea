import type { ActView } from '@telemed/contract/acts'
import { finishFollowUp, isFollowUpDue } from '@telemed/domain/acts/follow-up'
import { isProgress } from '@telemed/domain/decision'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { Button } from '@/ui/button'
import { localDate, useFormat } from '@/ui/format'
import { FailureNotice, Notice } from '@/ui/notice'
import { useAdviceTexts } from './advice-texts'
import { useActStep } from './use-act-step'
import { useActor } from './use-actor'

export function FollowUp({ act }: { act: ActView }): ReactElement | null {
  const texts = useAdviceTexts()
  const format = useFormat()
  const step = useActStep()
  const isDue = isFollowUpDue(act, localDate(useNow()))
  const actor = useActor(act)
  if (!act.followUpOn || !isProgress(finishFollowUp(act, actor))) return null

  const date = texts.followUpOn(format.date(act.followUpOn))
  return (
    <>
      <Notice
        tone={isDue ? 'warning' : 'info'}
        title={isDue ? texts.followUpDue : date}
        text={isDue ? date : texts.comesBack}
      >
        <Button
          label={texts.finishFollowUp}
          isBusy={step.isBusy}
          onPress={() => step.run(() => client.acts.finishFollowUp({ actId: act.id }))}
        />
      </Notice>
      <FailureNotice {...step} />
    </>
  )
}
