import { type Instant, SECOND, toInstant } from '@telemed/domain/time'
import { createStore, useStore } from '@/platform/store'

/** Less than this is the network's delay, not a wrong clock. */
const TOLERANCE_MS = 5 * SECOND

let offsetMs = 0

/** The server's time. A device's own clock may be hours off. */
export function serverNow(): Instant {
  return toInstant(Date.now() + offsetMs)
}

const ticking = createStore(serverNow())
setInterval(() => ticking.set(serverNow()), 10 * SECOND)

export function learnServerTime(now: Instant): void {
  const measured = Date.parse(now) - Date.now()
  if (Math.abs(measured - offsetMs) < TOLERANCE_MS) return
  offsetMs = measured
  ticking.set(serverNow())
}

export function useNow(): Instant {
  return useStore(ticking)
}
