import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { connect, createServer } from 'node:net'
import { join } from 'node:path'
import pg from 'pg'
import { generate } from 'selfsigned'
import { SMTPServer } from 'smtp-server'
import { expect, onTestFinished, test } from 'vitest'
import { doctor, saying } from '#testing/processes/doctor'
import { newFolder, serve } from '#testing/processes/process'
import { freshBucket } from '#testing/processes/s3'
import { startCoturn } from '../../../scripts/programs/coturn'
import { freePort } from '../../../scripts/programs/free-port'
import { startPostgres } from '../../../scripts/programs/postgres'

const nowhere = async () => ({ dataDir: join(await newFolder(), 'data') })

async function portOf(listening) {
  onTestFinished(() => void listening.close())
  await once(listening, 'listening')
  return listening.address().port
}

async function certificate() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'Test' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  })
  const folder = await newFolder()
  const [certFile, keyFile] = [join(folder, 'cert'), join(folder, 'key')]
  await Promise.all([writeFile(certFile, cert), writeFile(keyFile, key)])
  return { cert, key, certFile, keyFile }
}

/** Passes everything but notifications, as a pooler in transaction mode does. */
function deafProxy(port) {
  const proxy = createServer((client) => {
    const server = connect(port, '127.0.0.1').on('error', () => {})
    client.on('error', () => {}).pipe(server)
    server.on('data', (chunk) => chunk[0] === 'A'.charCodeAt(0) || client.write(chunk))
    server.on('end', () => client.end())
  })
  return portOf(proxy.listen(0, '127.0.0.1'))
}

test('PostgreSQL and S3 pass, and each fault of theirs is named', async () => {
  const [cluster, env] = await Promise.all([startPostgres({ fsync: true }), freshBucket()])
  const admin = new pg.Client(cluster.url)
  await admin.connect()
  onTestFinished(() => admin.end().then(cluster.stop))
  await admin.query("create role telemed login password 'secret'")
  await admin.query('create database telemed owner telemed')
  const at = (parts) =>
    Object.assign(
      new URL(cluster.url),
      { username: 'telemed', password: 'secret', pathname: 'telemed' },
      parts,
    ).href
  const place = { ...(await nowhere()), databaseUrl: at({}) }
  const check = (changes) => doctor(place, { env: { ...env, ...changes } })

  expect(await check({})).toMatchObject(saying({ migrations: /^note/, key: /^note/, store: /^ok/ }))
  await serve(place, { env })
  expect(await check({})).toMatchObject(
    saying({
      database: /^ok PostgreSQL \d+/,
      migrations: /^ok/,
      durability: /^ok/,
      notify: /^ok/,
      connections: /^ok.*with 1 running/,
      key: /^ok/,
      store: /^ok/,
    }),
  )

  await admin.query('alter role telemed connection limit 16')
  await admin.query('alter role telemed set synchronous_commit = off')
  const port = await freePort()
  const [pooled, missing, dead] = await Promise.all([
    check({
      DATABASE_URL: at({ port: await deafProxy(new URL(cluster.url).port) }),
      S3_URL: env.S3_URL.replace('/test-', '/typo-'),
    }),
    check({ DATABASE_URL: at({ pathname: 'typo' }), S3_SECRET_ACCESS_KEY: 'wrong' }),
    check({ DATABASE_URL: at({ port }), S3_URL: `http://127.0.0.1:${port}/bucket` }),
  ])
  expect(pooled).toMatchObject(
    saying({
      durability: /^FAIL.*Turn on synchronous_commit/,
      notify: /^FAIL.*PgBouncer/,
      connections: /^FAIL 16 are allowed/,
      key: /^FAIL.*Correct S3_URL/,
      store: /^FAIL.*Create the bucket/,
    }),
  )
  expect(missing).toMatchObject(
    saying({ database: /^FAIL.*Create that database/, store: /^FAIL.*S3_SECRET_ACCESS_KEY/ }),
  )
  expect(dead).toMatchObject(saying({ database: /^FAIL.*Nothing listens/, store: /^FAIL.*Nothing listens/ }))
  expect(JSON.stringify([pooled, missing, dead])).not.toContain('secret')
})

test('mail and the relay pass over TLS, and a wrong secret is told from a dead server', async () => {
  const { cert, key, certFile, keyFile } = await certificate()
  const received = []
  const smtp = new SMTPServer({
    secure: true,
    cert,
    key,
    disableReverseLookup: true,
    onAuth: ({ password }, _session, done) =>
      done(password === 'right' ? null : new Error('No'), { user: 1 }),
    onData(stream, { envelope }, done) {
      received.push(envelope.rcptTo[0].address)
      stream.resume().on('end', done)
    },
  }).on('error', () => {})
  const mailPort = await portOf(smtp.listen(0, '127.0.0.1'))
  const tlsPort = await freePort()
  const relay = await startCoturn(undefined, [
    `--cert=${certFile}`,
    `--pkey=${keyFile}`,
    `--tls-listening-port=${tlsPort}`,
  ])
  onTestFinished(relay.stop)
  const silentPort = await portOf(createSocket('udp4').bind(0, '127.0.0.1'))
  const deadPort = await freePort()
  const good = {
    SMTP_URL: `smtps://ana:right@127.0.0.1:${mailPort}`,
    TURN_URLS: `${relay.urls.udp},${relay.urls.tcp},turns:127.0.0.1:${tlsPort}`,
    TURN_SECRET: relay.secret,
    NODE_EXTRA_CA_CERTS: certFile,
  }
  const check = async (changes, ...args) => doctor(await nowhere(), { env: { ...good, ...changes } }, args)

  const [passing, wrong, untrusted, dead] = await Promise.all([
    check({}, '--mail-to', 'ops@example.test'),
    check({ SMTP_URL: good.SMTP_URL.replace('right', 'wrong'), TURN_SECRET: 'another-secret-altogether' }),
    check({ NODE_EXTRA_CA_CERTS: undefined }),
    check({
      SMTP_URL: `smtp://127.0.0.1:${deadPort}`,
      TURN_URLS: `turn:127.0.0.1:${deadPort}?transport=tcp,turn:127.0.0.1:${silentPort}`,
    }),
  ])

  expect(passing).toMatchObject(
    saying({ mail: /^ok.*over TLS, and signed in/, relay: /^(ok.*relays from 127\.0\.0\.1\.\n?){3}$/ }),
  )
  expect(received).toEqual(['ops@example.test'])
  expect(wrong).toMatchObject(
    saying({ mail: /^FAIL.*user and password/, relay: /^(FAIL.*TURN_SECRET.*\n?){3}$/ }),
  )
  expect(untrusted).toMatchObject(
    saying({ mail: /^FAIL.*not trusted/, relay: /^ok.*\nok.*\nFAIL.*not trusted/ }),
  )
  expect(dead).toMatchObject(
    saying({ mail: /^FAIL.*Nothing listens/, relay: /^FAIL.*Nothing listens.*\nFAIL.*does not answer/ }),
  )
})
