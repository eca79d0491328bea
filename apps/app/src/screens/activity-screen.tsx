import type { ReactElement } from 'react'
import { useActTexts } from '@/features/acts/texts'
import { Activity } from '@/features/billing/activity'
import { Page } from '@/ui/page'
import { go } from './routes'

export function ActivityScreen(): ReactElement {
  return (
    <Page title={useActTexts().activity}>
      <Activity onOpenAct={(actId) => go.to('Act', { actId })} />
    </Page>
  )
}
