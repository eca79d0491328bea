import { once } from 'node:events'
import { createServer } from 'node:http'
import { Readable } from 'node:stream'
import { expect, onTestFinished, test, vi } from 'vitest'
import { readS3Settings } from './s3-settings'
import { openS3Store } from './s3-store'

const KEYS = { S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'hunter2' }

/** Faults that a real store cannot be made to show on demand. */
async function storeThat(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1')
  onTestFinished(() => server.close().closeAllConnections())
  await once(server, 'listening')
  const S3_URL = `http://127.0.0.1:${server.address().port}/bucket`
  return { server, store: await openS3Store(readS3Settings({ S3_URL, ...KEYS })) }
}

function withFakeTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => void vi.useRealTimers())
}

const unavailable = (reason) => ({ name: 'StoreUnavailable', reason })

test('a full store is unavailable, with its own reason', async () => {
  const { store } = await storeThat((_, response) =>
    response.writeHead(507).end('<Error><Code>StorageFull</Code></Error>'),
  )

  await expect(store.put('a', Readable.from([Buffer.from('a')]))).rejects.toMatchObject(
    unavailable('StorageFull'),
  )
})

test('a store that never answers is given up', async () => {
  const { server, store } = await storeThat(() => {})
  withFakeTimers()

  const failure = store.get('a').catch((error) => error)
  await once(server, 'request')
  vi.advanceTimersByTime(15_000)
  vi.useRealTimers()

  expect(await failure).toMatchObject(unavailable('ETIMEDOUT'))
})

test('a download that stalls or is cut fails, and one that is read slowly does not', async () => {
  const responses = []
  const { store } = await storeThat((_, response) => {
    response.writeHead(200, { 'content-length': 4 }).write('ab')
    responses.push(response)
  })
  const [cut, stalled, slow] = [await store.get('a'), await store.get('b'), await store.get('c')]

  responses[0].destroy()
  await expect(cut.toArray()).rejects.toMatchObject(unavailable('ECONNRESET'))

  withFakeTimers()
  const failure = stalled.toArray().catch((error) => error)
  await new Promise(setImmediate)
  vi.advanceTimersByTime(60_000)
  expect(await failure).toMatchObject(unavailable('ETIMEDOUT'))

  responses[2].end('cd')
  expect((await slow.toArray()).join('')).toBe('abcd')
})

test('S3_URL gives the store, its bucket and a prefix', () => {
  expect(readS3Settings({})).toBeNull()
  expect(readS3Settings({ S3_URL: 'https://s3.example.test:9000/care/a//b/', ...KEYS })).toMatchObject({
    endpoint: 'https://s3.example.test:9000',
    bucket: 'care',
    prefix: 'a/b/',
  })
})

test.for([
  [KEYS, 'S3_URL must name the store and its bucket'],
  [{ S3_REGION: 'eu-west-3' }, 'S3_REGION is set, so S3_URL must name'],
  [{ S3_URL: 's3://care/telemed', ...KEYS }, 'S3_URL must name the store and its bucket'],
  [{ S3_URL: 'https://s3.example.test/my care', ...KEYS }, 'may hold only letters'],
  [{ S3_URL: 'https://id:hunter2@s3.example.test/care' }, 'needs its keys in S3_ACCESS_KEY_ID'],
  [{ S3_URL: 'https://s3.example.test/care', S3_REGION: 'EU (Paris)', ...KEYS }, 'S3_REGION must be'],
])('%j is refused', ([env, message]) => {
  expect(() => readS3Settings(env)).toThrow(message)
  expect(() => readS3Settings(env)).not.toThrow('hunter2')
})
