import { chat } from '@telemed/contract/chat'
import { networks } from '@telemed/contract/networks'
import { handOver, inviteMember, removeMember } from '@telemed/domain/networks/network'
import { visibleNetworks } from '#core/access/networks'
import { checkVerified } from '#core/people'
import { Refused } from '#core/refusal'
import { type CommandContext, command } from '#core/route'
import { presentConversation } from '#features/chat/present'
import { announceNetwork, applyChange, lockNetwork } from './apply-change'
import { presentNetwork } from './present'

async function change(
  tx: CommandContext,
  networkId: string,
  memberId: string,
  rule: typeof inviteMember,
): Promise<void> {
  const network = await lockNetwork(tx, networkId)
  const decision = rule(network, tx.me, memberId)
  // A suspended colleague can be removed, and nothing else.
  if (decision.ok && rule !== removeMember) await checkVerified(tx.db, [memberId])
  if ((await applyChange(tx, network, memberId, decision)) !== network) announceNetwork(tx, network, memberId)
}

export const invite = command(networks.invite, async (tx, { networkId, professionalId }) => {
  await change(tx, networkId, professionalId, inviteMember)
  return presentNetwork(tx, networkId)
})

export const addParticipant = command(chat.addParticipant, async (tx, { conversationId, professionalId }) => {
  const { networkId } = await presentConversation(tx, conversationId)
  if (!networkId) throw new Refused('not_a_network')
  await change(tx, networkId, professionalId, inviteMember)
  return presentConversation(tx, conversationId)
})

export const remove = command(networks.removeMember, async (tx, { networkId, professionalId }) => {
  // Someone who has left sees no such network, and leaving can be repeated like any step.
  const hasLeft =
    professionalId === tx.me &&
    !(await visibleNetworks(tx.db, tx).select('id').where('id', '=', networkId).executeTakeFirst())
  if (!hasLeft) await change(tx, networkId, professionalId, removeMember)
  return {}
})

export const transfer = command(networks.handOver, async (tx, { networkId, professionalId }) => {
  await change(tx, networkId, professionalId, handOver)
  return presentNetwork(tx, networkId)
})
