import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import type { Environment } from '../config'
import { StartupError } from '../startup-error'

export interface KeySettings {
  /** Oldest first. */
  identities: string[]
  /** How a message names where they come from. */
  source: string
  file: string | null
}

export function readKeySettings(env: Environment): KeySettings | null {
  const { TELEMED_DOCUMENT_KEY: text, TELEMED_DOCUMENT_KEY_FILE: file } = env
  if (text && file) throw new StartupError('Set TELEMED_DOCUMENT_KEY or TELEMED_DOCUMENT_KEY_FILE, not both.')
  if (file) return readKeyFile(resolve(file))
  const source = 'TELEMED_DOCUMENT_KEY'
  return text ? { identities: parseIdentities(text, source), source, file: null } : null
}

export function readKeyFile(file: string): KeySettings {
  let text: string
  try {
    text = readFileSync(file, 'utf8')
  } catch (error) {
    // A key that was put where its path belongs must not be printed.
    const name = /AGE-SECRET-KEY/i.test(file) ? 'given, which looks like a key and not a path' : file
    throw new StartupError(`Cannot read the key file ${name} (${(error as NodeJS.ErrnoException).code}).`)
  }
  return { identities: parseIdentities(text, file), source: file, file }
}

/** As age-keygen writes them: one a line, with comments. A variable may have commas between them. */
function parseIdentities(text: string, source: string): string[] {
  const identities = text.replace(/#.*/g, '').match(/[^\s,]+/g) ?? []
  if (identities.length > 0 && identities.every((one) => one.startsWith('AGE-SECRET-KEY-'))) return identities
  throw notAKey(source)
}

export function notAKey(source: string): StartupError {
  return new StartupError(`${source} must hold an age key, which starts with AGE-SECRET-KEY-1.`)
}
