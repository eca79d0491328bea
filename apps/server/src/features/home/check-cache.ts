import { cache } from '@telemed/contract/cache'
import { isOnOffer, seesCase, visibleActs } from '#core/access/acts'
import { visibleConversations } from '#core/access/conversations'
import { visibleDocuments } from '#core/access/documents'
import { visibleNetworks } from '#core/access/networks'
import { ownPatients } from '#core/access/patients'
import { query } from '#core/route'
import { isAmong } from '#platform/database/sql'

/** Lets a device drop what it holds and may no longer see, without opening each thing again. */
export const checkCache = query(cache.check, async (ctx, { ids }) => {
  const { db } = ctx
  const rows = await visibleActs(db, ctx)
    .select('id')
    .where(isAmong('id', ids))
    .where((eb) => eb.or([seesCase(ctx), isOnOffer(ctx)]))
    .unionAll(ownPatients(db, ctx).select('id').where(isAmong('id', ids)))
    .unionAll(visibleDocuments(db, ctx).select('id').where(isAmong('id', ids)))
    .unionAll(visibleNetworks(db, ctx).select('id').where(isAmong('id', ids)))
    .unionAll(visibleConversations(db, ctx).select('id').where(isAmong('id', ids)))
    .execute()
  return { keep: rows.map(({ id }) => id) }
})
