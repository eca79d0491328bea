import { draftKeys } from '@telemed/contract/drafts'
import { patients } from '@telemed/contract/patients'
import { whyNotDelete } from '@telemed/domain/patients/patient'
import { lockPatient } from '#core/access/patients'
import { recordAudit } from '#core/audit'
import { refuseIf } from '#core/refusal'
import { command } from '#core/route'
import { hasActs } from './present'
import { recordChange } from './record-change'

export const deletePatient = command(patients.remove, async (tx, { patientId }) => {
  const patient = await lockPatient(tx, patientId)
  refuseIf(whyNotDelete({ hasActs: await hasActs(tx.db, patient) }))

  // The sweep of documents removes their files.
  const documents = await tx.db
    .updateTable('documents')
    .set({ state: 'discarded', patientId: null, name: '' })
    .where('patientId', '=', patientId)
    .returning('id')
    .execute()
  await tx.db
    .deleteFrom('drafts')
    .where('ownerId', '=', tx.me)
    .where('key', 'in', [draftKeys.request(patientId), draftKeys.booking(patientId)])
    .execute()
  await tx.db.deleteFrom('patients').where('id', '=', patientId).execute()
  await recordAudit(
    tx,
    documents.map(({ id }) => ({ action: 'document_deleted', documentId: id, patientId })),
  )
  await recordChange(tx, patientId, 'patient_deleted')
  return {}
})
