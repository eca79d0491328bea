import { SECOND } from '@telemed/domain/time'

export const SOCKET_PATH = '/api/socket'

/** Says that something changed, and nothing about how: the client reads it again through its endpoint. */
export interface Hint {
  kind: 'act' | 'patient' | 'document' | 'notifications' | 'account' | 'registrants' | 'clock'
  id?: string
}

export type ServerFrame = { type: 'ready' } | { type: 'pong' } | ({ type: 'hint' } & Hint)
export type ClientFrame = { type: 'ping' }

/** A client pings at this interval, and either side gives up on a link that is silent for longer than the limit. */
export const HEARTBEAT_MS = 10 * SECOND
export const CLIENT_SILENCE_LIMIT_MS = 25 * SECOND
/** Browsers run the timers of a background tab once a minute. */
export const SERVER_SILENCE_LIMIT_MS = 150 * SECOND

export const MAX_FRAME_BYTES = 64 * 1024

export const CLOSE_CODES = {
  /** The session ended or the account was suspended. */
  revoked: 4401,
  /** The client may have missed something, and should connect again and catch up. */
  resync: 4409,
} as const
