import { sessions } from '@telemed/contract/accounts'
import { sessionEnd } from '@telemed/domain/accounts/session'
import { later } from '@telemed/domain/time'
import { command } from '#core/route'

/** Only the person's own input counts as activity: background requests would keep an abandoned tab alive. */
export const keepAlive = command(sessions.keepAlive, async (tx) => {
  // A call may have carried the session further.
  const expiresAt = later(sessionEnd(tx.session, tx.now), tx.session.expiresAt)
  await tx.db.updateTable('sessions').set({ expiresAt }).where('id', '=', tx.session.id).execute()
  return { expiresAt }
})
