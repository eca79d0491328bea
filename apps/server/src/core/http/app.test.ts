import { request } from 'node:http'
import { must } from '@telemed/client/result'
import { api, namedEndpoints } from '@telemed/contract/api'
import { openClinic, PASSWORD } from '#testing/clinic'
import { engine, expect, test } from '#testing/test'

/** `fetch` would not send a Host of our choosing. The request itself goes to the test's own server. */
function statusWith(url: string, headers: Record<string, string>, body?: object) {
  return new Promise((resolve, reject) => {
    request(
      url,
      { method: body ? 'POST' : 'GET', headers: { 'content-type': 'application/json', ...headers } },
      (response) => resolve(response.resume().statusCode),
    )
      .on('error', reject)
      .end(body && JSON.stringify(body))
  })
}

test('without a public URL, only requests addressed to loopback and not relayed are answered', async ({
  clinic,
}) => {
  const health = (headers) => statusWith(`${clinic.url}/healthz`, headers)

  for (const host of ['localhost:4400', '127.0.0.1', '[::1]:4400']) expect(await health({ host })).toBe(200)
  for (const host of ['telemed.example.test', 'localhost.example.test'])
    expect(await health({ host })).toBe(403)
  expect(await health({ 'x-forwarded-for': '192.0.2.1' })).toBe(403)
  expect(await health({ forwarded: 'for=192.0.2.1' })).toBe(403)
})

test('a page of another origin cannot act with the cookie', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const from = (origin) =>
    statusWith(`${clinic.url}/api/session/activity`, { origin, cookie: `telemed_session=${gp.token}` }, {})

  expect(await from(clinic.url)).toBe(200)
  for (const origin of ['https://other.example.test', 'http://127.0.0.1:1', 'null'])
    expect(await from(origin)).toBe(403)
})

test('with a public URL, links come from it and never from the Host header, and the cookie is Secure', async () => {
  const clinic = await openClinic(engine, { TELEMED_PUBLIC_URL: 'https://telemed.example.test' })
  try {
    const [{ email }] = await clinic.verified('gp')
    await statusWith(`${clinic.url}/api/password-resets`, { host: 'other.example.test' }, { email })
    const { url, ...init } = clinic.stranger.sessions.create.request({ email, password: PASSWORD })

    expect((await clinic.mailTo(email))[0].text).toContain('\nhttps://telemed.example.test/reset#token=')
    expect((await fetch(url, init)).headers.get('set-cookie')).toContain('; Secure')
  } finally {
    await clinic.close()
  }
})

test('answers are not cached or sniffed, and tell the time', async ({ clinic }) => {
  const before = clinic.clock.now()
  const { headers } = await fetch(`${clinic.url}/api/session`)

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  })
  expect(headers.get('x-telemed-time') >= before).toBe(true)
})

test('a real instance has no demo controls', async ({ clinic }) => {
  expect(await must(clinic.stranger.instance.get())).toMatchObject({ demo: false })
  expect(await clinic.stranger.demo.advanceClock({ minutes: 60 })).toMatchObject({
    status: 404,
    code: 'not_found',
  })
  expect(await clinic.stranger.demo.mail()).toMatchObject({ status: 404, code: 'not_found' })
})

test('OpenAPI describes every endpoint, with its limits', async ({ clinic }) => {
  const { paths } = await (await fetch(`${clinic.url}/api/openapi.json`)).json()

  const operations = Object.values(paths).flatMap(Object.values)
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    namedEndpoints(api)
      .map(([name]) => name)
      .sort(),
  )
  const [request, consultation] = paths['/api/acts'].post.requestBody.content['application/json'].schema.oneOf
  expect(consultation.required).toEqual(['id', 'type', 'patientId', 'scheduledAt', 'durationMin'])
  expect(request).toMatchObject({
    required: expect.arrayContaining(['id', 'question', 'consent']),
    properties: { question: { minLength: 20, maxLength: 4000 }, urgency: { enum: ['routine', 'urgent'] } },
  })
  expect(paths['/api/documents/{documentId}'].put.parameters).toMatchObject([
    { name: 'documentId', in: 'path', required: true },
    { name: 'patientId', in: 'query', required: false },
    { name: 'x-file-name', in: 'header' },
  ])
})
