import { secondFactor } from '@telemed/contract/second-factor'
import { found, Refused } from '#core/refusal'
import { command } from '#core/route'
import { endSessions } from '#core/sessions'
import { clearAttempts, lockAccount } from '../check-password'
import { recordFactorEvent, removeFactor } from './factor'

/** By e-mail address, since the command line also rescues operators, who are in no list. */
export const resetFactor = command(secondFactor.reset, async (tx, { email }) => {
  const account = tx.db.selectFrom('accounts').select('id').where('email', '=', email)
  const { id } = found(await account.executeTakeFirst())
  // An operator's unattended screen would otherwise remove their factor without the password.
  if (id === tx.me) throw new Refused('not_allowed', 'An operator resets their own from the command line.')

  await lockAccount(tx, id)
  const hadOne = await removeFactor(tx, id)
  if (hadOne) {
    await clearAttempts(tx, email)
    await endSessions(tx, id)
    await recordFactorEvent(tx, id, 'second_factor_reset')
  }
  return { hadOne }
})
