import type { ConversationNaming } from '@telemed/contract/chat'
import { displayName } from '@telemed/domain/accounts/professional'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useChat } from '@/data/chat'
import { useMe } from '@/data/session'
import { useStore } from '@/platform/store'
import { Timeline } from '@/platform/timeline/timeline'
import { ChatColumn } from '@/ui/bubble'
import { Button, IconButton } from '@/ui/button'
import { FailureNotice } from '@/ui/notice'
import { Stack } from '@/ui/stack'
import { Spinner } from '@/ui/states'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { RADIUS, useColors } from '@/ui/tokens'
import { useChatTexts } from '../texts'
import { useIsChatDown } from '../unavailable-notice'
import { Composer } from './composer'
import { LostConversation } from './lost-conversation'
import { messageRows } from './message-rows'
import { useThreadTexts } from './texts'
import { useReading } from './use-reading'

interface ThreadViewProps {
  conversationId: string
  /** Undefined while nothing is known of it, and nobody should write to an unnamed reader. */
  naming: ConversationNaming | undefined
  foundSeq: number | null
  onOpenDocument(documentId: string): void
}

export function ThreadView({
  conversationId,
  naming,
  foundSeq,
  onOpenDocument,
}: ThreadViewProps): ReactElement {
  const texts = useThreadTexts()
  const chatTexts = useChatTexts()
  const common = useCommonTexts()
  const { surface, border } = useColors()
  const chat = useChat()
  const me = useMe().id
  const thread = chat.thread(conversationId)
  const { conversation, messages, isAtLatest, failure } = useStore(thread)
  const unsent = useStore(chat.queue).filter((message) => message.conversationId === conversationId)
  const { target, firstUnreadSeq, below, onSight, toLatest } = useReading(conversationId, foundSeq)
  const isDown = useIsChatDown()

  if (conversation === null) return <LostConversation {...{ conversationId, unsent, onOpenDocument }} />

  const note = (text: string): ReactElement => (
    <Stack padding={24}>
      <Text size="small" color="muted" centered>
        {text}
      </Text>
    </Stack>
  )
  const more = failure ? note(texts.notOnDevice) : <Spinner />
  const other = conversation?.other
  const start = note(other ? texts.readBy(displayName(other)) : texts.readByNetwork)

  return (
    <>
      {failure && !isDown && (
        <Stack padding={12}>
          <FailureNotice failure={failure} retry={thread.sync} title={common.notLoaded} />
        </Stack>
      )}
      <View style={{ flex: 1 }}>
        <Timeline
          label={chatTexts.messages}
          rows={messageRows({
            ...{ conversation, messages, me, firstUnreadSeq, foundSeq, onOpenDocument },
            unsent: isAtLatest || failure ? unsent : [],
          })}
          header={conversation && (messages[0]?.seq ?? 1) === 1 ? start : more}
          footer={isAtLatest ? <View style={{ height: 12 }} /> : more}
          follows={isAtLatest}
          {...{ target, onSight }}
        />
        <View style={{ position: 'absolute', left: 0, right: 0, bottom: 12, height: 0 }}>
          <ChatColumn>
            <View
              style={{ position: 'absolute', bottom: 0, alignSelf: below === 'new' ? 'center' : 'flex-end' }}
            >
              {below === 'new' && (
                <Button look="filled" icon={ArrowDown} label={texts.newMessages} onPress={toLatest} />
              )}
              {below === 'old' && (
                <View
                  style={{
                    backgroundColor: surface,
                    borderColor: border,
                    borderWidth: 1,
                    borderRadius: RADIUS.control,
                  }}
                >
                  <IconButton icon={ArrowDown} label={texts.latest} onPress={toLatest} />
                </View>
              )}
            </View>
          </ChatColumn>
        </View>
      </View>
      {naming && <Composer conversation={naming} onSent={toLatest} />}
    </>
  )
}
