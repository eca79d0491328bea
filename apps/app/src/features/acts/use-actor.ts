import type { ActView } from '@telemed/contract/acts'
import { useMe } from '@/data/session'

/** The reader, as the domain's rules about an act take them. */
export function useActor({ role }: Pick<ActView, 'role'>): { id: string; role: ActView['role'] } {
  return { id: useMe().id, role }
}
