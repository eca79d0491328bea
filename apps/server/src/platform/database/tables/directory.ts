import type { DirectoryEntry } from '@telemed/domain/accounts/national-directory'
import type { Instant } from '@telemed/domain/time'

export interface DirectoryTables {
  directoryImports: {
    id: string
    /** At most one is `current`. A sweep removes those that are `discarded`. */
    state: 'loading' | 'current' | 'discarded'
    parts: number
    entries: number
    /** When it got its latest part, or came into force. */
    changedAt: Instant
  }
  directoryEntries: DirectoryEntry & { importId: string; professionalId: string }
}
