import type { Failure } from '@telemed/client/result'
import type { ProfessionalView } from '@telemed/contract/people'
import { client } from '@/data/client'
import { amendSession, useMe } from '@/data/session'
import { useQuickChanges } from '@/data/use-quick-changes'

type Changes = Partial<Pick<ProfessionalView, 'competences' | 'acceptsExpertise' | 'profileSetUp'>>

export interface ProfileChanges {
  /** The profile with what is not saved yet. */
  shown: ProfessionalView
  change(changes: Changes): void
  failure: Failure | null
  retry(): void
}

async function save(changes: Changes): Promise<Failure | null> {
  const result = await client.profile.update(changes)
  if (!result.ok) return result
  amendSession({ professional: result.value })
  return null
}

export function useProfileChanges(): ProfileChanges {
  const me = useMe()
  const { unsaved, ...changing } = useQuickChanges(save)
  return { shown: { ...me, ...unsaved }, ...changing }
}
