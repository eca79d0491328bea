/**
 * Each release leaves a small backup here, and what its API answered about that data. Later releases must open the
 * one and still give the other. Everyone in them is fictional.
 */
import { readdirSync, readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { sha256 } from '#platform/secrets'

export const PASSPHRASE = 'fictional data, kept for tests'

export interface Recording {
  madeAt: string
  /** Where `code` is given, it is a recovery code of the account's second factor. */
  signIns: Record<string, { email: string; password: string; code?: string }>
  answers: { as: string; path: string; answer: object }[]
  /** Of a consultation that had not started. */
  inviteCode: string
  /** The recipient of a mail that was still queued. */
  mailQueuedFor: string
}

export const fixtureFile = (name: string) => fileURLToPath(new URL(name, import.meta.url))

export const RELEASES = readdirSync(fixtureFile('.'))
  .filter((name) => name.endsWith('.backup'))
  .map((name) => name.replace('.backup', ''))

export function recordingOf(release: string): Recording {
  return JSON.parse(readFileSync(fixtureFile(`${release}.json`), 'utf8'))
}

/** By path and not through the client, which would follow a route that moved. A file is given as its hash. */
export async function answerTo(url: string, token: string, path: string) {
  const response = await fetch(`${url}/api${path}`, { headers: { authorization: `Bearer ${token}` } })
  if (!response.ok) throw new Error(`${path} answered ${response.status}`)
  if (!response.headers.get('content-type').includes('json'))
    return { sha256: sha256(new Uint8Array(await response.arrayBuffer())) }
  const answer = await response.json()
  // Looking adds to the trail.
  return answer.audit
    ? { ...answer, audit: answer.audit.filter(({ action }) => !/viewed/.test(action)) }
    : answer
}
