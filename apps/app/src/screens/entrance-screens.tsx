import type { ReactElement } from 'react'
import { ForgotPasswordForm } from '@/features/accounts/forgot-password-form'
import { RegisterForm } from '@/features/accounts/register-form'
import { SignInForm } from '@/features/accounts/sign-in-form'
import { useAccountTexts } from '@/features/accounts/texts'
import { openGuestPage } from '@/platform/navigation/guest-door'
import { Button } from '@/ui/button'
import { Entrance } from '@/ui/entrance'
import { Inline } from '@/ui/stack'
import { go } from './routes'

export function SignInScreen(): ReactElement {
  const texts = useAccountTexts()
  return (
    <Entrance title={texts.signIn} text={texts.signInIntro}>
      <SignInForm />
      <Inline wrap justify="space-between">
        <Button look="quiet" label={texts.forgotPassword} onPress={() => go.to('ForgotPassword')} />
        <Button look="quiet" label={texts.register} onPress={() => go.to('Register')} />
      </Inline>
      <Button label={texts.patientWithCode} onPress={openGuestPage} />
    </Entrance>
  )
}

export function RegisterScreen(): ReactElement {
  const texts = useAccountTexts()
  return (
    <Entrance title={texts.register} text={texts.registerIntro}>
      <RegisterForm />
      <Button look="quiet" label={texts.backToSignIn} onPress={go.toStart} />
    </Entrance>
  )
}

export function ForgotPasswordScreen(): ReactElement {
  const texts = useAccountTexts()
  return (
    <Entrance title={texts.forgotPassword} text={texts.forgotIntro}>
      <ForgotPasswordForm />
      <Button look="quiet" label={texts.backToSignIn} onPress={go.toStart} />
    </Entrance>
  )
}
