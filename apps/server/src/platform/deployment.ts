import { existsSync, realpathSync } from 'node:fs'
import { sep } from 'node:path'
import type { Environment } from './config'
import { keyInFolder } from './data-folder'
import type { KeySettings } from './files/key-settings'

interface Deployment {
  env: Environment
  dataDir: string
  documentKeys: KeySettings | null
}

/** What a server with a public URL lacks. A setting that is given but wrong has been reported already. */
export function deploymentFaults({ env, dataDir, documentKeys }: Deployment): string[] {
  if (!env.TELEMED_PUBLIC_URL) return []
  const faults: string[] = []
  if (/^http:/i.test(env.TELEMED_PUBLIC_URL)) {
    faults.push('TELEMED_PUBLIC_URL must start with https://, or passwords would travel in clear.')
  }
  if (!env.SMTP_URL) {
    faults.push('With a public URL, set SMTP_URL: invitations and password resets go by mail.')
  }

  const why = 'With a public URL the document key is kept apart from the documents.'
  const hasKey = env.TELEMED_DOCUMENT_KEY || env.TELEMED_DOCUMENT_KEY_FILE
  const misplaced = [documentKeys?.file, keyInFolder(dataDir)].find((file) => file && isInside(file, dataDir))
  if (misplaced) {
    faults.push(`${why} Move ${misplaced} out of the data folder, and name it in TELEMED_DOCUMENT_KEY_FILE.`)
  } else if (!hasKey) {
    faults.push(`${why} Make one with "telemed key FILE", and name that file in TELEMED_DOCUMENT_KEY_FILE.`)
  }
  return faults
}

function isInside(file: string, folder: string): boolean {
  return existsSync(file) && existsSync(folder) && realpathSync(file).startsWith(realpathSync(folder) + sep)
}
