import { accounts } from '@telemed/contract/accounts'
import { enforceLimit, isWithinLimit } from '#core/rate-limit'
import { staged } from '#core/route'
import { endSessions } from '#core/sessions'
import { clearAttempts } from './check-password'
import { FORMS_BY_ADDRESS, MAILS_BY_ACCOUNT } from './limits'
import { checkLink, issueLink, spendLink } from './links'
import { mailAccount } from './mails'
import { hashNewPassword } from './passwords'

export const requestReset = staged(accounts.requestReset, async (ctx, { email }) => {
  await enforceLimit(ctx, FORMS_BY_ADDRESS, ctx.exchange.ip)
  await ctx.transaction(async (tx) => {
    const account = await tx.db
      .selectFrom('accounts')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst()
    // Past its limit a known address gets no mail, and the same answer as an unknown one.
    if (!account || !(await isWithinLimit(tx, MAILS_BY_ACCOUNT, account.id))) return
    await mailAccount(tx, account.id, 'reset', await issueLink(tx, 'reset', account.id))
  })
  return {}
})

export const finishReset = staged(accounts.finishReset, async (ctx, { token, password }) => {
  const { id, email } = await ctx.db
    .selectFrom('accounts')
    .select(['id', 'email'])
    .where('id', '=', await checkLink(ctx, 'reset', token))
    .executeTakeFirstOrThrow()
  const passwordHash = await hashNewPassword(password, email)

  await ctx.transaction(async (tx) => {
    await spendLink(tx, 'reset', token)
    await tx.db
      .updateTable('accounts')
      .set({ passwordHash, emailConfirmed: true })
      .where('id', '=', id)
      .execute()
    await clearAttempts(tx, email)
    await endSessions(tx, id)
  })
  return {}
})
