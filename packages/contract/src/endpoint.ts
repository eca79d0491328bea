import type { InferType, Schema } from 'yup'
import type { InputSchema } from './validate'

/**
 * Who may call an endpoint, before any row is looked at.
 * `signedIn` is any account, `professional` a pending or verified one, `guest` a device that entered with a code.
 * `anySession` also admits an account that has yet to set up a second factor which the server requires.
 */
export type Callers =
  'anyone' | 'guest' | 'anySession' | 'signedIn' | 'professional' | 'verified' | 'operator'

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE'
  /** `:name` segments are fields of the input. The other fields are the query of a GET or DELETE, else the body. */
  path: string
  summary: string
  callers: Callers
  input: InputSchema
  /** The bodies that `input` stands for, by their `type`. `input` itself judges only a body of no known type. */
  variants?: Record<string, InputSchema>
  /** The schema of a JSON answer, or `file` for bytes. */
  output: Schema | 'file'
  /** The body is a file, its name is in `X-File-Name`, and the other fields are in the query. */
  upload?: true
  /** The command line may call it too, though an operator's session may not. */
  console?: true
  /** It can also be called by name on the socket. */
  socket?: true
}

export type Input<E extends Endpoint> = InferType<E['input']>
export type Output<E extends Endpoint> = E['output'] extends Schema ? InferType<E['output']> : never

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition
}

export function schemaFor({ input, variants = {} }: Endpoint, { type }: { type?: unknown }): InputSchema {
  const name = typeof type === 'string' ? type.trim().toLowerCase() : ''
  return (Object.hasOwn(variants, name) && variants[name]) || input
}

export function pathFields({ path }: Endpoint): string[] {
  return [...path.matchAll(/:(\w+)/g)].map(([, name]) => name as string)
}

export function hasJsonBody({ method, upload }: Endpoint): boolean {
  return !upload && (method === 'POST' || method === 'PUT')
}

export const HEADERS = {
  fileName: 'x-file-name',
  /** The server's clock, on every answer. */
  time: 'x-telemed-time',
  /** Whom the client believes it serves: tabs share a cookie, and another tab may have changed person. */
  account: 'x-telemed-account',
} as const

export const MAX_JSON_BYTES = 256 * 1024
