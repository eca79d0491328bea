import { chat, type MessageView } from '@telemed/contract/chat'
import type { DocumentSummary } from '@telemed/contract/documents'
import { validate } from '@telemed/contract/validate'
import { type Instant, SECOND } from '@telemed/domain/time'
import { type FailureCode, isPassing } from '../result'
import type { SocketCall } from '../socket'
import { createStore, type ReadonlyStore } from '../store'

const RETRY_AFTER_MS = 2 * SECOND
const INVALID = { ok: false, code: 'invalid' } as const

/** A message that the server does not have yet. */
export interface Outgoing {
  id: string
  conversationId: string
  body: string
  document: DocumentSummary | null
  writtenAt: Instant
  /** Its place in the queue. */
  position: number
  /** Why the server refused it, or null while it is queued. */
  failure: FailureCode | null
}

/** Each message is an entry of its own, so that two tabs never overwrite each other's. */
export interface QueueStorage {
  all(): Outgoing[]
  /** Says whether there was room. */
  put(message: Outgoing): boolean
  remove(id: string): void
  /** Runs the work while no other tab does. */
  exclusively(work: () => Promise<void>): Promise<void>
}

export interface SendQueue extends ReadonlyStore<Outgoing[]> {
  /** Says whether it is safely stored. If not, the caller still holds the only copy. */
  add(message: Omit<Outgoing, 'position' | 'failure'>): boolean
  retry(id: string): void
  remove(id: string): void
  /** Reads the storage again, and sends what it holds. */
  drain(): void
  close(): void
}

/** Stores first, then sends one message at a time, so the order holds however slow or broken the link is. */
export function createSendQueue(
  storage: QueueStorage,
  call: SocketCall,
  onSent: (message: MessageView) => void,
): SendQueue {
  const stored = (): Outgoing[] =>
    storage.all().sort((a, b) => a.position - b.position || a.id.localeCompare(b.id))
  const outgoing = createStore(stored())
  let draining = Promise.resolve()
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let closed = false

  function reload(): void {
    const latest = stored()
    if (JSON.stringify(latest) !== JSON.stringify(outgoing.get())) outgoing.set(latest)
  }

  async function sendAll(): Promise<void> {
    while (!closed) {
      const next = stored().find(({ failure }) => !failure)
      if (!next) return
      const { id, conversationId, body, document, writtenAt } = next
      const input = validate(chat.send.input, {
        id,
        conversationId,
        body,
        documentId: document?.id,
        writtenAt,
      })
      // An oversize frame gets no refusal: it ends the link, and would do so again at each return.
      const result = input.ok ? await call(chat.send, input.value) : INVALID
      if (closed) return

      if (result.ok) {
        onSent(result.value)
        storage.remove(id)
      } else if (isPassing(result) || result.code === 'signed_out') {
        clearTimeout(retryTimer)
        // A socket that is down starts the queue again by coming back.
        if (result.code !== 'unreachable') retryTimer = setTimeout(drain, RETRY_AFTER_MS)
        return
      } else if (!storage.put({ ...next, failure: result.code })) return
      reload()
    }
  }

  function drain(): void {
    reload()
    const run = (): Promise<void> => storage.exclusively(sendAll)
    draining = draining.then(run, run)
  }

  function append(message: Omit<Outgoing, 'position' | 'failure'>): boolean {
    const isStored = storage.put({
      ...message,
      failure: null,
      position: (stored().at(-1)?.position ?? 0) + 1,
    })
    drain()
    return isStored
  }

  return {
    get: outgoing.get,
    subscribe: outgoing.subscribe,
    drain,
    add: append,
    retry(id) {
      const failed = stored().find((message) => message.id === id && message.failure)
      if (failed) append(failed)
    },
    remove(id) {
      storage.remove(id)
      reload()
    },
    close() {
      closed = true
      clearTimeout(retryTimer)
    },
  }
}
