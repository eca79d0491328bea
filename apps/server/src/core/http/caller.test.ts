import { once } from 'node:events'
import { ROOM_SOCKET_PATH } from '@telemed/contract/room'
import { SOCKET_PATH } from '@telemed/contract/socket'
import { afterAll, beforeAll } from 'vitest'
import { WebSocket } from 'ws'
import { type Clinic, openClinic, PASSWORD } from '#testing/clinic'
import { engine, expect, test } from '#testing/test'

const ORIGIN = 'https://telemed.example.test'
const COOKIE = '__Host-telemed_session'

let clinic: Clinic
beforeAll(async () => {
  clinic = await openClinic(engine, { TELEMED_PUBLIC_URL: ORIGIN, TELEMED_SECOND_FACTOR: 'optional' })
})
afterAll(() => clinic.close())

const status = async (headers) => (await fetch(`${clinic.url}/api/home`, { headers })).status

test('under HTTPS the cookie is bound to its host, and every answer carries HSTS and no-store', async () => {
  const [{ email }] = await clinic.verified('gp')
  const { url, ...init } = clinic.stranger.sessions.create.request({ email, password: PASSWORD })
  const { headers } = await fetch(url, init)
  const [cookie, earlier] = headers.getSetCookie().map((one) => one.split('; '))

  expect(cookie).toEqual([
    expect.stringMatching(`^${COOKIE}=.`),
    'Path=/',
    'HttpOnly',
    'Secure',
    'SameSite=Strict',
  ])
  expect(earlier).toEqual(expect.arrayContaining(['telemed_session=', 'Max-Age=0', 'Path=/api']))
  expect(await status({ cookie: cookie[0] })).toBe(200)
  for (const answer of [headers, (await fetch(`${clinic.url}/api/home`)).headers]) {
    expect(Object.fromEntries(answer)).toMatchObject({
      'strict-transport-security': 'max-age=63072000',
      'cache-control': 'no-store',
      'cross-origin-resource-policy': 'same-origin',
    })
  }
})

test('the cookie of version 0.1.0 holds for the sessions that it issued, and for no other', async () => {
  const [gp] = await clinic.verified('gp')
  const cookie = `telemed_session=${gp.token}`
  expect(await status({ cookie })).toBe(401)

  await clinic.db.updateTable('sessions').set({ device: null }).where('accountId', '=', gp.id).execute()

  expect(await status({ cookie })).toBe(200)
  expect((await gp.sessions.list()).value.items).toMatchObject([{ program: null, isCurrent: true }])
})

test('a link or an image on another site, or on a neighbouring host, does not carry the session', async () => {
  const [gp] = await clinic.verified('gp')
  const from = (site) => status({ cookie: `${COOKIE}=${gp.token}`, 'sec-fetch-site': site })

  expect(await Promise.all(['same-origin', 'none', 'same-site', 'cross-site'].map(from))).toEqual([
    200, 200, 401, 401,
  ])
})

test.for([SOCKET_PATH, ROOM_SOCKET_PATH])(
  '%s opens for our pages and the phone app, and for no other page',
  async (path) => {
    const [gp] = await clinic.verified('gp')
    async function opens(origin) {
      const socket = new WebSocket(clinic.url.replace('http', 'ws') + path, {
        origin,
        headers: { cookie: `${COOKIE}=${gp.token}` },
      })
      return once(socket, 'open').then(
        () => socket.close() ?? 'open',
        ({ message }) => message,
      )
    }

    for (const origin of [ORIGIN, 'https://Telemed.example.test:443', undefined])
      expect(await opens(origin)).toBe('open')
    for (const origin of [
      'https://mail.example.test',
      'http://telemed.example.test',
      `${ORIGIN}:8443`,
      `${ORIGIN}.test`,
      'null',
    ])
      expect(await opens(origin), origin).toContain('403')
  },
)
