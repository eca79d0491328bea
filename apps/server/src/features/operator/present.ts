import type { RegistrantView } from '@telemed/contract/operator'
import { passesLuhn } from '@telemed/domain/accounts/professional-id'
import { ACCOUNT_AUDIT_ACTIONS } from '@telemed/domain/audit'
import type { SelectQueryBuilder } from 'kysely'
import { jsonArrayFrom } from 'kysely/helpers/postgres'
import { selectProfiles } from '#features/accounts/present'
import type { Database } from '#platform/database/database'
import { instant, isOneOf } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'

type Registrant = Omit<RegistrantView, 'idFailsCheck'> & { sortKey: string }

export function selectRegistrants(
  db: Database,
): SelectQueryBuilder<Tables, 'professionals' | 'accounts', Registrant> {
  return selectProfiles(db)
    .select(['revision', 'sortKey'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('auditEvents')
          .select(['action', instant('at').as('at')])
          .$narrowType<Pick<RegistrantView['history'][number], 'action'>>()
          .whereRef('auditEvents.accountId', '=', 'professionals.id')
          .where(isOneOf('action', ACCOUNT_AUDIT_ACTIONS))
          .orderBy('seq'),
      ).as('history'),
    )
}

export function presentRegistrant({ sortKey, ...registrant }: Registrant): RegistrantView {
  return {
    ...registrant,
    idFailsCheck: !passesLuhn((registrant.requestedIdentity ?? registrant).professionalId),
  }
}

export async function loadRegistrant(db: Database, id: string): Promise<RegistrantView> {
  return presentRegistrant(
    await selectRegistrants(db).where('professionals.id', '=', id).executeTakeFirstOrThrow(),
  )
}
