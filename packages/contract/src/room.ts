/** The signalling socket of a call. It carries no sound or picture, which go between the parties. */
import { SECOND } from '@telemed/domain/time'
import type { ErrorCode } from './errors'

export const ROOM_SOCKET_PATH = '/api/calls/socket'

/** Everyone sends to everyone, which phones bear up to this many. One place is kept for the patient. */
export const MAX_PARTIES = 4

/** The server beats, and the client answers: a background tab's timers are slowed, its messages are not. */
export const ROOM_BEAT_MS = 2 * SECOND
export const ROOM_SILENCE_LIMIT_MS = 8 * SECOND
/** How long "Reconnecting…" lasts. A place is kept a little longer. */
export const RECONNECT_LIMIT_MS = 30 * SECOND
export const SEAT_KEPT_MS = RECONNECT_LIMIT_MS + 5 * SECOND

export interface Party {
  /** Made by the client for each join, so a reload is a new party and a reconnection is the same one. */
  id: string
  role: 'requester' | 'nurse' | 'guest'
  /** A professional's name, or the first name that the guest typed. */
  name: string
  /** Always true for a professional. No sound or picture passes to or from a party who is not. */
  admitted: boolean
  /** Their socket is down. Their sound and picture may still be flowing. */
  away: boolean
}

export interface Room {
  parties: Party[]
  /** Rises with each message of the call that this party may read. */
  lastMessageSeq: number
}

/** Passed on unread to one other party. `link` names one connection of a pair, and `turn` one offer on it. */
export type Signal =
  | { kind: 'offer' | 'answer'; link: string; turn: number; sdp: string }
  | { kind: 'candidate'; link: string; candidate: object }
  | { kind: 'restart' }

/** `replaced`: the same person joined from the same device again. `lost`: their place was given up. */
export type RoomEnding = ErrorCode | 'replaced' | 'lost'

export type RoomClientFrame =
  | { type: 'join'; roomName: string; token: string; partyId: string }
  | { type: 'signal'; to: string; signal: Signal }
  | { type: 'beat' }
  | { type: 'leave' }

export type RoomServerFrame =
  | { type: 'room'; room: Room }
  | { type: 'signal'; from: string; signal: Signal }
  | { type: 'left'; partyId: string }
  | { type: 'beat' }
  | { type: 'ended'; because: RoomEnding }
