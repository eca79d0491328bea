import type { ErrorBody, ErrorCode } from '@telemed/contract/errors'

export type FailureCode = ErrorCode | 'unreachable'

export interface Failure extends Omit<ErrorBody, 'code'> {
  ok: false
  code: FailureCode
  /** 0 when no answer came. */
  status: number
}

export type Result<Value> = { ok: true; value: Value } | Failure

export const UNREACHABLE: Failure = {
  ok: false,
  code: 'unreachable',
  status: 0,
  message: 'The server did not answer.',
}

/** Whether the same request may succeed if it is simply sent again. */
export function isPassing({ code }: { code: string }): boolean {
  return /^(unreachable|too_fast|server_error|database_unavailable|store_unavailable|storage_full)$/.test(
    code,
  )
}

export class RequestFailed extends Error {
  readonly failure: Failure

  constructor(failure: Failure) {
    super(`${failure.code}: ${failure.message}`)
    this.failure = failure
  }
}

/** The value of a call, for callers that would rather catch than check. */
export async function must<Value>(call: Promise<Result<Value>>): Promise<Value> {
  const result = await call
  if (!result.ok) throw new RequestFailed(result)
  return result.value
}
