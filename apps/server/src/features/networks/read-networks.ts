import { networks } from '@telemed/contract/networks'
import { pageByName } from '#core/paging'
import { query } from '#core/route'
import { presentNetwork, selectNetworks } from './present'

export const getNetwork = query(networks.get, (ctx, { networkId }) => presentNetwork(ctx, networkId))

export const listNetworks = query(networks.list, (ctx, { after }) => pageByName(selectNetworks(ctx), after))
