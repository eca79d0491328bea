import { MINUTE } from '@telemed/domain/time'
import { Piscina } from 'piscina'
import { builtFile } from '#platform/installation'
import type { Letter } from './letter'

let pool: Piscina<Letter, Uint8Array> | undefined

/** Typesets away from the main thread. An idle worker keeps its fonts for a while, and never the process alive. */
export async function renderLetter(letter: Letter): Promise<Buffer> {
  pool ??= new Piscina({
    filename: builtFile('letter-worker.js'),
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 10 * MINUTE,
    recordTiming: false,
  })
  return Buffer.from(await pool.run(letter))
}
