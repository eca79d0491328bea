import MessageSquare from 'lucide-react-native/icons/message-square'
import { type ReactElement, useState } from 'react'
import { listedConversation } from '@/data/chat-lists'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { useWrite } from '@/data/write'
import { IconButton } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { FailureNotice } from '@/ui/notice'
import { useChatTexts } from './texts'

interface ActMessagesButtonProps {
  actId: string
  onOpen(conversationId: string): void
}

export function ActMessagesButton({ actId, onOpen }: ActMessagesButtonProps): ReactElement {
  const texts = useChatTexts()
  const writing = useWrite()
  const [isAsked, setAsked] = useState(false)
  const unread = useRead(client.chat.unread, {}).value?.items.find((one) => one.actId === actId)?.unread ?? 0

  function open(): void {
    // One that is already known opens without the network.
    const known = listedConversation((one) => one.actId === actId)
    setAsked(!known)
    if (known) onOpen(known.id)
    else
      void writing.run(
        () => client.chat.createConversation({ actId }),
        ({ id }) => onOpen(id),
      )
  }

  return (
    <>
      <IconButton
        icon={MessageSquare}
        count={unread}
        label={unread > 0 ? `${texts.aboutAct}, ${texts.unreadCount(unread)}` : texts.aboutAct}
        onPress={open}
      />
      {isAsked && writing.failure && (
        <Dialog title={texts.messages} onClose={() => setAsked(false)}>
          <FailureNotice {...writing} title={texts.notOpened} />
        </Dialog>
      )}
    </>
  )
}
