import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { must } from '@telemed/client/result'
import { MESSAGE_RATE } from '@telemed/contract/chat'
import { CLOSE_CODES } from '@telemed/contract/socket'
import { sql } from 'kysely'
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest'
import { transact } from '#core/transaction'
import { issueLink } from '#features/accounts/links'
import { type Clinic, outcome, PASSWORD } from '#testing/clinic'
import { openChannel, openDevice, say, upTo } from '#testing/features/chat'
import { consultation, guestDevice, joinRoom } from '#testing/features/consultations'
import { pdf } from '#testing/files'
import { type Cluster, openCluster } from '#testing/processes/cluster'
import { freshBucket } from '#testing/processes/s3'
import { holdConversation, PATIENTLY, readsBack, startTraffic } from '#testing/processes/traffic'
import { rawSocket } from '#testing/raw-socket'

/** The product's rule. */
const WITHIN = { timeout: 5000 }
const METRICS_TOKEN = 'a-token-for-prometheus'

let cluster: Cluster
let clinic: Clinic
beforeAll(async () => {
  cluster = await openCluster(await freshBucket())
  clinic = cluster.clinic
})
afterEach(() => expect(cluster.complaints()).toEqual([]))
afterAll(() => cluster?.close())

test('two servers start at once on an empty database, and their links make one operator', async () => {
  const [one, other] = cluster.running()
  const setUp = (on, { stdout }) =>
    on.as().operator.setUp({
      token: stdout.match(/#token=(\S+)/)[1],
      email: `${randomUUID()}@example.test`,
      password: PASSWORD,
    })

  const answers = await Promise.all([setUp(one, other), setUp(other, one)])

  expect(answers.map(outcome).sort()).toEqual(['link_expired', 'ok'])
})

test('fifty parallel wrong passwords across both servers get five checks', async () => {
  const [{ email }] = await clinic.verified('ana')
  const checks = () => cluster.running().flatMap(({ stdout }) => stdout.match(/password was checked/g) ?? [])
  const signIn = (password) => clinic.stranger.sessions.create({ email, password })

  const answers = await Promise.all(upTo(50).map((guess) => signIn(`wrong-guess-${guess}`)))

  expect(answers.map(outcome).sort()).toEqual([
    ...Array(46).fill('locked'),
    ...Array(4).fill('wrong_credentials'),
  ])
  expect(outcome(await signIn(PASSWORD))).toBe('locked')
  await expect.poll(checks).toHaveLength(5)
})

test('messages sent through one server count against the limit on the other', async () => {
  const [gp] = await clinic.verified('gp')
  const sockets = await Promise.all(cluster.running().map((server) => rawSocket(server, gp)))
  // A message to nowhere is counted like any other, and is quicker.
  const burst = ({ say }) => Promise.all(upTo(MESSAGE_RATE.burst).map(() => say(gp.id, 'Hello')))
  const startedAt = Date.now()

  const answers = [...(await burst(sockets[0])), ...(await burst(sockets[1]))]

  const refill = (MESSAGE_RATE.perSecond * (Date.now() - startedAt)) / 1000
  const passed = answers.filter(({ code }) => code !== 'too_fast').length
  expect(passed).toBeGreaterThanOrEqual(MESSAGE_RATE.burst)
  expect(passed).toBeLessThan(MESSAGE_RATE.burst + refill + 100)
})

test('a removal takes effect on the other server within 5 seconds', async () => {
  const [here, there] = cluster.running()
  const { gp, ana, networkId, conversationId } = await openChannel(clinic)
  const { id: documentId } = await clinic.document(gp, null, pdf())
  await say(gp, conversationId, 'Before', { documentId })
  const device = openDevice(clinic, ana, { url: there.url, client: there.as(ana) })
  const socket = await rawSocket(there, ana)
  device.chat.watch(conversationId)
  await expect.poll(() => [device.state, ...device.bodies(conversationId)]).toEqual(['open', 'Before'])

  await must(here.as(gp).networks.removeMember({ networkId, professionalId: ana.id }))

  expect(outcome(await there.as(ana).documents.content({ documentId }))).toBe('not_found')
  expect(outcome(await socket.say(conversationId, 'Still here?'))).toBe('not_found')
  await expect.poll(() => device.bodies(conversationId), WITHIN).toEqual([])
  await socket.heard()
  await say(there.as(gp), conversationId, 'After')
  expect((await socket.heard()).map(({ type }) => type)).not.toContain('messageAdded')
})

test.for([
  ['a sign-out', (server, gp) => server.as(gp).sessions.end()],
  [
    'a suspension',
    async (server, gp) => server.as(await clinic.operator()).operator.suspend({ accountId: gp.id }),
  ],
  [
    'a reset',
    async (server, gp) => {
      const link = await transact(clinic.server.services, { me: null }, (tx) => issueLink(tx, 'reset', gp.id))
      return server.as().accounts.finishReset({ token: link.split('=')[1], password: `${PASSWORD}-anew` })
    },
  ],
])('%s ends sockets, calls and requests on the other server within 5 seconds', async ([, revoke]) => {
  const [here, there] = cluster.running()
  const [gp, nurse] = await clinic.verified('gp', 'ines')
  const { actId } = await consultation(clinic, { from: gp, nurse })
  await must(nurse.acts.accept({ actId }))
  const { socket, closed } = await rawSocket(there, gp)
  const seat = await joinRoom(there, gp.calls.ticket({ actId }))
  const witness = await joinRoom(here, nurse.calls.ticket({ actId }))

  await must(revoke(here, gp))

  expect(outcome(await there.as(gp).acts.get({ actId }))).toMatch(/^(signed_out|suspended)$/)
  const wasTold = () => witness.frames.some(({ type, partyId }) => type === 'left' && partyId === seat.id)
  await expect
    .poll(() => [socket.readyState, seat.socket.readyState, wasTold()], WITHIN)
    .toEqual([socket.CLOSED, socket.CLOSED, true])
  expect(await closed).toBe(CLOSE_CODES.revoked)
  witness.socket.close()
})

test('a piece of news that is cut short or garbled makes clients catch up, and ends no server', async () => {
  const [gp] = await clinic.verified('gp')
  const sender = randomUUID()
  for (const pieces of [[`${sender} 1 more\n[{"to":`, `${sender} 3 bye\n[]`], ['garbled']]) {
    const sockets = await Promise.all(cluster.running().map((server) => rawSocket(server, gp)))
    await sql`select pg_notify('telemed_relay', unnest(${pieces}::text[]))`.execute(clinic.db)
    for (const { closed } of sockets) expect(await closed).toBe(CLOSE_CODES.resync)
  }
})

test('a flood of signals is not carried to the other server', async () => {
  const [here, there] = cluster.running()
  const [gp] = await clinic.verified('gp')
  const { actId, code } = await consultation(clinic, { from: gp })
  const patient = guestDevice(clinic)
  await must(patient.enter(code))
  const seat = await joinRoom(there, gp.calls.ticket({ actId }))
  const guest = await joinRoom(here, patient.guest.ticket())
  const send = (signal) => guest.send({ type: 'signal', to: seat.id, signal })
  const heard = (kind) => seat.frames.filter(({ signal }) => signal?.kind === kind).length

  for (const turn of upTo(200)) send({ kind: 'offer', turn, sdp: 'a'.repeat(60_000) })

  await expect.poll(() => send({ kind: 'restart' }) ?? heard('restart'), PATIENTLY).toBeGreaterThan(0)
  expect(heard('offer')).toBeGreaterThan(5)
  expect(heard('offer')).toBeLessThan(50)
  for (const { socket } of [seat, guest]) socket.close()
})

test('a server that is told to stop turns unready, finishes its work, and hands over its clients', async () => {
  const [staying] = cluster.running()
  const leaving = await cluster.add({
    TELEMED_DRAIN_SECONDS: '2',
    TELEMED_LOG: 'debug',
    TELEMED_METRICS_TOKEN: METRICS_TOKEN,
  })
  const get = async (server, path, token = '') => {
    const response = await fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } })
    return [response.status, await response.text()]
  }
  const traffic = await startTraffic(clinic)
  await traffic.flows()
  const { gp, ana, conversationId } = await openChannel(clinic)
  const writer = await rawSocket(leaving, gp)
  await must(writer.say(conversationId, 'First'))
  await must(leaving.as(gp).chat.get({ conversationId }))
  await get(leaving, `/api/nowhere/${gp.id}`)

  expect(await get(leaving, '/readyz')).toEqual([200, '{"ok":true}'])
  expect((await get(staying, '/metrics'))[0]).toBe(200)
  for (const token of ['', 'wrong']) expect((await get(leaving, '/metrics', token))[0]).toBe(404)
  const [, metrics] = await get(leaving, '/metrics', METRICS_TOKEN)
  expect(metrics).toMatch(
    /_count\{method="GET",route="\/api\/conversations\/:conversationId",status="200"\} \d/,
  )
  expect(metrics).toMatch(/^telemed_socket_calls_total\{call="chat.send",outcome="ok"\} \d/m)
  expect(metrics).toMatch(/^telemed_database_up 1$/m)

  // An upload is half sent, and a message waits for its lock.
  const [documentId, bytes] = [randomUUID(), pdf({ sizeBytes: 200_000 })]
  const upload = request(`${leaving.url}/api/documents/${documentId}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${gp.token}`, 'content-length': bytes.length, expect: '100-continue' },
  })
  await once(upload, 'continue')
  upload.write(bytes.subarray(0, 1000))
  const reader = openDevice(clinic, ana, { url: staying.url, client: staying.as(ana) })
  reader.chat.watch(conversationId)
  await expect.poll(() => [reader.state, ...reader.bodies(conversationId)]).toEqual(['open', 'First'])
  const lock = await holdConversation(clinic, conversationId)
  void writer.say(conversationId, 'Last')
  await expect.poll(lock.isWaitedFor).toBe(true)

  const status = leaving.stop('SIGTERM')
  await expect.poll(() => get(leaving, '/readyz')).toEqual([503, '{"ok":false,"because":"draining"}'])
  await writer.closed
  const [answer] = await once(upload.end(bytes.subarray(1000)), 'response')
  expect(answer.resume().statusCode).toBe(200)
  await once(answer.socket, 'close')
  await lock.release()

  expect(await status).toBe(0)
  expect(await readsBack(gp, documentId, bytes)).toBe(true)
  await expect.poll(() => reader.bodies(conversationId)).toEqual(['First', 'Last'])
  await traffic.flows()
  await traffic.expectNothingLost()
  expect(leaving.log()).toContainEqual(
    expect.objectContaining({ method: 'PUT', route: '/api/documents/:documentId', status: 200 }),
  )
  expect(metrics + JSON.stringify(leaving.log())).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}-|nowhere/)
})

test('killing a server under traffic loses nothing, and calls and expiries go on', {
  timeout: 240_000,
}, async () => {
  const [survivor, victim] = cluster.running()
  const [gp, expert] = await clinic.verified('gp', 'ana')
  const [visit, abandoned] = await Promise.all([1, 2].map(() => consultation(clinic, { from: gp })))
  const { actId } = visit
  const patient = guestDevice(clinic)
  await must(patient.enter(visit.code))
  const guest = await joinRoom(survivor, victim.as(patient).guest.ticket())
  const seat = await joinRoom(victim, survivor.as(gp).calls.ticket({ actId }))
  await joinRoom(victim, gp.calls.ticket({ actId: abandoned.actId }))
  await must(victim.as(gp).calls.admit({ actId, partyId: guest.id }))
  const present = [seat, guest].map(({ id }) => expect.objectContaining({ id, admitted: true, away: false }))
  async function expectSignalsBetween(...parties) {
    for (const party of parties) await expect.poll(party.parties).toEqual(expect.arrayContaining(present))
    for (const [from, to] of [parties, parties.toReversed()]) {
      const signal = { kind: 'offer', link: randomUUID(), turn: 1, sdp: 'é€🩺"\\\r\nab'.repeat(2200) }
      from.send({ type: 'signal', to: to.id, signal })
      await expect.poll(() => to.frames).toContainEqual({ type: 'signal', from: from.id, signal })
    }
  }
  await expectSignalsBetween(seat, guest)

  const asked = await Promise.all(upTo(12).map(() => clinic.expertise({ from: gp, to: expert })))
  const expiring = asked.map(({ actId }) => actId)
  await sql`update acts set due_at = now() + array_position(${expiring}::uuid[], id) * interval '1 second'
    where id = any(${expiring})`.execute(clinic.db)
  const traffic = await startTraffic(clinic)
  const quiet = await openChannel(clinic)
  const reader = openDevice(clinic, quiet.ana, { url: survivor.url, client: survivor.as(quiet.ana) })
  reader.chat.watch(quiet.conversationId)
  await traffic.flows()
  await expect.poll(() => reader.state).toBe('open')

  await victim.stop('SIGKILL')
  // What a server leaves when it dies between a commit and its news.
  await sql`with counted as (update conversations set last_seq = 1 where id = ${quiet.conversationId})
    insert into messages (conversation_id, seq, id, author_id, body, search_key, written_at, sent_at)
    values (${quiet.conversationId}, 1, ${randomUUID()}, ${quiet.gp.id}, 'Untold', '', now(), now())`.execute(
    clinic.db,
  )

  const back = await joinRoom(clinic, gp.calls.ticket({ actId }), seat.id)
  await expectSignalsBetween(back, guest)
  await traffic.flows()
  await traffic.expectNothingLost()
  await expect.poll(() => reader.bodies(quiet.conversationId), PATIENTLY).toEqual(['Untold'])

  await sql`update call_seats set heard_at = now() - interval '1 minute' where act_id = ${abandoned.actId}`.execute(
    clinic.db,
  )
  await expect
    .poll(() => clinic.auditActions(abandoned.actId), { timeout: 120_000 })
    .toEqual(['created', 'joined', 'left'])
  expect((await clinic.auditActions(actId)).filter((action) => /joined|left/.test(action))).toEqual([
    'joined',
    'joined',
  ])
  expect(guest.frames.map(({ type }) => type)).not.toContain('left')
  const notified = clinic.db
    .selectFrom('notifications')
    .select('actId')
    .where('recipientId', '=', gp.id)
    .where('kind', '=', 'expertise_expired')
  await expect
    .poll(async () => (await notified.execute()).map((row) => row.actId).sort())
    .toEqual(expiring.sort())
  for (const id of expiring) expect(await clinic.auditActions(id)).toEqual(['created', 'expired'])
})
