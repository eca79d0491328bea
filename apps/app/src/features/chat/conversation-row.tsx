import type { ConversationSummary, MessageView } from '@telemed/contract/chat'
import { displayName } from '@telemed/domain/accounts/professional'
import Clock from 'lucide-react-native/icons/clock'
import MessageSquare from 'lucide-react-native/icons/message-square'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useChat } from '@/data/chat'
import { useMessageDraft } from '@/data/chat-drafts'
import { useMe } from '@/data/session'
import { useStore } from '@/platform/store'
import { Badge, Count } from '@/ui/badge'
import { ChatRow } from './chat-row'
import { fullConversationName, KIND_GLYPHS } from './naming'
import { useChatTexts } from './texts'

interface Choosable {
  isSelected: boolean
  onPress(): void
}

export function ConversationRow({
  conversation,
  ...row
}: Choosable & { conversation: ConversationSummary }): ReactElement {
  const texts = useChatTexts()
  const me = useMe()
  const { id, kind, unread, lastMessage } = conversation
  const unsent = useUnsent(id)

  function quote({ authorId, author, body, document }: MessageView): string {
    const what = body || (document?.name ?? texts.removedDocument)
    if (authorId === me.id) return texts.said(texts.you, what)
    return kind === 'network' ? texts.said(displayName(author), what) : what
  }

  const last = lastMessage ? quote(lastMessage) : texts.noMessages
  return (
    <ChatRow
      {...row}
      icon={KIND_GLYPHS[kind]}
      title={fullConversationName(conversation)}
      at={lastMessage?.sentAt}
      preview={unread > 0 ? last : (unsent.queued ?? ((!row.isSelected && unsent.drafted) || last))}
      isUnread={unread > 0}
      mark={
        <>
          {unsent.badge}
          {unread > 0 && (
            <View role="img" aria-label={texts.unreadCount(unread)}>
              <Count value={unread} />
            </View>
          )}
        </>
      }
    />
  )
}

/** Stands for a conversation that the list lacks, because it is lost or still empty, while it holds unsent text. */
export function UnsentRow({ conversationId, ...row }: Choosable & { conversationId: string }): ReactElement {
  const texts = useChatTexts()
  const { conversation } = useStore(useChat().thread(conversationId))
  const { queued, drafted, badge } = useUnsent(conversationId)
  return (
    <ChatRow
      {...row}
      icon={conversation ? KIND_GLYPHS[conversation.kind] : MessageSquare}
      title={conversation ? fullConversationName(conversation) : texts.conversation}
      preview={queued ?? drafted ?? ''}
      mark={badge}
    />
  )
}

function useUnsent(conversationId: string): {
  queued: string | undefined
  drafted: string | undefined
  badge: ReactElement | undefined
} {
  const texts = useChatTexts()
  const outgoing = useStore(useChat().queue).filter((message) => message.conversationId === conversationId)
  const draft = useMessageDraft(conversationId)
  const typed = draft.body.trim() || draft.documents[0]?.name
  const shown = outgoing.find(({ failure }) => failure) ?? outgoing.at(-1)
  return {
    queued: shown && texts.said(texts.you, shown.body || (shown.document?.name ?? '')),
    drafted: typed && texts.said(texts.draft, typed),
    badge:
      shown &&
      (shown.failure ? (
        <Badge tone="danger" icon={TriangleAlert} label={texts.failed} />
      ) : (
        <Badge tone="muted" icon={Clock} label={texts.queued} />
      )),
  }
}
