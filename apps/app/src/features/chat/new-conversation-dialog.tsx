import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { Dialog } from '@/ui/dialog'
import { FailureNotice } from '@/ui/notice'
import { ColleaguePicker } from '../directory/colleague-picker'
import { useChatTexts } from './texts'

interface NewConversationDialogProps {
  onOpen(conversationId: string): void
  onClose(): void
}

export function NewConversationDialog({ onOpen, onClose }: NewConversationDialogProps): ReactElement {
  const texts = useChatTexts()
  const writing = useWrite()
  return (
    <Dialog title={texts.newConversation} onClose={onClose}>
      <FailureNotice {...writing} title={texts.notOpened} />
      <ColleaguePicker
        onPick={({ id: professionalId }) =>
          writing.run(
            () => client.chat.createConversation({ professionalId }),
            ({ id }) => {
              onClose()
              onOpen(id)
            },
          )
        }
      />
    </Dialog>
  )
}
