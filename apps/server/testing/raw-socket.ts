import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { ERRORS } from '@telemed/contract/errors'
import { SOCKET_PATH } from '@telemed/contract/socket'
import { onTestFinished } from 'vitest'
import { WebSocket } from 'ws'

/** A socket as a script would use it, which never reconnects. Rejects with the status of a refused handshake. */
export async function rawSocket(
  { url }: { url: string },
  { token }: { token?: string },
  whenOver = onTestFinished,
) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH, {
    headers: token ? { authorization: `Bearer ${token}` } : {},
  })
  // A concurrent test gives its own, since the global one belongs to whichever test ran last.
  whenOver(() => socket.terminate())
  const closed = new Promise<number>((resolve) => socket.on('close', resolve))
  await once(socket, 'message')

  const events = []
  const awaited = new Map()
  let lastId = 0
  socket.on('message', (data) => {
    const frame = JSON.parse(String(data))
    const resolve = awaited.get(frame.type === 'pong' ? 'pong' : frame.id)
    if (resolve && frame.type !== 'hint') resolve(frame)
    else events.push(frame)
  })
  const answer = (id) => Promise.race([new Promise((resolve) => awaited.set(id, resolve)), closed])

  /** Answers in the shape that the HTTP client gives. */
  async function call(name: string, input: unknown) {
    const id = ++lastId
    socket.send(JSON.stringify({ type: 'call', id, call: name, input }))
    const { type, value, error } = await answer(id)
    if (!type) return { ok: false, code: 'unreachable' }
    return type === 'result' ? { ok: true, value } : { ...error, ok: false, status: ERRORS[error.code][0] }
  }

  return {
    socket,
    closed,
    call,
    say: (conversationId: string, body: string, fields = {}) =>
      call('chat.send', { conversationId, id: randomUUID(), body, ...fields }),
    /** The events since the last time. Frames keep their order, so none is still on its way after a pong. */
    async heard() {
      socket.send('{"type":"ping"}', () => {})
      await answer('pong')
      return events.splice(0)
    },
  }
}
