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

export function queueStorageIn(vault: Vault): QueueStorage {
  return {
    all: () =>
      vault
        .names('kept')
        .flatMap((name) => (name.startsWith(OUTGOING) && vault.read<Outgoing>('kept', name)) || []),
    put: (message) => vault.write('kept', OUTGOING + message.id, message),
    remove: (id) => void vault.write('kept', OUTGOING + id, undefined),
    exclusively: (work) => exclusively('send-queue', work),
  }
}

/** A burst of messages and receipts makes one write. A removal never waits. */
export function threadCacheIn(vault: Vault): ThreadCache & { flush(): void } {
  const unsaved = new Map<string, ThreadContent>()

  function flush(): void {
    for (const [id, content] of unsaved) vault.write('cache', THREAD + id, content)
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

export function storedThreadIds(vault: Vault): string[] {
  return vault.names('cache').flatMap((name) => (name.startsWith(THREAD) ? name.slice(THREAD.length) : []))
}

export function holdsUnsentMessages(vault: Vault): boolean {
  return vault.names('kept').some((name) => name.startsWith(OUTGOING) || name.startsWith(TYPED))
}
