import type { Result } from '@telemed/client/result'
import type { NetworkView } from '@telemed/contract/networks'
import { displayName } from '@telemed/domain/accounts/professional'
import { removeMember } from '@telemed/domain/networks/network'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useMe } from '@/data/session'
import { Dialog } from '@/ui/dialog'
import { List } from '@/ui/list'
import { Text } from '@/ui/text'
import { ChangeDialog } from './change-dialog'
import { IdentifiedRow, type Member } from './member-row'
import { useNetworkTexts } from './texts'

interface LeaveDialogProps {
  network: NetworkView
  onClose(): void
  onLeft(): void
}

export function LeaveDialog({ network, onClose, onLeft }: LeaveDialogProps): ReactElement {
  const texts = useNetworkTexts()
  const me = useMe()
  const [heir, setHeir] = useState<Member>()
  const networkId = network.id

  if (!heir && !removeMember(network, me.id, me.id).ok) {
    const heirs = network.members.filter(({ id, suspended }) => id !== me.id && !suspended)
    return (
      <Dialog title={texts.heirTitle} onClose={onClose}>
        <Text>{heirs.length > 0 ? texts.heirText : texts.noHeirText}</Text>
        {heirs.length > 0 && (
          <List>
            {heirs.map((member) => (
              <IdentifiedRow key={member.id} member={member} onPress={() => setHeir(member)} />
            ))}
          </List>
        )}
      </Dialog>
    )
  }

  async function leave(): Promise<Result<unknown>> {
    const handed = heir && (await client.networks.handOver({ networkId, professionalId: heir.id }))
    return handed?.ok === false ? handed : client.networks.removeMember({ networkId, professionalId: me.id })
  }

  return (
    <ChangeDialog
      title={heir ? texts.handOverTitle(displayName(heir)) : texts.leaveTitle}
      text={network.memberIds.length > 1 ? texts.leaveText : texts.leaveAloneText}
      label={heir ? texts.handOverAndLeave : texts.leave}
      member={heir}
      isDestructive
      change={leave}
      onClose={onClose}
      onDone={onLeft}
    />
  )
}
