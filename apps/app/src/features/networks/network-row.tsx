import type { AdviceLineView, NetworkSummary } from '@telemed/contract/networks'
import Network from 'lucide-react-native/icons/network'
import type { ReactElement } from 'react'
import { dotted } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { Row, type RowProps } from '@/ui/list'

export const useMemberCount = defineTexts({
  members: [
    (count: number) => `${count} member${count > 1 ? 's' : ''}`,
    (count: number) => `${count} membre${count > 1 ? 's' : ''}`,
  ],
  adviceLine: ['Advice line', 'Ligne d’avis'],
})

export function NetworkRow({
  network,
  ...row
}: { network: NetworkSummary | AdviceLineView } & Partial<RowProps>): ReactElement {
  const { members, adviceLine } = useMemberCount()
  return (
    <Row
      icon={Network}
      title={network.name}
      subtitle={
        'memberIds' in network ? dotted(members(network.memberIds.length), network.description) : adviceLine
      }
      {...row}
    />
  )
}
