import { randomUUID } from 'node:crypto'
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Readable } from 'node:stream'
import { HOUR } from '@telemed/domain/time'
import { syncToDisk, writeDurably } from '../disk'

export interface FileStore {
  /** Resolves once the file would survive a power cut. */
  put(path: string, content: Readable): Promise<void>
  get(path: string): Promise<Readable>
  remove(path: string): Promise<void>
}

export async function openFolderStore(root: string): Promise<FileStore> {
  const incoming = join(root, 'incoming')
  await mkdir(incoming, { recursive: true, mode: 0o700 })
  await removeAbandoned(incoming)

  return {
    async put(path, content) {
      await writeDurably(join(root, path), content, join(incoming, randomUUID()))
      // A folder that is new is only safe once its parent is synced too.
      for (let folder = dirname(path); folder !== '.'; folder = dirname(folder)) {
        await syncToDisk(join(root, dirname(folder)))
      }
    },
    get: async (path) => (await open(join(root, path))).createReadStream(),
    remove: (path) => rm(join(root, path), { force: true }),
  }
}

/** What a killed process left half written. A recent file may be another process's work in progress. */
async function removeAbandoned(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const file = await stat(join(folder, name)).catch(() => null)
    if (file && Date.now() - file.mtimeMs > HOUR) await rm(join(folder, name), { force: true })
  }
}
