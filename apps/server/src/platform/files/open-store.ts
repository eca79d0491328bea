import { randomUUID } from 'node:crypto'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import type { Config } from '../config'
import type { Database } from '../database/database'
import { readSetting, settleSetting } from '../database/settings'
import { StartupError } from '../startup-error'
import { type Keyring, loadDocumentKeys } from './document-key'
import { type DocumentStore, encryptedStore } from './encrypted-store'
import { type FileStore, openFolderStore, StoreUnavailable } from './file-store'
import { openS3Store } from './s3-store'

const FOLDER = 'folder'

/** The store as it is, which holds what is already encrypted. */
export function openRawStore({ s3, dataDir }: Config): Promise<FileStore> {
  return s3 ? openS3Store(s3) : openFolderStore(dataDir)
}

/** What the database remembers. The host is left out, since one store can have several addresses. */
export function storeName({ s3 }: Config): string {
  return s3 ? `s3://${s3.bucket}/${s3.prefix}` : FOLDER
}

export interface InstanceStore {
  files: DocumentStore
  raw: FileStore
  keys: Keyring
}

/** Throws unless the settings name this instance's store and keys. */
export async function openInstanceStore(config: Config, db: Database): Promise<InstanceStore> {
  const raw = await openRawStore(config)
  await checkIsTheSameStore(config, db, raw)
  const keys = await loadDocumentKeys(config, db)
  return { files: encryptedStore(raw, keys, db), raw, keys }
}

/** The same for a server, which stays. */
export async function openDocumentStore(config: Config, db: Database): Promise<DocumentStore> {
  const { files } = await openInstanceStore(config, db)
  await files.announceKeys()
  return files
}

/** Writes, reads and removes a small file. */
export async function tryStore(store: FileStore): Promise<void> {
  const path = `incoming/${randomUUID()}`
  await store.put(path, Readable.from([Buffer.from(path)]))
  const read = await buffer(await store.get(path))
  await store.remove(path)
  if (read.toString() !== path) throw new StoreUnavailable('it gave back other bytes')
}

/** A forgotten or mistyped S3_URL would hide every document, and scatter the new ones. */
async function checkIsTheSameStore(config: Config, db: Database, store: FileStore): Promise<void> {
  // An instance that has a key and names no store was made by 0.1.0, which knew only folders.
  const hasKey = await readSetting(db, 'documentRecipient')
  // Only a store that works is remembered. Later starts do not wait for it, so that the rest stays up.
  if (!hasKey && config.s3) await tryStore(store).catch(explain)

  const expected = await settleSetting(db, 'documentStore', hasKey ? FOLDER : storeName(config))
  if (expected === storeName(config)) return
  throw new StartupError(
    expected === FOLDER
      ? "This instance's documents are in its data folder, which S3_URL would hide. Unset the S3 settings, or move the instance with telemed backup and telemed restore."
      : `This instance's documents are in ${expected}. Set S3_URL to that bucket and prefix.`,
  )
}

function explain(error: unknown): never {
  if (!(error instanceof StoreUnavailable)) throw error
  throw new StartupError(
    `Cannot use the store in S3_URL (${error.reason}). Check its address, region and keys, and that the bucket exists.`,
  )
}
