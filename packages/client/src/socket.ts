import { SOCKET_CALLS } from '@telemed/contract/api'
import type { Endpoint, Input, Output } from '@telemed/contract/endpoint'
import { ERRORS } from '@telemed/contract/errors'
import {
  CLIENT_SILENCE_LIMIT_MS,
  CLOSE_CODES,
  type ClientFrame,
  HEARTBEAT_MS,
  type ServerFrame,
  SOCKET_PATH,
} from '@telemed/contract/socket'
import { SECOND } from '@telemed/domain/time'
import { type Credentials, credentialHeaders } from './request'
import { type Result, UNREACHABLE } from './result'

const FIRST_RETRY_MS = SECOND / 2
const LONGEST_RETRY_MS = 15 * SECOND

/** `down` lasts from a failure until the next connection is ready. */
export type SocketState = 'connecting' | 'open' | 'down'

/** React Native's WebSocket and `ws` take headers. A browser ignores them and sends its cookie. */
export type WebSocketClass = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket

export interface SocketOptions {
  baseUrl: string
  credentials: Credentials
  WebSocket: WebSocketClass
  onFrame: (frame: ServerFrame) => void
  onState?: (state: SocketState) => void
  /** The server has ended the session or suspended the account. */
  onRevoked?: () => void
}

/** Answers `unreachable` when the socket is down, or goes down before the answer comes. */
export type SocketCall = <E extends Endpoint & { socket: true }>(
  endpoint: E,
  input: Input<E>,
) => Promise<Result<Output<E>>>

export interface Socket {
  call: SocketCall
  /** Tries at once instead of waiting, as when the network returns. */
  wake(): void
  close(): void
}

/** Keeps one connection to the server, through failures and silent links, until it is closed. */
export function openSocket(options: SocketOptions): Socket {
  const { accountId } = options.credentials
  const url = `${options.baseUrl.replace(/^http/, 'ws')}${SOCKET_PATH}${accountId ? `?account=${accountId}` : ''}`
  let link: WebSocket | null = null
  let failures = 0
  let heardAt = 0
  let awaitsPong = false
  let retry: ReturnType<typeof setTimeout> | undefined
  let closed = false
  let lastCallId = 0
  const awaited = new Map<number, (result: Result<never>) => void>()

  function settle(id: number, result: Result<unknown>): void {
    awaited.get(id)?.(result as Result<never>)
    awaited.delete(id)
  }

  function connect(): void {
    clearTimeout(retry)
    heardAt = Date.now()
    link = new options.WebSocket(url, undefined, { headers: credentialHeaders(options.credentials) })
    link.onerror = () => {} // A close always follows.
    link.onclose = ({ code }) => {
      reconnectLater()
      if (code === CLOSE_CODES.revoked) options.onRevoked?.()
    }
    link.onmessage = ({ data }) => {
      heardAt = Date.now()
      awaitsPong = false
      const frame: ServerFrame = JSON.parse(data)
      if (frame.type === 'ready') {
        failures = 0
        options.onState?.('open')
      }
      if (frame.type === 'result') settle(frame.id, { ok: true, value: frame.value })
      else if (frame.type === 'error' && frame.id)
        settle(frame.id, { ...frame.error, ok: false, status: ERRORS[frame.error.code][0] })
      else options.onFrame(frame)
    }
  }

  function drop(): void {
    if (!link) return
    link.onclose = null
    link.onmessage = null
    link.close()
    link = null
    for (const id of [...awaited.keys()]) settle(id, UNREACHABLE)
  }

  function reconnectLater(): void {
    drop()
    // Jitter keeps every client of a restarted server from coming back in the same instant.
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++)
    retry = setTimeout(connect, longest * (0.25 + 0.75 * Math.random()))
    options.onState?.('down')
  }

  function send(frame: ClientFrame): boolean {
    if (!link || link.readyState !== link.OPEN) return false
    link.send(JSON.stringify(frame))
    return true
  }

  function isSilent(): boolean {
    return link !== null && Date.now() - heardAt > CLIENT_SILENCE_LIMIT_MS
  }

  /** A background tab beats once a minute, so silence counts only after a ping has gone unanswered. */
  function beat(): void {
    if (awaitsPong && isSilent()) reconnectLater()
    else send({ type: 'ping' })
    awaitsPong = true
  }

  const heartbeat = setInterval(beat, HEARTBEAT_MS)
  options.onState?.('connecting')
  connect()

  return {
    call: (endpoint, input) =>
      new Promise((resolve) => {
        const id = ++lastCallId
        if (send({ type: 'call', id, call: SOCKET_CALLS.get(endpoint) ?? '', input }))
          awaited.set(id, resolve)
        else resolve(UNREACHABLE)
      }),
    wake() {
      if (closed) return
      if (isSilent()) reconnectLater()
      if (link) beat()
      else if (!closed) connect()
    },
    close() {
      closed = true
      clearInterval(heartbeat)
      clearTimeout(retry)
      drop()
    },
  }
}
