import type { Clock } from './clock'

export interface Rate {
  burst: number
  perSecond: number
}

/** A limit kept in memory, for paths too hot to count in the database. Each call takes one token, if there is one. */
export function tokenBucket(clock: Clock, { burst, perSecond }: Rate): () => boolean {
  let tokens = burst
  let filledAt = Date.parse(clock.now())
  return () => {
    const now = Date.parse(clock.now())
    tokens = Math.min(burst, tokens + (Math.max(0, now - filledAt) / 1000) * perSecond)
    filledAt = now
    if (tokens < 1) return false
    tokens--
    return true
  }
}
