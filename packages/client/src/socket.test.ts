import { CLOSE_CODES, HEARTBEAT_MS } from '@telemed/contract/socket'
import { MINUTE, SECOND } from '@telemed/domain/time'
import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { openSocket } from './socket'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

/** A socket over links that the test plays the far end of. */
function open() {
  const links = []
  const states = []
  class Link {
    OPEN = 1
    readyState = 0
    isSilent = false
    constructor(url, _protocols, { headers }) {
      links.push(Object.assign(this, { url, headers }))
    }
    accept() {
      if (this.readyState !== 0) return
      this.readyState = 1
      this.onmessage?.({ data: '{"type":"ready"}' })
    }
    fail(code = 1006) {
      this.close()
      this.onclose?.({ code })
    }
    send() {
      if (!this.isSilent) setTimeout(() => this.onmessage?.({ data: '{"type":"pong"}' }), 50)
    }
    close() {
      this.readyState = 3
    }
  }
  const onRevoked = vi.fn(() => socket.close())
  const socket = openSocket({
    baseUrl: 'https://telemed.example.test',
    credentials: { token: 'secret', accountId: 'gp' },
    WebSocket: Link,
    onFrame: () => {},
    onState: (state) => states.push(state),
    onRevoked,
  })
  return { socket, links, states, onRevoked }
}

test('a healthy link is kept, and the token stays out of its address', () => {
  const { links, states } = open()
  links[0].accept()

  vi.advanceTimersByTime(10 * MINUTE)

  expect(states).toEqual(['connecting', 'open'])
  expect(links).toMatchObject([
    { url: 'wss://telemed.example.test/api/socket?account=gp', headers: { authorization: 'Bearer secret' } },
  ])
})

test('a healthy link is kept in a background tab, whose timers run once a minute', () => {
  const { links, states } = open()
  links[0].accept()

  for (let minute = 0; minute < 5; minute++) {
    vi.setSystemTime(Date.now() + MINUTE - HEARTBEAT_MS)
    vi.advanceTimersByTime(HEARTBEAT_MS - (minute === 0 ? 0 : 50))
    vi.advanceTimersByTime(50)
  }

  expect(states).toEqual(['connecting', 'open'])
})

test.for(['falls silent', 'never opens'])('a link that %s is replaced within 31 seconds', (fault) => {
  const { links, states } = open()
  links[0].isSilent = true
  if (fault === 'falls silent') links[0].accept()

  vi.advanceTimersByTime(31 * SECOND)
  links[1].accept()

  expect(links[0].readyState).toBe(3)
  expect(states.slice(-2)).toEqual(['down', 'open'])
})

test('retries slow down to between 3 and 15 seconds, and waking tries at once', () => {
  const { socket, links } = open()
  for (let count = 1; count < 12; count++) {
    links.at(-1).fail()
    const failedAt = Date.now()
    while (links.length === count) vi.advanceTimersToNextTimer()
    expect(Date.now() - failedAt).toBeLessThanOrEqual(15 * SECOND)
    if (count > 5) expect(Date.now() - failedAt).toBeGreaterThan(3 * SECOND)
  }

  links.at(-1).fail()
  socket.wake()
  expect(links).toHaveLength(13)
})

test('waking from sleep replaces the stale link at once', () => {
  const { socket, links } = open()
  links[0].accept()

  vi.setSystemTime(Date.now() + MINUTE)
  socket.wake()

  expect(links.map(({ readyState }) => readyState)).toEqual([3, 0])
})

test('a revocation is reported, and an ordinary close is not', () => {
  const { links, onRevoked } = open()
  links[0].fail(CLOSE_CODES.resync)
  vi.advanceTimersByTime(SECOND)
  expect(onRevoked).not.toHaveBeenCalled()

  links[1].fail(CLOSE_CODES.revoked)

  expect(onRevoked).toHaveBeenCalledOnce()
  expect(vi.getTimerCount()).toBe(0)
})

test('whatever happens there is one link at most, and none after closing', () => {
  const events = fc.array(fc.constantFrom('accept', 'fail', 'silence', 'wake', 100, 5000, 30_000), {
    maxLength: 30,
    size: 'max',
  })
  fc.assert(
    fc.property(events, (history) => {
      const { socket, links } = open()
      const live = () => links.filter(({ readyState }) => readyState !== 3).length
      for (const event of history) {
        if (typeof event === 'number') vi.advanceTimersByTime(event)
        else if (event === 'wake') socket.wake()
        else if (event === 'silence') links.at(-1).isSilent = true
        else links.at(-1)[event]()
        expect(live()).toBeLessThanOrEqual(1)
      }

      socket.close()
      socket.wake()
      vi.advanceTimersByTime(MINUTE)
      expect([live(), vi.getTimerCount()]).toEqual([0, 0])
    }),
    { seed: 1 },
  )
})
