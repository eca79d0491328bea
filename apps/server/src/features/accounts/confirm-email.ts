import { accounts } from '@telemed/contract/accounts'
import { enforceLimit } from '#core/rate-limit'
import { command } from '#core/route'
import type { Tx } from '#core/transaction'
import { MAILS_BY_ACCOUNT } from './limits'
import { checkLink, issueLink } from './links'
import { mailAccount } from './mails'
import { announceAccount } from './professionals'

export async function sendConfirmation(tx: Tx, accountId: string): Promise<void> {
  await mailAccount(tx, accountId, 'confirm', await issueLink(tx, 'confirm', accountId))
}

export const resendConfirmation = command(accounts.resendConfirmation, async (tx) => {
  await enforceLimit(tx, MAILS_BY_ACCOUNT, tx.me)
  await sendConfirmation(tx, tx.me)
  return {}
})

/** The link grants nothing else, so it may be used again until it runs out. */
export const confirmEmail = command(accounts.confirmEmail, async (tx, { token }) => {
  const accountId = await checkLink(tx, 'confirm', token)
  const { id } = await tx.db
    .updateTable('accounts')
    .set({ emailConfirmed: true })
    .where('id', '=', accountId)
    .returning('id')
    .executeTakeFirstOrThrow()
  announceAccount(tx, id)
  return {}
})
