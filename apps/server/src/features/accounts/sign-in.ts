import { sessions } from '@telemed/contract/accounts'
import { enforceLimit } from '#core/rate-limit'
import { Refused } from '#core/refusal'
import { staged } from '#core/route'
import { startSession } from '#core/sessions'
import { checkPassword, clearAttempts, confirmCheck, takeBackAttempt } from './check-password'
import { describeDevice } from './describe-device'
import { SIGN_INS_BY_ADDRESS } from './limits'
import { presentSession } from './present'
import { loadFactor, spendCode } from './second-factor/factor'

/** Password and code come together and are one attempt, so nothing stands between them that could be stolen. */
export const signIn = staged(
  sessions.create,
  async (ctx, { email, password, code, app, bearer = false, ownDevice = bearer }) => {
    await enforceLimit(ctx, SIGN_INS_BY_ADDRESS, ctx.exchange.ip)
    const account = await checkPassword(ctx, email, password)
    if (!account) throw new Refused('wrong_credentials')

    const device = describeDevice(ctx.exchange.userAgent, app)
    const session = await ctx.transaction(async (tx) => {
      await confirmCheck(tx, account)
      const factor = await loadFactor(tx, account.id)
      if (factor) {
        if (!code) return takeBackAttempt(tx, account)
        if (!(await spendCode(tx, factor, code)))
          throw new Refused(account.attempt.isLast ? 'locked' : 'wrong_code')
      }
      await clearAttempts(tx, email)
      const mustSetUpFactor = !factor && ctx.services.config.requiresSecondFactor
      return { ...(await startSession(tx, account.id, ownDevice, device)), mustSetUpFactor }
    })
    if (!session) throw new Refused('code_required')

    const view = await presentSession(ctx.db, session)
    if (bearer) return { ...view, token: session.token }

    ctx.exchange.setSessionCookie(session.token, session)
    return view
  },
)
