import type { WebSocket } from '@fastify/websocket'
import { CLOSE_CODES, SERVER_SILENCE_LIMIT_MS, type ServerFrame } from '@telemed/contract/socket'
import { SECOND } from '@telemed/domain/time'
import { isAmong } from '#platform/database/sql'
import type { Services } from '../services'
import type { Session } from '../sessions'
import type { Sweep } from '../sweeps'

export function serveSocket({ hub }: Services, socket: WebSocket, session: Session): void {
  const send = (frame: ServerFrame): void => socket.send(JSON.stringify(frame))
  const silence = setTimeout(() => socket.terminate(), SERVER_SILENCE_LIMIT_MS)
  const leave = hub.add({ session, send: (text) => socket.send(text), close: (code) => socket.close(code) })

  socket.on('message', () => {
    silence.refresh()
    send({ type: 'pong' })
  })
  socket.on('close', () => {
    clearTimeout(silence)
    leave()
  })
  send({ type: 'ready' })
}

/** Catches what no publication announces: a session that ran out, or ended just as its socket opened. */
export const socketSweep: Sweep = {
  name: 'sockets',
  everyMs: 3 * SECOND,
  async run({ db, clock, hub }) {
    const connections = hub.connections()
    if (connections.length === 0) return

    const rows = await db
      .selectFrom('sessions')
      .leftJoin('professionals', 'professionals.id', 'sessions.accountId')
      .select('sessions.id')
      .where(
        isAmong(
          'sessions.id',
          connections.map(({ session }) => session.id),
        ),
      )
      .where('expiresAt', '>', clock.now())
      .where('professionals.status', 'is distinct from', 'suspended')
      .execute()
    const live = new Set(rows.map(({ id }) => id))
    for (const { session, close } of connections) if (!live.has(session.id)) close(CLOSE_CODES.revoked)
  },
}
