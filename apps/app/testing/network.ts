import { Buffer } from 'node:buffer'
import { request } from 'node:http'
import { URL } from 'node:url'
import { beforeEach } from '@jest/globals'

export interface Outgoing {
  method: string
  url: string
  headers: [string, string][]
  body: Uint8Array | null
}

export interface Incoming {
  status: number
  statusText: string
  headers: [string, string][]
  body: Buffer
}

/** Something in flight. The app hears of a `fail`, and never of a `drop`, since it is gone by then. */
export interface Connection {
  fail(): void
  drop(): void
}

export const connections = new Set<Connection>()
export const networkListeners = new Set<() => void>()

const atFirst = () => ({
  isConnected: true,
  /** Every request that left the phone. */
  requests: [] as Outgoing[],
  /** Set it to hold a request back until the promise settles. */
  beforeSending: async (_request: Outgoing): Promise<unknown> => undefined,
})

export const network = atFirst()
beforeEach(() => void Object.assign(network, atFirst()))

export function setAirplaneMode(isOn: boolean): void {
  network.isConnected = !isOn
  if (isOn) for (const connection of [...connections]) connection.fail()
  for (const listener of networkListeners) listener()
}

export function dropConnections(): void {
  for (const connection of connections) connection.drop()
  connections.clear()
  networkListeners.clear()
}

/** The phone reaches this machine and nothing else. An attempt at another host fails the test. */
export function canReach(url: string): boolean {
  const isLocal = ['localhost', '127.0.0.1'].includes(new URL(url).hostname)
  if (!isLocal) console.error(`The app tried to reach ${url}`)
  return isLocal && network.isConnected
}

/** One HTTP request, as the system makes it. */
export function exchange(outgoing: Outgoing): { answer: Promise<Incoming>; cancel(): void } {
  const { method, url, headers, body } = outgoing
  let cancel = (): void => {}
  const answer = new Promise<Incoming>((resolve, reject) => {
    let sent: ReturnType<typeof request> | undefined
    const connection: Connection = {
      // Left to end by itself, so that the server finishes its work before it is closed.
      drop: () => void connections.delete(connection),
      fail() {
        if (connections.has(connection)) reject(new Error('The network connection was lost.'))
        connection.drop()
        sent?.destroy()
      },
    }
    connections.add(connection)
    cancel = connection.fail

    async function send(): Promise<void> {
      await network.beforeSending(outgoing)
      if (!connections.has(connection)) return
      // OkHttp refuses any other character in a header.
      if (!canReach(url) || headers.some(([, value]) => /[^\t -~]/.test(value))) return connection.fail()
      network.requests.push(outgoing)
      sent = request(url, { method, headers: Object.fromEntries(headers), agent: false }, (response) => {
        const chunks: Buffer[] = []
        response.on('data', (chunk) => chunks.push(chunk)).on('error', connection.fail)
        response.on('end', () => {
          if (!connections.delete(connection)) return
          resolve({
            status: response.statusCode ?? 0,
            statusText: response.statusMessage ?? '',
            headers: Object.entries(response.headers).map(([name, value]) => [name, String(value)]),
            body: Buffer.concat(chunks),
          })
        })
      })
      if (body) sent.setHeader('content-length', body.length)
      sent.on('error', connection.fail).end(body ?? undefined)
    }
    send().catch(connection.fail)
  })
  return { answer, cancel }
}
