import SquarePen from 'lucide-react-native/icons/square-pen'
import { type ReactElement, useState } from 'react'
import { ConversationList } from '@/features/chat/conversation-list'
import { MessageSearch } from '@/features/chat/message-search'
import { NewConversationDialog } from '@/features/chat/new-conversation-dialog'
import { useChatTexts } from '@/features/chat/texts'
import { UnavailableNotice, useIsChatDown } from '@/features/chat/unavailable-notice'
import { IconButton } from '@/ui/button'
import { SearchField } from '@/ui/field'
import { Page } from '@/ui/page'

import { useWidth } from '@/ui/width'
import { HeaderActions } from './header-actions'
import { go, useIsOpen } from './routes'

function open(conversationId: string, seq?: number): void {
  go.to('Conversation', seq ? { conversationId, at: String(seq) } : { conversationId })
}

export function MessagesScreen(): ReactElement {
  const texts = useChatTexts()
  const isOpen = useIsOpen()
  const [q, setQ] = useState('')
  const [isStarting, setStarting] = useState(false)
  const start = (): void => setStarting(true)
  return (
    <Page
      kind="list"
      title={texts.messages}
      actions={
        <>
          <HeaderActions />
          <IconButton
            filled={useWidth() === 'phone'}
            icon={SquarePen}
            label={texts.newConversation}
            onPress={start}
          />
        </>
      }
      pinned={
        <>
          <SearchField label={texts.search} value={q} onChange={setQ} />
          {useIsChatDown() && <UnavailableNotice />}
        </>
      }
    >
      {q.trim() ? (
        <MessageSearch q={q.trim()} onPick={open} />
      ) : (
        <ConversationList isSelected={isOpen} onPick={open} onNew={start} />
      )}
      {isStarting && <NewConversationDialog onOpen={open} onClose={() => setStarting(false)} />}
    </Page>
  )
}
