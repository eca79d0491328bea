import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { connect } from 'node:net'
import { toHttpRequest } from '@telemed/client/request'
import { must } from '@telemed/client/result'
import { api, namedEndpoints } from '@telemed/contract/api'
import { ROOM_SOCKET_PATH } from '@telemed/contract/room'
import { SOCKET_PATH } from '@telemed/contract/socket'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { WebSocket } from 'ws'
import { buildScene } from '#testing/access/scene'
import { ACCESS } from '#testing/access/table'
import { anyValue, badHeaders, badValueFor, damaged } from '#testing/bad-values'
import { inCall } from '#testing/features/consultations'
import { fixture, jpeg, pdf } from '#testing/files'
import { type Cluster, openCluster } from '#testing/processes/cluster'
import { rawSocket } from '#testing/raw-socket'

const SEED = Number(process.env.TELEMED_TEST_SEED ?? 1)
const RUNS_A_FIELD = Number(process.env.TELEMED_TEST_RUNS ?? 8)
const sample = (arbitrary, numRuns, salt = 0) => fc.sample(arbitrary, { seed: SEED * 1000 + salt, numRuns })
const shown = (value) => JSON.stringify(value)?.slice(0, 300)

let cluster: Cluster
let server: ReturnType<Cluster['running']>[number]
let sceneForReading: ReturnType<typeof buildScene>
beforeAll(async () => {
  cluster = await openCluster({}, 1)
  server = cluster.running()[0]
  sceneForReading = buildScene(cluster.clinic)
})
afterAll(async () => {
  const complaints = cluster.complaints()
  await cluster.close()
  expect(complaints).toEqual([])
})

/** A call that would succeed, by someone who may make it. */
async function validCall(name, isRead) {
  const [answers, inputFor, ownFile] = ACCESS[name]
  const scene = await (isRead && !inputFor ? sceneForReading : buildScene(cluster.clinic))
  const caller = scene.callers[Object.keys(answers).findLast((kind) => answers[kind] === 'ok')]
  const makeInput = async () => inputFor?.(scene, caller)
  return { scene, caller, makeInput, input: await makeInput(), file: ownFile ?? scene.file }
}

/** What was stored must not break those who read it. The client throws on a 500. */
function readAll({ requester, patientId, actId, visit }) {
  return Promise.all([
    requester.home.get(),
    requester.patients.get({ patientId }),
    ...[actId, visit.actId].map((id) => requester.acts.get({ actId: id })),
  ])
}

for (const [salt, [name, endpoint]] of namedEndpoints(api).entries()) {
  test.concurrent(`${name} never fails on generated input`, async ({ expect, onTestFinished }) => {
    const isRead = endpoint.method === 'GET'
    let call = await validCall(name, isRead)
    const { actId, patientId, documentId, networkId, conversationId, visit } = call.scene
    const ids = [actId, patientId, documentId, networkId, conversationId, visit.actId]
    ids.push(...['requester', 'expert', 'nurse', 'suspended', 'operator'].map((kind) => call.scene[kind].id))
    const socket = endpoint.socket && (await rawSocket(server, call.caller, onTestFinished))

    const fields = Object.entries(endpoint.input.describe().fields)
    const files = endpoint.upload ? [call.file, pdf(), await jpeg(), fixture('upright.heic')] : []
    const faults = [
      ...fields.map(([field, kind]) =>
        badValueFor(field, kind, ids).map((value) => ({ input: { [field]: value } })),
      ),
      ...files.map((file) => damaged(file).map((body) => ({ body }))),
      badHeaders.map((headers) => ({ headers })),
    ].flatMap((fault, at) => sample(fault, RUNS_A_FIELD, salt + at))

    for (const fault of faults) {
      const input = { ...call.input, ...fault.input }
      const { url, headers, ...init } = toHttpRequest(server.url, call.caller, endpoint, printable(input))
      const file = endpoint.upload && { body: fault.body ?? call.file }
      const response = await fetch(url, { ...init, ...file, headers: { ...headers, ...fault.headers } })
      const answer = await response.text()
      expect.soft(response.status, shown(fault)).toBeLessThan(500)
      if (socket) expect.soft((await socket.call(name, input)).status ?? 200, shown(fault)).toBeLessThan(500)

      // Whatever a call has used up is replaced, or the next ones would all be turned away at the door.
      if (response.status === 429)
        await Promise.all(
          ['loginAttempts', 'rateLimits'].map((table) => cluster.clinic.db.deleteFrom(table).execute()),
        )
      else if (response.ok && !isRead) call.input = await call.makeInput().catch(() => call.input)
      else if (/"code":"(already_|edit_conflict|awaiting_reply|too_many_documents)/.test(answer)) {
        await readAll(call.scene)
        call = await validCall(name, isRead)
      }
    }
    await readAll(call.scene)
  })
}

/** An address can only hold what has a text. */
function printable(input) {
  return JSON.parse(JSON.stringify(input), (key, value) => (key === 'toString' ? undefined : value))
}

test('generated frames, on either socket and before or after joining, are refused or ignored', async () => {
  const { requester, visit, guest } = await buildScene(cluster.clinic)
  const { seat, guestSeat } = await inCall(cluster.clinic, requester, visit, guest)
  const frame = (fields) =>
    fc.record(
      Object.fromEntries(
        Object.entries(fields).map(([name, values]) => [
          name,
          fc.oneof({ arbitrary: fc.constantFrom(...values), weight: 3 }, { arbitrary: anyValue, weight: 1 }),
        ]),
      ),
    )
  const texts = (fields) =>
    sample(
      fc.oneof(
        { arbitrary: frame(fields).map((value) => JSON.stringify(value)), weight: 6 },
        ...[fc.json(), fc.string(), fc.uint8Array()].map((arbitrary) => ({ arbitrary, weight: 1 })),
      ),
      300,
    )

  const { socket, heard } = await rawSocket(server, requester)
  const calls = ['chat.send', 'acts.list', '__proto__']
  for (const text of texts({ type: ['call'], id: [1], call: calls, input: [{}, []] })) socket.send(text)
  expect(new Set((await heard()).flatMap(({ error }) => error?.code ?? []))).toEqual(new Set(['invalid']))

  const signal = { kind: 'restart', last: true }
  for (const text of texts({
    type: ['signal', 'join'],
    to: [seat.id, guestSeat.id],
    signal: [{ sdp: '\0\ud800' }],
  }))
    guestSeat.socket.send(text)
  guestSeat.send({ type: 'signal', to: seat.id, signal })
  await expect.poll(() => seat.frames).toContainEqual({ type: 'signal', from: guestSeat.id, signal })

  const joins = frame({
    type: ['join'],
    roomName: [visit.actId],
    token: ['real'],
    partyId: [seat.id, randomUUID()],
  })
  for (const join of sample(joins, 40)) {
    if (join.token === 'real') join.token = (await must(guest.guest.ticket())).token
    const line = new WebSocket(server.url.replace('http', 'ws') + ROOM_SOCKET_PATH)
    await once(line, 'open')
    line.send(JSON.stringify(join))
    expect(String((await once(line, 'message'))[0]), shown(join)).not.toContain('server_error')
    line.terminate()
  }
})

test('generated addresses, and connections that break off half way, end no server', async () => {
  const { requester } = await sceneForReading
  const paths = fc.oneof(
    fc.webPath(),
    fc.constantFrom('/', '/join', '/%00', '/..%2f..', '//', '/api/%', '/_expo/', '/metrics'),
  )
  for (const [path, headers] of sample(fc.tuple(paths, badHeaders), 200)) {
    const response = await fetch(server.url + path, { headers, redirect: 'manual' })
    await response.body?.cancel()
    // 503 is the page that says that the web app is not built.
    expect.soft(response.status, shown([path, headers])).not.toBe(500)
  }

  const upgrade = 'Connection: upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\n'
  const key = `Sec-WebSocket-Key: ${'A'.repeat(22)}==\r\n`
  const starts = [
    ...[SOCKET_PATH, ROOM_SOCKET_PATH, '/api/acts', '/api/%', '/'].map((path) => [
      `GET ${path}`,
      upgrade + key,
    ]),
    [`GET ${SOCKET_PATH}`, upgrade],
    [`PUT /api/documents/${randomUUID()}`, 'Content-Length: 5000\r\n'],
    ['POST /api/acts', 'Transfer-Encoding: chunked\r\n'],
  ]
  const breaks = fc.tuple(
    fc.constantFrom(...starts),
    fc.constantFrom(requester.token, 'wrong'),
    fc.uint8Array(),
    fc.nat(3),
  )
  for (const [[line, headers], token, bytes, ms] of sample(breaks, 150)) {
    const wire = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {})
    await once(wire, 'connect')
    wire.write(`${line} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${token}\r\n${headers}\r\n`)
    wire.write(bytes)
    await new Promise((resolve) => setTimeout(resolve, ms))
    wire.resetAndDestroy()
  }
  await must(requester.acts.list())
})
