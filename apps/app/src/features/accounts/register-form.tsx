import { accounts } from '@telemed/contract/accounts'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { signIn } from '@/data/session'
import { useWrite } from '@/data/write'
import { BLANK_IDENTITY, IdentityFields } from '@/features/profile/identity-fields'
import { newId } from '@/platform/device'
import { Button } from '@/ui/button'
import { useForm } from '@/ui/form'
import { useLanguage } from '@/ui/language'
import { FailureNotice } from '@/ui/notice'
import { Stack } from '@/ui/stack'
import { EmailField, NewPasswordField } from './fields'
import { useAccountTexts } from './texts'

export function RegisterForm(): ReactElement {
  const texts = useAccountTexts()
  const language = useLanguage()
  const [id] = useState(newId)
  const write = useWrite()
  const form = useForm({
    schema: accounts.register.input,
    initial: { ...BLANK_IDENTITY, email: '', password: '' },
    prepare: (typed) => ({ ...typed, id, language }),
    failure: write.failure,
    onValid: (input) =>
      write.run(async () => {
        const registered = await client.accounts.register(input)
        return registered.ok ? signIn({ email: input.email, password: input.password }) : registered
      }),
  })

  return (
    <Stack>
      <IdentityFields form={form} />
      <EmailField {...form.field('email')} />
      <NewPasswordField {...form.field('password')} label={texts.password} onSubmitEditing={form.submit} />
      <FailureNotice failure={form.failure} retry={form.submit} />
      <Button look="filled" label={texts.register} onPress={form.submit} isBusy={write.isBusy} />
    </Stack>
  )
}
