import { faultsOf } from '@telemed/domain/monitoring/faults'
import { type DestinationStream, type Logger, pino } from 'pino'

export type Log = Logger

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino(
    { level, base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describe } },
    destination,
  )
}

/** An error's message and detail can quote a row or an address, so only its kind and place are logged. */
function describe(thrown: unknown): object {
  const [{ errorClass, frames }] = faultsOf(thrown)
  const at = frames
    .slice(0, 8)
    .map(({ file, lineNumber, columnNumber }) => `${file}:${lineNumber}:${columnNumber}`)
  if (!(thrown instanceof Error)) return { name: errorClass, at }
  const { code, constraint, syscall } = thrown as NodeJS.ErrnoException & { constraint?: string }
  return { name: errorClass, code, constraint, syscall, at }
}
