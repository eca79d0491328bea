import type { Writable } from 'node:stream'
import type { WebSocket } from '@fastify/websocket'
import { FRAME_RATE, MAX_UNREAD_BYTES, SERVER_SILENCE_LIMIT_MS } from '@telemed/contract/socket'
import type { Clock } from '#platform/clock'
import { tokenBucket } from '#platform/token-bucket'
import { writeTogether } from '#platform/write-together'
import { Refused } from '../refusal'

const BYTES_A_WRITE = 16 * 1024

/** A frame as it came: an object, of which nothing else is known. */
export type RawFrame = Record<string, unknown>

export interface Link {
  send(text: string): void
  refuse(refusal: Refused, frame?: RawFrame): void
}

/**
 * Guards a socket against its other end: silence, floods, frames that are not ours, and a reader that falls behind.
 * Given the `wire` under it, frames that are sent together share a system call, which costs more than making them.
 */
export function openLink(
  socket: WebSocket,
  clock: Clock,
  onFrame: (frame: RawFrame) => void,
  wire?: Writable,
): Link {
  const silence = setTimeout(() => socket.terminate(), SERVER_SILENCE_LIMIT_MS)
  const mayPass = tokenBucket(clock, FRAME_RATE)

  const link: Link = {
    send(text) {
      // The client catches up from the tables when it returns, so nothing is lost by cutting it off.
      if (socket.bufferedAmount > MAX_UNREAD_BYTES) return socket.terminate()
      if (wire) writeTogether(wire)
      socket.send(text)
      if (wire && wire.writableLength > BYTES_A_WRITE) wire.uncork()
    },
    refuse: ({ body }, frame) =>
      link.send(
        JSON.stringify({
          type: 'error',
          ...(typeof frame?.id === 'number' && { id: frame.id }),
          error: body,
        }),
      ),
  }

  socket.on('close', () => clearTimeout(silence))
  socket.on('message', (data) => {
    // A socket that was told to close can still deliver frames.
    if (socket.readyState !== socket.OPEN) return
    silence.refresh()
    const frame = parse(String(data))
    if (!mayPass()) link.refuse(new Refused('too_fast'), frame)
    else if (!frame) link.refuse(new Refused('invalid', 'A frame must be a JSON object.'))
    else if (frame.type === 'ping') link.send('{"type":"pong"}')
    else onFrame(frame)
  })
  return link
}

function parse(text: string): RawFrame | undefined {
  try {
    const frame = JSON.parse(text)
    return typeof frame === 'object' && frame !== null ? frame : undefined
  } catch {
    return undefined
  }
}
