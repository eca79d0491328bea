import { patients } from '@telemed/contract/patients'
import { ownPatients } from '#core/access/patients'
import { checkIsRetry } from '#core/refusal'
import { command } from '#core/route'
import { patientColumns } from './columns'
import { presentPatient } from './present'
import { recordChange } from './record-change'

export const createPatient = command(patients.create, async (tx, input) => {
  const columns = patientColumns(input, tx.now)
  const created = await tx.db
    .insertInto('patients')
    .values({ id: input.id, ownerId: tx.me, createdAt: tx.now, ...columns })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst()
  if (created) {
    await recordChange(tx, created.id, 'patient_created')
    return presentPatient(tx.db, created)
  }

  const earlier = await ownPatients(tx.db, tx).selectAll().where('id', '=', input.id).executeTakeFirst()
  checkIsRetry(earlier, columns)
  return presentPatient(tx.db, earlier)
})
