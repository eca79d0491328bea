import { getSystemErrorMap } from 'node:util'
import { RequestFailed } from '@telemed/client/result'
import { DatabaseUnavailable } from '#platform/database/database'
import { StoreUnavailable } from '#platform/files/file-store'
import { createLog } from '#platform/log'
import { StartupError } from '#platform/startup-error'
import type { Server } from '../server'

/** Ends the process, with one plain sentence for a fault that the operator can mend. */
export function fail(error: unknown): never {
  console.error(inPlainWords(error) ?? error)
  process.exit(1)
}

function inPlainWords(error: unknown): string | undefined {
  if ([StartupError, StoreUnavailable, DatabaseUnavailable].some((kind) => error instanceof kind))
    return (error as Error).message
  if (error instanceof RequestFailed) return error.failure.message

  const { errno = 0, path, syscall } = error as NodeJS.ErrnoException
  const cause = getSystemErrorMap().get(errno)?.[1]
  return cause && `Cannot ${path ? `use ${path}` : syscall}: ${cause}.`
}

/** Like `fail`, but an error that has no plain words may quote a patient, and takes the way of `endOnCrash`. */
export function failWhileServing(error: unknown): void {
  if (inPlainWords(error)) fail(error)
  process.nextTick(() => {
    throw error
  })
}

/** Node would print the error whole, with its message and fields. A rejection that nothing handles comes here too. */
export function endOnCrash({ services }: Server): void {
  const stderr = createLog('fatal', process.stderr)
  let isEnding = false
  process.on('uncaughtException', (err, origin) => {
    if (isEnding) return
    isEnding = true
    services.isDraining = true
    stderr.fatal({ err, origin }, 'The server crashed')
    services.monitor.report({ thrown: err, unhandled: true, context: origin })
    void services.monitor.close().finally(() => process.exit(1))
  })
}

export function stopOnSignals(server: Server): void {
  // The listeners stay, since npm passes Ctrl-C on and the same signal often comes twice.
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
    .then(() => server.close())
    .then(() => process.exit(0), failWhileServing)
}
