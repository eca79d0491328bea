import { type DestinationStream, type Logger, pino } from 'pino'

export type Log = Logger

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino(
    { level, base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describe } },
    destination,
  )
}

/** An error's message and detail can quote a row or an address, so only its kind and place are logged. */
function describe(error: Error & { code?: string; constraint?: string; syscall?: string }): object {
  const { name, code, constraint, syscall, stack, message } = error
  const frames = stack?.slice(stack.indexOf(message) + message.length).split('\n') ?? []
  return { name, code, constraint, syscall, at: frames.filter((frame) => /^\s+at /.test(frame)).slice(0, 8) }
}
