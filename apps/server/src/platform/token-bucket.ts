import type { Clock } from './clock'

export interface Rate {
  burst: number
  perSecond: number
}

/** A limit kept in memory, for paths too hot to count in the database. Each call takes its tokens, if there is one. */
export function tokenBucket(clock: Clock, { burst, perSecond }: Rate): (count?: number) => boolean {
  let tokens = burst
  let filledAt = Date.parse(clock.now())
  return (count = 1) => {
    const now = Date.parse(clock.now())
    tokens = Math.min(burst, tokens + (Math.max(0, now - filledAt) / 1000) * perSecond)
    filledAt = now
    if (tokens < 1) return false
    tokens -= count
    return true
  }
}
