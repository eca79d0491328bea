import { mkdtempSync, rmSync, statfsSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { isProgram } from '../programs/find'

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
  if (process.platform !== 'linux') return undefined
  try {
    const { bavail, bsize } = statfsSync(IN_MEMORY)
    const probe = mkdtempSync(join(IN_MEMORY, 'telemed-'))
    writeFileSync(join(probe, 'program'), '', { mode: 0o700 })
    const runsPrograms = isProgram(join(probe, 'program'))
    rmSync(probe, { recursive: true })
    return runsPrograms && bavail * bsize >= ROOM_BYTES ? IN_MEMORY : undefined
  } catch {
    return undefined
  }
}
