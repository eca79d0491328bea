import { closeSync, existsSync, openSync } from 'node:fs'
import { mkdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { tryLock } from 'fs-native-extensions'
import type { Config } from './config'
import { writeDurably } from './disk'
import { StartupError } from './startup-error'

const MARKER = 'instance.json'

export class FolderInUse extends StartupError {}

export function isDataFolder(dataDir: string): boolean {
  return existsSync(join(dataDir, MARKER))
}

/** Makes the folder, or checks that it is of the right kind: demo data and real data never mix. */
export async function prepareDataFolder({ dataDir, demo }: Config): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
  const marker = join(dataDir, MARKER)
  if (!existsSync(marker)) return writeDurably(marker, JSON.stringify({ demo }))

  if (JSON.parse(await readFile(marker, 'utf8')).demo !== demo) {
    const holds = demo ? 'the data of a real instance, which the demo' : 'demo data, which a real instance'
    throw new StartupError(`${dataDir} holds ${holds} never opens. Choose another folder with --data.`)
  }
}

/** The operating system holds the lock, and frees it when the process dies. Returns its release. */
export function lockDataFolder(dataDir: string): () => void {
  const fd = openSync(join(dataDir, 'lock'), 'a', 0o600)
  if (tryLock(fd)) return () => closeSync(fd)

  closeSync(fd)
  throw new FolderInUse(
    `Another Telemed process is using ${dataDir}. Stop it, or choose another folder with --data.`,
  )
}
