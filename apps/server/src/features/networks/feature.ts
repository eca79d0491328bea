import type { Feature } from '#core/feature'
import { searchAdviceLines, setIntake } from './advice-line'
import { addParticipant, invite, remove, transfer } from './change-members'
import { createNetwork } from './create-network'
import { getNetwork, listNetworks } from './read-networks'
import { renameNetwork } from './rename-network'
import { successionSweep } from './succession-sweep'

export const networksFeature: Feature = {
  routes: [
    createNetwork,
    listNetworks,
    getNetwork,
    renameNetwork,
    invite,
    addParticipant,
    remove,
    transfer,
    setIntake,
    searchAdviceLines,
  ],
  sweeps: [successionSweep],
}
