import { accounts } from '@telemed/contract/accounts'
import { enforceLimit } from '#core/rate-limit'
import { checkIsRetry, Refused } from '#core/refusal'
import { staged } from '#core/route'
import { sendConfirmation } from './confirm-email'
import { FORMS_BY_ADDRESS } from './limits'
import { hashNewPassword } from './passwords'
import { announceAccount, identityColumns } from './professionals'

export const register = staged(accounts.register, async (ctx, input) => {
  const { id, email, language = 'en' } = input
  await enforceLimit(ctx, FORMS_BY_ADDRESS, ctx.exchange.ip)
  const passwordHash = await hashNewPassword(input.password, email)

  await ctx.transaction(async (tx) => {
    const created = await tx.db
      .insertInto('accounts')
      .values({ id, email, passwordHash, language, createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst()
    if (!created) {
      const holder = await tx.db
        .selectFrom('accounts')
        .select('id')
        .where('email', '=', email)
        .executeTakeFirst()
      if (holder && holder.id !== id) throw new Refused('email_taken')
      return checkIsRetry(holder, { id })
    }

    await tx.db
      .insertInto('professionals')
      .values({ id, status: 'pending', ...identityColumns(input) })
      .execute()
    await sendConfirmation(tx, id)
    announceAccount(tx, id)
  })
  return {}
})
