import { accounts } from '@telemed/contract/accounts'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { FailureNotice } from '@/ui/notice'
import { useCommonTexts } from '@/ui/texts'
import { NewPasswordField } from './fields'
import { useAccountTexts } from './texts'

export function ChangePasswordDialog({ onClose, onDone }: { onClose(): void; onDone(): void }): ReactElement {
  const texts = useAccountTexts()
  const common = useCommonTexts()
  const write = useWrite()
  const form = useForm({
    schema: accounts.changePassword.input,
    initial: { currentPassword: '', password: '' },
    failure: write.failure,
    onValid: (input) => write.run(() => client.accounts.changePassword(input), onDone),
  })
  return (
    <Dialog
      title={texts.changePassword}
      onClose={onClose}
      action={<Button look="filled" label={common.save} onPress={form.submit} isBusy={write.isBusy} />}
    >
      <TextField
        {...form.field('currentPassword')}
        label={texts.currentPassword}
        isSecret
        autoComplete="current-password"
      />
      <NewPasswordField {...form.field('password')} onSubmitEditing={form.submit} />
      <FailureNotice failure={form.failure} retry={form.submit} />
    </Dialog>
  )
}
