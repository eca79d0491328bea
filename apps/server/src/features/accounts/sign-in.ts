import { sessions } from '@telemed/contract/accounts'
import { enforceLimit } from '#core/rate-limit'
import { Refused } from '#core/refusal'
import { staged } from '#core/route'
import { startSession } from '#core/sessions'
import { checkPassword, confirmCheck } from './check-password'
import { SIGN_INS_BY_ADDRESS } from './limits'
import { presentSession } from './present'

export const signIn = staged(
  sessions.create,
  async (ctx, { email, password, bearer = false, ownDevice = bearer }) => {
    await enforceLimit(ctx, SIGN_INS_BY_ADDRESS, ctx.exchange.ip)
    const account = await checkPassword(ctx, email, password)
    if (!account) throw new Refused('wrong_credentials')

    const session = await ctx.transaction(async (tx) => {
      await confirmCheck(tx, account)
      return startSession(tx, account.id, ownDevice)
    })
    const view = await presentSession(ctx.db, session)
    if (bearer) return { ...view, token: session.token }

    ctx.exchange.setSessionCookie(session.token, session)
    return view
  },
)
