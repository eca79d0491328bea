import { randomUUID } from 'node:crypto'
import { createClient } from '@telemed/client/client'
import { toHttpRequest } from '@telemed/client/request'
import { api, namedEndpoints } from '@telemed/contract/api'
import { hasJsonBody, MAX_JSON_BYTES, pathFields } from '@telemed/contract/endpoint'
import { after, DAY } from '@telemed/domain/time'
import { buildScene } from '#testing/access/scene'
import { ACCESS } from '#testing/access/table'
import { expect, test } from '#testing/test'
import { createApp } from './app'

const endpoints = namedEndpoints(api)
const MARK = 'value-under-test'

/** JSON texts, since some of these cannot come out of `JSON.stringify`. */
const BAD_EVERYWHERE = ['{}', '{"toString":1}', '[{}]', '[[]]', `${'['.repeat(50_000)}${']'.repeat(50_000)}`]
const BAD_JSON = {
  string: [
    '12',
    'true',
    '["a"]',
    '"a long enough text \\u0000 here"',
    '"a long enough text \\ud800 here"',
    `"${'a'.repeat(70_000)}"`,
  ],
  boolean: ['"true"', '1', '[true]', 'null'],
  number: ['"1"', 'true', '1.5', '-1', '1e999', '4294967296', '[1]', 'null'],
  array: [
    '"a"',
    '"[]"',
    '1',
    '[1]',
    '[null]',
    '["\\u0000"]',
    'null',
    JSON.stringify(Array.from({ length: 5000 }, () => randomUUID())),
  ],
}
const BAD_IN_ADDRESS = ['a%00b', 'a%ED%A0%80b', 'a%zzb', 'a'.repeat(3000)]

const cursor = (text: string) => Buffer.from(text).toString('base64url')
const BAD_CURSORS = ['x', '%%%', cursor('no id'.repeat(20)), cursor(`${randomUUID()}\0`)]

/** A type of act reads only its own fields, so some have to be spoiled in a consultation. */
const asConsultation = ({ clock }) => ({
  id: randomUUID(),
  type: 'teleconsultation',
  scheduledAt: after(clock.now(), DAY),
  durationMin: 15,
})

/** Each needs a whole scene, so the test of unknown keys takes those that were already made. */
const madeCalls = new Map()

/** A valid call by someone who may make it, and a way to send it with one thing spoiled. */
async function validCall(clinic, name, endpoint) {
  const [answers, inputFor = () => ({}), ownFile] = ACCESS[name]
  const scene = await buildScene(clinic)
  const caller = scene.callers[Object.keys(answers).findLast((kind) => answers[kind] === 'ok')]
  const input = await inputFor(scene, caller)
  const file = ownFile ?? scene.file

  async function send(fields, spoil = (request) => request) {
    const { url, ...init } = spoil(toHttpRequest(clinic.url, caller, endpoint, { ...input, ...fields }))
    const response = await fetch(url, { ...init, ...(endpoint.upload && { body: file }) })
    const text = await response.text()
    return { status: response.status, ...(!response.ok && JSON.parse(text)) }
  }
  madeCalls.set(name, { input, file })
  return { send, input, caller, file }
}

const replacing = (text) => (request) => ({
  ...request,
  url: request.url.replace(MARK, text),
  body: request.body?.replace(`"${MARK}"`, text),
  headers: Object.fromEntries(
    Object.entries(request.headers).map(([name, value]) => [name, value.replace(MARK, text)]),
  ),
})

for (const [name, endpoint] of endpoints) {
  const fields = Object.entries(endpoint.input.describe().fields)
  if (fields.length === 0 && !hasJsonBody(endpoint)) continue

  test(`${name} refuses bad input and names the cause`, async ({ clinic }) => {
    const { send, input } = await validCall(clinic, name, endpoint)
    const variant = endpoint.variants?.[input.type]

    for (const [field, { type, optional, nullable, meta }] of fields) {
      const isValid = (text) =>
        (text === 'null' && nullable) || (text === '1.5' && meta?.minimum === undefined)
      const body = variant && !(field in variant.fields) ? asConsultation(clinic) : {}
      const inPath = pathFields(endpoint).includes(field)
      const inBody = hasJsonBody(endpoint) && !inPath
      const namesField = (answer, label) => {
        expect(answer, `${field}: ${label}`).toMatchObject({ status: 400, code: 'invalid' })
        // The router refuses a path that it cannot read before it knows of fields.
        if (inPath && !answer.fields) return expect(answer.message).toMatch(/address/)
        expect(new Set(Object.keys(answer.fields).map((path) => path.replace(/\[.*/, '')))).toEqual(
          new Set([field]),
        )
        expect(answer.message.length).toBeLessThan(2000)
      }

      for (const text of inBody
        ? [...BAD_EVERYWHERE, ...BAD_JSON[type].filter((bad) => !isValid(bad))]
        : BAD_IN_ADDRESS) {
        namesField(await send({ ...body, [field]: MARK }, replacing(text)), text.slice(0, 40))
      }
      if (!optional && !inPath) namesField(await send({ [field]: undefined }), 'left out')
      if (!inBody && !inPath && field !== 'name') {
        namesField(await send({ [field]: MARK }, replacing(`a&${field}=b`)), 'given twice')
      }
      if (field === 'after') for (const bad of BAD_CURSORS) namesField(await send({ after: bad }), bad)
    }

    if (hasJsonBody(endpoint)) {
      const withBody = (body, type = 'application/json') =>
        send({}, (request) => ({ ...request, body, headers: { ...request.headers, 'content-type': type } }))
      const refusal = (message) => ({ status: 400, code: 'invalid', message: expect.stringMatching(message) })

      expect(await withBody('{"a":')).toEqual(refusal(/not valid JSON/))
      expect(await withBody(Buffer.from('{"a":"é"}', 'latin1'))).toEqual(refusal(/UTF-8/))
      for (const body of ['[]', 'null', '"a"', '1'])
        expect(await withBody(body)).toEqual(refusal(/JSON object/))
      for (const type of ['text/plain', 'application/x-www-form-urlencoded', 'nonsense']) {
        expect(await withBody('a=1', type)).toMatchObject({ status: 415, code: 'not_json' })
      }
      expect(await withBody(' '.repeat(MAX_JSON_BYTES + 1))).toMatchObject({ status: 413, code: 'too_large' })
    }

    // Each refusal above was for its one spoiled part, and none used anything up.
    expect(await send({})).toEqual({ status: 200 })
    if (variant) expect(await send(asConsultation(clinic))).toEqual({ status: 200 })
  })
}

test('unknown keys never reach a handler', async ({ clinic }) => {
  const received = new Map()
  const routes = endpoints.map(([name, endpoint]) => ({
    endpoint: { ...endpoint, callers: 'anyone', output: null },
    handle: async (_services, _session, input) => void received.set(name, Object.keys(input)) ?? {},
  }))
  const app = await createApp(clinic.server.services, { token: 'unused' }, [{ routes }])
  const client = createClient({ baseUrl: await app.listen({ host: '127.0.0.1', port: 0 }) })
  const unknown = JSON.parse('{"status":"verified","ownerId":"me","constructor":"x","__proto__":"x"}')

  try {
    for (const [name, endpoint] of endpoints) {
      const [group, action] = name.split('.')
      const { input, file } = madeCalls.get(name) ?? (await validCall(clinic, name, endpoint))
      const undeclared = Object.entries(unknown).filter(([key]) => !Object.hasOwn(endpoint.input.fields, key))
      const result = await client[group][action](
        { ...input, ...Object.fromEntries(undeclared) },
        endpoint.upload ? file : undefined,
      )
      expect(received.has(name), `${name}: ${JSON.stringify(result)}`).toBe(true)
      expect(Object.keys(endpoint.input.fields), name).toEqual(expect.arrayContaining(received.get(name)))
    }
    expect(received.size).toBe(endpoints.length)
  } finally {
    await app.close()
  }
}, 600_000)
