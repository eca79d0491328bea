import { MINUTE, SECOND } from '@telemed/domain/time'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { UNREACHABLE } from './result'
import { sendFile } from './upload'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

/** Starts an upload over a link that moves only when told to. */
function start() {
  const link = Object.assign(new EventTarget(), {
    status: 0,
    responseText: '',
    upload: new EventTarget(),
    open() {},
    setRequestHeader() {},
    send() {},
    abort: () => link.dispatchEvent(new Event('loadend')),
  })
  const cancelling = new AbortController()
  const upload = {
    result: undefined,
    cancel: () => cancelling.abort(),
    move: (loaded) => link.upload.dispatchEvent(Object.assign(new Event('progress'), { loaded, total: 100 })),
    answer: (status, body) =>
      Object.assign(link, { status, responseText: JSON.stringify(body) }).dispatchEvent(new Event('loadend')),
  }
  const options = { signal: cancelling.signal, onProgress() {} }
  sendFile(link, { method: 'PUT', url: '/', headers: {} }, 'bytes', options).then((result) => {
    upload.result = result
  })
  return upload
}

test('a slow upload goes on for as long as it moves, and waits for a slow answer', async () => {
  const upload = start()
  for (let loaded = 1; loaded <= 100; loaded++) {
    await vi.advanceTimersByTimeAsync(25 * SECOND)
    upload.move(loaded)
  }
  await vi.advanceTimersByTimeAsync(MINUTE)
  upload.answer(200, { id: 'a' })
  await vi.advanceTimersByTimeAsync(0)

  expect(upload.result).toEqual({ ok: true, value: { id: 'a' } })
  expect(vi.getTimerCount()).toBe(0)
})

test.each([
  ['never starts', null, 30 * SECOND],
  ['stops half way', 50, 30 * SECOND],
  ['is never answered', 100, 2 * MINUTE],
])('an upload that %s fails', async (_, loaded, patience) => {
  const upload = start()
  if (loaded) upload.move(loaded)

  await vi.advanceTimersByTimeAsync(patience - 1)
  expect(upload.result).toBeUndefined()
  await vi.advanceTimersByTimeAsync(1)
  expect(upload.result).toEqual(UNREACHABLE)
})

test('a cancelled upload ends at once', async () => {
  const upload = start()
  upload.cancel()
  await vi.advanceTimersByTimeAsync(0)

  expect(upload.result).toEqual(UNREACHABLE)
})
