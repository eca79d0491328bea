import { countAttempt, isLocked, LOCKOUT_MS } from '@telemed/domain/accounts/lockout'
import { after } from '@telemed/domain/time'
import { Refused } from '#core/refusal'
import type { StagedContext } from '#core/route'
import type { Tx } from '#core/transaction'
import { isRightPassword } from './passwords'

export interface CheckedAccount {
  id: string
  email: string
  passwordHash: string
}

/**
 * Checks a password under the lockout, and returns null if it is wrong. The attempt is committed first,
 * so parallel guesses cannot outrun the count. An unknown address behaves like a known one.
 */
export async function checkPassword<Caller>(
  ctx: StagedContext<Caller>,
  email: string,
  password: string,
): Promise<CheckedAccount | null> {
  const attempt = await ctx.transaction(async (tx) => {
    const forgetAt = after(tx.now, LOCKOUT_MS)
    // The update changes nothing. It takes the row's lock, whether or not the row was there.
    const before = await tx.db
      .insertInto('loginAttempts')
      .values({ email, forgetAt })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(['failures', 'lockedUntil'])
      .executeTakeFirstOrThrow()
    const counted = countAttempt(before, tx.now)
    if (!counted) throw new Refused('locked')
    await tx.db
      .updateTable('loginAttempts')
      .set({ ...counted, forgetAt })
      .where('email', '=', email)
      .execute()
    return counted
  })

  const account = await ctx.db
    .selectFrom('accounts')
    .select(['id', 'email', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst()
  if ((await isRightPassword(account?.passwordHash, password)) && account) return account
  if (isLocked(attempt, ctx.now)) throw new Refused('locked')
  return null
}

/** Acts on a checked password only if no reset has replaced it since. */
export async function confirmCheck(tx: Tx, { id, email, passwordHash }: CheckedAccount): Promise<void> {
  const account = tx.db.selectFrom('accounts').select('id').where('id', '=', id)
  if (!(await account.where('passwordHash', '=', passwordHash).forNoKeyUpdate().executeTakeFirst())) {
    throw new Refused('wrong_credentials')
  }
  await clearAttempts(tx, email)
}

export async function clearAttempts(tx: Tx, email: string): Promise<void> {
  await tx.db.deleteFrom('loginAttempts').where('email', '=', email).execute()
}
