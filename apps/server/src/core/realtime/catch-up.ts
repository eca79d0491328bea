import { cache } from '@telemed/contract/cache'
import type { Endpoint } from '@telemed/contract/endpoint'
import { after, type Instant, SECOND } from '@telemed/domain/time'
import { Allotment } from '#platform/allotment'
import { perServer, type Services } from '../services'
import type { Session } from '../sessions'

// A device whose socket has just opened reads again all that it shows. When thousands come back together, their
// readings take turns, and leave half of the pool to whoever is already at work, and to every write.

export const CATCH_UP_MS = 30 * SECOND
export const READINGS_AT_ONCE = 8
/** Those that share a look-up of sessions are all opened in one turn of the event loop. */
const HANDSHAKES_AT_ONCE = 16

const crowdOf = perServer(() => ({
  /** By session, the earliest first. */
  ends: new Map<string, Instant>(),
  turns: new Allotment(READINGS_AT_ONCE),
  handshakes: new Allotment(HANDSHAKES_AT_ONCE),
}))

/** Resolves with the function that ends the turn. */
export function handshakeTurn(services: Services): Promise<() => void> {
  return crowdOf(services).handshakes.borrow(1)
}

export function beginCatchUp(services: Services, { id }: Session): void {
  const [{ ends }, now] = [crowdOf(services), services.clock.now()]
  for (const [sessionId, end] of ends) {
    if (end > now) break
    ends.delete(sessionId)
  }
  ends.delete(id)
  ends.set(id, after(now, CATCH_UP_MS))
}

/** Null for a request that need not wait. Otherwise its turn, with the function that ends it. */
export function catchUpTurn(
  services: Services,
  endpoint: Endpoint,
  session: Session | null,
): Promise<() => void> | null {
  const { ends, turns } = crowdOf(services)
  const end = session && ends.get(session.id)
  const isReading = (endpoint.method === 'GET' && endpoint.output !== 'file') || endpoint === cache.check
  return end && isReading && end > services.clock.now() ? turns.borrow(1) : null
}
