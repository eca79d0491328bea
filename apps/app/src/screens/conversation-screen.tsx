import type { Result } from '@telemed/client/result'
import type { ReactElement } from 'react'
import { useChatTexts } from '@/features/chat/texts'
import { useLoading } from '@/features/documents/use-loading'
import { Page } from '@/ui/page'
import { Loaded } from '@/ui/states'
import type { ScreenProps } from './routes'

type Code = typeof import('./conversation-page')

let loaded: Code | undefined

async function load(): Promise<Result<Code>> {
  loaded ??= await import('./conversation-page')
  return { ok: true, value: loaded }
}

/** Fetches the code ahead of need, so that a conversation opens at once and without a network. */
export function prefetchConversation(): void {
  // Opening one tries again, and shows the failure.
  load().catch(() => {})
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const texts = useChatTexts()
  const code = useLoading(load)
  const { conversationId, at } = route.params
  if (loaded) return <loaded.ConversationPage key={`${conversationId}/${at}`} {...route.params} />
  return (
    <Page title={texts.conversation}>
      <Loaded reading={code} />
    </Page>
  )
}
