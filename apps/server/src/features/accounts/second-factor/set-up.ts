import { secondFactor } from '@telemed/contract/second-factor'
import { after, MINUTE } from '@telemed/domain/time'
import { invalid, Refused } from '#core/refusal'
import { command, staged } from '#core/route'
import { endSessions } from '#core/sessions'
import { lockAccount, withOwnPassword } from '../check-password'
import { newKey, newRecoveryCodes, stepOf } from './codes'
import { loadFactor, recordFactorEvent, removeFactor } from './factor'

/** Long enough to install an authenticator app. */
const SETUP_MS = 30 * MINUTE

/** The key waits with the session that gave the password. Until it is confirmed, an earlier one stays in force. */
export const beginSetup = staged(secondFactor.begin, (ctx, { password }) =>
  withOwnPassword(ctx, password, async (tx, { email }) => {
    const { secret, uri } = newKey(email, tx.origin)
    const { recoveryCodes, recoveryHashes } = newRecoveryCodes()
    await tx.db
      .updateTable('sessions')
      .set({ factorSetup: { secret, recoveryHashes, expiresAt: after(tx.now, SETUP_MS) } })
      .where('id', '=', tx.session.id)
      .execute()
    return { secret, uri, recoveryCodes }
  }),
)

/** Wrong codes are not counted here: the caller was given the key. */
export const confirmSetup = command(secondFactor.confirm, async (tx, { code }) => {
  const { me: accountId, session } = tx
  await lockAccount(tx, accountId)
  const waiting = await tx.db
    .selectFrom('sessions')
    .select('factorSetup')
    .where('id', '=', session.id)
    .executeTakeFirst()
  const setup = waiting?.factorSetup
  if (!setup && (await loadFactor(tx, accountId))?.setUpBy === session.id) return {} // a retry
  if (!setup || tx.now >= setup.expiresAt) throw new Refused('setup_expired')

  const { secret, recoveryHashes } = setup
  const lastStep = stepOf(secret, code, tx.now)
  if (lastStep === null) throw invalid({ code: { code: 'wrong_code' } })

  const isReplacement = await removeFactor(tx, accountId)
  await tx.db
    .insertInto('secondFactors')
    .values({ accountId, secret, lastStep, recoveryHashes, setUpBy: session.id, setUpAt: tx.now })
    .execute()
  await tx.db.updateTable('sessions').set({ factorSetup: null }).where('id', '=', session.id).execute()
  await endSessions(tx, accountId, { except: session.id })
  await recordFactorEvent(tx, accountId, isReplacement ? 'second_factor_replaced' : 'second_factor_enabled')
  return {}
})
