import { once } from 'node:events'
import { createServer, type IncomingHttpHeaders, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'

export interface Received {
  /** The address that the sender meant. */
  url: string
  headers: IncomingHttpHeaders
  body: Buffer
  at: number
}

/** A `body` that is not a string goes as JSON. */
export interface Reply {
  status: number
  headers?: Record<string, string>
  body?: unknown
}

/** What a service does in place of its usual answer: give this reply, cut the connection, or answer once this settles. */
export type Mishap = Reply | 'cut' | Promise<unknown>

/**
 * An HTTP server on loopback that plays an outside service. Its `fetch` goes there whatever the address, and
 * keeps the sender's own options. It listens only once it is called.
 */
export function onLoopback(answer: (request: Received) => Reply) {
  const requests: Received[] = []
  const mishaps: Mishap[] = []
  let listening: Promise<Server> | undefined

  async function listen() {
    const server = createServer(async (incoming, outgoing) => {
      const { url, headers } = incoming
      const request = { url: `https:/${url}`, headers, body: await buffer(incoming), at: performance.now() }
      requests.push(request)
      const mishap = mishaps.shift()
      if (mishap === 'cut') return void incoming.socket.destroy()
      const reply =
        !mishap || mishap instanceof Promise
          ? await Promise.resolve(mishap).then(() => answer(request))
          : mishap
      outgoing.writeHead(reply.status, { connection: 'close', ...reply.headers })
      outgoing.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body))
    })
    await once(server.listen(0, '127.0.0.1'), 'listening')
    return server
  }

  async function address() {
    listening ??= listen()
    return `http://127.0.0.1:${((await listening).address() as AddressInfo).port}`
  }

  return {
    address,
    /** Everything that arrived, refused or not. */
    requests,
    /** Each of these befalls one of the next requests. */
    next: (...next: Mishap[]) => void mishaps.push(...next),
    async fetch(url: string, init: RequestInit) {
      return fetch(`${await address()}/${url.replace(/^https:\/\//, '')}`, init)
    },
    async close() {
      ;(await listening)?.close().closeAllConnections()
    },
  }
}
