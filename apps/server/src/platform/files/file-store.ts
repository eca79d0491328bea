import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Readable } from 'node:stream'
import { HOUR } from '@telemed/domain/time'
import { syncToDisk, writeDurably } from '../disk'

/** Every method throws `StoreUnavailable` when the store is dead, full or refuses. */
export interface FileStore {
  /** Resolves once the file would survive a power cut. It replaces a file whole, or not at all. */
  put(path: string, content: Readable): Promise<void>
  /** Throws `FileMissing` when the store works, and does not hold it. */
  get(path: string): Promise<Readable>
  remove(path: string): Promise<void>
  /** Whether it holds no document. */
  isEmpty(): Promise<boolean>
}

export class StoreUnavailable extends Error {
  override readonly name = 'StoreUnavailable'

  /** `reason` is the system's or the store's own code, such as ENOSPC or NoSuchBucket. */
  constructor(
    readonly reason: string,
    cause?: unknown,
  ) {
    super(`The document store is unavailable (${reason}).`, { cause })
  }
}

export class FileMissing extends Error {
  override readonly name = 'FileMissing'
  override readonly message = 'The file is not in the document store.'
}

export async function openFolderStore(root: string): Promise<FileStore> {
  const incoming = join(root, 'incoming')
  await mkdir(incoming, { recursive: true, mode: 0o700 })
  await removeAbandoned(incoming)

  async function put(path: string, content: Readable): Promise<void> {
    await writeDurably(join(root, path), content, join(incoming, randomUUID()))
    // A folder that is new is only safe once its parent is synced too.
    for (let folder = dirname(path); folder !== '.'; folder = dirname(folder)) {
      await syncToDisk(join(root, dirname(folder)))
    }
  }

  return {
    put: (path, content) => put(path, content).catch(diskFault),
    get: (path) =>
      open(join(root, path)).then(
        (file) => file.createReadStream(),
        (error) => diskFault(error.code === 'ENOENT' ? new FileMissing() : error),
      ),
    remove: (path) => rm(join(root, path), { force: true }).catch(diskFault),
    async isEmpty() {
      const folder = join(root, 'documents')
      if (!existsSync(folder)) return true
      const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(diskFault)
      return entries.every((entry) => entry.isDirectory())
    },
  }
}

/** An error that no system call gave came from the content, not from the store. */
function diskFault(error: NodeJS.ErrnoException): never {
  throw error.syscall && error.code ? new StoreUnavailable(error.code, error) : error
}

/** What a killed process left half written. A recent file may be another process's work in progress. */
async function removeAbandoned(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const file = await stat(join(folder, name)).catch(() => null)
    if (file && Date.now() - file.mtimeMs > HOUR) await rm(join(folder, name), { force: true })
  }
}
