import type { ConversationNaming } from '@telemed/contract/chat'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { type ReactElement, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useChat } from '@/data/chat'
import { isBlank, useMessageDraft, useMessageDrafts } from '@/data/chat-drafts'
import { type LocalFile, pickFiles, SOURCES } from '@/platform/files/picker'
import { HAS_KEYBOARD } from '@/platform/input/message-box'
import { ChatColumn } from '@/ui/bubble'
import { IconButton } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { DropArea } from '@/ui/drop-area'
import { List } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useColors } from '@/ui/tokens'
import { FileChooser } from '../../documents/file-chooser'
import { MessageInput, useTooLong } from './message-input'
import { useThreadTexts } from './texts'
import { useAttachments } from './use-attachments'

const TALLEST = 168

interface ComposerProps {
  conversation: ConversationNaming
  onSent(): void
}

export function Composer({ conversation, onSent }: ComposerProps): ReactElement {
  const texts = useThreadTexts()
  const { divider } = useColors()
  const chat = useChat()
  const drafts = useMessageDrafts()
  const draft = useMessageDraft(conversation.id)
  const { body } = draft
  const attachments = useAttachments(conversation)

  const [isChoosing, setChoosing] = useState(false)
  const [refusal, setRefusal] = useState<'stillUploading' | 'noRoom' | null>(null)
  if (refusal === 'stillUploading' && !attachments.isUnsettled) setRefusal(null)

  const problem = useTooLong(body) ?? (refusal && texts[refusal])

  /** Each document is a message, and the first carries the text. The draft gives up only what is stored. */
  function queueDraft(): boolean {
    for (let left = drafts.get()[conversation.id]; left; left = drafts.get()[conversation.id]) {
      const [document, ...documents] = left.documents
      const text = left.body.trim()
      if ((text || document) && !chat.send(conversation.id, text, document)) return false
      drafts.change(conversation.id, () => ({ body: '', documents }))
    }
    return true
  }

  function send(): void {
    const refused = attachments.isUnsettled ? 'stillUploading' : queueDraft() ? null : 'noRoom'
    setRefusal(refused)
    if (!refused) onSent()
  }

  function add(files: LocalFile[] | 'denied'): void {
    setChoosing(false)
    if (files !== 'denied') void attachments.add(files)
  }

  return (
    <View style={{ borderTopWidth: 1, borderColor: divider, paddingVertical: 8 }}>
      <ChatColumn>
        <Stack gap={8}>
          {attachments.isHovering && (
            <DropArea isActive>
              <Text size="small">{texts.drop}</Text>
            </DropArea>
          )}
          {attachments.rows.length > 0 && (
            <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight: TALLEST }}>
              <List>{attachments.rows}</List>
            </ScrollView>
          )}
          {problem ? <Notice tone="danger" text={problem} /> : null}
          <Inline align="flex-end">
            <View style={{ marginLeft: -8, marginRight: -4 }}>
              <IconButton
                icon={Paperclip}
                label={texts.attach}
                onPress={() => (SOURCES.length > 1 ? setChoosing(true) : pickFiles('files').then(add))}
              />
            </View>
            <MessageInput
              value={body}
              onChange={(typed) => drafts.change(conversation.id, () => ({ body: typed }))}
              onSend={send}
              maxHeight={TALLEST}
              autoFocus={HAS_KEYBOARD}
              isEmpty={isBlank(draft) && !attachments.isUnsettled}
            />
          </Inline>
        </Stack>
      </ChatColumn>
      {isChoosing && (
        <Dialog title={texts.attach} onClose={() => setChoosing(false)}>
          <FileChooser onFiles={add} />
        </Dialog>
      )}
    </View>
  )
}
