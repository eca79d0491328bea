import type { ReactElement } from 'react'
import { amendSession } from '@/data/session'
import { Button } from '@/ui/button'
import { Entrance } from '@/ui/entrance'
import { Stack } from '@/ui/stack'
import { useAccountTexts } from '../texts'
import { useSignOut } from '../use-sign-out'
import type { StepFrame } from './password-step'
import { SetupSteps } from './setup-steps'
import { useSecurityTexts } from './texts'

const PageFrame: StepFrame = ({ title, action, closeLabel, onClose, children }) => {
  const texts = useAccountTexts()
  return (
    <Entrance title={title}>
      <Stack>
        {children}
        {action}
        <Button look={action ? 'quiet' : 'filled'} label={closeLabel ?? texts.signOut} onPress={onClose} />
      </Stack>
    </Entrance>
  )
}

/** All that there is, for an account without the second factor that its server requires. */
export function RequiredSetup(): ReactElement {
  const texts = useSecurityTexts()
  return (
    <SetupSteps
      Frame={PageFrame}
      title={texts.setUp}
      text={`${texts.required} ${texts.setUpText}`}
      onDone={() => amendSession({ mustSetUpFactor: false })}
      onClose={useSignOut()}
    />
  )
}
