import { closeSync, existsSync, openSync, statSync } from 'node:fs'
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

export function embeddedFolder(dataDir: string): string {
  return join(dataDir, 'database')
}

/** Where the document key is, unless a setting gives it. */
export function keyInFolder(dataDir: string): string {
  return join(dataDir, 'document.key')
}

/** Makes the folder, or checks that it is of the right kind: demo data and real data never mix. */
export async function prepareDataFolder(config: Config): Promise<void> {
  const { dataDir, demo } = config
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
  const marker = join(dataDir, MARKER)
  if (!existsSync(marker)) return writeDurably(marker, JSON.stringify({ demo }))

  if (parseMarker(marker, await readFile(marker, 'utf8')).demo !== demo) {
    const holds = demo ? 'the data of a real instance, which the demo' : 'demo data, which a real instance'
    throw new StartupError(`${dataDir} holds ${holds} never opens. Choose another folder with --data.`)
  }
  checkEngine(config)
}

function parseMarker(file: string, content: string): { demo: boolean } {
  try {
    return JSON.parse(content)
  } catch {
    throw new StartupError(`${file} is damaged. Restore it from a backup.`)
  }
}

/** A DATABASE_URL that is stray or forgotten would start an empty instance, which offers a new operator's link. */
function checkEngine({ dataDir, databaseUrl }: Config): void {
  const isEmbedded = existsSync(embeddedFolder(dataDir))
  if (databaseUrl && isEmbedded) {
    throw new StartupError(
      `${dataDir} holds an embedded database, which DATABASE_URL would hide. Unset DATABASE_URL, or choose another folder with --data.`,
    )
  }
  // The file store makes these only once a database has opened.
  const wasUsed = ['incoming', 'documents'].some((name) => existsSync(join(dataDir, name)))
  if (!databaseUrl && !isEmbedded && wasUsed) {
    throw new StartupError(
      `${dataDir} has been in use, but has no database in it. Set DATABASE_URL, or restore ${embeddedFolder(dataDir)}.`,
    )
  }
}

/** The server could not read the private files that another user, such as root, would write there. */
export function checkIsOwner(dataDir: string): void {
  const { uid } = statSync(join(dataDir, MARKER))
  // Windows has no such ids.
  if (!process.getuid || uid === process.getuid()) return
  throw new StartupError(`Run this as the user who runs the server and owns ${dataDir}, whose id is ${uid}.`)
}

/** Throws `FolderInUse`, and makes no file. */
export function checkIsFree(dataDir: string): void {
  if (existsSync(join(dataDir, 'lock'))) lockDataFolder(dataDir)()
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
