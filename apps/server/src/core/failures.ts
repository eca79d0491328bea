import type { ErrorCode } from '@telemed/contract/errors'
import { SECOND } from '@telemed/domain/time'
import { DatabaseUnavailable } from '#platform/database/database'
import { StoreUnavailable } from '#platform/files/file-store'
import type { Log } from '#platform/log'
import { Refused } from './refusal'
import type { Services } from './services'

/** The system's codes for a full disk, PostgreSQL's, and those of S3-compatible stores. */
const FULL = ['ENOSPC', 'EDQUOT', 'EFBIG', '53100', 'XMinioStorageFull', 'QuotaExceeded']

function codeOf(error: unknown): ErrorCode {
  if (!(error instanceof DatabaseUnavailable || error instanceof StoreUnavailable)) return 'server_error'
  if (FULL.includes(error.reason)) return 'storage_full'
  return error instanceof StoreUnavailable ? 'store_unavailable' : 'database_unavailable'
}

const OUTAGE_LOGGED_EVERY_MS = 10 * SECOND
const outages = new WeakMap<Log, Map<ErrorCode, { loggedAt: number; requests: number }>>()

/** A line for every request would flood the log, perhaps on the disk that is full. Each counts those since the last. */
function noteOutage(log: Log, outage: { code: ErrorCode; reason: string }): void {
  const byCode = outages.get(log) ?? new Map()
  const { loggedAt, requests } = byCode.get(outage.code) ?? { loggedAt: 0, requests: 0 }
  const isDue = Date.now() - loggedAt >= OUTAGE_LOGGED_EVERY_MS
  if (isDue) log.warn({ ...outage, requests: requests + 1 }, 'Requests met an outage')
  byCode.set(
    outage.code,
    isDue ? { loggedAt: Date.now(), requests: 0 } : { loggedAt, requests: requests + 1 },
  )
  outages.set(log, byCode)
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
  } else noteOutage(log, { code, reason: (err as StoreUnavailable).reason, ...place })
  return new Refused(code)
}
