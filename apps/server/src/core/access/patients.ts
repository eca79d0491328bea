import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely'
import type { Database } from '#platform/database/database'
import type { Tables } from '#platform/database/tables'
import { found } from '../refusal'
import { seesCase } from './acts'
import type { Viewer, ViewerContext } from './viewer'

export type PatientRow = Selectable<Tables['patients']>

/** A file is its owner's alone. Others learn who the patient is through an act. */
export function ownPatients(
  db: Database,
  { me }: Pick<Viewer, 'me'>,
): SelectQueryBuilder<Tables, 'patients', object> {
  return db.selectFrom('patients').where('patients.ownerId', '=', me)
}

export function ownsPatient({ me }: Viewer, patientId: RawBuilder<unknown> | string): RawBuilder<boolean> {
  return sql`exists (select from patients where patients.id = ${patientId} and patients.owner_id = ${me})`
}

export function knowsPatient(viewer: Viewer, patientId: RawBuilder<unknown> | string): RawBuilder<boolean> {
  return sql`(${ownsPatient(viewer, patientId)} or
    exists (select from acts where acts.patient_id = ${patientId} and ${seesCase(viewer)}))`
}

export async function loadPatient(ctx: ViewerContext, patientId: string): Promise<PatientRow> {
  return found(await ownPatients(ctx.db, ctx).selectAll().where('id', '=', patientId).executeTakeFirst())
}

export async function lockPatient(tx: ViewerContext, patientId: string): Promise<PatientRow> {
  return found(
    await ownPatients(tx.db, tx).selectAll().where('id', '=', patientId).forUpdate().executeTakeFirst(),
  )
}

/** Checks that the viewer may file a document under this patient, and keeps the file from being deleted. */
export async function holdKnownPatient(tx: ViewerContext, patientId: string): Promise<void> {
  const patient = tx.db.selectFrom('patients as held').select('id').where('id', '=', patientId)
  found(await patient.where(knowsPatient(tx, patientId)).forKeyShare().executeTakeFirst())
}
