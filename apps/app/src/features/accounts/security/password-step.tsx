import type { Result } from '@telemed/client/result'
import { secondFactor } from '@telemed/contract/second-factor'
import type { ComponentProps, FunctionComponent, ReactElement } from 'react'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import type { Dialog } from '@/ui/dialog'
import { TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { FailureNotice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { useAccountTexts } from '../texts'

/** What a step is shown in: a dialog, or a page of its own where set-up is required. */
export type StepFrame = FunctionComponent<ComponentProps<typeof Dialog>>

interface PasswordStepProps<Value> {
  Frame: StepFrame
  title: string
  text: string
  /** Of the button that goes ahead. */
  label: string
  isDestructive?: boolean
  send(input: { password: string }): Promise<Result<Value>>
  onDone(value: Value): void
  onClose(): void
}

export function PasswordStep<Value>(props: PasswordStepProps<Value>): ReactElement {
  const { Frame, title, text, label, isDestructive, send, onDone, onClose } = props
  const texts = useAccountTexts()
  const write = useWrite()
  const form = useForm({
    schema: secondFactor.begin.input,
    initial: { password: '' },
    failure: write.failure,
    onValid: (input) => write.run(() => send(input), onDone),
  })
  const look = isDestructive ? 'danger' : 'filled'
  return (
    <Frame
      title={title}
      onClose={onClose}
      action={<Button look={look} label={label} onPress={form.submit} isBusy={write.isBusy} />}
    >
      <Text>{text}</Text>
      <TextField
        {...form.field('password')}
        label={texts.currentPassword}
        isSecret
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <FailureNotice failure={form.failure} retry={form.submit} />
    </Frame>
  )
}
