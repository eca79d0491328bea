import type { ReactElement } from 'react'
import { TextField, type TextFieldProps } from '@/ui/field'
import { useAccountTexts } from './texts'

type FieldProps = Omit<TextFieldProps, 'label'> & { label?: string }

export function EmailField(props: FieldProps): ReactElement {
  const label = useAccountTexts().email
  return (
    <TextField
      label={label}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}

export function CodeField({ isRecovery, ...props }: FieldProps & { isRecovery?: boolean }): ReactElement {
  const texts = useAccountTexts()
  return (
    <TextField
      label={isRecovery ? texts.recoveryCode : texts.appCode}
      inputMode={isRecovery ? 'text' : 'numeric'}
      autoComplete={isRecovery ? 'off' : 'one-time-code'}
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  )
}

export function NewPasswordField(props: FieldProps): ReactElement {
  const texts = useAccountTexts()
  return (
    <TextField
      label={texts.newPassword}
      hint={texts.passwordHint}
      isSecret
      autoComplete="new-password"
      {...props}
    />
  )
}
