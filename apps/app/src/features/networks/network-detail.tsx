import type { NetworkView } from '@telemed/contract/networks'
import { displayName } from '@telemed/domain/accounts/professional'
import Ban from 'lucide-react-native/icons/ban'
import Crown from 'lucide-react-native/icons/crown'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import LogOut from 'lucide-react-native/icons/log-out'
import MessageSquare from 'lucide-react-native/icons/message-square'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Pencil from 'lucide-react-native/icons/pencil'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useMe } from '@/data/session'
import { useWrite } from '@/data/write'
import { ColleagueRow } from '@/features/directory/colleague-row'
import { Badge } from '@/ui/badge'
import { Button, IconButton } from '@/ui/button'
import { List } from '@/ui/list'
import { FailureNotice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { Inline } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { Intake } from './intake'
import { LeaveDialog } from './leave-dialog'
import { InviteDialog, MemberDialog, RenameDialog } from './owner-dialogs'
import { useNetworkTexts } from './texts'

interface NetworkDetailProps {
  network: NetworkView
  onOpenConversation(conversationId: string): void
  onLeft(): void
}

export function NetworkDetail({ network, onOpenConversation, onLeft }: NetworkDetailProps): ReactElement {
  const texts = useNetworkTexts()
  const isOwner = network.ownerId === useMe().id
  const [dialog, setDialog] = useState<'invite' | 'rename' | 'leave' | null>(null)
  const open = { network, onClose: () => setDialog(null) }
  return (
    <>
      {network.description ? <Text selectable>{network.description}</Text> : null}
      <Inline wrap>
        <Button
          look="filled"
          icon={MessagesSquare}
          label={texts.openChannel}
          onPress={() => onOpenConversation(network.conversationId)}
        />
        {isOwner && <Button icon={UserPlus} label={texts.invite} onPress={() => setDialog('invite')} />}
      </Inline>
      <Members network={network} onOpenConversation={onOpenConversation} />
      <Intake network={network} isOwner={isOwner} />
      <Inline wrap>
        {isOwner && <Button icon={Pencil} label={texts.rename} onPress={() => setDialog('rename')} />}
        <Button icon={LogOut} label={texts.leave} onPress={() => setDialog('leave')} />
      </Inline>
      {dialog === 'invite' && <InviteDialog {...open} />}
      {dialog === 'rename' && <RenameDialog {...open} />}
      {dialog === 'leave' && <LeaveDialog {...open} onLeft={onLeft} />}
    </>
  )
}

function Members({ network, onOpenConversation }: Omit<NetworkDetailProps, 'onLeft'>): ReactElement {
  const texts = useNetworkTexts()
  const common = useCommonTexts()
  const me = useMe()
  const write = useWrite()
  const [managed, setManaged] = useState<NetworkView['members'][number] | null>(null)
  const writeTo = (professionalId: string): Promise<void> =>
    write.run(
      () => client.chat.createConversation({ professionalId }),
      ({ id }) => onOpenConversation(id),
    )

  return (
    <Section title={texts.members}>
      <FailureNotice {...write} title={texts.notOpened} />
      <List>
        {network.members.map((member) => {
          const name = displayName(member)
          const isMe = member.id === me.id
          return (
            <ColleagueRow
              key={member.id}
              colleague={member}
              title={isMe ? `${name} (${common.you})` : name}
              trailing={
                <>
                  {member.id === network.ownerId && <Badge tone="muted" icon={Crown} label={texts.owner} />}
                  {member.suspended && <Badge tone="warning" icon={Ban} label={texts.suspended} />}
                </>
              }
              action={
                !isMe && (
                  <>
                    {!member.suspended && (
                      <IconButton
                        icon={MessageSquare}
                        label={texts.writeTo(name)}
                        onPress={() => writeTo(member.id)}
                      />
                    )}
                    {network.ownerId === me.id && (
                      <IconButton
                        icon={Ellipsis}
                        label={texts.manage(name)}
                        onPress={() => setManaged(member)}
                      />
                    )}
                  </>
                )
              }
            />
          )
        })}
      </List>
      {managed && <MemberDialog network={network} member={managed} onClose={() => setManaged(null)} />}
    </Section>
  )
}
