/** How a professional or a patient is named inside another row's answer. */
import type { PatientSummary } from '@telemed/contract/patients'
import type { PersonView } from '@telemed/contract/people'
import type { Identity } from '@telemed/domain/accounts/professional'
import { type RawBuilder, sql } from 'kysely'

export function person<View extends PersonView | null = PersonView>(idColumn: string): RawBuilder<View> {
  return sql`(select to_json(person) from (
    select p.id, p.first_name, p.last_name, p.profession, p.professional_id
    from professionals p where p.id = ${sql.ref(idColumn)}) person)`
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

export function identityOf({ firstName, lastName, profession, professionalId }: Identity): Identity {
  return { firstName, lastName, profession, professionalId }
}
