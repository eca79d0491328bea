import type { Horizon } from '@telemed/domain/chat/message'
import { SECOND } from '@telemed/domain/time'
import type { MessageView } from './chat'
import type { ErrorBody } from './errors'

export const SOCKET_PATH = '/api/socket'

/** Says that something changed, and nothing about how: the client reads it again through its endpoint. */
export interface Hint {
  /** `messages` stands for a `messageAdded` that happened on another server. */
  kind:
    | 'act'
    | 'network'
    | 'conversation'
    | 'messages'
    | 'patient'
    | 'document'
    | 'notifications'
    | 'account'
    | 'registrants'
    | 'clock'
  id?: string
}

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | ({ type: 'hint' } & Hint)
  | { type: 'messageAdded'; message: MessageView }
  | { type: 'horizon'; conversationId: string; memberId: string; horizon: Horizon }
  | { type: 'result'; id: number; value: unknown }
  /** Without an id, it answers a frame that could not be read. */
  | { type: 'error'; id?: number; error: ErrorBody }

/** Calls an endpoint by its name, such as `chat.send`. The answer carries the same `id`. */
export interface CallFrame {
  type: 'call'
  id: number
  call: string
  input: unknown
}

export type ClientFrame = { type: 'ping' } | CallFrame

/** A client pings at this interval, and either side gives up on a link that is silent for longer than the limit. */
export const HEARTBEAT_MS = 10 * SECOND
export const CLIENT_SILENCE_LIMIT_MS = 25 * SECOND
/** Browsers run the timers of a background tab once a minute. */
export const SERVER_SILENCE_LIMIT_MS = 150 * SECOND

export const MAX_FRAME_BYTES = 64 * 1024
export const FRAME_RATE = { burst: 1000, perSecond: 300 }
/** A reader that lets this much pile up is cut off. */
export const MAX_UNREAD_BYTES = 1024 * 1024

export const CLOSE_CODES = {
  /** The session ended or the account was suspended. */
  revoked: 4401,
  /** The client may have missed something, and should connect again and catch up. */
  resync: 4409,
} as const
