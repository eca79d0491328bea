import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { BOTH_SIDES, REQUESTER, type Rows, VERIFIED } from '../answers'
import { act, channel, network, type Scene } from '../scene'

const newcomer = async ({ clinic }: Scene) => ({ professionalId: (await clinic.professional('lea')).id })

async function thirdMember(scene: Scene) {
  const invited = await newcomer(scene)
  await must(scene.requester.networks.invite({ ...network(scene), ...invited }))
  return invited
}

export const rows: Rows = {
  'networks.create': [VERIFIED, () => ({ id: randomUUID(), name: 'Heart failure' })],
  'networks.list': [VERIFIED],
  'networks.get': [BOTH_SIDES, network],
  'networks.rename': [REQUESTER, ({ networkId }) => ({ networkId, name: 'Cardiology' })],
  'networks.invite': [REQUESTER, async (scene) => ({ ...network(scene), ...(await newcomer(scene)) })],
  'networks.removeMember': [
    REQUESTER,
    async (scene) => ({ ...network(scene), ...(await thirdMember(scene)) }),
  ],
  'networks.handOver': [REQUESTER, async (scene) => ({ ...network(scene), ...(await thirdMember(scene)) })],

  'chat.createConversation': [BOTH_SIDES, act],
  'chat.addParticipant': [REQUESTER, async (scene) => ({ ...channel(scene), ...(await newcomer(scene)) })],
  'chat.send': [BOTH_SIDES, (scene) => ({ ...channel(scene), id: randomUUID(), body: 'Hello' })],
  'chat.raiseHorizon': [BOTH_SIDES, (scene) => ({ ...channel(scene), readSeq: 1 })],
  'chat.list': [VERIFIED],
  'chat.unread': [VERIFIED],
  'chat.get': [BOTH_SIDES, channel],
  'chat.messages': [BOTH_SIDES, channel],
  'chat.search': [VERIFIED, () => ({ q: 'zorglub' })],
}
