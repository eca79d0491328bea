import { networks } from '@telemed/contract/networks'
import { sql } from 'kysely'
import { PAGE_SIZE, pageOf, positionOf } from '#core/paging'
import { query } from '#core/route'
import { presentNetwork, selectNetworks } from './present'

export const getNetwork = query(networks.get, (ctx, { networkId }) => presentNetwork(ctx, networkId))

export const listNetworks = query(networks.list, async (ctx, { after }) => {
  const { afterKey, afterId } = positionOf(after, 'name')
  const rows = await selectNetworks(ctx)
    .select('sortKey')
    .where(sql<boolean>`(sort_key, id) > (${afterKey}, ${afterId})`)
    .orderBy('sortKey')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute()
  return pageOf(
    rows,
    (row) => row.sortKey,
    ({ sortKey, ...network }) => network,
  )
})
