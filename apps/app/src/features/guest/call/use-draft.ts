import { useState } from 'react'
import { newId } from '@/platform/device'
import type { Journey } from '../journey'
import { recallDraft, rememberDraft } from '../memory'
import { useBusy } from '../use-busy'

export interface Draft {
  body: string
  type(body: string): void
  send(): void
  isSending: boolean
  outcome: 'sent' | 'failed' | null
}

/** The message being written. It belongs to the visit, and so outlasts the call's page and a reload. */
export function useDraft({ client }: Journey, code: string): Draft {
  // The id changes with the text, so a retry never sends twice.
  const written = (body: string, outcome: Draft['outcome'] = null) => ({ code, id: newId(), body, outcome })
  const recalled = () => ({ ...written(''), ...recallDraft(code) })
  const [draft, setDraft] = useState(recalled)
  if (draft.code !== code) setDraft(recalled())

  const [isSending, send] = useBusy(async () => {
    const { id, body } = draft
    if (body.trim() === '') return
    const { ok } = await client.send({ id, body })
    if (ok && recallDraft(code)?.id === id) rememberDraft(code, null)
    setDraft((now) => (now.id !== id ? now : ok ? written('', 'sent') : { ...now, outcome: 'failed' }))
  })

  function type(body: string): void {
    const next = written(body)
    rememberDraft(code, { id: next.id, body })
    setDraft(next)
  }
  return { body: draft.body, outcome: draft.outcome, type, send, isSending }
}
