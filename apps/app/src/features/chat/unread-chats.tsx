import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { List } from '@/ui/list'
import { Section } from '@/ui/section'
import { ConversationRow } from './conversation-row'
import { useChatTexts } from './texts'

/** Undefined until it is known. */
export function useUnreadCount(): number | undefined {
  const { value, failure } = useRead(client.chat.unread, {})
  return value?.count ?? (failure ? 0 : undefined)
}

interface UnreadChatsProps {
  isSelected(conversationId: string): boolean
  onPick(conversationId: string): void
}

export function UnreadChats({ isSelected, onPick }: UnreadChatsProps): ReactElement | null {
  const texts = useChatTexts()
  const conversations = useRead(client.chat.unread, {}).value?.items
  if (!conversations?.length) return null
  return (
    <Section title={texts.unread}>
      <List>
        {conversations.map((conversation) => (
          <ConversationRow
            key={conversation.id}
            conversation={conversation}
            isSelected={isSelected(conversation.id)}
            onPress={() => onPick(conversation.id)}
          />
        ))}
      </List>
    </Section>
  )
}
