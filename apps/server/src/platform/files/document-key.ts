import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { link, readFile, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { generateIdentity, identityToRecipient } from 'age-encryption'
import type { Config } from '../config'
import type { Database } from '../database/database'
import { readSetting, settleSetting } from '../database/settings'
import { syncToDisk, writeDurably } from '../disk'
import { StartupError } from '../startup-error'

export interface DocumentKey {
  identity: string
  recipient: string
}

/** The database remembers the public half, so that a lost or wrong key stops the start and is never replaced. */
export async function loadDocumentKey(config: Config, db: Database): Promise<DocumentKey> {
  const file = join(config.dataDir, 'document.key')
  if (!config.documentKey && !existsSync(file)) {
    if (await readSetting(db, 'documentRecipient')) {
      throw new StartupError(`The document key is missing. Restore ${file}, or set TELEMED_DOCUMENT_KEY.`)
    }
    await createOnce(file, `${await generateIdentity()}\n`)
  }

  const identity = config.documentKey ?? (await readFile(file, 'utf8')).trim()
  const source = config.documentKey ? 'TELEMED_DOCUMENT_KEY' : file
  const recipient = await recipientOf(identity, source)
  const expected = await settleSetting(db, 'documentRecipient', recipient)
  if (recipient !== expected) {
    throw new StartupError(
      `${source} is not the key of this instance's documents, whose public half is ${expected}.`,
    )
  }
  return { identity, recipient }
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

async function recipientOf(identity: string, source: string): Promise<string> {
  try {
    return await identityToRecipient(identity)
  } catch {
    throw new StartupError(`${source} must hold an age key, which starts with AGE-SECRET-KEY-1.`)
  }
}
