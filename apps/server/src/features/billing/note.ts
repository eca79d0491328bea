import { billing } from '@telemed/contract/billing'
import { codesFor } from '@telemed/domain/billing/activity'
import { tariffOn } from '@telemed/domain/billing/tariffs'
import { found, invalid } from '#core/refusal'
import { command } from '#core/route'
import { dating, selectServices } from './services'
import { loadTariffs } from './tariffs'

export const note = command(billing.note, async (tx, { actId, code, billed, timeZone }) => {
  const service = dating(timeZone)(found(await selectServices(tx).where('id', '=', actId).executeTakeFirst()))
  if (code && !codesFor(service).includes(code)) throw invalid({ code: { code: 'not_a_choice' } })

  const { noted, date } = service
  const earlier = noted?.code === code ? noted.billedCents : null
  const cents = code && billed ? (earlier ?? tariffOn(await loadTariffs(tx.db), code, date)?.cents) : null
  const values = { code, billed, billedCents: cents ?? null }
  await tx.db
    .insertInto('billings')
    .values({ professionalId: tx.me, actId, ...values })
    .onConflict((conflict) => conflict.columns(['professionalId', 'actId']).doUpdateSet(values))
    .execute()
  return {}
})
