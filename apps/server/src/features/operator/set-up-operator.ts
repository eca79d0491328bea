import { randomUUID } from 'node:crypto'
import { operator } from '@telemed/contract/operator'
import { recordAudit } from '#core/audit'
import { Refused } from '#core/refusal'
import { staged } from '#core/route'
import type { Services } from '#core/services'
import { transact } from '#core/transaction'
import { checkLink, issueLink, spendLink } from '#features/accounts/links'
import { hashNewPassword } from '#features/accounts/passwords'

/** A link that creates the operator, or null once there is one. */
export function issueSetupLink(services: Services): Promise<string | null> {
  return transact(services, { me: null }, async (tx) => {
    const existing = await tx.db
      .selectFrom('accounts')
      .leftJoin('professionals', 'professionals.id', 'accounts.id')
      .select('accounts.id')
      .where('professionals.id', 'is', null)
      .limit(1)
      .executeTakeFirst()
    return existing ? null : issueLink(tx, 'setup', null)
  })
}

export const setUpOperator = staged(operator.setUp, async (ctx, { token, email, password }) => {
  await checkLink(ctx, 'setup', token)
  const passwordHash = await hashNewPassword(password, email)

  await ctx.transaction(async (tx) => {
    await spendLink(tx, 'setup', token)
    const created = await tx.db
      .insertInto('accounts')
      .values({ id: randomUUID(), email, passwordHash, createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst()
    if (!created) throw new Refused('email_taken')
    await recordAudit(tx, [{ action: 'operator_created', accountId: created.id }])
  })
  return {}
})
