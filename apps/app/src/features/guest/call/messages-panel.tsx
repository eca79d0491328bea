import { isPassing } from '@telemed/client/result'
import type { CallMessageView } from '@telemed/contract/call-views'
import { MAX_MESSAGE_LENGTH } from '@telemed/domain/chat/message'
import { SECOND } from '@telemed/domain/time'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { ScrollView } from 'react-native'
import { useStore } from '@/platform/store'
import { LargeButton } from '@/ui/large/button'
import { LargeField } from '@/ui/large/field'
import { LargeNote, LargeText } from '@/ui/large/text'
import { Inline, Stack } from '@/ui/stack'
import { RADIUS, useColors } from '@/ui/tokens'
import type { Journey } from '../journey'
import type { SharedDocument } from './document-panel'
import { useGuestCallTexts } from './texts'
import type { Draft } from './use-draft'

const RETRY_MS = 2 * SECOND

interface Messages {
  items: CallMessageView[]
  unread: CallMessageView | undefined
}

/** Held by the call's page, which tells of a new one while the panel is closed. */
export function useMessages({ client, stay }: Journey, isShown: boolean): Messages {
  const { lastMessageSeq } = useStore(stay)
  const [items, setItems] = useState<CallMessageView[]>([])
  const [readSeq, setReadSeq] = useState(0)

  useEffect(() => {
    let isCurrent = true
    async function load(): Promise<void> {
      const result = await client.messages()
      if (!isCurrent) return
      if (result.ok) setItems(result.value.items)
      else if (isPassing(result)) setTimeout(() => isCurrent && load(), RETRY_MS)
    }
    if (lastMessageSeq > 0) void load()
    return () => {
      isCurrent = false
    }
  }, [client, lastMessageSeq])

  const unread = items.filter(({ authorId, seq }) => authorId !== null && seq > readSeq).at(-1)
  if (isShown && unread) setReadSeq(unread.seq)
  return { items, unread }
}

interface MessagesPanelProps {
  messages: Messages
  draft: Draft
  onOpen(document: SharedDocument): void
}

export function MessagesPanel({ messages, draft, onOpen }: MessagesPanelProps): ReactElement {
  const texts = useGuestCallTexts()
  const { sunken, primarySoft } = useColors()
  const list = useRef<ScrollView>(null)
  const showLatest = (): void => list.current?.scrollToEnd({ animated: false })
  return (
    <>
      <ScrollView
        ref={list}
        role="log"
        aria-label={texts.messages}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showLatest}
        onLayout={showLatest}
        style={{ flex: 1 }}
        contentContainerStyle={{ gap: 8 }}
      >
        {messages.items.length === 0 && <LargeText color="muted">{texts.noMessages}</LargeText>}
        {messages.items.map(({ id, authorId, authorName, body, document }) => (
          <Stack
            key={id}
            gap={4}
            padding={12}
            style={{ borderRadius: RADIUS.card, backgroundColor: authorId ? sunken : primarySoft }}
          >
            <LargeText strong>{authorId ? authorName : texts.you}</LargeText>
            {body ? <LargeText selectable>{body}</LargeText> : null}
            {document && (
              <LargeButton
                look={authorId ? 'filled' : 'outline'}
                label={texts.open(document.name)}
                onPress={() => onOpen(document)}
              />
            )}
          </Stack>
        ))}
      </ScrollView>
      {draft.outcome === 'failed' && <LargeNote tone="danger" text={texts.notSent} />}
      <Inline align="flex-end">
        <Stack fill>
          <LargeField
            label={texts.yourMessage}
            value={draft.body}
            onChange={draft.type}
            onSubmitEditing={draft.send}
            maxLength={MAX_MESSAGE_LENGTH}
            autoComplete="off"
            enterKeyHint="send"
          />
        </Stack>
        <LargeButton
          look="filled"
          label={texts.send}
          isBusy={draft.isSending}
          onPress={draft.send}
          style={{ minWidth: 96 }}
        />
      </Inline>
    </>
  )
}
