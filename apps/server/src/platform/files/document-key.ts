import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { generateIdentity, identityToRecipient } from 'age-encryption'
import type { Config } from '../config'
import type { Database } from '../database/database'
import { readSetting, settleSetting } from '../database/settings'
import { writeDurably } from '../disk'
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
    await writeDurably(file, `${await generateIdentity()}\n`)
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

async function recipientOf(identity: string, source: string): Promise<string> {
  try {
    return await identityToRecipient(identity)
  } catch {
    throw new StartupError(`${source} must hold an age key, which starts with AGE-SECRET-KEY-1.`)
  }
}
