import type { Outgoing } from '@telemed/client/chat/send-queue'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { isBlank, NO_DRAFT, useMessageDraft, useMessageDrafts } from '@/data/chat-drafts'
import { Bubble, ChatColumn, Rule } from '@/ui/bubble'
import { Inline } from '@/ui/stack'
import { Empty } from '@/ui/states'
import { Text } from '@/ui/text'
import { useChatTexts } from '../texts'
import { DiscardButton, UnsentBubble } from './message-bubble'
import { useThreadTexts } from './texts'

interface LostConversationProps {
  conversationId: string
  unsent: Outgoing[]
  onOpenDocument(documentId: string): void
}

/** All that is left of it is what the person wrote and could not send, to copy or discard. */
export function LostConversation({
  conversationId,
  unsent,
  onOpenDocument,
}: LostConversationProps): ReactElement {
  const texts = useThreadTexts()
  const chatTexts = useChatTexts()
  const drafts = useMessageDrafts()
  const draft = useMessageDraft(conversationId)
  return (
    <ScrollView role="status" contentContainerStyle={{ paddingBottom: 24 }}>
      <ChatColumn>
        <Empty icon={Lock} title={texts.lost} text={texts.lostHelp} />
        {(unsent.length > 0 || !isBlank(draft)) && <Rule label={chatTexts.unsent} />}
        {unsent.map((message) => (
          <UnsentBubble
            key={message.id}
            continues={false}
            mayRetry={false}
            {...{ message, onOpenDocument }}
          />
        ))}
        {!isBlank(draft) && (
          <Bubble isOwn continues={false}>
            <Text size="caption" color="muted">
              {chatTexts.draft}
            </Text>
            <Text selectable>
              {[draft.body, ...draft.documents.map(({ name }) => name)].join('\n').trim()}
            </Text>
            <Inline justify="flex-end" style={{ paddingVertical: 4 }}>
              <DiscardButton onDiscard={() => drafts.change(conversationId, () => NO_DRAFT)} />
            </Inline>
          </Bubble>
        )}
      </ChatColumn>
    </ScrollView>
  )
}
