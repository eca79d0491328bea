import { RequestFailed } from '@telemed/client/result'
import { StartupError } from '#platform/startup-error'
import type { Server } from '../server'

/** Ends the process, with one plain sentence for a fault that the operator can mend. */
export function fail(error: unknown): never {
  if (error instanceof RequestFailed) console.error(error.failure.message)
  else console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
}

export function stopOnSignals(server: Server): void {
  let _stopping: Promise<void> | undefined
  // npm passes Ctrl-C on, so the same signal often comes twice.
  const stop = (): void => {
    _stopping ??= server.close().then(() => process.exit(0), fail)
  }
  process.on('SIGINT', stop).on('SIGTERM', stop)
}
