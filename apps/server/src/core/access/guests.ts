import type { Database } from '#platform/database/database'
import { sha256 } from '#platform/secrets'

/** The actor of audit rows that a guest causes. The API shows it as `guest`. */
export const GUEST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff'

/** A device that an invitation is bound to. What it may do depends on the act, at each request. */
export interface Guest {
  actId: string
  deviceHash: string
}

export async function findGuest(db: Database, device: string): Promise<Guest | null> {
  const deviceHash = sha256(device.toLowerCase())
  const invitation = await db
    .selectFrom('invitations')
    .select('actId')
    .where('deviceHash', '=', deviceHash)
    .executeTakeFirst()
  return invitation ? { actId: invitation.actId, deviceHash } : null
}
