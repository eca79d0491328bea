import { existsSync, readFileSync, statfsSync } from 'node:fs'

/** The only flag below that other tools can be given through NODE_OPTIONS. */
export const YOUNG_HEAP_FLAG = '--max-semi-space-size=64'

/**
 * V8 is tuned for programs that run for hours. Left so, it spends a quarter of a test run on optimising code that
 * will not run again, and on collecting a small young heap.
 */
export const SHORT_LIFE_FLAGS: string[] = [
  '--interrupt-budget=500000',
  '--wasm-tiering-budget=50000000',
  YOUNG_HEAP_FLAG,
]

/** For a `telemed` command that lives for seconds. It never earns back optimising the embedded database at all. */
export const COMMAND_FLAGS: string[] = [
  '--liftoff-only',
  '--interrupt-budget=1000000',
  '--min-semi-space-size=16',
]

const IN_MEMORY = '/dev/shm'
const ROOM_BYTES = 6 * 2 ** 30

/** Linux's folder in memory, if it can hold a run's databases and run the programs that a test installs. */
export function folderInMemory(): string | undefined {
  if (process.platform !== 'linux' || !existsSync(IN_MEMORY)) return undefined
  const { bavail, bsize } = statfsSync(IN_MEMORY)
  const runsPrograms = !/ \/dev\/shm .*\b(noexec|ro)\b/.test(readFileSync('/proc/mounts', 'utf8'))
  return runsPrograms && bavail * bsize >= ROOM_BYTES ? IN_MEMORY : undefined
}
