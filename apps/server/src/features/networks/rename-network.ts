import { networks } from '@telemed/contract/networks'
import { fold } from '@telemed/domain/fold'
import { recordAudit } from '#core/audit'
import { holds, Refused } from '#core/refusal'
import { command } from '#core/route'
import { announceNetwork, lockNetwork } from './apply-change'
import { presentNetwork } from './present'

export const renameNetwork = command(networks.rename, async (tx, { networkId, name, description }) => {
  const network = await lockNetwork(tx, networkId)
  if (network.ownerId !== tx.me) throw new Refused('not_your_role')

  const named = { name, description: description === undefined ? network.description : (description ?? '') }
  if (!holds(network, named)) {
    await tx.db
      .updateTable('networks')
      .set({ ...named, sortKey: fold(name) })
      .where('id', '=', networkId)
      .execute()
    if (name !== network.name) {
      await tx.db
        .insertInto('formerNetworkNames')
        .values({ networkId, name: network.name, renamedAt: tx.now })
        .execute()
    }
    await recordAudit(tx, [{ action: 'network_renamed', networkId }])
    announceNetwork(tx, network)
  }
  return presentNetwork(tx, networkId)
})
