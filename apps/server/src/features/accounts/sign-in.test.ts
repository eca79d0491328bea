import { randomUUID } from 'node:crypto'
import { verify } from '@node-rs/argon2'
import { must } from '@telemed/client/result'
import { DAY, MINUTE } from '@telemed/domain/time'
import { vi } from 'vitest'
import { outcome, PASSWORD } from '#testing/clinic'
import { expect, test } from '#testing/test'

// The real function, counted.
vi.mock('@node-rs/argon2', async (original) => {
  const argon2 = await original()
  return { ...argon2, verify: vi.fn(argon2.verify) }
})

const signIn = (clinic, email, password = PASSWORD) =>
  clinic.stranger.sessions.create({ email, password, bearer: true })

async function fail(clinic, email, times) {
  const outcomes = []
  for (let count = 0; count < times; count++) outcomes.push(outcome(await signIn(clinic, email, 'wrong')))
  return outcomes
}

async function browser(clinic, email, ownDevice) {
  const { url, ...init } = clinic.stranger.sessions.create.request({ email, password: PASSWORD, ownDevice })
  const response = await fetch(url, init)
  const setCookie = response.headers.get('set-cookie')
  const call = (method, path, headers) =>
    fetch(clinic.url + path, { method, headers: { cookie: setCookie.split(';')[0], ...headers } })
  return {
    setCookie,
    body: await response.json(),
    call,
    status: async () => (await call('GET', '/api/session')).status,
  }
}

test('the fifth failure locks for 15 minutes, against the right password too, and attempts do not extend it', async ({
  clinic,
}) => {
  const [{ email }] = await clinic.verified('gp')

  expect(await fail(clinic, email, 5)).toEqual([...Array(4).fill('wrong_credentials'), 'locked'])
  await clinic.advance(14 * MINUTE)
  expect(await signIn(clinic, email)).toMatchObject({
    status: 429,
    message: 'Too many failed attempts. Try again in 15 minutes or reset your password.',
  })
  expect(await fail(clinic, email, 5)).toEqual(Array(5).fill('locked'))

  clinic.clock.advance(MINUTE)
  expect(await fail(clinic, email, 1)).toEqual(['wrong_credentials'])
  expect(await signIn(clinic, email)).toMatchObject({ ok: true })
})

test('the right password on the fifth attempt succeeds and resets the count', async ({ clinic }) => {
  const [{ email }] = await clinic.verified('gp')
  await fail(clinic, email, 4)

  expect(await signIn(clinic, email)).toMatchObject({ ok: true })
  expect(await fail(clinic, email, 4)).toEqual(Array(4).fill('wrong_credentials'))
})

test('the window slides: any five failures within 15 minutes lock', async ({ clinic }) => {
  const [{ email }] = await clinic.verified('gp')
  await fail(clinic, email, 1)
  await clinic.advance(10 * MINUTE)
  await fail(clinic, email, 3)
  await clinic.advance(6 * MINUTE)

  expect(await fail(clinic, email, 2)).toEqual(['wrong_credentials', 'locked'])
})

test('50 parallel attempts get five password checks', async ({ clinic }) => {
  const [{ email }] = await clinic.verified('gp')
  verify.mockClear()

  const results = await Promise.all(
    Array.from({ length: 50 }, (_, guess) => signIn(clinic, email, `guess ${guess}`)),
  )

  expect(verify).toHaveBeenCalledTimes(5)
  expect(results.filter(({ code }) => code === 'locked')).toHaveLength(46)
})

test('an unknown address gets the same answers, after the same work', async ({ clinic }) => {
  const [{ email }] = await clinic.verified('gp')
  const unknown = `${randomUUID()}@example.test`
  verify.mockClear()

  for (let count = 0; count < 6; count++) {
    expect(await signIn(clinic, unknown, 'wrong')).toEqual(await signIn(clinic, email, 'wrong'))
  }
  expect(verify).toHaveBeenCalledTimes(10)
})

test('an address has one counter, whatever its case and spaces', async ({ clinic }) => {
  const [{ email }] = await clinic.verified('gp')
  await fail(clinic, email.toUpperCase(), 2)
  await fail(clinic, ` ${email} `, 2)

  expect(await fail(clinic, email, 1)).toEqual(['locked'])
})

test('a browser gets an HttpOnly cookie and never the token; signing out ends both', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { setCookie, body, call, status } = await browser(clinic, gp.email)

  expect(setCookie).toMatch(/HttpOnly.*SameSite=Strict/)
  expect(setCookie).not.toMatch(/Max-Age|Expires/)
  expect(body).not.toHaveProperty('token')
  expect(body).toMatchObject({ ownDevice: false, professional: { id: gp.id } })
  expect(await status()).toBe(200)

  expect((await call('DELETE', '/api/session')).headers.get('set-cookie')).toContain('Max-Age=0')
  expect(await status()).toBe(401)
})

test('a tab that believes it serves someone else is signed out', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { call } = await browser(clinic, gp.email)

  expect((await call('GET', '/api/home', { 'x-telemed-account': gp.id })).status).toBe(200)
  expect((await call('GET', '/api/home', { 'x-telemed-account': ana.id })).status).toBe(401)
})

test('a shared browser is signed out after 30 idle minutes, background requests notwithstanding', async ({
  clinic,
}) => {
  const { call, status } = await browser(clinic, (await clinic.professional('gp')).email)

  clinic.clock.advance(29 * MINUTE)
  expect(await status()).toBe(200)
  clinic.clock.advance(MINUTE)
  expect(await status()).toBe(401)
  expect((await call('POST', '/api/session/activity')).status).toBe(401)
})

test('activity keeps a shared browser signed in for 12 hours at most', async ({ clinic }) => {
  const { call, status } = await browser(clinic, (await clinic.professional('gp')).email)

  for (let minutes = 25; minutes < 12 * 60; minutes += 25) {
    clinic.clock.advance(25 * MINUTE)
    expect((await call('POST', '/api/session/activity')).status).toBe(200)
  }
  clinic.clock.advance(20 * MINUTE)
  expect(await status()).toBe(401)
})

test('an own device and a phone stay signed in for 30 days', async ({ clinic }) => {
  const [{ email }] = await clinic.verified('gp')
  const { setCookie, status } = await browser(clinic, email, true)
  const phone = clinic.withToken((await must(signIn(clinic, email))).token)

  expect(setCookie).toContain('Max-Age=2592000')
  await clinic.advance(29 * DAY)
  expect([await status(), outcome(await phone.sessions.keepAlive())]).toEqual([200, 'ok'])
  clinic.clock.advance(DAY)
  expect([await status(), outcome(await phone.sessions.current())]).toEqual([401, 'signed_out'])
})
