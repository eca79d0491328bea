import type { ReactElement } from 'react'
import { Page } from '@/ui/page'

export function MessagesScreen(): ReactElement {
  return <Page kind="list" title="Messages" />
}
