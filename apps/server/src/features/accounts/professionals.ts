import type { Identity, Professional } from '@telemed/domain/accounts/professional'
import type { Decision } from '@telemed/domain/decision'
import { searchKey, sortKey } from '@telemed/domain/fold'
import type { Selectable } from 'kysely'
import { applyEffects } from '#core/effects'
import { identityOf } from '#core/people'
import { allowed, found, Refused } from '#core/refusal'
import { hint, type Tx } from '#core/transaction'
import { violates } from '#platform/database/database'
import type { Tables } from '#platform/database/tables'

export type ProfessionalRow = Selectable<Tables['professionals']>

/** An identity with the keys that find and order it. */
export function identityColumns(identity: Identity): Identity & { searchKey: string; sortKey: string } {
  const { firstName, lastName, professionalId } = identity
  return {
    ...identityOf(identity),
    searchKey: searchKey(professionalId, lastName, firstName),
    sortKey: sortKey(identity),
  }
}

export async function lockProfessional(tx: Tx, id: string): Promise<ProfessionalRow> {
  return found(
    await tx.db
      .selectFrom('professionals')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  )
}

/** Saves a decision about an account, and says whether it changed anything. */
export async function saveProfessional(
  tx: Tx,
  before: ProfessionalRow,
  decision: Decision<Professional>,
): Promise<boolean> {
  const { next, effects } = allowed(decision)
  if (next === before) return false

  const { status, requestedIdentity } = next
  const revision = before.revision + (tx.me === before.id ? 1 : 0)
  await tx.db
    .updateTable('professionals')
    .set({ ...identityColumns(next), status, requestedIdentity, revision })
    .where('id', '=', before.id)
    .execute()
    .catch((error) => {
      throw violates(error, 'professionals_verified_id') ? new Refused('professional_id_taken') : error
    })
  await applyEffects(tx, { accountId: before.id }, effects)
  announceAccount(tx, before.id)
  return true
}

export function announceAccount(tx: Tx, accountId: string): void {
  hint(tx, [accountId], { kind: 'account' })
  tx.publish({ to: 'operators', frame: { type: 'hint', kind: 'registrants' } })
}
