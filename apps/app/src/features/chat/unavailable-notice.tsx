import type { ReactElement } from 'react'
import { socketState } from '@/data/live'
import { useIsOffline } from '@/data/offline'
import { useStore } from '@/platform/store'
import { Notice } from '@/ui/notice'
import { useChatTexts } from './texts'

export function useIsChatDown(): boolean {
  // A socket takes a while to notice that its network is gone.
  const isOffline = useIsOffline()
  return useStore(socketState) === 'down' || isOffline
}

export function UnavailableNotice(): ReactElement {
  const texts = useChatTexts()
  return <Notice tone="warning" title={texts.unavailable} text={texts.unavailableHelp} />
}
