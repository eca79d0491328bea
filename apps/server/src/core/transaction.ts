import type { Hint } from '@telemed/contract/socket'
import type { Instant } from '@telemed/domain/time'
import type { Database } from '#platform/database/database'
import type { Publication } from './realtime/hub'
import type { Services } from './services'

export interface Reader {
  db: Database
  now: Instant
}

/**
 * An open transaction. It offers no way to the outer database handle, files or the network:
 * what must reach the world waits for the commit.
 */
export interface Tx extends Reader {
  /** The account that acts, or null when something happens by itself. */
  me: string | null
  origin: string
  publish(publication: Publication): void
  nudge(sweepName: string): void
  /** Saves a hot path a round trip. The next statement must be the last thing that can fail. */
  commitWithNext(): void
}

export async function transact<Value, Who extends { me: string | null; db?: never }>(
  services: Services,
  who: Who,
  work: (tx: Tx & Who) => Promise<Value>,
): Promise<Value> {
  const publications: Publication[] = []
  const sweeps = new Set<string>()
  const value = await services.db.atomically((db, commitWithNext) =>
    work({
      db,
      commitWithNext,
      now: services.clock.now(),
      origin: services.origin(),
      publish: (publication) => void publications.push(publication),
      nudge: (sweepName) => void sweeps.add(sweepName),
      ...who,
    }),
  )

  for (const publication of publications) services.hub.publish(publication)
  for (const sweepName of sweeps) services.nudge(sweepName)
  return value
}

/** Tells these people's devices, after the commit, to read something again. */
export function hint(tx: Tx, accountIds: (string | null)[], changed: Hint): void {
  tx.publish({ to: accountIds.filter((id) => id !== null), frame: { type: 'hint', ...changed } })
}
