import { sessions } from '@telemed/contract/accounts'
import { staged } from '#core/route'
import { endSessions } from '#core/sessions'

export const signOut = staged(sessions.end, async (ctx) => {
  await ctx.transaction((tx) => endSessions(tx, tx.me, { only: tx.session.id }))
  ctx.exchange.clearSessionCookie()
  return {}
})
