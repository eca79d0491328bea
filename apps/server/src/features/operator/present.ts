import type { DirectoryCheck, RegistrantView } from '@telemed/contract/operator-views'
import { checkAgainstDirectory } from '@telemed/domain/accounts/national-directory'
import type { Identity } from '@telemed/domain/accounts/professional'
import { passesLuhn } from '@telemed/domain/accounts/professional-id'
import { ACCOUNT_AUDIT_ACTIONS } from '@telemed/domain/audit'
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'
import { jsonArrayFrom } from 'kysely/helpers/postgres'
import { selectProfiles } from '#features/accounts/present'
import type { Database } from '#platform/database/database'
import { instant, isOneOf } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'

/** Null when no directory was imported. */
type Listing = Omit<DirectoryCheck, 'verdict'> | null

type Registrant = Omit<RegistrantView, 'idFailsCheck' | 'directory' | 'requestedDirectory'> & {
  sortKey: string
  listing: Listing
  requestedListing: Listing
}

function listingOf(professionalId: RawBuilder<unknown>): RawBuilder<Listing> {
  return sql`(select json_build_object('imported_at', ${instant('i.changedAt')}, 'entries',
      (select coalesce(json_agg(entry), '[]') from (
        select e.last_name, e.first_name, e.profession_code, e.profession_label from directory_entries e
        where e.import_id = i.id and e.professional_id = ${professionalId} collate "C"
        order by e.profession_code, e.last_name, e.first_name limit 20) entry))
    from directory_imports i where i.state = 'current')`
}

export function selectRegistrants(
  db: Database,
): SelectQueryBuilder<Tables, 'professionals' | 'accounts', Registrant> {
  return selectProfiles(db)
    .select(['revision', 'sortKey'])
    .select([
      sql<boolean>`exists (select from second_factors where account_id = professionals.id)`.as(
        'hasSecondFactor',
      ),
      listingOf(sql`professionals.professional_id`).as('listing'),
      listingOf(sql`(professionals.requested_identity ->> 'professionalId')`).as('requestedListing'),
    ])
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

function check(identity: Identity, listing: Listing): DirectoryCheck {
  const verdict = checkAgainstDirectory(identity, listing?.entries ?? null)
  return { verdict, entries: [], importedAt: null, ...listing }
}

export function presentRegistrant(row: Registrant): RegistrantView {
  const { sortKey, listing, requestedListing, ...registrant } = row
  const { requestedIdentity } = registrant
  return {
    ...registrant,
    idFailsCheck: !passesLuhn((requestedIdentity ?? registrant).professionalId),
    directory: check(registrant, listing),
    requestedDirectory: requestedIdentity && check(requestedIdentity, requestedListing),
  }
}

export async function loadRegistrant(db: Database, id: string): Promise<RegistrantView> {
  return presentRegistrant(
    await selectRegistrants(db).where('professionals.id', '=', id).executeTakeFirstOrThrow(),
  )
}
