import { Readable } from 'node:stream'
import { renditionPath } from '#features/documents/storage'
import type { Tables } from '#platform/database/tables'
import { FileMissing, type FileStore, StoreUnavailable } from '#platform/files/file-store'
import { sha256 } from '#platform/secrets'

export type StoredDocument = Pick<Tables['documents'], 'id' | 'storagePath' | 'mimeType' | 'sha256' | 'state'>

export interface StoredFile {
  documentId: string
  part: 'original' | 'preview' | 'thumbnail'
  path: string
}

export interface Problem {
  documentId: string
  part: StoredFile['part']
  fault: 'is missing' | 'cannot be decrypted' | 'does not match its hash' | 'is not a JPEG'
}

export type Progress = (done: number, total: number) => void

/** Enough to hide a remote store's delay. Each may hold 20 MB. */
export const FILES_AT_ONCE = 3

export function filesOf({ id: documentId, storagePath, mimeType }: StoredDocument): StoredFile[] {
  const renditions = mimeType === 'application/pdf' ? [] : (['preview', 'thumbnail'] as const)
  return [
    { documentId, part: 'original', path: storagePath },
    ...renditions.map((part) => ({ documentId, part, path: renditionPath(storagePath, part) })),
  ]
}

/** Works on a few documents at once, and gives the results in order. */
export async function* eachDocument<Result>(
  snapshot: { documents(): AsyncIterable<StoredDocument>; documentCount: number },
  progress: Progress,
  work: (document: StoredDocument) => Promise<Result>,
): AsyncGenerator<Result> {
  const documents = Readable.from(snapshot.documents())
  let done = 0
  for await (const result of documents.map(work, { concurrency: FILES_AT_ONCE })) {
    yield result
    progress(++done, snapshot.documentCount)
  }
}

export async function readWhole(store: FileStore, path: string): Promise<Buffer> {
  return Buffer.concat(await (await store.get(path)).toArray())
}

/** What is wrong with the file. A fault of the store or the disk says nothing of it, and is thrown again. */
export function problemOf({ documentId, part }: StoredFile, error: unknown): Problem {
  if (error instanceof StoreUnavailable || (error as NodeJS.ErrnoException).syscall) throw error
  return { documentId, part, fault: error instanceof FileMissing ? 'is missing' : 'cannot be decrypted' }
}

export interface ReadDocument {
  contents: { path: string; bytes: Buffer }[]
  problems: Problem[]
}

/** Reads and checks each file of a document. `contents` has all that could be decrypted, right or wrong. */
export async function readDocument(files: FileStore, document: StoredDocument): Promise<ReadDocument> {
  const read: ReadDocument = { contents: [], problems: [] }
  for (const file of filesOf(document)) {
    const { documentId, part, path } = file
    try {
      const bytes = await readWhole(files, path)
      read.contents.push({ path, bytes })
      if (part === 'original' && sha256(bytes) !== document.sha256)
        read.problems.push({ documentId, part, fault: 'does not match its hash' })
      if (part !== 'original' && bytes.toString('hex', 0, 3) !== 'ffd8ff')
        read.problems.push({ documentId, part, fault: 'is not a JPEG' })
    } catch (error) {
      read.problems.push(problemOf(file, error))
    }
  }
  return read
}
