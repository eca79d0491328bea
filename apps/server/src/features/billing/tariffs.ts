import { billing } from '@telemed/contract/billing'
import { type Tariff, tariffOn, tariffsWith } from '@telemed/domain/billing/tariffs'
import { recordAudit } from '#core/audit'
import { command, query } from '#core/route'
import type { Database } from '#platform/database/database'

export async function loadTariffs(db: Database): Promise<Tariff[]> {
  return tariffsWith(await db.selectFrom('tariffs').selectAll().execute())
}

export const listTariffs = query(billing.tariffs, async ({ db }) => ({
  items: await loadTariffs(db),
  next: null,
}))

export const setTariff = command(billing.setTariff, async (tx, { code, validFrom, cents, ...asked }) => {
  const { yearlyCap = tariffOn(await loadTariffs(tx.db), code, validFrom)?.yearlyCap ?? null } = asked
  await tx.db
    .insertInto('tariffs')
    .values({ code, validFrom, cents, yearlyCap })
    .onConflict((conflict) => conflict.columns(['code', 'validFrom']).doUpdateSet({ cents, yearlyCap }))
    .execute()
  await recordAudit(tx, [{ action: 'tariff_set' }])
  return { items: await loadTariffs(tx.db), next: null }
})
