import { MINUTE, SECOND } from '../time'

export const LOCK_AFTER_MS = 5 * MINUTE
/** The network corrects a phone's clock by less than this. */
const DRIFT_MS = 5 * SECOND

/** A phone's two clocks. Anyone can set the first. The second counts from start-up, and stops while it sleeps. */
export interface Clocks {
  wallMs: number
  uptimeMs: number
}

/** `left` is when the app last went out of sight unlocked. It is null after a crash, and that locks. */
export function isLockDue(left: Clocks | null, now: Clocks): boolean {
  if (!left) return true
  const byWall = now.wallMs - left.wallMs
  const byUptime = now.uptimeMs - left.uptimeMs
  const wasRestarted = byUptime < 0
  const wasSetBack = byWall < byUptime - DRIFT_MS
  return wasRestarted || wasSetBack || Math.max(byWall, byUptime) >= LOCK_AFTER_MS
}
