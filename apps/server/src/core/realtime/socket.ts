import type { Writable } from 'node:stream'
import type { WebSocket } from '@fastify/websocket'
import { CLOSE_CODES } from '@telemed/contract/socket'
import { SECOND } from '@telemed/domain/time'
import { Refused } from '../refusal'
import type { Services } from '../services'
import { liveSessions, type Session } from '../sessions'
import type { Sweep } from '../sweeps'
import { beginCatchUp } from './catch-up'
import { openLink, type RawFrame } from './link'
import { answerCall, type SocketRoutes } from './socket-calls'

export function serveSocket(
  services: Services,
  routes: SocketRoutes,
  socket: WebSocket,
  wire: Writable,
  session: Session,
): void {
  async function answer(frame: RawFrame): Promise<void> {
    const { type, id, call, input } = frame
    if (type !== 'call' || typeof id !== 'number' || typeof call !== 'string') {
      return link.refuse(
        new Refused('invalid', 'A frame is a ping, or a call with a number as its id and a name.'),
        frame,
      )
    }
    link.send(JSON.stringify(await answerCall(services, routes, session, { type, id, call, input })))
  }
  const link = openLink(socket, services.clock, answer, wire)
  socket.on('close', services.hub.add({ session, send: link.send, close: (code) => socket.close(code) }))
  beginCatchUp(services, session)
  link.send('{"type":"ready"}')
}

/** Few enough that other requests pass between two statements. */
const SESSIONS_AT_ONCE = 500

/** Catches what no publication announces: a session that ran out, or ended just as its socket opened. */
export const socketSweep: Sweep = {
  name: 'sockets',
  everyMs: 3 * SECOND,
  async run({ db, clock, hub, config }) {
    for (const unchecked = hub.connections(); unchecked.length > 0; ) {
      const connections = unchecked.splice(0, SESSIONS_AT_ONCE)
      const ids = connections.map(({ session }) => session.id)
      const live = new Set((await liveSessions({ db, now: clock.now() }, ids, config)).map(({ id }) => id))
      for (const { session, close } of connections) if (!live.has(session.id)) close(CLOSE_CODES.revoked)
    }
  },
}
