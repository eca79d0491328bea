import { type Endpoint, HEADERS, type Input, type Output } from '@telemed/contract/endpoint'
import { type Instant, SECOND } from '@telemed/domain/time'
import { type Credentials, type HttpRequest, toHttpRequest, toResult } from './request'
import { type Failure, type Result, UNREACHABLE } from './result'

const JSON_TIMEOUT_MS = 20 * SECOND

export interface ClientOptions {
  baseUrl: string
  credentials?: () => Credentials
  /** Hears the server's clock, on every answer. */
  onTime?: (now: Instant) => void
  onFailure?: (failure: Failure, endpoint: Endpoint) => void
}

type Answer<E extends Endpoint> = Promise<Result<E['output'] extends 'file' ? Response : Output<E>>>

export type Call<E extends Endpoint> = (E extends { upload: true }
  ? (input: Input<E>, file: BodyInit) => Answer<E>
  : object extends Input<E>
    ? (input?: Input<E>) => Answer<E>
    : (input: Input<E>) => Answer<E>) & {
  endpoint: E
  /** The request that the call would send, for a transport of the platform's own. */
  request: (input: Input<E>) => HttpRequest
}

export type GroupClient<Group extends Record<string, Endpoint>> = { [Name in keyof Group]: Call<Group[Name]> }

/** The calls of one group of endpoints, for a page that must not load the whole contract. */
export function createGroupClient<Group extends Record<string, Endpoint>>(
  options: ClientOptions,
  group: Group,
): GroupClient<Group> {
  const calls = Object.entries(group).map(([name, endpoint]) => [name, createCall(options, endpoint)])
  return Object.fromEntries(calls)
}

function createCall(options: ClientOptions, endpoint: Endpoint): unknown {
  const request = (input: Record<string, unknown>): HttpRequest =>
    toHttpRequest(options.baseUrl, options.credentials?.() ?? {}, endpoint, input)

  const call = async (input: Record<string, unknown> = {}, file?: BodyInit): Promise<Result<unknown>> => {
    const result = await send(options, endpoint, request(input), file)
    if (!result.ok) options.onFailure?.(result, endpoint)
    return result
  }
  return Object.assign(call, { endpoint, request })
}

async function send(
  { onTime }: ClientOptions,
  endpoint: Endpoint,
  { url, ...init }: HttpRequest,
  file?: BodyInit,
): Promise<Result<unknown>> {
  const abort = new AbortController()
  // A file takes as long as the link needs.
  const timer = endpoint.upload ? undefined : setTimeout(() => abort.abort(), JSON_TIMEOUT_MS)
  try {
    const response = await fetch(url, {
      ...init,
      ...(file !== undefined && { body: file }),
      signal: abort.signal,
    })
    const now = response.headers.get(HEADERS.time)
    if (now) onTime?.(now)
    if (response.ok && endpoint.output === 'file') return { ok: true, value: response }
    return toResult(response.status, await response.text())
  } catch {
    return UNREACHABLE
  } finally {
    clearTimeout(timer)
  }
}
