import { randomUUID } from 'node:crypto'
import type { WebSocket } from '@fastify/websocket'
import { id as uuid } from '@telemed/contract/fields'
import {
  ROOM_BEAT_MS,
  ROOM_SILENCE_LIMIT_MS,
  type RoomEnding,
  type RoomServerFrame,
  type Signal,
} from '@telemed/contract/room'
import { refusalOf } from '#core/failures'
import { openLink, type RawFrame } from '#core/realtime/link'
import type { Services } from '#core/services'
import { ROOMS_SWEEP } from '#core/sweeps'
import { type Rate, tokenBucket } from '#platform/token-bucket'
import { redeemTicket } from '../tickets'
import { joinRoom } from './join'
import { addLine, type Line, passSignal } from './lines'

/** In characters, of which an offer has some 10,000. Revocations take the same way, and must not wait behind a flood. */
const RELAYED_SIGNALS: Rate = { burst: 500_000, perSecond: 50_000 }

const isId = (value: unknown): value is string => uuid.isValidSync(value, { strict: true })

/** The first frame presents a ticket. From then on the socket passes signals between the parties of that room. */
export function serveRoomSocket(services: Services, socket: WebSocket): void {
  const openedAt = Date.now()
  let line: Line | undefined
  let hasAsked = false

  const link = openLink(socket, services.clock, (frame) => {
    if (line) onFrame(services, line, frame)
    else if (!hasAsked) void enter(frame)
  })
  const send = (frame: RoomServerFrame): void => link.send(JSON.stringify(frame))

  function close(): void {
    if (line) line.isOpen = false
    socket.close()
  }

  // A timer of its own, so that a call outlasts a database that does not answer.
  const beats = setInterval(() => {
    if (Date.now() - (line?.heardAt ?? openedAt) > ROOM_SILENCE_LIMIT_MS) socket.terminate()
    else if (line) send({ type: 'beat' })
  }, ROOM_BEAT_MS)

  async function enter(frame: RawFrame): Promise<void> {
    hasAsked = true
    const because = await join(frame).catch(
      (error) => refusalOf(services, error, { route: 'room' }).body.code,
    )
    if (!because) return
    send({ type: 'ended', because })
    close()
  }

  async function join({ type, roomName: actId, token, partyId }: RawFrame): Promise<RoomEnding | null> {
    if (type !== 'join' || typeof actId !== 'string' || typeof token !== 'string' || !isId(partyId))
      return 'invalid'
    const holder = await redeemTicket(services, actId, token)
    if (!holder) return 'link_expired'

    const place = { id: randomUUID(), actId, partyId }
    const gone = await joinRoom(services, place, holder)
    if (typeof gone === 'string') return gone
    line = {
      ...place,
      gone,
      send,
      close,
      early: [],
      mayRelay: tokenBucket(services.clock, RELAYED_SIGNALS),
      heardAt: Date.now(),
      isOpen: socket.readyState === socket.OPEN,
    }
    addLine(services, line)
    return null
  }

  socket.on('close', () => {
    clearInterval(beats)
    if (!line) return
    line.isOpen = false
    services.nudge(ROOMS_SWEEP)
  })
}

function onFrame(services: Services, line: Line, { type, to, signal }: RawFrame): void {
  line.heardAt = Date.now()
  if (type === 'signal' && typeof to === 'string' && isSignal(signal)) passSignal(services, line, to, signal)
  if (type !== 'leave') return
  line.hasLeft = true
  line.close()
  services.nudge(ROOMS_SWEEP)
}

/** Its content is for the other party to judge. Only its depth is checked, since it is written out again here. */
function isSignal(signal: unknown): signal is Signal {
  const isFlat = (value: unknown, levels: number): boolean =>
    typeof value !== 'object' ||
    value === null ||
    (levels > 0 && Object.values(value).every((part) => isFlat(part, levels - 1)))
  return typeof signal === 'object' && signal !== null && isFlat(signal, 2)
}
