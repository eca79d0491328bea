import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { MAX_UNREAD } from '@telemed/contract/chat'
import { stateOfSent } from '@telemed/domain/chat/message'
import { DAY } from '@telemed/domain/time'
import { outcome } from '#testing/clinic'
import { history, openChannel, say, sayNumbers, upTo } from '#testing/features/chat'
import { png } from '#testing/files'
import { rawSocket } from '#testing/raw-socket'
import { expect, test } from '#testing/test'

const direct = (one, { id }) => must(one.chat.createConversation({ professionalId: id }))
const unread = async (member) => (await must(member.chat.unread())).count

test('a pair has one conversation, which is listed once written in, and takes nobody else', async ({
  clinic,
}) => {
  const [gp, ana, eve] = await clinic.verified('gp', 'ana', 'eve')

  const made = await Promise.all(upTo(10).map((n) => (n % 2 ? direct(gp, ana) : direct(ana, gp))))

  const conversationId = made[0].id
  expect(made.map(({ id }) => id)).toEqual(Array(10).fill(conversationId))
  expect((await must(ana.chat.list())).items).toEqual([])
  await say(gp, conversationId, 'Hello')
  expect((await must(ana.chat.list())).items).toMatchObject([
    { kind: 'direct', other: { id: gp.id }, unread: 1, lastMessage: { body: 'Hello' } },
  ])
  expect(outcome(await gp.chat.addParticipant({ conversationId, professionalId: eve.id }))).toBe(
    'not_a_network',
  )
  expect(outcome(await gp.chat.createConversation({ professionalId: gp.id }))).toBe('request_to_self')
  expect(outcome(await gp.chat.createConversation({}))).toBe('invalid')
})

test('the conversation of a request to a network is for its requester and whoever took it', async ({
  clinic,
}) => {
  const { gp, ana, ben, network } = await openChannel(clinic)
  const { actId, patientId } = await clinic.expertise({ from: gp, to: network })
  expect(outcome(await gp.chat.createConversation({ actId }))).toBe('nobody_to_write_to')
  expect(outcome(await ana.chat.createConversation({ actId }))).toBe('not_found')

  await must(ana.acts.accept({ actId }))

  const conversation = await must(ana.chat.createConversation({ actId }))
  expect(conversation).toMatchObject({ kind: 'act', patient: { id: patientId }, other: { id: gp.id } })
  expect(conversation.participantIds.toSorted()).toEqual([gp.id, ana.id].sort())
  expect(await must(gp.chat.createConversation({ actId }))).toMatchObject({ id: conversation.id })
  expect(outcome(await ben.chat.createConversation({ actId }))).toBe('not_found')
  expect(outcome(await ben.chat.get({ conversationId: conversation.id }))).toBe('not_found')
})

const ENDINGS = {
  declines: ['not_found', ({ ana, actId }) => must(ana.acts.decline({ actId, reason: 'Away' }))],
  'is cancelled on': ['not_found', ({ gp, actId }) => must(gp.acts.cancel({ actId }))],
  'lets the deadline pass': ['not_found', ({ clinic }) => clinic.clock.advance(DAY)],
  answers: ['ok', ({ ana, actId }) => must(ana.acts.answer({ actId, report: 'Start apixaban.' }))],
}

for (const [ending, [expected, end]] of Object.entries(ENDINGS)) {
  test(`an expert who ${ending} gets ${expected} from the act’s conversation`, async ({ clinic }) => {
    const [gp, ana] = await clinic.verified('gp', 'ana')
    const { actId, patientId } = await clinic.expertise({ from: gp, to: ana })
    const { id: conversationId } = await must(gp.chat.createConversation({ actId }))
    const { id: documentId } = await clinic.document(gp, patientId, await png())
    await say(gp, conversationId, 'Before', { documentId })
    const socket = await rawSocket(clinic, ana)

    await end({ clinic, gp, ana, actId })
    const after = await gp.chat.send({ conversationId, id: randomUUID(), body: 'After' })

    const kept = Number(expected === 'ok')
    expect(outcome(after)).toBe(kept ? 'ok' : 'nobody_to_write_to')
    expect((await socket.heard()).filter(({ message }) => message)).toHaveLength(kept)
    expect((await must(ana.chat.list())).items).toHaveLength(kept)
    expect(outcome(await ana.chat.messages({ conversationId }))).toBe(expected)
    expect(outcome(await ana.documents.get({ documentId }))).toBe(expected)
    expect(outcome(await socket.say(conversationId, 'Hello'))).toBe(expected)
  })
}

test('horizons only rise, stop at the last message, and reading implies receiving', async ({ clinic }) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  await sayNumbers(gp, conversationId, 9)
  const { call } = await rawSocket(clinic, ana)
  const raise = (horizon) => must(call('chat.raiseHorizon', { conversationId, ...horizon }))

  expect(await raise({ readSeq: 2 })).toEqual({ deliveredSeq: 2, readSeq: 2 })
  expect(await raise({ deliveredSeq: 4, readSeq: 1 })).toEqual({ deliveredSeq: 4, readSeq: 2 })
  await Promise.all([{ readSeq: 3 }, { readSeq: 6 }, { deliveredSeq: 8 }, { readSeq: 5 }].map(raise))
  expect(await raise({})).toEqual({ deliveredSeq: 8, readSeq: 6 })
  expect(await raise({ readSeq: 2 ** 31 - 1 })).toEqual({ deliveredSeq: 9, readSeq: 9 })
  await say(gp, conversationId, 'Later')
  expect(await unread(ana)).toBe(1)
})

test('in a group, delivered and read mean by everyone who was there', async ({ clinic }) => {
  const { gp, ana, ben, networkId, conversationId } = await openChannel(clinic)
  const message = await say(gp, conversationId, 'Hello')
  const stateAfter = async (call) => {
    await must(call)
    return stateOfSent(message, (await must(gp.chat.get({ conversationId }))).members)
  }
  const { id: professionalId } = await clinic.professional('lea')

  expect(await stateAfter(ana.chat.raiseHorizon({ conversationId, readSeq: 1 }))).toBe('sent')
  expect(await stateAfter(ben.chat.raiseHorizon({ conversationId, deliveredSeq: 1 }))).toBe('delivered')
  expect(await stateAfter(ben.chat.raiseHorizon({ conversationId, readSeq: 1 }))).toBe('read')
  expect(await stateAfter(gp.networks.invite({ networkId, professionalId }))).toBe('read')
})

test('unread counts are of other people’s messages, add up, and stop at their limit', async ({ clinic }) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const { id: directId } = await direct(gp, ana)
  await sayNumbers(gp, conversationId, 3)
  await say(ana, conversationId, 'Mine')
  await sayNumbers(gp, directId, 2)
  expect([await unread(ana), await unread(gp)]).toEqual([5, 1])

  await must(ana.chat.raiseHorizon({ conversationId, readSeq: 2 }))
  expect((await must(ana.chat.unread())).items).toMatchObject([
    { id: directId, unread: 2 },
    { id: conversationId, unread: 1 },
  ])
  await must(ana.chat.raiseHorizon({ conversationId, readSeq: 3 }))
  await Promise.all(upTo(MAX_UNREAD).map(() => say(gp, directId, 'More')))
  expect((await must(ana.chat.unread())).items).toMatchObject([{ id: directId, unread: MAX_UNREAD }])
})

test('history pages both ways, and new messages do not shift it', async ({ clinic }) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const page = async (range) => {
    const { items, next } = await must(ana.chat.messages({ conversationId, ...range }))
    return [items.map(({ seq }) => seq), next]
  }
  expect(await page({})).toEqual([[], null])
  await Promise.all(upTo(101).map(() => say(gp, conversationId, 'Hello')))

  expect(await page({})).toEqual([upTo(101, 52), '52'])
  await say(gp, conversationId, 'New')
  expect(await page({ before: '52' })).toEqual([upTo(51, 2), '2'])
  expect(await page({ before: '2' })).toEqual([[1], null])
  expect(await page({ after: '0' })).toEqual([upTo(50), '50'])
  expect(await page({ after: '52' })).toEqual([upTo(102, 53), null])
  for (const beyond of [{ before: '0' }, { before: '1' }, { after: '102' }, { after: '999999999' }])
    expect(await page(beyond)).toEqual([[], null])
  expect(outcome(await ana.chat.messages({ conversationId, after: '1', before: '9' }))).toBe('invalid')
  expect(await history(ana, conversationId)).toHaveLength(102)
})

test('search folds accents, needs every word, and looks in one’s own conversations only', async ({
  clinic,
}) => {
  const { gp, ana, ben, conversationId } = await openChannel(clinic)
  await say(gp, conversationId, 'Œdème des chevilles, 100% better')
  await say(gp, (await direct(gp, ana)).id, 'The OEDEME is back')
  await say(gp, (await direct(gp, ben)).id, 'Oedème, between us')
  const hits = async (q) =>
    (await must(ana.chat.search({ q }))).items.map(({ conversation }) => conversation.kind)

  expect(await hits('oedem')).toEqual(['direct', 'network'])
  expect(await hits('chev œdème')).toEqual(['network'])
  for (const q of ['between', 'deme', '%', '_', '\\']) expect(await hits(q), q).toEqual([])
})
