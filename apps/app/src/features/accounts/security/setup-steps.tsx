import type { FactorSetupView } from '@telemed/contract/second-factor'
import { type ReactElement, useEffect, useState } from 'react'
import { client } from '@/data/client'
import { checkSession } from '@/data/session'
import { onWake } from '@/platform/device'
import { useAccountTexts } from '../texts'
import { CodesStep } from './codes-step'
import { KeyStep } from './key-step'
import { PasswordStep, type StepFrame } from './password-step'

interface SetupStepsProps {
  Frame: StepFrame
  title: string
  text: string
  onDone(): void
  onClose(): void
}

/** The password, the key with its first code, then the recovery codes. Nothing of them is stored on the device. */
export function SetupSteps({ Frame, title, text, onDone, onClose }: SetupStepsProps): ReactElement {
  const texts = useAccountTexts()
  const [setup, setSetup] = useState<FactorSetupView>()
  const [isConfirmed, setConfirmed] = useState(false)
  // It may have been set up in another tab, and a session that is held has no socket to hear of it.
  useEffect(() => (setup ? undefined : onWake(checkSession)), [setup])

  if (!setup) {
    const step = { Frame, title, text, onClose }
    return <PasswordStep {...step} label={texts.proceed} send={client.secondFactor.begin} onDone={setSetup} />
  }
  if (isConfirmed) return <CodesStep Frame={Frame} codes={setup.recoveryCodes} onDone={onDone} />
  return (
    <KeyStep
      Frame={Frame}
      setup={setup}
      onDone={() => setConfirmed(true)}
      onRestart={() => setSetup(undefined)}
      onClose={onClose}
    />
  )
}
