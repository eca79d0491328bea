import type { Ticket } from '@telemed/contract/call-views'
import {
  ROOM_SILENCE_LIMIT_MS,
  ROOM_SOCKET_PATH,
  type RoomClientFrame,
  type RoomEnding,
  type RoomServerFrame,
} from '@telemed/contract/room'
import { MINUTE, SECOND } from '@telemed/domain/time'
import { isPassing } from '../result'
import type { TicketSource } from './call-service'

const RETRY_MS = SECOND
/** Relay credentials run out, and a long call may need the relay late. */
const RENEW_EVERY_MS = 30 * MINUTE

export interface RoomLineOptions {
  baseUrl: string
  WebSocket: new (url: string) => WebSocket
  roomName: string
  token: string
  partyId: string
  newTicket: TicketSource
  onTicket(ticket: Ticket): void
  onFrame(frame: Exclude<RoomServerFrame, { type: 'beat' | 'ended' }>): void
  /** Whether a refusal may pass, so that it is worth asking again. */
  mayPass(refusal: RoomEnding): boolean
  onEnded(because: RoomEnding): void
}

export interface RoomLine {
  /** From the room's first word on a socket until that socket is lost. */
  isUp(): boolean
  /** What is sent while the line is down is lost, and the peers repeat what matters. */
  send(frame: RoomClientFrame): void
  /** To be called often. It drops a socket that has gone silent. */
  check(): void
  close(): void
}

/** The signalling socket of one stay in a room. Each reconnection presents a new ticket. */
export function openRoomLine(options: RoomLineOptions): RoomLine {
  let socket: WebSocket | null = null
  let isUp = false
  let heardAt = 0
  let attempt = 0
  let retry: ReturnType<typeof setTimeout> | undefined

  function send(frame: RoomClientFrame): void {
    if (socket && socket.readyState === socket.OPEN) socket.send(JSON.stringify(frame))
  }

  function connect(token: string): void {
    heardAt = Date.now()
    socket = new options.WebSocket(options.baseUrl.replace(/^http/, 'ws') + ROOM_SOCKET_PATH)
    socket.onopen = () => send({ type: 'join', roomName: options.roomName, token, partyId: options.partyId })
    socket.onerror = () => {} // A close always follows.
    socket.onclose = reconnectLater
    socket.onmessage = ({ data }) => {
      heardAt = Date.now()
      const frame: RoomServerFrame = JSON.parse(data)
      if (frame.type === 'room') isUp = true
      if (frame.type === 'beat') send({ type: 'beat' })
      else if (frame.type === 'ended') refused(frame.because)
      else options.onFrame(frame)
    }
  }

  function refused(because: RoomEnding): void {
    // A crash of the database voids the tokens that were given out.
    if (because === 'link_expired' || isPassing({ code: because }) || options.mayPass(because))
      reconnectLater()
    else options.onEnded(because)
  }

  function drop(): void {
    attempt++
    isUp = false
    heardAt = Date.now()
    clearTimeout(retry)
    if (socket) Object.assign(socket, { onopen: null, onclose: null, onmessage: null }).close()
    socket = null
  }

  function reconnectLater(): void {
    drop()
    const mine = attempt
    retry = setTimeout(
      async () => {
        const ticket = await options.newTicket()
        if (mine !== attempt) return
        if (!ticket.ok) return isPassing(ticket) ? reconnectLater() : refused(ticket.code as RoomEnding)
        options.onTicket(ticket.value)
        connect(ticket.value.token)
      },
      RETRY_MS * (0.5 + Math.random()),
    )
  }

  const renewal = setInterval(async () => {
    const ticket = await options.newTicket()
    if (ticket.ok) options.onTicket(ticket.value)
  }, RENEW_EVERY_MS)

  connect(options.token)
  return {
    send,
    isUp: () => isUp,
    check: () => void (Date.now() - heardAt > ROOM_SILENCE_LIMIT_MS && reconnectLater()),
    close() {
      clearInterval(renewal)
      send({ type: 'leave' })
      drop()
    },
  }
}
