import { Readable } from 'node:stream'
import type { FileStore } from '#platform/files/file-store'
import type { Renditions } from '#platform/files/inspector'

export type Rendition = keyof Renditions

const CHUNK_BYTES = 64 * 1024

export function storagePathOf(documentId: string, patientId: string | null): string {
  return `documents/${patientId ?? 'unfiled'}/${documentId}`
}

export function renditionPath(storagePath: string, rendition: Rendition): string {
  return storagePath.replace(/^documents/, `${rendition}s`)
}

export async function storeFiles(
  files: FileStore,
  storagePath: string,
  original: Uint8Array,
  renditions: Renditions | null,
): Promise<void> {
  const drawn = Object.entries(renditions ?? {}) as [Rendition, Uint8Array][]
  await Promise.all([
    files.put(storagePath, inChunks(original)),
    ...drawn.map(([rendition, bytes]) => files.put(renditionPath(storagePath, rendition), inChunks(bytes))),
  ])
}

export async function removeFiles(files: FileStore, storagePath: string): Promise<void> {
  const paths = [storagePath, renditionPath(storagePath, 'preview'), renditionPath(storagePath, 'thumbnail')]
  await Promise.all(paths.map((path) => files.remove(path)))
}

/** Encrypting a large file in one piece would stall every other request. */
function inChunks(bytes: Uint8Array): Readable {
  function* chunks(): Generator<Uint8Array> {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES)
  }
  return Readable.from(chunks(), { objectMode: false })
}
