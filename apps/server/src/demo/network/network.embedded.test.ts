import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { connect } from 'node:tls'
import { must } from '@telemed/client/result'
import { DEMO_PASSWORD } from '@telemed/contract/demo'
import { ROOM_SOCKET_PATH } from '@telemed/contract/room'
import jsQR from 'jsqr'
import sharp from 'sharp'
import { Agent, fetch as fetchWith } from 'undici'
import { expect, onTestFinished, test } from 'vitest'
import { WebSocket } from 'ws'
import { readDemoConfig } from '#platform/config'
import { builtFile } from '#platform/installation'
import { createLog } from '#platform/log'
import { checkedClient } from '#testing/checked-client'
import { freshStorage } from '#testing/storage'
import { startDemo } from '../start-demo'
import { lanAddress } from './address'

test('the address is the machine’s only one on a local network, and never a public one', () => {
  const at = (...addresses: string[]) => addresses.map((address) => ({ address, internal: false }))
  const others = {
    lo: [{ address: '127.0.0.1', internal: true }],
    docker0: at('172.17.0.1'),
    eth1: at('203.0.113.9'),
  }

  expect(lanAddress(true, { ...others, en0: at('fe80::1', '192.168.1.20') })).toBe('192.168.1.20')
  expect(() => lanAddress(true, others)).toThrow('no local network')
  expect(() => lanAddress(true, { en0: at('192.168.1.20'), en1: at('10.0.0.5') })).toThrow(
    '192.168.1.20 or 10.0.0.5',
  )
  for (const given of ['0.0.0.0', '203.0.113.9', 'localhost', '192.168.1.20:80', '']) {
    expect(() => lanAddress(given, {})).toThrow('private IPv4 address')
  }
})

/** Reads the code as a camera would see it on a dark terminal, where a character is two rows of modules. */
async function scan(printed: string) {
  const lines = printed.match(/[█▀▄][█▀▄ ]+/g)
  const rows = lines.flatMap((line) =>
    ['█▀', '█▄'].map((lit) => [...line].map((c) => (lit.includes(c) ? 255 : 0))),
  )
  const raw = { width: rows[0].length, height: rows.length, channels: 1 }
  const { data, info } = await sharp(Buffer.from(rows.flat()), { raw })
    .resize({ width: raw.width * 4, kernel: 'nearest' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' })?.data
}

test('`demo --lan` serves a browser and the app, and only those who have its password', {
  timeout: 240_000,
}, async () => {
  const { dataDir, remove } = await freshStorage('embedded')
  const flags = ['--lan', '127.0.0.1', '--data', dataDir, '--port', '0']
  const child = spawn(process.execPath, [builtFile('telemed.js'), 'demo', ...flags])
  const exited = once(child, 'exit')
  onTestFinished(async () => {
    child.kill('SIGKILL')
    await exited.then(remove)
  })
  let printed = ''
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => {
      printed += chunk
    })
  await expect.poll(() => printed, { timeout: 200_000 }).toContain('To start afresh')
  const origin = printed.match(/running at (https:\/\/127\.0\.0\.1:\d+)/)[1]
  const password = printed.match(/the password ([a-z]{14})\n/)[1]
  const plain = origin.replace('https', 'http')
  expect(await scan(printed)).toBe(origin)
  expect(printed).toContain(`${origin}/join#`)

  // A browser, whose user has compared the fingerprint and accepted the certificate.
  const probe = connect({ host: '127.0.0.1', port: Number(new URL(origin).port), rejectUnauthorized: false })
  await once(probe, 'secureConnect')
  const certificate = probe.getPeerX509Certificate()
  probe.destroy()
  expect(printed).toContain(certificate.fingerprint256)
  const dispatcher = new Agent({ connect: { ca: certificate.toString() } })
  onTestFinished(() => dispatcher.destroy())
  const signedIn = await fetchWith(`${origin}/api/sessions`, {
    dispatcher,
    method: 'POST',
    headers: { origin, 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'operator@demo.test', password }),
  })
  const cookie = signedIn.headers.getSetCookie()[0]
  expect(cookie).toMatch(/^telemed_demo=.+Secure/)
  const mail = await fetchWith(`${origin}/api/demo/mail`, {
    dispatcher,
    headers: { cookie: cookie.split(';')[0] },
  })
  expect(await mail.text()).toContain(`${origin}/join#`)
  expect((await fetch(`${plain}/join`, { redirect: 'manual' })).headers.get('location')).toBe(
    `${origin}/join`,
  )

  // The app, in plain HTTP. Its sockets give the address that they call as their origin.
  const stranger = checkedClient(() => plain)
  const signIn = (email: string, secret: string) =>
    stranger.sessions.create({ email, password: secret, bearer: true })
  const room = new WebSocket(`${plain}${ROOM_SOCKET_PATH}`, { origin: plain })
  await once(room, 'open')
  room.terminate()
  const { token } = await must(signIn('gp@demo.test', password))
  await must(checkedClient(() => plain, token).demo.advanceClock({ minutes: 1 }))

  // Anyone else on the network, also with an account of their own making.
  expect(await signIn('gp@demo.test', DEMO_PASSWORD)).toMatchObject({ status: 401 })
  const own = { email: 'visitor@demo.test', password: 'a password of their own' }
  const identity = { firstName: 'Eve', lastName: 'Roy', profession: 'nurse', professionalId: '99900000102' }
  await must(stranger.accounts.register({ id: crypto.randomUUID(), ...own, ...identity }))
  const visitor = checkedClient(() => plain, (await must(signIn(own.email, own.password))).token)
  for (const [{ demo }, status] of [
    [stranger, 401],
    [visitor, 403],
  ]) {
    expect(await demo.mail()).toMatchObject({ status })
    expect(await demo.advanceClock({ minutes: 1 })).toMatchObject({ status })
  }

  // Back on this machine alone, it has the published password again.
  child.kill('SIGTERM')
  expect(await exited).toEqual([0, null])
  const config = readDemoConfig({ data: dataDir, port: '0' }, {})
  const local = await startDemo({ config, log: createLog('error'), onFatal: expect.unreachable })
  try {
    await must(
      checkedClient(() => local.url).sessions.create({ email: 'gp@demo.test', password: DEMO_PASSWORD }),
    )
    expect(await checkedClient(() => local.url, token).sessions.current()).toMatchObject({ status: 401 })
  } finally {
    await local.close()
  }
})
