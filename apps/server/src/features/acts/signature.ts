import type { Identity } from '@telemed/domain/accounts/professional'
import { loadIdentity } from '#core/people'
import type { Tx } from '#core/transaction'
import type { Signature } from '#platform/database/tables/acts'

/** A signed text keeps its author's identity as it was, whatever changes later. */
export function signingIdentity(tx: Tx): Promise<Identity> {
  if (!tx.me) throw new Error('Nothing is signed by itself.')
  return loadIdentity(tx.db, tx.me)
}

export async function signReport(tx: Tx, patientId: string): Promise<Signature> {
  const patient = await tx.db
    .selectFrom('patients')
    .select(['id', 'firstName', 'lastName', 'birthDate', 'sex', 'healthInsuranceNumber'])
    .where('id', '=', patientId)
    .executeTakeFirstOrThrow()
  return { at: tx.now, author: await signingIdentity(tx), patient }
}
