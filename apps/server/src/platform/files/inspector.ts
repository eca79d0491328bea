import type { MimeType } from '@telemed/domain/documents/file-rules'
import { MINUTE } from '@telemed/domain/time'
import { Piscina } from 'piscina'
import { builtFile } from '../installation'

export interface InspectionTask {
  bytes: Uint8Array
  mimeType: MimeType
}

export interface Renditions {
  preview: Uint8Array
  thumbnail: Uint8Array
}

export type Inspection =
  | { ok: true; sha256: string; renditions: Renditions | null }
  | { ok: false; code: 'file_damaged' | 'too_many_pixels' }

/** Reads a whole file away from the main thread: checks that it is complete, hashes it, and draws its previews. */
export interface Inspector {
  inspect(task: InspectionTask): Promise<Inspection>
  close(): Promise<void>
}

export function createInspector(): Inspector {
  const pool = new Piscina<InspectionTask, Inspection>({
    filename: builtFile('inspector-worker.js'),
    // A 12-megapixel HEIC takes some 280 MB, which only the end of its thread gives back.
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: MINUTE,
    recordTiming: false,
  })
  return { inspect: (task) => pool.run(task), close: () => pool.destroy() }
}
