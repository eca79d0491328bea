import type { ErrorCode } from '@telemed/contract/errors'
import { DatabaseUnavailable } from '#platform/database/database'
import { StoreUnavailable } from '#platform/files/file-store'
import { Refused } from './refusal'
import type { Services } from './services'

/** The system's codes for a full disk, PostgreSQL's, and those of S3-compatible stores. */
const FULL = ['ENOSPC', 'EDQUOT', 'EFBIG', '53100', 'XMinioStorageFull', 'QuotaExceeded']

function codeOf(error: unknown): ErrorCode {
  if (!(error instanceof DatabaseUnavailable || error instanceof StoreUnavailable)) return 'server_error'
  if (FULL.includes(error.reason)) return 'storage_full'
  return error instanceof StoreUnavailable ? 'store_unavailable' : 'database_unavailable'
}

/** What the caller is told of an error. One that is not the caller's doing is logged, with `place`. */
export function refusalOf(
  { log, monitor }: Services,
  err: unknown,
  place: { route: string | undefined },
): Refused {
  if (err instanceof Refused) return err
  const code = codeOf(err)
  if (code === 'server_error') {
    log.error({ err, ...place }, 'A request failed')
    monitor.report({ thrown: err, unhandled: false, context: place.route })
  } else log.warn({ code, reason: (err as StoreUnavailable).reason, ...place }, 'A request met an outage')
  return new Refused(code)
}
