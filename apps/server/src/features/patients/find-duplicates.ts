import { patients } from '@telemed/contract/patients'
import { isLikelyDuplicate } from '@telemed/domain/patients/patient'
import { ownPatients } from '#core/access/patients'
import { query } from '#core/route'
import { presentPatientSummary } from './present'

export const findDuplicates = query(patients.duplicates, async (ctx, typed) => {
  const bornThatDay = await ownPatients(ctx.db, ctx)
    .selectAll()
    .where('birthDate', '=', typed.birthDate)
    .execute()
  const items = bornThatDay.filter((patient) => isLikelyDuplicate(patient, typed)).map(presentPatientSummary)
  return { items, next: null }
})
