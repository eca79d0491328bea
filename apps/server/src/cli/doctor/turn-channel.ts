/** Carries STUN messages to a `turn:` or `turns:` address (RFC 7065), over UDP, TCP or TLS. */
import { createSocket } from 'node:dgram'
import { lookup } from 'node:dns/promises'
import { EventEmitter, on, once } from 'node:events'
import { connect, isIP } from 'node:net'
import { connect as connectTls } from 'node:tls'
import { SECOND } from '@telemed/domain/time'

export const HEADER_BYTES = 20
const PATIENCE_MS = 8 * SECOND
const RESEND_MS = SECOND / 2

export interface Channel {
  exchange(request: Buffer): Promise<Buffer>
  close(): void
}

interface Wire {
  /** Emits each whole `message`, and any `error`. */
  events: EventEmitter
  send(message: Buffer): void
  close(): void
}

export async function openChannel(url: string): Promise<Channel> {
  const [, secure, name, port, transport] =
    url.match(/^turn(s)?:(\[[^\]]+\]|[^:?]+)(?::(\d+))?(?:\?transport=(udp|tcp))?$/i) ?? []
  if (!name) throw new Error('it is not of the form turn:HOST:PORT?transport=udp')
  const overUdp = transport ? transport.toLowerCase() === 'udp' : !secure
  if (secure && overUdp) throw new Error('browsers use turns: over TCP only')

  const place = { host: name.replace(/^\[|\]$/g, ''), port: Number(port ?? (secure ? 5349 : 3478)) }
  const wire = overUdp ? await datagrams(place) : stream(place, Boolean(secure))
  // A fault between two exchanges must not end the process.
  wire.events.on('error', () => {})

  return {
    close: wire.close,
    async exchange(request) {
      const signal = AbortSignal.timeout(PATIENCE_MS)
      const answers = on(wire.events, 'message', { signal })
      const resend = overUdp ? setInterval(wire.send, RESEND_MS, request) : undefined
      wire.send(request)
      try {
        for await (const [answer] of answers)
          if (request.subarray(4, HEADER_BYTES).equals(answer.subarray(4, HEADER_BYTES))) return answer
        throw new Error('it hung up')
      } catch (error) {
        throw signal.aborted ? new Error('timed out') : error
      } finally {
        clearInterval(resend)
      }
    },
  }
}

async function datagrams({ host, port }: { host: string; port: number }): Promise<Wire> {
  const { address, family } = await lookup(host)
  const socket = createSocket(family === 6 ? 'udp6' : 'udp4')
  // Only a connected socket is told that nothing listens.
  socket.connect(port, address)
  await once(socket, 'connect')
  return { events: socket, send: (message) => socket.send(message), close: () => socket.close() }
}

function stream(place: { host: string; port: number }, secure: boolean): Wire {
  const socket = secure
    ? connectTls({ ...place, ...(isIP(place.host) ? {} : { servername: place.host }) })
    : connect(place)
  const events = new EventEmitter()
  let held = Buffer.alloc(0)
  socket.on('data', (chunk: Buffer) => {
    held = Buffer.concat([held, chunk])
    while (held.length >= HEADER_BYTES && held.length >= HEADER_BYTES + held.readUInt16BE(2)) {
      const end = HEADER_BYTES + held.readUInt16BE(2)
      events.emit('message', held.subarray(0, end))
      held = held.subarray(end)
    }
  })
  socket.on('error', (error) => events.emit('error', error))
  socket.on('end', () => events.emit('error', new Error('it hung up')))
  return { events, send: (message) => socket.write(message), close: () => socket.destroy() }
}
