import type { DocumentSummary } from '@telemed/contract/documents'
import { useSyncExternalStore } from 'react'
import { onOtherTabWrite } from '@/platform/other-tabs'
import { createStore, type Store } from '@/platform/store'
import { TYPED } from './chat-storage'
import { useSignedIn } from './session'
import type { Vault } from './vault'

/** What is in a conversation's composer. Its documents are uploaded, and shared with nobody yet. */
export interface MessageDraft {
  body: string
  documents: DocumentSummary[]
}

export const NO_DRAFT: MessageDraft = { body: '', documents: [] }

export function isBlank({ body, documents }: MessageDraft): boolean {
  return body.trim() === '' && documents.length === 0
}

type ByConversation = Record<string, MessageDraft>

export interface MessageDrafts extends Omit<Store<ByConversation>, 'set'> {
  change(conversationId: string, change: (draft: MessageDraft) => Partial<MessageDraft>): void
}

const known = new WeakMap<Vault, MessageDrafts>()
let reloadCurrent = (): void => {}
onOtherTabWrite((key) => key.includes(TYPED) && reloadCurrent())

function draftsIn(vault: Vault): MessageDrafts {
  const stored = (): ByConversation =>
    Object.fromEntries(
      vault
        .names('kept', TYPED)
        .map((name) => [name.slice(TYPED.length), vault.read<MessageDraft>('kept', name) ?? NO_DRAFT]),
    )
  // Held in memory too, so that typing goes on when the device is full.
  const drafts = createStore(stored())
  reloadCurrent = () => drafts.set(stored())

  return {
    get: drafts.get,
    subscribe: drafts.subscribe,
    change(conversationId, change) {
      const { [conversationId]: before = NO_DRAFT, ...others } = drafts.get()
      const after = { ...before, ...change(before) }
      const isEmpty = after.body === '' && after.documents.length === 0
      vault.write('kept', TYPED + conversationId, isBlank(after) ? undefined : after)
      drafts.set(isEmpty ? others : { ...others, [conversationId]: after })
    },
  }
}

/** They stay on this device, through navigation, a reload and a time-out. */
export function useMessageDrafts(): MessageDrafts {
  const { vault } = useSignedIn()
  const drafts = known.get(vault) ?? draftsIn(vault)
  known.set(vault, drafts)
  return drafts
}

export function useMessageDraft(conversationId: string): MessageDraft {
  const { subscribe, get } = useMessageDrafts()
  return useSyncExternalStore(subscribe, () => get()[conversationId] ?? NO_DRAFT)
}

export function useDraftedIds(): string[] {
  const { subscribe, get } = useMessageDrafts()
  // As one string, which a keystroke leaves the same.
  const ids = useSyncExternalStore(subscribe, () =>
    Object.entries(get())
      .flatMap(([id, draft]) => (isBlank(draft) ? [] : id))
      .sort()
      .join(),
  )
  return ids ? ids.split(',') : []
}
