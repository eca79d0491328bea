import type { ActView } from '@telemed/contract/acts'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { Button } from '@/ui/button'
import { useStepTexts } from './step-texts'
import type { ActStep } from './use-act-step'

export function DismissButton({ act, step }: { act: ActView; step: ActStep }): ReactElement {
  return (
    <Button
      label={useStepTexts().dismiss}
      isBusy={step.isBusy}
      onPress={() => step.run(() => client.acts.dismiss({ actId: act.id }))}
    />
  )
}
