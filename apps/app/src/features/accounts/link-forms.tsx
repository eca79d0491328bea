/** What the links in mails lead to. Each waits for a press, so a mail scanner that renders it uses nothing up. */
import { accounts } from '@telemed/contract/accounts'
import { operator } from '@telemed/contract/operator'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { signIn } from '@/data/session'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import { useForm } from '@/ui/form'
import { FailureNotice } from '@/ui/notice'
import { Stack } from '@/ui/stack'
import { EmailField, NewPasswordField } from './fields'
import { useAccountTexts } from './texts'

export interface LinkFormProps {
  token: string
  onDone(): void
}

export function ResetForm({ token, onDone }: LinkFormProps): ReactElement {
  const texts = useAccountTexts()
  const write = useWrite()
  const form = useForm({
    schema: accounts.finishReset.input,
    initial: { token, password: '' },
    failure: write.failure,
    onValid: (input) => write.run(() => client.accounts.finishReset(input), onDone),
  })
  return (
    <Stack>
      <NewPasswordField {...form.field('password')} onSubmitEditing={form.submit} />
      <FailureNotice failure={form.failure} retry={form.submit} />
      <Button look="filled" label={texts.setPassword} onPress={form.submit} isBusy={write.isBusy} />
    </Stack>
  )
}

export function ConfirmEmailForm({ token, onDone }: LinkFormProps): ReactElement {
  const texts = useAccountTexts()
  const write = useWrite()
  const submit = () => write.run(() => client.accounts.confirmEmail({ token }), onDone)
  return (
    <Stack>
      <FailureNotice {...write} />
      <Button look="filled" label={texts.confirmEmail} onPress={submit} isBusy={write.isBusy} />
    </Stack>
  )
}

export function OperatorSetupForm({ token, onDone }: LinkFormProps): ReactElement {
  const texts = useAccountTexts()
  const write = useWrite()
  const form = useForm({
    schema: operator.setUp.input,
    initial: { token, email: '', password: '' },
    failure: write.failure,
    onValid: ({ email, password }) =>
      write.run(async () => {
        const created = await client.operator.setUp({ token, email, password })
        return created.ok ? signIn({ email, password }) : created
      }, onDone),
  })
  return (
    <Stack>
      <EmailField {...form.field('email')} />
      <NewPasswordField {...form.field('password')} label={texts.password} onSubmitEditing={form.submit} />
      <FailureNotice failure={form.failure} retry={form.submit} />
      <Button look="filled" label={texts.setupTitle} onPress={form.submit} isBusy={write.isBusy} />
    </Stack>
  )
}
