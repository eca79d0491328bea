import { randomUUID } from 'node:crypto'
import { networks } from '@telemed/contract/networks'
import { fold } from '@telemed/domain/fold'
import { inviteMember } from '@telemed/domain/networks/network'
import { recordAudit } from '#core/audit'
import { checkVerified } from '#core/people'
import { checkIsRetry, Refused } from '#core/refusal'
import { command } from '#core/route'
import { announceNetwork, applyChange, lockNetwork } from './apply-change'
import { presentNetwork, selectNetworks } from './present'

export const createNetwork = command(
  networks.create,
  async (tx, { id, name, description, memberIds = [] }) => {
    const named = { ownerId: tx.me, name, description: description ?? '' }
    const created = await tx.db
      .insertInto('networks')
      .values({ id, ...named, sortKey: fold(name), createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst()
    if (!created) {
      const earlier = await selectNetworks(tx).where('id', '=', id).executeTakeFirst()
      checkIsRetry(earlier, named)
      if (memberIds.some((memberId) => !earlier.memberIds.includes(memberId)))
        throw new Refused('id_conflict')
      return presentNetwork(tx, id)
    }

    await checkVerified(tx.db, memberIds)
    await tx.db
      .insertInto('conversations')
      .values({ id: randomUUID(), kind: 'network', networkId: id, lastMessageAt: tx.now })
      .execute()
    await tx.db
      .insertInto('networkMembers')
      .values({ networkId: id, professionalId: tx.me, sinceSeq: 0 })
      .execute()
    await recordAudit(tx, [{ action: 'network_created', networkId: id }])

    let network = await lockNetwork(tx, id)
    for (const memberId of memberIds)
      network = await applyChange(tx, network, memberId, inviteMember(network, tx.me, memberId))
    announceNetwork(tx, network)
    return presentNetwork(tx, id)
  },
)
