import type { Vault } from '@/data/vault'
import { uploads } from '@/features/documents/uploads'

/** Whether signing out now would lose something. */
export function holdsUnsentWork(vault: Vault): boolean {
  return vault.names('kept').length > 0 || uploads.get().length > 0
}
