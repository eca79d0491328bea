import { accounts } from '@telemed/contract/accounts'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import { useForm } from '@/ui/form'
import { FailureNotice, Notice } from '@/ui/notice'
import { Stack } from '@/ui/stack'
import { EmailField } from './fields'
import { useAccountTexts } from './texts'

export function ForgotPasswordForm(): ReactElement {
  const texts = useAccountTexts()
  const write = useWrite()
  const [sentTo, setSentTo] = useState<string>()
  const form = useForm({
    schema: accounts.requestReset.input,
    initial: { email: '' },
    failure: write.failure,
    onValid: (input) =>
      write.run(
        () => client.accounts.requestReset(input),
        () => setSentTo(input.email),
      ),
  })

  if (sentTo) return <Notice tone="success" title={texts.linkSent} text={texts.linkSentHelp(sentTo)} />
  return (
    <Stack>
      <EmailField {...form.field('email')} onSubmitEditing={form.submit} />
      <FailureNotice failure={form.failure} retry={form.submit} title={texts.notSent} />
      <Button look="filled" label={texts.sendLink} onPress={form.submit} isBusy={write.isBusy} />
    </Stack>
  )
}
