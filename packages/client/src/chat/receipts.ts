import { chat } from '@telemed/contract/chat'
import { type Horizon, raise } from '@telemed/domain/chat/message'
import { isPassing } from '../result'
import type { SocketCall } from '../socket'

export interface Receipts {
  note(conversationId: string, horizon: Partial<Horizon>): void
  /** Sends what a lost connection left unsaid. */
  flush(): Promise<void>
}

/** Tells the server how far we have received and read. A burst of messages makes one or two calls. */
export function createReceipts(call: SocketCall): Receipts {
  const owed = new Map<string, Horizon>()
  let isFlushing = false

  async function flush(): Promise<void> {
    if (isFlushing) return
    isFlushing = true
    // A map's loop also visits what is added meanwhile.
    for (const [conversationId, horizon] of owed) {
      owed.delete(conversationId)
      const result = await call(chat.raiseHorizon, { conversationId, ...horizon })
      if (!result.ok && isPassing(result)) {
        owed.set(conversationId, raise(horizon, owed.get(conversationId)))
        break
      }
    }
    isFlushing = false
  }

  return {
    flush,
    note(conversationId, horizon) {
      owed.set(conversationId, raise(owed.get(conversationId) ?? { deliveredSeq: 0, readSeq: 0 }, horizon))
      void flush()
    },
  }
}
