import type { ActSummary, ActView } from '@telemed/contract/acts'
import type { CallMessageView } from '@telemed/contract/call-views'
import { calls } from '@telemed/contract/calls'
import type { DocumentSummary } from '@telemed/contract/documents'
import { useEffect, useState } from 'react'
import { client } from '@/data/client'
import { keyOf, refresh } from '@/data/query-client'
import { type Reading, useRead } from '@/data/read'
import { useMe } from '@/data/session'
import { useStore } from '@/platform/store'
import { useWidth } from '@/ui/width'
import { currentCall } from '../current-call'

export type Pane = 'chat' | 'documents' | 'measurements' | 'report'

export interface PanelState {
  panes: Pane[]
  /** Null while the panel is closed. */
  pane: Pane | null
  /** Open on top of the pane. */
  document: DocumentSummary | null
  messages: Reading<{ items: CallMessageView[] }>
  /** What others have added since each pane was last in view. */
  unseen: Record<Pane, number>
  show(pane: Pane | null): void
  read(documentId: string): void
  /** Closes the document, or else the panel. */
  back(): void
}

function useUnseen(total: number, isInView: boolean): number {
  const [seen, setSeen] = useState(0)
  if (isInView && seen !== total) setSeen(total)
  return Math.max(0, total - seen)
}

export function usePanel(
  { id: actId, role }: ActSummary,
  act: ActView | null | undefined,
  lastMessageSeq: number,
): PanelState {
  const me = useMe()
  const isRequester = role === 'requester'
  const ownPane = isRequester ? 'report' : 'measurements'
  const [pane, setPane] = useState<Pane | null>(useWidth() === 'sidebar' ? ownPane : null)
  const [documentId, setDocumentId] = useState<string | null>(null)
  const document = act?.documents.find(({ id }) => id === documentId) ?? null

  const messages = useRead(client.calls.messages, { actId })
  useEffect(() => {
    if (lastMessageSeq > 0) void refresh({ queryKey: keyOf(calls.messages, { actId }) })
  }, [actId, lastMessageSeq])

  const inView = useStore(currentCall)?.isMinimised || document ? null : pane
  const written = messages.value?.items.filter(({ authorId }) => authorId !== me.id) ?? []
  const measured = act?.measurements.filter(({ author }) => author.id !== me.id) ?? []
  return {
    panes: ['chat', 'documents', 'measurements', ...(isRequester ? (['report'] as const) : [])],
    pane,
    document,
    messages,
    unseen: {
      chat: useUnseen(written.length, inView === 'chat'),
      measurements: useUnseen(measured.length, inView === 'measurements'),
      documents: 0,
      report: 0,
    },
    show(next) {
      setDocumentId(null)
      setPane(next)
    },
    read: setDocumentId,
    back: () => (document ? setDocumentId(null) : setPane(null)),
  }
}
