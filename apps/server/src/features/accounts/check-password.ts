import { countAttempt, isLocked, LOCKOUT_MS, uncountAttempt } from '@telemed/domain/accounts/lockout'
import { after, type Instant } from '@telemed/domain/time'
import { invalid, Refused } from '#core/refusal'
import type { CommandContext, StagedContext } from '#core/route'
import type { Tx } from '#core/transaction'
import { isRightPassword } from './passwords'
import { loadFactor } from './second-factor/factor'

export interface CheckedAccount {
  id: string
  email: string
  passwordHash: string
  /** This attempt still stands as a failure, until it is cleared or taken back. */
  attempt: { at: Instant; isLast: boolean }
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
    return { at: tx.now, isLast: isLocked(counted, tx.now) }
  })

  const account = await ctx.db
    .selectFrom('accounts')
    .select(['id', 'email', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst()
  if ((await isRightPassword(account?.passwordHash, password)) && account) return { ...account, attempt }
  if (attempt.isLast) throw new Refused('locked')
  return null
}

/** Sign-ins and changes of password or second factor take turns by this lock. Returns the password's hash. */
export async function lockAccount(tx: Tx, id: string): Promise<string> {
  const account = tx.db.selectFrom('accounts').select('passwordHash').where('id', '=', id)
  return (await account.forNoKeyUpdate().executeTakeFirstOrThrow()).passwordHash
}

/** Locks the account, so as to act on a checked password only if no reset has replaced it since. */
export async function confirmCheck(tx: Tx, { id, passwordHash }: CheckedAccount): Promise<void> {
  if ((await lockAccount(tx, id)) !== passwordHash) throw new Refused('wrong_credentials')
}

export async function clearAttempts(tx: Tx, email: string): Promise<void> {
  await tx.db.deleteFrom('loginAttempts').where('email', '=', email).execute()
}

/** Where there is a second factor, a right password is no failure, but leaves the earlier ones standing. */
export async function takeBackAttempt(tx: Tx, { email, attempt }: CheckedAccount): Promise<void> {
  const counted = await tx.db
    .selectFrom('loginAttempts')
    .select(['failures', 'lockedUntil'])
    .where('email', '=', email)
    .forUpdate()
    .executeTakeFirst()
  if (!counted) return
  const left = uncountAttempt(counted, attempt.at)
  await tx.db.updateTable('loginAttempts').set(left).where('email', '=', email).execute()
}

export async function ownEmail({ db, me }: StagedContext): Promise<string> {
  return (await db.selectFrom('accounts').select('email').where('id', '=', me).executeTakeFirstOrThrow())
    .email
}

/** Settles a right password that came without a code, from someone who is signed in. */
export async function acceptPassword(tx: CommandContext, account: CheckedAccount): Promise<void> {
  await confirmCheck(tx, account)
  // An enrolment may have ended this session meanwhile, and the password alone must not undo it.
  const session = tx.db.selectFrom('sessions').select('id').where('id', '=', tx.session.id)
  if (!(await session.executeTakeFirst())) throw new Refused('signed_out')
  if (await loadFactor(tx, account.id)) await takeBackAttempt(tx, account)
  else await clearAttempts(tx, account.email)
}

/** Has someone who is signed in prove their password again, then runs `work` with their account locked. */
export async function withOwnPassword<Value>(
  ctx: StagedContext,
  password: string,
  work: (tx: CommandContext, account: CheckedAccount) => Promise<Value>,
): Promise<Value> {
  const account = await checkPassword(ctx, await ownEmail(ctx), password)
  if (!account) throw invalid({ password: { code: 'wrong_password' } })

  return ctx.transaction(async (tx) => {
    await acceptPassword(tx, account)
    return work(tx, account)
  })
}
