import type { SessionView } from '@telemed/contract/accounts'
import type { ProfessionalView } from '@telemed/contract/people'
import type { SelectQueryBuilder } from 'kysely'
import type { Session } from '#core/sessions'
import type { Database } from '#platform/database/database'
import type { Tables } from '#platform/database/tables'

/** Selects exactly the fields of the view, so its rows are presented as they come. */
export function selectProfiles(
  db: Database,
): SelectQueryBuilder<Tables, 'professionals' | 'accounts', ProfessionalView> {
  return db
    .selectFrom('professionals')
    .innerJoin('accounts', 'accounts.id', 'professionals.id')
    .select([
      'professionals.id',
      'firstName',
      'lastName',
      'profession',
      'professionalId',
      'status',
      'requestedIdentity',
    ])
    .select(['competences', 'acceptsExpertise', 'profileSetUp', 'email', 'emailConfirmed', 'createdAt'])
}

export function presentProfile(db: Database, id: string): Promise<ProfessionalView> {
  return selectProfiles(db).where('professionals.id', '=', id).executeTakeFirstOrThrow()
}

export async function presentSession(
  db: Database,
  {
    accountId,
    ownDevice,
    expiresAt,
    mustSetUpFactor = false,
  }: Omit<Session, 'id' | 'standing' | 'createdAt'>,
): Promise<SessionView> {
  const professional =
    (await selectProfiles(db).where('professionals.id', '=', accountId).executeTakeFirst()) ?? null
  const { email } =
    professional ??
    (await db.selectFrom('accounts').select('email').where('id', '=', accountId).executeTakeFirstOrThrow())
  return { accountId, email, ownDevice, expiresAt, mustSetUpFactor, professional }
}
