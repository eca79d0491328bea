import { MINUTE } from '@telemed/domain/time'
import type { Sweep } from '#core/sweeps'

export const forgetSweep: Sweep = {
  name: 'sign-in-state',
  everyMs: 5 * MINUTE,
  async run({ db, clock }) {
    const now = clock.now()
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute()
    await db.deleteFrom('links').where('expiresAt', '<=', now).execute()
    await db.deleteFrom('loginAttempts').where('forgetAt', '<=', now).execute()
    await db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute()
  },
}
