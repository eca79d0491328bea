import { after, DAY, HOUR, type Instant, MINUTE, msBetween } from '../time'

export const SHARED_IDLE_MS = 30 * MINUTE
export const SHARED_SESSION_MS = 12 * HOUR
export const OWN_DEVICE_SESSION_MS = 30 * DAY

/** When a session ends if its holder does nothing more after `activeAt`. */
export function sessionEnd(session: { ownDevice: boolean; createdAt: Instant }, activeAt: Instant): Instant {
  if (session.ownDevice) return after(session.createdAt, OWN_DEVICE_SESSION_MS)

  const leftMs = SHARED_SESSION_MS - msBetween(session.createdAt, activeAt)
  return after(activeAt, Math.min(SHARED_IDLE_MS, leftMs))
}
