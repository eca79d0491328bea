import type { Outgoing } from '@telemed/client/chat/send-queue'
import type { ThreadContent } from '@telemed/client/chat/thread'
import { stateOfSent } from '@telemed/domain/chat/message'
import { DAY, type Instant, MINUTE, msBetween } from '@telemed/domain/time'
import { type ComponentProps, memo, type ReactElement } from 'react'
import { useNow } from '@/data/clock'
import { ChatColumn, Rule } from '@/ui/bubble'
import { localDate, useFormat } from '@/ui/format'
import { SentBubble, UnsentBubble } from './message-bubble'
import { useThreadTexts } from './texts'

/** After a longer pause, the same author starts a new group. */
const GROUP_MS = 5 * MINUTE

interface RowsInput extends ThreadContent {
  me: string
  unsent: Outgoing[]
  firstUnreadSeq: number | null
  foundSeq: number | null
  onOpenDocument(documentId: string): void
}

/** A message keeps its key from queued to sent, so its row stays in place. */
export function messageRows(input: RowsInput): ReactElement[] {
  const { conversation, messages, me, unsent, firstUnreadSeq, foundSeq, onOpenDocument } = input
  const sentRows = messages.map((message, index) => {
    const previous = messages[index - 1]
    const startsDay = !previous || localDate(previous.sentAt) !== localDate(message.sentAt)
    const isFirstUnread = message.seq === firstUnreadSeq
    const isOwn = message.authorId === me
    const continues =
      !startsDay &&
      !isFirstUnread &&
      previous.authorId === message.authorId &&
      msBetween(previous.sentAt, message.sentAt) < GROUP_MS
    return (
      <SentRow
        key={message.id}
        message={message}
        state={isOwn ? stateOfSent(message, conversation?.members ?? []) : null}
        showsAuthor={!isOwn && !continues && conversation?.kind !== 'direct'}
        isFound={message.seq === foundSeq}
        {...{ startsDay, isFirstUnread, continues, onOpenDocument }}
      />
    )
  })
  const unsentRows = unsent
    .filter(({ id }) => !messages.some((message) => message.id === id))
    .map((message, index) => (
      <UnsentRow
        key={message.id}
        message={message}
        mayRetry
        continues={index > 0 || messages.at(-1)?.authorId === me}
        onOpenDocument={onOpenDocument}
      />
    ))
  return [...sentRows, ...unsentRows]
}

const SentRow = memo(function SentRow({
  startsDay,
  isFirstUnread,
  ...bubble
}: ComponentProps<typeof SentBubble> & { startsDay: boolean; isFirstUnread: boolean }): ReactElement {
  const texts = useThreadTexts()
  return (
    <ChatColumn>
      {startsDay && <DayRule at={bubble.message.sentAt} />}
      {isFirstUnread && <Rule isStrong label={texts.firstUnread} />}
      <SentBubble {...bubble} />
    </ChatColumn>
  )
})

function UnsentRow(bubble: ComponentProps<typeof UnsentBubble>): ReactElement {
  return (
    <ChatColumn>
      <UnsentBubble {...bubble} />
    </ChatColumn>
  )
}

function DayRule({ at }: { at: Instant }): ReactElement {
  const texts = useThreadTexts()
  const format = useFormat()
  const [day, today] = [localDate(at), localDate(useNow())]
  const named = [texts.today, texts.yesterday][(Date.parse(today) - Date.parse(day)) / DAY]
  return <Rule label={named ?? (day.slice(0, 4) === today.slice(0, 4) ? format.day(at) : format.date(day))} />
}
