import type { Outgoing } from '@telemed/client/chat/send-queue'
import type { MessageView } from '@telemed/contract/chat'
import type { DocumentSummary } from '@telemed/contract/documents'
import { displayName } from '@telemed/domain/accounts/professional'
import { type MessageState, wasSentLate } from '@telemed/domain/chat/message'
import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Clock from 'lucide-react-native/icons/clock'
import Eye from 'lucide-react-native/icons/eye'
import History from 'lucide-react-native/icons/history'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement, ReactNode } from 'react'
import { useChat } from '@/data/chat'
import { useNow } from '@/data/clock'
import { Bubble } from '@/ui/bubble'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialog'
import { useFailureTexts } from '@/ui/failure-texts'
import { localDate, useFormat } from '@/ui/format'
import { type Glyph, Icon } from '@/ui/icon'
import { List } from '@/ui/list'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import type { Tone } from '@/ui/tokens'
import { DocumentRow } from '../../documents/document-row'
import { useChatTexts } from '../texts'
import { useThreadTexts } from './texts'

interface Placed {
  continues: boolean
  onOpenDocument(documentId: string): void
}

interface SentBubbleProps extends Placed {
  message: MessageView
  /** Null for someone else's. */
  state: MessageState | null
  showsAuthor: boolean
  isFound: boolean
}

export function SentBubble(props: SentBubbleProps): ReactElement {
  const { message, state, showsAuthor, isFound, continues, onOpenDocument } = props
  const { author, documentId, document, writtenAt, sentAt } = message
  const texts = useChatTexts()
  const { written, at, on } = useThreadTexts()
  const format = useFormat()
  const when = localDate(writtenAt) === localDate(sentAt) ? at : on
  return (
    <Bubble isOwn={state !== null} continues={continues} look={isFound ? 'found' : undefined}>
      {showsAuthor && (
        <Text size="small" strong color="primary">
          {displayName(author)}
        </Text>
      )}
      {wasSentLate(message) && (
        <Mark icon={History} tone="warning" label={written(when(format.moment(writtenAt, sentAt)))} />
      )}
      {documentId && !document && <Text color="muted">{texts.removedDocument}</Text>}
      <Content {...message} time={format.time(sentAt)} onOpenDocument={onOpenDocument}>
        {state && <Mark icon={Check} label={texts.sent} />}
        {state === 'delivered' && <Mark icon={CheckCheck} label={texts.delivered} />}
        {state === 'read' && <Mark icon={Eye} tone="primary" label={texts.read} />}
      </Content>
    </Bubble>
  )
}

interface UnsentBubbleProps extends Placed {
  message: Outgoing
  mayRetry: boolean
}

export function UnsentBubble({
  message,
  mayRetry,
  continues,
  onOpenDocument,
}: UnsentBubbleProps): ReactElement {
  const { id, failure, writtenAt } = message
  const texts = useChatTexts()
  const common = useCommonTexts()
  const failures = useFailureTexts()
  const { queue } = useChat()
  const time = useFormat().moment(writtenAt, useNow())
  return (
    <Bubble isOwn continues={continues} look={failure ? 'failed' : undefined}>
      <Content {...message} time={time} onOpenDocument={onOpenDocument}>
        {failure ? (
          <Mark icon={TriangleAlert} tone="danger" label={texts.failed} />
        ) : (
          <Mark icon={Clock} label={texts.queued} />
        )}
      </Content>
      {failure && (
        <>
          <Text role="alert" size="small" color="danger">
            {failures[failure]}
          </Text>
          <Inline wrap justify="flex-end" style={{ paddingVertical: 4 }}>
            <DiscardButton onDiscard={() => queue.remove(id)} />
            {mayRetry && <Button label={common.retry} onPress={() => queue.retry(id)} />}
          </Inline>
        </>
      )}
    </Bubble>
  )
}

export function DiscardButton({ onDiscard }: { onDiscard(): void }): ReactElement {
  const { discard } = useChatTexts()
  const { discardTitle: title, discardText: text } = useThreadTexts()
  return (
    <Button
      label={discard}
      onPress={async () => {
        if (await confirm({ title, text, confirmLabel: discard, isDestructive: true })) onDiscard()
      }}
    />
  )
}

interface ContentProps extends Pick<Placed, 'onOpenDocument'> {
  body: string
  document: DocumentSummary | null
  time: string
  /** Its marks. */
  children: ReactNode
}

function Content({ body, document, time, onOpenDocument, children }: ContentProps): ReactElement {
  return (
    <>
      {document && (
        <Stack style={{ marginVertical: 4, width: 340, maxWidth: '100%' }}>
          <List>
            <DocumentRow document={document} onPress={() => onOpenDocument(document.id)} />
          </List>
        </Stack>
      )}
      <Inline wrap gap={0} align="flex-end" style={{ columnGap: 12 }}>
        {body ? (
          <Text selectable style={{ maxWidth: '100%' }}>
            {body}
          </Text>
        ) : null}
        <Inline wrap gap={0} style={{ marginLeft: 'auto', columnGap: 8, paddingBottom: 1, maxWidth: '100%' }}>
          <Text size="caption" color="muted" style={{ fontVariant: ['tabular-nums'] }}>
            {time}
          </Text>
          {children}
        </Inline>
      </Inline>
    </>
  )
}

function Mark({ icon, label, tone = 'muted' }: { icon: Glyph; label: string; tone?: Tone }): ReactElement {
  return (
    <Inline gap={4}>
      <Icon glyph={icon} color={tone} size={14} />
      <Text size="caption" color={tone}>
        {label}
      </Text>
    </Inline>
  )
}
