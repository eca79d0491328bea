import { type Failure, isPassing, type Result } from '@telemed/client/result'
import { calls } from '@telemed/contract/calls'
import { useRef, useState } from 'react'
import { keyOf, refresh } from '@/data/query-client'

interface Outgoing {
  id: string
  body: string
}

export interface Outbox {
  /** Everything written here, each with how it stands. */
  messages: (Outgoing & { state: 'sending' | 'sent' | 'failed' })[]
  failure: Failure | null
  add(message: Outgoing): void
  retry(): void
}

/** Sends in the order written. A passing failure holds those behind it for a retry; a refusal does not. */
export function useOutbox(send: (message: Outgoing) => Promise<Result<unknown>>): Outbox {
  const [messages, setMessages] = useState<Outbox['messages']>([])
  const [failure, setFailure] = useState<Failure | null>(null)
  const line = useRef({ waiting: [] as Outgoing[], isDraining: false }).current

  function mark(some: Outgoing[], state: Outbox['messages'][number]['state']): void {
    const ids = some.map(({ id }) => id)
    setMessages((all) => all.map((message) => (ids.includes(message.id) ? { ...message, state } : message)))
  }

  async function drain(): Promise<void> {
    if (line.isDraining) return
    line.isDraining = true
    setFailure(null)
    mark(line.waiting, 'sending')
    for (let [next] = line.waiting; next; [next] = line.waiting) {
      const result = await send(next)
      if (!result.ok) setFailure(result)
      if (!result.ok && isPassing(result)) break
      mark(line.waiting.splice(0, 1), result.ok ? 'sent' : 'failed')
    }
    mark(line.waiting, 'failed')
    line.isDraining = false
    void refresh({ queryKey: keyOf(calls.messages) })
  }

  return {
    messages,
    failure,
    retry: drain,
    add(message) {
      line.waiting.push(message)
      setMessages((all) => [...all, { ...message, state: 'sending' }])
      void drain()
    },
  }
}
