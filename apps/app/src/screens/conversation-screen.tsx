import type { ReactElement } from 'react'
import { Page } from '@/ui/page'
import type { ScreenProps } from './routes'

export function ConversationScreen(_props: ScreenProps<'Conversation'>): ReactElement {
  return <Page title="Conversation" />
}
