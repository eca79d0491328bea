import { must } from '@telemed/client/result'
import { api, namedEndpoints } from '@telemed/contract/api'
import { buildScene, PARTICIPANTS } from '#testing/access/scene'
import { ACCESS } from '#testing/access/table'
import { outcome } from '#testing/clinic'
import { say } from '#testing/features/chat'
import { rawSocket } from '#testing/raw-socket'
import { expect, test } from '#testing/test'

const HANDSHAKES = { 401: 'signed_out', 403: 'suspended' }
const endpoints = namedEndpoints(api)

for (const [name, endpoint] of endpoints.filter(([, { socket }]) => socket)) {
  test(`${name} answers on the socket as the table says`, async ({ clinic }) => {
    const [expected, inputFor = () => ({})] = ACCESS[name]
    const scene = await buildScene(clinic)
    const answers = {}

    const kinds = Object.keys(scene.callers).sort(
      (a, b) => Number(expected[a] === 'ok') - Number(expected[b] === 'ok'),
    )
    for (const kind of kinds) {
      const caller = scene.callers[kind]
      const input = await inputFor(scene, caller)
      const result = await rawSocket(clinic, caller).then(
        ({ call }) => call(name, input),
        ({ message }) => ({ ok: false, code: HANDSHAKES[message.slice(-3)] }),
      )
      answers[kind] = outcome(result)

      if (result.ok) endpoint.output.validateSync(result.value, { strict: true })
      if (PARTICIPANTS.includes(kind)) continue
      for (const secret of scene.secrets) expect(JSON.stringify(result), kind).not.toContain(secret)
    }
    expect(answers).toEqual(expected)
  })
}

test('no other endpoint can be called on the socket', async ({ clinic }) => {
  const { call } = await rawSocket(clinic, await clinic.professional('gp'))
  for (const [name] of endpoints.filter(([, { socket }]) => !socket)) {
    expect(await call(name, {}), name).toMatchObject({ code: 'invalid', message: 'There is no such call.' })
  }
})

const both = (...events) => ({ requester: events, expert: events })
const CHANGED = ['network', 'conversation']

/** For each kind of event, what everyone hears of it. Whoever is not named hears nothing at all. */
const EVENTS = {
  'a message in a channel': [
    ({ expert, conversationId }) => say(expert, conversationId, 'About Zorglub'),
    { ...both('messageAdded'), member: ['messageAdded'] },
  ],
  'a direct message': [
    async ({ requester, expert }) => {
      const { id } = await must(requester.chat.createConversation({ professionalId: expert.id }))
      await say(requester, id, 'About Zorglub')
    },
    both('messageAdded'),
  ],
  'a message about an act': [
    async ({ requester, actId }) =>
      say(requester, (await must(requester.chat.createConversation({ actId }))).id, 'About Zorglub'),
    both('messageAdded'),
  ],
  'a horizon': [
    ({ expert, conversationId }) => must(expert.chat.raiseHorizon({ conversationId, readSeq: 1 })),
    { ...both('horizon'), member: ['horizon'] },
  ],
  'a new name': [
    ({ requester, networkId }) => must(requester.networks.rename({ networkId, name: 'Cardiology' })),
    { ...both(...CHANGED), member: CHANGED },
  ],
  'an invitation': [
    ({ requester, networkId, outsider }) =>
      must(requester.networks.invite({ networkId, professionalId: outsider.id })),
    { ...both(...CHANGED), member: CHANGED, outsider: ['notifications', ...CHANGED] },
  ],
  'a removal, then a message': [
    async ({ requester, networkId, conversationId, member }) => {
      await must(requester.networks.removeMember({ networkId, professionalId: member.id }))
      await say(requester, conversationId, 'About Zorglub')
    },
    { ...both(...CHANGED, 'messageAdded'), member: ['notifications', ...CHANGED] },
  ],
  'a hand-over': [
    ({ requester, networkId, member }) =>
      must(requester.networks.handOver({ networkId, professionalId: member.id })),
    { ...both(...CHANGED), member: ['notifications', ...CHANGED] },
  ],
  'a request to the network, taken and answered': [
    async ({ clinic, requester, expert, networkId, patientId }) => {
      const to = { id: networkId, memberIds: [] }
      const { actId } = await clinic.expertise({ from: requester, to, patientId })
      await must(expert.acts.accept({ actId }))
      await must(expert.acts.answer({ actId, report: 'Start apixaban.' }))
    },
    {
      requester: ['act', 'notifications', 'act', 'notifications', 'act'],
      expert: ['notifications', 'act', 'act', 'act'],
      member: ['notifications', 'act', 'act'],
    },
  ],
}

for (const [name, [cause, expected]] of Object.entries(EVENTS)) {
  test(`${name} is heard by those concerned and nobody else`, async ({ clinic }) => {
    const scene = await buildScene(clinic)
    const { requester, networkId, operator } = scene
    const [member, suspendedMember] = await clinic.verified('mia', 'sue')
    for (const { id } of [member, suspendedMember])
      await must(requester.networks.invite({ networkId, professionalId: id }))
    const { stranger, guest, suspended, ...others } = scene.callers
    const sockets = new Map()
    for (const [kind, caller] of Object.entries({ ...others, member, suspendedMember }))
      sockets.set(kind, await rawSocket(clinic, caller))
    await must(operator.operator.suspend({ accountId: suspendedMember.id }))
    for (const { heard } of sockets.values()) await heard()

    await cause({ ...scene, member })

    const told = {}
    for (const [kind, { heard }] of sockets) {
      const events = await heard()
      if (events.length > 0) told[kind] = events.map((frame) => frame.kind ?? frame.type)
    }
    expect(told).toEqual(expected)
  })
}

test('a suspended member whose socket has not closed yet can neither write nor hear', async ({ clinic }) => {
  const { requester, expert, conversationId } = await buildScene(clinic)
  const { say: tryToSay, heard } = await rawSocket(clinic, expert)
  // As on another server, before word of the suspension has reached it.
  await clinic.db
    .updateTable('professionals')
    .set({ status: 'suspended' })
    .where('id', '=', expert.id)
    .execute()

  await say(requester, conversationId, 'About Zorglub')

  expect(['not_found', 'unreachable']).toContain(outcome(await tryToSay(conversationId, 'Hello')))
  expect(await heard()).toEqual([])
})
