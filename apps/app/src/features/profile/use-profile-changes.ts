import type { Failure } from '@telemed/client/result'
import type { ProfessionalView } from '@telemed/contract/people'
import { useRef, useState } from 'react'
import { client } from '@/data/client'
import { amendSession, useMe } from '@/data/session'

type Changes = Partial<Pick<ProfessionalView, 'competences' | 'acceptsExpertise' | 'profileSetUp'>>

export interface ProfileChanges {
  /** The profile with what is not saved yet. */
  shown: ProfessionalView
  change(changes: Changes): void
  failure: Failure | null
  retry(): void
}

/** Each tap shows at once. Saves go one after the other, so that quick taps cannot overtake each other. */
export function useProfileChanges(): ProfileChanges {
  const me = useMe()
  const [unsaved, setUnsaved] = useState<Changes>({})
  const [failure, setFailure] = useState<Failure | null>(null)
  const latest = useRef({ unsaved, saving: Promise.resolve() }).current

  function keep(changes: Changes): void {
    latest.unsaved = changes
    setUnsaved(changes)
  }

  function change(changes: Changes): void {
    keep({ ...latest.unsaved, ...changes })
    latest.saving = latest.saving.then(async () => {
      const sent = latest.unsaved
      const result = await client.profile.update(sent)
      setFailure(result.ok ? null : result)
      if (!result.ok) return
      amendSession({ professional: result.value })
      if (latest.unsaved === sent) keep({})
    })
  }
  return { shown: { ...me, ...unsaved }, change, failure, retry: () => change({}) }
}
