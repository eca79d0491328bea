import Network from 'lucide-react-native/icons/network'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { usePages, useRead } from '@/data/read'
import { NetworkDetail } from '@/features/networks/network-detail'
import { NetworkForm } from '@/features/networks/network-form'
import { NetworkRow, useMemberCount } from '@/features/networks/network-row'
import { useNetworkTexts } from '@/features/networks/texts'
import { Button, IconButton } from '@/ui/button'
import { Page } from '@/ui/page'
import { Empty, Loaded, PagedList } from '@/ui/states'
import { useWidth } from '@/ui/width'
import { HeaderActions } from './header-actions'
import { go, type ScreenProps, useIsOpen } from './routes'

export function NetworksScreen(): ReactElement {
  const texts = useNetworkTexts()
  const isOpen = useIsOpen()
  const create = (): void => go.to('NewNetwork')
  return (
    <Page
      kind="list"
      title={texts.networks}
      actions={
        <>
          <HeaderActions />
          <IconButton filled={useWidth() === 'phone'} icon={Plus} label={texts.newNetwork} onPress={create} />
        </>
      }
    >
      <PagedList
        pages={usePages(client.networks.list, {})}
        empty={
          <Empty icon={Network} title={texts.empty} text={texts.emptyHelp}>
            <Button label={texts.start} onPress={create} />
          </Empty>
        }
      >
        {(network) => (
          <NetworkRow
            key={network.id}
            network={network}
            isSelected={isOpen(network.id)}
            onPress={() => go.to('Network', { networkId: network.id })}
          />
        )}
      </PagedList>
    </Page>
  )
}

export function NewNetworkScreen(): ReactElement {
  return (
    <Page title={useNetworkTexts().newNetwork}>
      <NetworkForm onCreated={(networkId) => go.instead('Network', { networkId })} />
    </Page>
  )
}

export function NetworkScreen({ route }: ScreenProps<'Network'>): ReactElement {
  const texts = useNetworkTexts()
  const { members } = useMemberCount()
  const reading = useRead(client.networks.get, { networkId: route.params.networkId })
  const network = reading.value
  return (
    <Page
      title={network?.name ?? texts.network}
      subtitle={network ? members(network.memberIds.length) : undefined}
    >
      <Loaded reading={reading}>
        {(loaded) => (
          <NetworkDetail
            key={loaded.id}
            network={loaded}
            onOpenConversation={(conversationId) => go.to('Conversation', { conversationId })}
            onLeft={go.toStart}
          />
        )}
      </Loaded>
    </Page>
  )
}
