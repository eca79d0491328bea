import { sessions } from '@telemed/contract/accounts'
import { sessionEnd } from '@telemed/domain/accounts/session'
import { command } from '#core/route'

/** Only the person's own input counts as activity: background requests would keep an abandoned tab alive. */
export const keepAlive = command(sessions.keepAlive, async (tx) => {
  const expiresAt = sessionEnd(tx.session, tx.now)
  await tx.db.updateTable('sessions').set({ expiresAt }).where('id', '=', tx.session.id).execute()
  return { expiresAt }
})
