import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { must } from '@telemed/client/result'
import { CLOSE_CODES } from '@telemed/contract/socket'
import { sql } from 'kysely'
import { SMTPServer } from 'smtp-server'
import { expect, onTestFinished, test } from 'vitest'
import { outcome, PASSWORD } from '#testing/clinic'
import { openChannel, openDevice, say, upTo } from '#testing/features/chat'
import { consultation, inCall, joinRoom } from '#testing/features/consultations'
import { pdf } from '#testing/files'
import { openCluster } from '#testing/processes/cluster'
import { newFolder } from '#testing/processes/process'
import { freshBucket } from '#testing/processes/s3'
import { holdConversation, PATIENTLY, readsBack, startTraffic } from '#testing/processes/traffic'
import { throughWire } from '#testing/processes/wire'
import { rawSocket } from '#testing/raw-socket'
import { startPostgres } from '../../../scripts/programs/postgres'

async function open(env, count?) {
  const cluster = await openCluster(env, count)
  onTestFinished(cluster.close)
  return cluster
}

const probe = async ({ url }, path) => (await fetch(url + path)).json()

/** A mail server that turns every connection away until it is mended. */
async function brokenSmtp() {
  const relay = { isBroken: true, received: [], url: '' }
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onConnect: (_session, done) =>
      done(relay.isBroken && Object.assign(new Error('Shutting down'), { responseCode: 421 })),
    onData: (stream, { envelope }, done) =>
      stream.resume().on('end', () => {
        relay.received.push(envelope.rcptTo[0].address)
        done()
      }),
  })
  const listening = smtp.listen(0, '127.0.0.1')
  onTestFinished(() => smtp.close())
  await once(listening, 'listening')
  return Object.assign(relay, { url: `smtp://127.0.0.1:${listening.address().port}` })
}

test('PostgreSQL stops, then crashes: clear errors, nothing lost, no restart', {
  timeout: 240_000,
}, async () => {
  const postgres = await startPostgres()
  onTestFinished(postgres.stop)
  const { clinic, running, complaints } = await open({ DATABASE_URL: postgres.url })
  const servers = running()
  const { gp, ana, conversationId } = await openChannel(clinic)
  const visit = await consultation(clinic, { from: gp })
  let { seat, guestSeat, patient } = await inCall(clinic, gp, visit)
  const traffic = await startTraffic(clinic)
  await traffic.flows()
  const startedAt = Date.now()

  for (const how of ['cleanly', 'crash'] as const) {
    await postgres.halt(how)
    const answers = await Promise.all([
      ...upTo(100).map(() => gp.chat.list()),
      clinic.stranger.sessions.create({ email: gp.email, password: PASSWORD }),
    ])
    for (const answer of answers) expect(answer).toMatchObject({ status: 503, code: 'database_unavailable' })
    for (const server of servers) {
      expect(await probe(server, '/readyz')).toEqual({ ok: false, because: 'database' })
      expect(await probe(server, '/healthz')).toEqual({ ok: true })
      expect(await (await fetch(`${server.url}/metrics`)).text()).toMatch(/^telemed_database_up 0$/m)
    }

    await postgres.start()
    for (const server of servers) await expect.poll(() => probe(server, '/readyz')).toEqual({ ok: true })
    await traffic.flows()

    // A crash empties the rooms. The sockets close without a word, and the parties join again.
    if (how === 'crash') {
      for (const { socket } of [seat, guestSeat])
        await expect.poll(() => socket.readyState).toBe(socket.CLOSED)
      expect([seat.ending(), guestSeat.ending()]).toEqual([undefined, undefined])
      guestSeat = await joinRoom(clinic, patient.guest.ticket(), guestSeat.id)
      seat = await joinRoom(clinic, gp.calls.ticket({ actId: visit.actId }), seat.id)
    }
    const signal = { kind: 'offer', sdp: how }
    seat.send({ type: 'signal', to: guestSeat.id, signal })
    await expect.poll(() => guestSeat.frames).toContainEqual({ type: 'signal', from: seat.id, signal })
  }
  await traffic.expectNothingLost()
  expect([...traffic.failures]).toEqual(['database_unavailable'])

  // News crosses again, both ways.
  for (const [from, to] of [servers, servers.toReversed()]) {
    const reader = openDevice(clinic, ana, { url: to.url, client: to.as(ana) })
    reader.chat.watch(conversationId)
    await expect.poll(() => reader.state).toBe('open')
    await say(from.as(gp), conversationId, from.url)
    await expect.poll(() => reader.bodies(conversationId)).toContain(from.url)
  }
  for (const { log } of servers) {
    const warnings = log().filter(({ level }) => level === 40)
    expect(warnings).toContainEqual(expect.objectContaining({ code: 'database_unavailable' }))
    expect(warnings.length).toBeLessThan(10 + (Date.now() - startedAt) / 1000)
  }
  expect(complaints()).toEqual([])
})

test('a server whose link to PostgreSQL goes silent lets go of its locks, and comes to hear the others again', async () => {
  const { clinic, add, running, complaints } = await open({}, 1)
  const { gp, ana, conversationId } = await openChannel(clinic)
  const wire = await throughWire(clinic.storage.databaseUrl)
  const cutOff = await add({ DATABASE_URL: wire.url })
  const [other] = running()
  const listener = await rawSocket(cutOff, ana)
  const lock = await holdConversation(clinic, conversationId)
  void cutOff.as(gp).chat.send({ conversationId, id: randomUUID(), body: 'Never acknowledged' })
  await expect.poll(lock.isWaitedFor).toBe(true)

  wire.goSilent()
  await lock.release()

  await say(other.as(gp), conversationId, 'Not held up for ever')
  expect(await listener.closed).toBe(CLOSE_CODES.resync)
  await expect.poll(() => probe(cutOff, '/readyz'), PATIENTLY).toEqual({ ok: true })
  const reader = openDevice(clinic, ana, { url: cutOff.url, client: other.as(ana) })
  reader.chat.watch(conversationId)
  await expect.poll(() => reader.state, PATIENTLY).toBe('open')
  await say(other.as(gp), conversationId, 'Heard')
  await expect.poll(() => reader.bodies(conversationId), PATIENTLY).toEqual(['Not held up for ever', 'Heard'])
  expect(complaints()).toEqual([])
})

test('a dead store and a dead mail server fail only what needs them, and nothing is lost', async () => {
  const [bucket, smtp] = await Promise.all([freshBucket(), brokenSmtp()])
  const store = await throughWire(bucket.S3_URL)
  const { clinic, running, complaints } = await open({ ...bucket, S3_URL: store.url, SMTP_URL: smtp.url }, 1)
  const { gp, conversationId } = await openChannel(clinic)
  const [bytes, documentId] = [pdf(), randomUUID()]
  const earlier = await clinic.document(gp, null, bytes)
  const upload = () => gp.documents.upload({ documentId }, bytes)
  const metrics = async () => (await fetch(`${clinic.url}/metrics`)).text()

  store.kill()
  for (const answer of [await upload(), await gp.documents.content({ documentId: earlier.id })])
    expect(answer).toMatchObject({ status: 503, code: 'store_unavailable' })
  expect(outcome(await gp.documents.get({ documentId }))).toBe('not_found')
  await say(gp, conversationId, 'The rest works')
  await must(clinic.stranger.accounts.requestReset({ email: gp.email }))
  await expect.poll(metrics).toContain('telemed_outbox_jobs{kind="mail",state="retrying"} 1')
  expect(await probe(running()[0], '/readyz')).toEqual({ ok: true })

  smtp.isBroken = false
  await sql`update outbox set run_at = now()`.execute(clinic.db)
  store.mend()
  await must(upload())
  for (const id of [earlier.id, documentId]) expect(await readsBack(gp, id, bytes)).toBe(true)
  await expect.poll(metrics).not.toContain('kind="mail"')
  expect(smtp.received).toEqual([gp.email])
  expect(complaints()).toEqual([])
})

test('a full disk refuses writes as such, leaves reading alone, and takes them once there is room', async () => {
  const full = join(await newFolder(), 'full')
  const { clinic, complaints } = await open({ DISK_SPY: JSON.stringify({ filesFullIfExists: full }) }, 1)
  const { gp, ana, conversationId } = await openChannel(clinic)
  const [bytes, documentId] = [pdf(), randomUUID()]
  const earlier = await clinic.document(gp, null, bytes)
  const upload = () => gp.documents.upload({ documentId }, bytes)
  const device = openDevice(clinic, gp)

  await writeFile(full, '')
  expect(await upload()).toMatchObject({ status: 507, code: 'storage_full' })
  expect(await readdir(join(clinic.storage.dataDir, 'incoming'))).toEqual([])
  expect(await readsBack(gp, earlier.id, bytes)).toBe(true)
  await rm(full)
  await must(upload())
  expect(await readsBack(gp, documentId, bytes)).toBe(true)

  // A small disk cannot be had without root, so a trigger raises what PostgreSQL does when a table cannot grow.
  await sql`create function refuse() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
    create trigger refuse before insert on messages execute function refuse()`.execute(clinic.db)
  device.chat.send(conversationId, 'Queued')
  const send = await ana.chat.send({ conversationId, id: randomUUID(), body: 'Refused' })
  expect(send).toMatchObject({ status: 507, code: 'storage_full' })
  await expect
    .poll(async () => (await fetch(`${clinic.url}/metrics`)).text())
    .toContain('{call="chat.send",outcome="storage_full"}')
  await sql`drop trigger refuse on messages`.execute(clinic.db)
  await expect.poll(() => device.chat.queue.get()).toEqual([])
  expect((await must(ana.chat.messages({ conversationId }))).items).toMatchObject([{ body: 'Queued' }])
  expect(complaints()).toEqual([])
})
