import type { NetworkSummary } from '@telemed/contract/networks'
import type { Decision } from '@telemed/domain/decision'
import type { Network } from '@telemed/domain/networks/network'
import { sql } from 'kysely'
import { applyEffects } from '#core/effects'
import { allowed, found } from '#core/refusal'
import type { CommandContext } from '#core/route'
import { UNANSWERABLE_SWEEP } from '#core/sweeps'
import { hint, type Tx } from '#core/transaction'
import { selectNetworks } from './present'

/** The lock is the channel's, which sends take too: no message can slip past a removal. */
export async function lockChannel(tx: Tx, networkId: string): Promise<void> {
  await tx.db
    .selectFrom('conversations')
    .select('id')
    .where('networkId', '=', networkId)
    .forNoKeyUpdate()
    .execute()
}

export async function lockNetwork(tx: CommandContext, networkId: string): Promise<NetworkSummary> {
  await lockChannel(tx, networkId)
  return found(await selectNetworks(tx).where('id', '=', networkId).executeTakeFirst())
}

/** Saves a decision about one member of a locked network. */
export async function applyChange(
  tx: Tx,
  network: NetworkSummary,
  memberId: string,
  decision: Decision<Network>,
): Promise<NetworkSummary> {
  const { next, effects } = allowed(decision)
  if (next === network) return network
  const networkId = network.id

  if (next.ownerId !== network.ownerId) {
    await tx.db.updateTable('networks').set({ ownerId: next.ownerId }).where('id', '=', networkId).execute()
  } else if (next.memberIds.includes(memberId)) {
    const sinceSeq = sql<number>`(select last_seq from conversations where network_id = ${networkId})`
    await tx.db
      .insertInto('networkMembers')
      .values({ networkId, professionalId: memberId, sinceSeq })
      .execute()
  } else {
    await tx.db
      .deleteFrom('networkMembers')
      .where('networkId', '=', networkId)
      .where('professionalId', '=', memberId)
      .execute()
    tx.nudge(UNANSWERABLE_SWEEP)
  }
  await applyEffects(tx, { networkId, accountId: memberId }, effects)
  if (!next.memberIds.includes(memberId)) {
    await tx.db
      .updateTable('notifications')
      .set({ networkName: network.name })
      .where('recipientId', '=', memberId)
      .where('networkId', '=', networkId)
      .execute()
  }
  return { ...network, ...next }
}

/** Tells these people that the network, and with it the channel, has changed. */
export function announceNetwork(tx: Tx, network: NetworkSummary, alsoId: string | null = null): void {
  const audience = [...network.memberIds, alsoId]
  hint(tx, audience, { kind: 'network', id: network.id })
  hint(tx, audience, { kind: 'conversation', id: network.conversationId })
}
