import { after, type Instant, MINUTE } from '../time'

export const MAX_FAILURES = 5
export const LOCKOUT_MS = 15 * MINUTE

export interface LoginAttempt {
  /** The window slides, so each failure keeps its own time. */
  failures: Instant[]
  lockedUntil: Instant | null
}

export function isLocked({ lockedUntil }: LoginAttempt, now: Instant): boolean {
  return lockedUntil !== null && now < lockedUntil
}

/**
 * Counts an attempt as a failure before its password and code are checked; a sign-in then clears the count.
 * Returns null during a lock, which attempts do not extend.
 */
export function countAttempt(attempt: LoginAttempt, now: Instant): LoginAttempt | null {
  if (isLocked(attempt, now)) return null

  const windowStart = after(now, -LOCKOUT_MS)
  const failures = [...attempt.failures.filter((at) => at > windowStart), now]
  return { failures, lockedUntil: failures.length >= MAX_FAILURES ? after(now, LOCKOUT_MS) : null }
}

/** Takes back the attempt that was counted `at`, and with it the lock that it helped to bring about. */
export function uncountAttempt(attempt: LoginAttempt, at: Instant): LoginAttempt {
  const index = attempt.failures.indexOf(at)
  if (index < 0) return attempt
  return { failures: attempt.failures.filter((_, other) => other !== index), lockedUntil: null }
}
