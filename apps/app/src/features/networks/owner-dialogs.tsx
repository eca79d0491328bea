import { type NetworkView, networks } from '@telemed/contract/networks'
import { displayName } from '@telemed/domain/accounts/professional'
import Crown from 'lucide-react-native/icons/crown'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { ColleaguePicker } from '@/features/directory/colleague-picker'
import { RestoredNotice } from '@/features/unsaved/restored-notice'
import { useKeptForm } from '@/features/unsaved/use-kept-form'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { List, Row } from '@/ui/list'
import { FailureNotice } from '@/ui/notice'
import { useCommonTexts } from '@/ui/texts'
import { ChangeDialog } from './change-dialog'
import type { Member } from './member-row'
import { NamingFields } from './naming-fields'
import { useNetworkTexts } from './texts'

interface OwnerDialogProps {
  network: NetworkView
  onClose(): void
}

export function InviteDialog({ network, onClose }: OwnerDialogProps): ReactElement {
  const texts = useNetworkTexts()
  const [invitee, setInvitee] = useState<Member>()
  if (!invitee) {
    return (
      <Dialog title={texts.inviteTitle} onClose={onClose}>
        <ColleaguePicker exceptIds={network.memberIds} onPick={setInvitee} />
      </Dialog>
    )
  }
  return (
    <ChangeDialog
      title={texts.addTitle(displayName(invitee))}
      text={texts.addText}
      label={texts.add}
      member={invitee}
      change={() => client.networks.invite({ networkId: network.id, professionalId: invitee.id })}
      onClose={onClose}
    />
  )
}

export function MemberDialog({
  network,
  member,
  onClose,
}: OwnerDialogProps & { member: NetworkView['members'][number] }): ReactElement {
  const texts = useNetworkTexts()
  const [step, setStep] = useState<'handOver' | 'remove'>()
  const name = displayName(member)
  if (!step) {
    return (
      <Dialog title={name} onClose={onClose}>
        <List>
          {!member.suspended && (
            <Row icon={Crown} title={texts.handOver} onPress={() => setStep('handOver')} />
          )}
          <Row icon={UserMinus} title={texts.remove} onPress={() => setStep('remove')} />
        </List>
      </Dialog>
    )
  }

  const call = step === 'remove' ? client.networks.removeMember : client.networks.handOver
  return (
    <ChangeDialog
      title={texts[`${step}Title`](name)}
      text={texts[`${step}Text`]}
      label={texts[step]}
      member={member}
      isDestructive={step === 'remove'}
      change={() => call({ networkId: network.id, professionalId: member.id })}
      onClose={onClose}
    />
  )
}

export function RenameDialog({ network, onClose }: OwnerDialogProps): ReactElement {
  const texts = useNetworkTexts()
  const common = useCommonTexts()
  const write = useWrite()
  const form = useKeptForm(`naming/${network.id}`, {
    schema: networks.rename.input,
    initial: { name: network.name, description: network.description },
    prepare: (typed) => ({ ...typed, networkId: network.id }),
    failure: write.failure,
    // An absent description would leave the old one in place.
    onValid: (input) =>
      write.run(() => client.networks.rename({ ...input, description: input.description ?? null }), onClose),
  })
  return (
    <Dialog
      title={texts.renameTitle}
      hasUnsaved={form.hasUnsaved}
      onClose={onClose}
      action={<Button look="filled" label={common.save} onPress={form.submit} isBusy={write.isBusy} />}
    >
      {form.isRestored && <RestoredNotice />}
      <NamingFields form={form} />
      <FailureNotice failure={form.failure} retry={form.submit} />
    </Dialog>
  )
}
