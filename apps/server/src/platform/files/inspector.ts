import type { MimeType } from '@telemed/domain/documents/file-rules'
import { MINUTE } from '@telemed/domain/time'
import { Piscina } from 'piscina'
import { builtFile } from '../installation'

export interface InspectionTask {
  /** Handed over, not copied: it is left empty, and a sound file comes back in the inspection. */
  bytes: Uint8Array<ArrayBuffer>
  mimeType: MimeType
}

export interface Renditions {
  preview: Uint8Array
  thumbnail: Uint8Array
}

export type Inspection =
  | { ok: true; bytes: Uint8Array<ArrayBuffer>; sha256: string; renditions: Renditions | null }
  | { ok: false; code: 'file_damaged' | 'too_many_pixels' }

/** Reads a whole file away from the main thread: checks that it is complete, hashes it, and draws its previews. */
export interface Inspector {
  inspect(task: InspectionTask): Promise<Inspection>
  close(): Promise<void>
}

export function createInspector(): Inspector {
  const pool = new Piscina<InspectionTask, Inspection>({
    filename: builtFile('inspector-worker.js'),
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: MINUTE,
    recordTiming: false,
    resourceLimits: { maxYoungGenerationSizeMb: 3 },
    // Otherwise an idle thread is blocked, and cannot free what its last task left.
    atomics: 'disabled',
  })
  return {
    inspect: (task) => pool.run(task, { transferList: [task.bytes.buffer] }),
    close: () => pool.destroy(),
  }
}
