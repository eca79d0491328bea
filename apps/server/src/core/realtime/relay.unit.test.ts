import { SECOND } from '@telemed/domain/time'
import { afterEach, expect, test, vi } from 'vitest'
import { createLog } from '#platform/log'
import { openRelay } from './relay'

afterEach(() => void vi.useRealTimers())

test('a server that comes back after a long silence is known to have lost news meanwhile', async () => {
  vi.useFakeTimers()
  const listeners = []
  async function join() {
    const server = { isCut: false, heard: [] }
    const bus = {
      listen: async (listener) => void listeners.push(listener),
      async send(pieces) {
        if (server.isCut) throw new Error('Not connected')
        for (const piece of pieces) for (const listener of listeners) listener(piece)
      },
    }
    const receiver = { onItem: (item) => server.heard.push(item), onGap: () => server.heard.push('gap') }
    return Object.assign(server, await openRelay(bus, createLog('silent'), receiver))
  }
  const [here, there] = [await join(), await join()]

  there.isCut = true
  await vi.advanceTimersByTimeAsync(30 * SECOND)
  expect(here.heard).toEqual(['gap'])

  // Clients have caught up by now, and its pool is back before its listening connection.
  there.send('lost')
  await there.flush()
  there.isCut = false
  there.send('told')
  await vi.advanceTimersByTimeAsync(30 * SECOND)
  expect(here.heard).toEqual(['gap', 'gap', 'told'])
})
