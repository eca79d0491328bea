import type { SecondFactorAction } from '@telemed/domain/audit'
import { recordAudit } from '#core/audit'
import type { Reader, Tx } from '#core/transaction'
import type { SecondFactorRow } from '#platform/database/tables/accounts'
import { mailAccount } from '../mails'
import { announceAccount } from '../professionals'
import { hashRecoveryCode, stepOf } from './codes'

/** Whoever changes a factor holds the lock of its account first, so these changes take turns on any number of servers. */
export function loadFactor({ db }: Reader, accountId: string): Promise<SecondFactorRow | undefined> {
  return db.selectFrom('secondFactors').selectAll().where('accountId', '=', accountId).executeTakeFirst()
}

export async function updateFactor(
  tx: Tx,
  accountId: string,
  changes: Partial<SecondFactorRow>,
): Promise<void> {
  await tx.db.updateTable('secondFactors').set(changes).where('accountId', '=', accountId).execute()
}

/** Says whether there was one. */
export async function removeFactor(tx: Tx, accountId: string): Promise<boolean> {
  const removal = tx.db.deleteFrom('secondFactors').where('accountId', '=', accountId)
  return (await removal.returning('accountId').execute()).length > 0
}

/** Says whether the code is right, and uses it up. With a TOTP code go all those that came before it. */
export async function spendCode(tx: Tx, factor: SecondFactorRow, code: string): Promise<boolean> {
  const { accountId } = factor
  const lastStep = stepOf(factor.secret, code, tx.now)
  if (lastStep !== null && lastStep > factor.lastStep) {
    await updateFactor(tx, accountId, { lastStep })
    return true
  }

  const hash = hashRecoveryCode(code)
  if (!factor.recoveryHashes.includes(hash)) return false
  await updateFactor(tx, accountId, { recoveryHashes: factor.recoveryHashes.filter((one) => one !== hash) })
  await recordFactorEvent({ ...tx, me: accountId }, accountId, 'recovery_code_used')
  return true
}

/** The owner hears of each one by mail, since it may not have been their doing. */
export async function recordFactorEvent(
  tx: Tx,
  accountId: string,
  action: SecondFactorAction,
): Promise<void> {
  await recordAudit(tx, [{ action, accountId }])
  await mailAccount(tx, accountId, action, tx.origin)
  announceAccount(tx, accountId)
}
