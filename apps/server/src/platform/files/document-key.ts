import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { link, rm } from 'node:fs/promises'
import { dirname } from 'node:path'
import { generateIdentity, identityToRecipient } from 'age-encryption'
import type { Config } from '../config'
import { keyInFolder } from '../data-folder'
import type { Database } from '../database/database'
import { readSetting, settleSetting } from '../database/settings'
import { syncToDisk, writeDurably } from '../disk'
import { StartupError } from '../startup-error'
import { type KeySettings, notAKey, readKeyFile } from './key-settings'

export interface DocumentKey {
  identity: string
  recipient: string
}

export interface Keyring {
  all: DocumentKey[]
  /** The last that is listed: a new instance uses it, and `telemed rekey` moves to it. */
  newest: DocumentKey
}

/** The database remembers the public half, so that a lost or wrong key stops the start and is never replaced. */
export async function loadDocumentKeys(config: Config, db: Database): Promise<Keyring> {
  const file = keyInFolder(config.dataDir)
  if (!config.documentKeys && !existsSync(file)) {
    if (await readSetting(db, 'documentRecipient')) {
      throw new StartupError(`The document key is missing. Restore ${file}, or set TELEMED_DOCUMENT_KEY.`)
    }
    await createOnce(file, `${await generateIdentity()}\n`)
  }

  const settings = config.documentKeys ?? readKeyFile(file)
  const keyring = await keyringOf(settings)
  const lacks = (recipient: string | null): boolean => !keyring.all.some((key) => key.recipient === recipient)
  const current = await settleSetting(db, 'documentRecipient', keyring.newest.recipient)
  if (lacks(current)) {
    throw new StartupError(
      `${settings.source} is not the key of this instance's documents, whose public half is ${current}.`,
    )
  }
  const dropped = (await formerRecipients(db)).find(lacks)
  if (dropped) {
    throw new StartupError(
      `Some documents are still under the key whose public half is ${dropped}. Put it back in ${settings.source}, before the new one, and finish telemed rekey.`,
    )
  }
  return keyring
}

export async function keyringOf({ identities, source }: KeySettings): Promise<Keyring> {
  const keyOf = async (identity: string) => ({ identity, recipient: await identityToRecipient(identity) })
  const all = await Promise.all(identities.map(keyOf)).catch(() => [])
  const newest = all.at(-1)
  if (!newest) throw notAKey(source)
  return { all, newest }
}

/** The keys that an unfinished `telemed rekey` is moving away from. */
export async function formerRecipients(db: Database): Promise<string[]> {
  return (await readSetting(db, 'formerDocumentRecipients'))?.split(' ').filter(Boolean) ?? []
}

/** Two first starts on one folder must end with the same key. Unlike a rename, a link never replaces a file. */
async function createOnce(file: string, content: string): Promise<void> {
  const candidate = `${file}.${randomUUID()}`
  await writeDurably(candidate, content)
  await link(candidate, file).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EEXIST') throw error
  })
  await rm(candidate)
  await syncToDisk(dirname(file))
}
