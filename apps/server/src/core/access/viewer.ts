import type { Instant } from '@telemed/domain/time'
import type { Database } from '#platform/database/database'

/** Whose eyes, and when. A handler's context is one. */
export interface Viewer {
  me: string
  now: Instant
}

export interface ViewerContext extends Viewer {
  db: Database
}
