import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { CLOSE_CODES } from '@telemed/contract/socket'
import { MAX_NETWORK_MEMBERS } from '@telemed/domain/networks/network'
import { sql } from 'kysely'
import { onTestFinished } from 'vitest'
import { checkedClient } from '#testing/checked-client'
import { history, openChannel, openDevice, say, upTo } from '#testing/features/chat'
import { rawSocket } from '#testing/raw-socket'
import { expect, test } from '#testing/test'
import { startServer } from '../../server'

async function secondServer(clinic) {
  const { config, clock, log } = clinic.server.services
  const server = await startServer({ config: { ...config, port: 0 }, clock, log, onFatal: console.error })
  onTestFinished(() => server.close())
  return server
}

test('a message on one server is shown, and its receipt heard, through the other', async ({ clinic }) => {
  const { url } = await secondServer(clinic)
  const { gp, ana, conversationId } = await openChannel(clinic)
  const there = openDevice(clinic, ana, { url, client: checkedClient(() => url, ana.token) })
  const [here, relayed] = [await rawSocket(clinic, gp), await rawSocket({ url }, gp)]
  there.chat.watch(conversationId)
  await expect.poll(() => there.state).toBe('open')

  // Too long for a NOTIFY, which carries ids alone.
  const body = '🩺'.repeat(4000)
  await say(gp, conversationId, body)

  await expect.poll(() => there.bodies(conversationId)).toEqual([body])
  await expect.poll(here.heard).toContainEqual({
    type: 'horizon',
    conversationId,
    memberId: ana.id,
    horizon: { deliveredSeq: 1, readSeq: 0 },
  })
  expect(await relayed.heard()).toContainEqual({ type: 'hint', kind: 'messages', id: conversationId })
})

test('sends to the same channels through both servers leave no gap and no copy', async ({ clinic }) => {
  const other = await secondServer(clinic)
  const { gp, ana, conversationId } = await openChannel(clinic)
  const ids = [conversationId, (await clinic.network({ owner: gp, members: [ana] })).conversationId]
  const sockets = [await rawSocket(clinic, gp), await rawSocket(other, gp)]

  for (const round of upTo(20)) {
    const id = randomUUID()
    const sends = sockets.flatMap(({ say }, side) =>
      (side ? ids : ids.toReversed()).flatMap((to) => [say(to, `Both ${round}`, { id }), say(to, 'One')]),
    )
    await Promise.all(sends.map(must))
  }

  for (const id of ids) expect((await history(ana, id)).map(({ seq }) => seq)).toEqual(upTo(60))
})

test('a removal and a sign-out on one server reach the sockets of the other', async ({ clinic }) => {
  const other = await secondServer(clinic)
  const { gp, ana, networkId, conversationId } = await openChannel(clinic)
  const { heard, closed } = await rawSocket(other, ana)

  await must(gp.networks.removeMember({ networkId, professionalId: ana.id }))
  await say(gp, conversationId, 'After')
  await must(ana.sessions.end())

  expect(await closed).toBe(CLOSE_CODES.revoked)
  const kinds = (await heard()).map((frame) => frame.kind ?? frame.type)
  expect(kinds.slice(-3)).toEqual(['notifications', 'network', 'conversation'])
  expect(kinds).not.toContain('messages')
})

test('a server that may have missed something makes its clients catch up', async ({ clinic }) => {
  const { closed } = await rawSocket(clinic, await clinic.professional('gp'))

  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'telemed_relay'`.execute(clinic.db)

  expect(await closed).toBe(CLOSE_CODES.resync)
})

test('a burst to the largest network is relayed whole, and to no socket twice', async ({ clinic }) => {
  const other = await secondServer(clinic)
  const [ana] = await clinic.verified('ana')
  const sockets = [await rawSocket(clinic, ana), await rawSocket(other, ana)]
  const to = [...upTo(MAX_NETWORK_MEMBERS - 1).map(() => randomUUID()), ana.id]
  const hints = upTo(100).map(() => ({ type: 'hint', kind: 'messages', id: randomUUID() }))

  for (const frame of hints) clinic.server.services.hub.publish({ to, frame })
  await clinic.server.services.hub.flush()

  for (const { heard } of sockets.toReversed()) {
    const frames = []
    await expect.poll(async () => frames.push(...(await heard()))).toBeGreaterThanOrEqual(hints.length)
    expect(frames).toEqual(hints)
  }
})
