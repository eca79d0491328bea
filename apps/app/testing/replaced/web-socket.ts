import { URL } from 'node:url'
import type { WebSocket } from 'ws'
import { host } from '../host'
import { type Connection, canReach, connections } from '../network'
import { emit, replaceNativeModule } from '../replace'

const ws: typeof import('ws') = host.require('ws')
const NO_CLOSE_FRAME = 1006

// React Native's own WebSocket class runs on this.
replaceNativeModule('WebSocketModule', () => {
  const sockets = new Map<number, WebSocket>()
  return {
    connect(
      url: string,
      protocols: string[] | null,
      options: { headers: Record<string, string> },
      id: number,
    ) {
      const fail = (): void => emit('websocketFailed', { id, message: 'Software caused connection abort' })
      if (!canReach(url)) return void setTimeout(fail)

      // Both systems name the socket's own address as its origin.
      const headers = { origin: new URL(url.replace(/^ws/, 'http')).origin, ...options.headers }
      const socket = new ws.WebSocket(url, protocols ?? [], { headers })
      const connection: Connection = {
        drop() {
          connections.delete(connection)
          socket.terminate()
        },
        fail() {
          if (connections.has(connection)) fail()
          connection.drop()
        },
      }
      const tell = (event: string, fields: object) =>
        connections.has(connection) && emit(event, { id, ...fields })
      connections.add(connection)
      sockets.set(id, socket)
      socket.on('open', () => tell('websocketOpen', { protocol: socket.protocol }))
      socket.on('message', (data) => tell('websocketMessage', { type: 'text', data: String(data) }))
      socket.on('error', connection.fail)
      socket.on('close', (code, reason) => {
        if (code === NO_CLOSE_FRAME) return connection.fail()
        tell('websocketClosed', { code, reason: String(reason) })
        connection.drop()
      })
    },
    send: (message: string, id: number) => sockets.get(id)?.send(message),
    close: (code: number, reason: string, id: number) => sockets.get(id)?.close(code, reason),
  }
})
