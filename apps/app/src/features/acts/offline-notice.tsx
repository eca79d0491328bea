import type { ReactElement } from 'react'
import { useIsOffline } from '@/data/offline'
import { Notice } from '@/ui/notice'
import { useActTexts } from './texts'

/** The reason beside a control that would create an act. */
export function NoActOffline(): ReactElement | null {
  const texts = useActTexts()
  return useIsOffline() ? <Notice tone="warning" text={texts.notOffline} /> : null
}
