import { once } from 'node:events'
import { createServer, request } from 'node:http'
import type { AddressInfo, Socket } from 'node:net'
import { createInterface } from 'node:readline'
import type { Duplex } from 'node:stream'
import { SECOND } from '@telemed/domain/time'
import { newToken, sha256 } from '../secrets'
import { StartupError } from '../startup-error'
import { RELEASE_COMMAND_CLAIMS } from './claims'
import type { Query } from './query'

/**
 * The embedded database admits one process, so a command sends its statements through the running server.
 * This door is no part of the API: it has a loopback port of its own, to which no proxy leads, and no session
 * opens it. Its token is kept in the data folder, and so gives nothing to whoever can read the database there.
 */
export interface DoorAddress {
  port: number
  token: string
}

export interface Door extends DoorAddress {
  close(): void
}

const PROTOCOL = 'telemed-database'
const SWITCHING = `HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: ${PROTOCOL}\r\n\r\n`

export async function openDoor(query: Query): Promise<Door> {
  const token = newToken()
  // One at a time, since they would share the connection's cursors.
  let visitor: Duplex | null = null
  const server = createServer((_request, response) => response.writeHead(404).end())
  server.on('upgrade', async ({ headers }, socket) => {
    socket.on('error', () => {})
    const refuse = (status: string) => void socket.end(`HTTP/1.1 ${status}\r\n\r\n`, () => socket.destroy())
    if (sha256(headers.authorization ?? '') !== sha256(token)) return refuse('404 Not Found')
    if (visitor) return refuse('409 Conflict')

    visitor = socket
    socket.write(SWITCHING)
    await answer(socket, query).catch(() => {})
    // A command that was killed has not tidied up.
    await query({ text: `close all; ${RELEASE_COMMAND_CLAIMS}` }).catch(() => {})
    visitor = null
    socket.destroy()
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    port: (server.address() as AddressInfo).port,
    token,
    close() {
      server.close().closeAllConnections()
      visitor?.destroy()
    },
  }
}

async function answer(socket: Duplex, query: Query): Promise<void> {
  for await (const line of linesOf(socket)) {
    const reply = await query(JSON.parse(line)).catch(({ message }: Error) => ({ failure: message }))
    socket.write(lineOf(reply))
  }
}

/** Later versions of Node.js end a line at these two characters as well, which JSON leaves as they are. */
function lineOf(message: object): string {
  return `${JSON.stringify(message).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`
}

function linesOf(socket: Duplex): AsyncIterableIterator<string> {
  const lines = createInterface({ input: socket })
  socket.on('close', () => lines.close())
  lines.on('error', () => lines.close())
  return lines[Symbol.asyncIterator]()
}

/** Null when no server answers there. The connection is the server's too, so a visitor never sends BEGIN. */
export async function enterDoor(
  address: DoorAddress,
): Promise<{ query: Query; close(): Promise<void> } | null> {
  const socket = await knock(address)
  if (!socket) return null
  const replies = linesOf(socket.setTimeout(0).setNoDelay())
  const closed = new Promise<void>((resolve) => socket.on('close', resolve))
  return {
    async query(statement) {
      socket.write(lineOf(statement))
      const { value: line } = await replies.next().catch(() => ({ value: undefined }))
      if (!line) throw new StartupError('The server stopped while this command was using its database.')
      const reply = JSON.parse(line)
      if (reply.failure) throw new StartupError(`The database refused: ${reply.failure}`)
      return reply
    },
    close() {
      socket.end()
      return closed
    },
  }
}

function knock({ port, token }: DoorAddress): Promise<Socket | null> {
  const headers = { connection: 'upgrade', upgrade: PROTOCOL, authorization: token }
  return new Promise((resolve, reject) => {
    const asking = request({ host: '127.0.0.1', port, headers, agent: false, timeout: 5 * SECOND })
    asking.on('upgrade', (_response, socket) => resolve(socket.on('error', () => {})))
    asking.on('response', ({ statusCode }) => {
      if (statusCode === 409)
        reject(new StartupError('Another backup, verify or rekey is running. Wait for it.'))
      asking.destroy()
      resolve(null)
    })
    asking.on('timeout', () => asking.destroy())
    asking.on('error', () => resolve(null))
    asking.end()
  })
}
