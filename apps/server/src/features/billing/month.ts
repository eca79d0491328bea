import { type ActivityItem, billing } from '@telemed/contract/billing'
import { priceYear, totalsOf } from '@telemed/domain/billing/activity'
import { after, DAY } from '@telemed/domain/time'
import type { ViewerContext } from '#core/access/viewer'
import { query } from '#core/route'
import { dating, selectServices } from './services'
import { loadTariffs } from './tariffs'

/** A consultation can be booked a year ahead. */
const LONGEST_WAIT_MS = 368 * DAY

/** The cap makes a month depend on the year so far. */
export async function loadMonth(
  ctx: ViewerContext,
  month: string,
  timeZone: string | null | undefined,
): Promise<ActivityItem[]> {
  const year = month.slice(0, 4)
  const [rows, biller, tariffs] = await Promise.all([
    selectServices(ctx)
      .where('createdAt', '>=', after(`${year}-01-01T00:00:00.000Z`, -LONGEST_WAIT_MS))
      .where('createdAt', '<', after(`${month}-01T00:00:00.000Z`, 33 * DAY))
      .orderBy('at')
      .orderBy('id')
      .execute(),
    ctx.db
      .selectFrom('professionals')
      .select(['profession', 'competences'])
      .where('id', '=', ctx.me)
      .executeTakeFirstOrThrow(),
    loadTariffs(ctx.db),
  ])
  const services = rows.map(dating(timeZone)).filter(({ date }) => date.startsWith(year))
  return priceYear(services, biller, tariffs)
    .filter(({ date }) => date.startsWith(month))
    .map(({ noted, ...item }) => item)
}

export const getMonth = query(billing.month, async (ctx, { month, timeZone }) => {
  const items = await loadMonth(ctx, month, timeZone)
  return { items, next: null, ...totalsOf(items) }
})
