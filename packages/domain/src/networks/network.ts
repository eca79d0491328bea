import { allow, audit, type Decision, notify, refuse } from '../decision'

export const MAX_NETWORK_MEMBERS = 500

export interface Network {
  ownerId: string
  memberIds: string[]
}

export function inviteMember(network: Network, actorId: string, inviteeId: string): Decision<Network> {
  if (actorId !== network.ownerId) return refuse('not_your_role')
  if (network.memberIds.includes(inviteeId)) return allow(network, [])
  if (network.memberIds.length >= MAX_NETWORK_MEMBERS) return refuse('network_full')

  return allow({ ...network, memberIds: [...network.memberIds, inviteeId] }, [
    audit('member_added'),
    notify(inviteeId, 'network_joined'),
  ])
}

/** The owner removes anyone, and anyone removes themselves. */
export function removeMember(network: Network, actorId: string, memberId: string): Decision<Network> {
  if (actorId !== network.ownerId && actorId !== memberId) return refuse('not_your_role')
  if (!network.memberIds.includes(memberId)) return allow(network, [])
  if (memberId === network.ownerId && network.memberIds.length > 1) return refuse('hand_over_first')

  return allow({ ...network, memberIds: network.memberIds.filter((id) => id !== memberId) }, [
    audit('member_removed'),
    ...(actorId === memberId ? [] : [notify(memberId, 'network_removed')]),
  ])
}

export function handOver(network: Network, actorId: string, heirId: string): Decision<Network> {
  if (heirId === network.ownerId) return allow(network, [])
  if (actorId !== network.ownerId) return refuse('not_your_role')
  if (!network.memberIds.includes(heirId)) return refuse('not_a_member')

  return allow({ ...network, ownerId: heirId }, [
    audit('network_handed_over'),
    notify(heirId, 'network_handed_over'),
  ])
}

/** What becomes of a network whose owner is suspended. The heir is its longest-standing verified member. */
export function inherit(network: Network, heirId: string): Decision<Network> {
  return allow({ ...network, ownerId: heirId }, [
    audit('network_handed_over'),
    notify(heirId, 'network_inherited'),
  ])
}
