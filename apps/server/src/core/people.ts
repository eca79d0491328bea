/** How a professional or a patient is named inside another row's answer. */
import type { PatientSummary } from '@telemed/contract/patients'
import type { PersonView } from '@telemed/contract/people'
import type { Identity } from '@telemed/domain/accounts/professional'
import { type RawBuilder, sql } from 'kysely'
import type { Database } from '#platform/database/database'
import { isAmong } from '#platform/database/sql'
import { Refused } from './refusal'

export function person<View extends PersonView | null = PersonView>(idColumn: string): RawBuilder<View> {
  // A subquery has a cost even when it finds nothing.
  return sql`case when ${sql.ref(idColumn)} is not null then (select to_json(person) from (
    select p.id, p.first_name, p.last_name, p.profession, p.professional_id
    from professionals p where p.id = ${sql.ref(idColumn)}) person) end`
}

/** Null unless `condition`, which comes from `core/access`, holds. */
export function patientIf(
  condition: RawBuilder<unknown>,
  idColumn: string,
): RawBuilder<PatientSummary | null> {
  return sql`(select to_json(patient) from (
    select p.id, p.first_name, p.last_name, p.birth_date, p.sex
    from patients p where p.id = ${sql.ref(idColumn)} and ${condition}) patient)`
}

/** To colleagues, an account that is not verified does not exist. `ids` has no repeats. */
export async function checkVerified(db: Database, ids: string[]): Promise<void> {
  const verified = await db
    .selectFrom('professionals')
    .select('id')
    .where(isAmong('id', ids))
    .where('status', '=', 'verified')
    .execute()
  if (verified.length < ids.length) throw new Refused('not_found')
}

export function identityOf({ firstName, lastName, profession, professionalId }: Identity): Identity {
  return { firstName, lastName, profession, professionalId }
}

export function loadIdentity(db: Database, id: string): Promise<Identity> {
  return db
    .selectFrom('professionals')
    .select(['firstName', 'lastName', 'profession', 'professionalId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
}
