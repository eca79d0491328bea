import { randomUUID } from 'node:crypto'
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'

export async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r')
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}

/** After a power cut the file is whole or absent, and once this resolves it is there. */
export async function writeDurably(
  path: string,
  content: string | AsyncIterable<Uint8Array>,
  draftPath = `${path}.${randomUUID()}.part`,
): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 })
  try {
    await writeFile(draftPath, content, { mode: 0o600 })
    await syncToDisk(draftPath)
    await rename(draftPath, path)
  } catch (error) {
    await rm(draftPath, { force: true })
    throw error
  }
  await syncToDisk(dirname(path))
}
