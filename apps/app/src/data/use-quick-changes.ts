import type { Failure } from '@telemed/client/result'
import { useRef, useState } from 'react'

interface QuickChanges<Values> {
  /** To show over what the server has. */
  unsaved: Partial<Values>
  change(changes: Partial<Values>): void
  failure: Failure | null
  retry(): void
}

/**
 * For settings without a Save button: each tap shows at once. Saves go one after the other, so that quick taps
 * cannot overtake each other. `save` stores what the server answers, and gives the failure if there is one.
 */
export function useQuickChanges<Values>(
  save: (changes: Partial<Values>) => Promise<Failure | null>,
): QuickChanges<Values> {
  const [unsaved, setUnsaved] = useState<Partial<Values>>({})
  const [failure, setFailure] = useState<Failure | null>(null)
  const latest = useRef({ unsaved, saving: Promise.resolve() }).current

  function keep(changes: Partial<Values>): void {
    latest.unsaved = changes
    setUnsaved(changes)
  }

  function change(changes: Partial<Values>): void {
    keep({ ...latest.unsaved, ...changes })
    latest.saving = latest.saving.then(async () => {
      const sent = latest.unsaved
      const failed = await save(sent)
      setFailure(failed)
      if (!failed && latest.unsaved === sent) keep({})
    })
  }
  return { unsaved, change, failure, retry: () => change({}) }
}
