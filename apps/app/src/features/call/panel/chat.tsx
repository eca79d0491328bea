import type { CallMessageView } from '@telemed/contract/call-views'
import FileText from 'lucide-react-native/icons/file-text'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import type { Reading } from '@/data/read'
import { useMe } from '@/data/session'
import { MessageInput, useTooLong } from '@/features/chat/thread/message-input'
import { newId } from '@/platform/device'
import { Timeline } from '@/platform/timeline/timeline'
import type { Target } from '@/platform/timeline/timeline-sight'
import { Bubble } from '@/ui/bubble'
import { Button } from '@/ui/button'
import { dotted, useFormat } from '@/ui/format'
import { FailureNotice, Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { useCallTexts } from '../texts'
import { useHoldUnsent } from './unsent'
import { useOutbox } from './use-outbox'

interface CallChatProps {
  actId: string
  messages: Reading<{ items: CallMessageView[] }>
  onRead(documentId: string): void
}

export function CallChat({ actId, messages, onRead }: CallChatProps): ReactElement {
  const texts = useCallTexts()
  const [target, setTarget] = useState<Target>({ key: null })
  const outbox = useOutbox((message) => client.calls.send({ actId, ...message }))
  const items = messages.value?.items ?? []
  const unsent = outbox.messages.filter(({ id }) => !items.some((item) => item.id === id))
  useHoldUnsent(unsent.some(({ state }) => state !== 'sent'))

  return (
    <Stack fill gap={8} padding={12} style={{ paddingTop: 0 }}>
      <Timeline
        label={texts.messages}
        target={target}
        follows
        onSight={() => {}}
        header={
          <Stack gap={8} padding={8}>
            <Text size="small" color="muted" centered>
              {texts.everyoneReads}
            </Text>
            <Loaded reading={messages} />
          </Stack>
        }
        rows={[
          ...items.map((message) => <Message key={message.id} message={message} onRead={onRead} />),
          ...unsent.map(({ id, body, state }) => (
            <Bubble key={id} isOwn continues={false} look={state === 'failed' ? 'failed' : undefined}>
              <Text selectable>{body}</Text>
              <Text size="caption" color="muted">
                {state === 'failed' ? texts.notSent : texts.sending}
              </Text>
            </Bubble>
          )),
        ]}
        footer={null}
      />
      <FailureNotice failure={outbox.failure} retry={outbox.retry} title={texts.notSent} />
      <MessageBox
        onSend={(body) => {
          outbox.add({ id: newId(), body })
          setTarget({ key: null })
        }}
      />
    </Stack>
  )
}

function Message({
  message,
  onRead,
}: { message: CallMessageView } & Pick<CallChatProps, 'onRead'>): ReactElement {
  const texts = useCallTexts()
  const format = useFormat()
  const { authorId, authorName, body, document, sentAt } = message
  const isOwn = authorId === useMe().id
  return (
    <Bubble isOwn={isOwn} continues={false}>
      {!isOwn && (
        <Text size="caption" strong color="primary">
          {dotted(authorName, authorId === null && texts.patient)}
        </Text>
      )}
      {document && (
        <Inline>
          <Button look="quiet" icon={FileText} label={document.name} onPress={() => onRead(document.id)} />
        </Inline>
      )}
      {body ? <Text selectable>{body}</Text> : null}
      <Text size="caption" color="muted">
        {format.time(sentAt)}
      </Text>
    </Bubble>
  )
}

function MessageBox({ onSend }: { onSend(body: string): void }): ReactElement {
  const [typed, setTyped] = useState('')
  const body = typed.trim()
  useHoldUnsent(body !== '')
  const tooLong = useTooLong(body)

  function send(): void {
    if (!body) return
    onSend(body)
    setTyped('')
  }
  return (
    <>
      {tooLong && <Notice tone="danger" text={tooLong} />}
      <Inline align="flex-end">
        <MessageInput value={typed} onChange={setTyped} onSend={send} maxHeight={120} />
      </Inline>
    </>
  )
}
