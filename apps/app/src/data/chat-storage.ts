import type { ThreadCache } from '@telemed/client/chat/chat'
import type { Outgoing, QueueStorage } from '@telemed/client/chat/send-queue'
import type { ThreadContent } from '@telemed/client/chat/thread'
import { SECOND } from '@telemed/domain/time'
import { exclusively } from '@/platform/other-tabs'
import type { Vault } from './vault'

export const OUTGOING = 'outgoing/'
/** What is in a conversation's composer. */
export const TYPED = 'typed/'
const THREAD = 'thread/'

const SAVE_THREADS_AFTER_MS = SECOND
/** A fraction of what any browser allows, so that unsent work always finds room. */
const MAX_THREAD_CHARACTERS = 1_000_000

export function queueStorageIn(vault: Vault): QueueStorage {
  return {
    all: () => vault.names('kept', OUTGOING).flatMap((name) => vault.read<Outgoing>('kept', name) ?? []),
    put: (message) => vault.write('kept', OUTGOING + message.id, message),
    remove: (id) => void vault.write('kept', OUTGOING + id, undefined),
    exclusively: (work) => exclusively('send-queue', work),
  }
}

/** A burst of messages and receipts makes one write. A removal never waits. */
export function threadCacheIn(vault: Vault): ThreadCache & { flush(): void } {
  const unsaved = new Map<string, ThreadContent>()
  const saved = new Set<string>()

  function flush(): void {
    const hasNew = [...unsaved.keys()].some((id) => !saved.has(id))
    for (const [id, content] of unsaved) {
      vault.write('cache', THREAD + id, content)
      saved.add(id)
    }
    if (hasNew) dropQuietest(vault, [...unsaved.keys()])
    unsaved.clear()
  }

  return {
    flush,
    read: (id) => vault.read('cache', THREAD + id),
    write(id, content) {
      if (content) {
        if (unsaved.size === 0) setTimeout(flush, SAVE_THREADS_AFTER_MS)
        unsaved.set(id, content)
      } else {
        unsaved.delete(id)
        vault.write('cache', THREAD + id, undefined)
      }
    },
  }
}

/** Keeps the threads that are in use, then those with the latest messages, as far as they fit. */
function dropQuietest(vault: Vault, idsInUse: string[]): void {
  const threads = storedThreadIds(vault).map((id) => {
    const content = vault.read<ThreadContent>('cache', THREAD + id)
    const size = JSON.stringify(content ?? null).length
    return { id, size, isInUse: idsInUse.includes(id), lastAt: content?.messages.at(-1)?.sentAt ?? '' }
  })
  threads.sort((a, b) => Number(b.isInUse) - Number(a.isInUse) || b.lastAt.localeCompare(a.lastAt))
  let total = 0
  for (const { id, size } of threads) {
    total += size
    if (total > MAX_THREAD_CHARACTERS) vault.write('cache', THREAD + id, undefined)
  }
}

export function storedThreadIds(vault: Vault): string[] {
  return vault.names('cache', THREAD).map((name) => name.slice(THREAD.length))
}

export function holdsUnsentMessages(vault: Vault): boolean {
  return vault.names('kept').some((name) => name.startsWith(OUTGOING) || name.startsWith(TYPED))
}
