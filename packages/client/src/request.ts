import { type Endpoint, HEADERS, hasJsonBody, pathFields } from '@telemed/contract/endpoint'
import { ERRORS } from '@telemed/contract/errors'
import { type Failure, type Result, UNREACHABLE } from './result'

export interface Credentials {
  /** Absent in a browser, which sends its cookie. */
  token?: string | undefined
  accountId?: string | undefined
}

export interface HttpRequest {
  method: Endpoint['method']
  url: string
  headers: Record<string, string>
  body?: string
}

export function credentialHeaders({ token, accountId }: Credentials): Record<string, string> {
  return {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(accountId && { [HEADERS.account]: accountId }),
  }
}

/** Windows allows half of a surrogate pair in a file name, and `encodeURIComponent` would throw on it. */
function encode(value: unknown): string {
  return encodeURIComponent(String(value).replace(/\p{Cs}/gu, '\ufffd'))
}

/** Puts each field of an input where the contract says that it travels. */
export function toHttpRequest(
  baseUrl: string,
  credentials: Credentials,
  endpoint: Endpoint,
  input: Record<string, unknown>,
): HttpRequest {
  const { method } = endpoint
  const headers = credentialHeaders(credentials)
  const url = baseUrl + endpoint.path.replace(/:(\w+)/g, (_, field) => encode(input[field]))
  const rest = { ...input }
  for (const field of pathFields(endpoint)) delete rest[field]

  if (hasJsonBody(endpoint)) {
    return {
      method,
      url,
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(rest),
    }
  }
  if (endpoint.upload) {
    headers['content-type'] = 'application/octet-stream'
    if (rest.name) headers[HEADERS.fileName] = encode(rest.name)
    delete rest.name
  }
  const query = Object.entries(rest)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([field, value]) => `${field}=${encode(value)}`)
  return { method, url: query.length > 0 ? `${url}?${query.join('&')}` : url, headers }
}

/** An answer that is not ours, such as a proxy's error page, means that the server was not reached. */
export function toResult<Value>(status: number, text: string): Result<Value> {
  try {
    const body = JSON.parse(text)
    if (status === 200) return { ok: true, value: body }
    return body.code in ERRORS ? ({ ...body, ok: false, status } as Failure) : UNREACHABLE
  } catch {
    return UNREACHABLE
  }
}
