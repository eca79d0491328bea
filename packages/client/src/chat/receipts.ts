import { chat } from '@telemed/contract/chat'
import { type Horizon, raise } from '@telemed/domain/chat/message'
import type { Client } from '../client'
import { isPassing } from '../result'
import type { SocketCall } from '../socket'

export interface Receipts {
  note(conversationId: string, horizon: Partial<Horizon>): void
  /** What came while we were away is now within reach, which is what "delivered" says. */
  noteWaiting(): Promise<void>
  /** Sends what a lost connection left unsaid. */
  flush(): Promise<void>
}

/** Tells the server how far we have received and read. A burst of messages makes one or two calls. */
export function createReceipts(client: Client, call: SocketCall): Receipts {
  const owed = new Map<string, Horizon>()
  let isFlushing = false
  let looksWanted = 0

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

  function note(conversationId: string, horizon: Partial<Horizon>): void {
    owed.set(conversationId, raise(owed.get(conversationId) ?? { deliveredSeq: 0, readSeq: 0 }, horizon))
    void flush()
  }

  async function noteWaiting(): Promise<void> {
    if (++looksWanted > 1) return
    while (looksWanted > 0) {
      const served = looksWanted
      const unread = await client.chat.unread()
      for (const { id, lastSeq, deliveredSeq } of unread.ok ? unread.value.items : []) {
        if (deliveredSeq < lastSeq) note(id, { deliveredSeq: lastSeq })
      }
      looksWanted -= served
    }
  }

  return { flush, note, noteWaiting }
}
