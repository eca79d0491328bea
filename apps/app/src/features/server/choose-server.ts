import { instance } from '@telemed/contract/api'
import { type AddressProblem, originsToTry } from '@telemed/domain/phones/server-address'
import { SECOND } from '@telemed/domain/time'
import { credentials } from '@/data/client'
import { isOffline } from '@/data/offline'
import { checkSession, signOut } from '@/data/session'
import { closeLink } from '@/platform/navigation/links'
import { moveToServer, serverAddress } from '@/platform/server-address'

export type ServerProblem = AddressProblem | 'unreachable' | 'notTelemed'

const ANSWER_MS = 8 * SECOND
const GOODBYE_MS = 3 * SECOND
const MAY_BE_PLAIN = __DEV__ || process.env.EXPO_PUBLIC_LAN_DEMO?.trim() === '1'

/** Moves to the server at a typed address, once it has answered as Telemed. Until then nothing changes. */
export async function chooseServer(typed: string): Promise<ServerProblem | null> {
  const origins = originsToTry(typed, MAY_BE_PLAIN)
  if (typeof origins === 'string') return origins
  for (const origin of origins) {
    const problem = await examine(origin)
    if (!problem) await moveTo(origin)
    if (problem !== 'unreachable') return problem
  }
  return 'unreachable'
}

/** Asks without the client, which would bring the token along. */
async function examine(origin: string): Promise<ServerProblem | null> {
  const waiting = new AbortController()
  const timer = setTimeout(() => waiting.abort(), ANSWER_MS)
  try {
    const response = await fetch(origin + instance.get.path, { signal: waiting.signal, credentials: 'omit' })
    if (response.status >= 500) return 'unreachable'
    const about: { version?: unknown; demo?: unknown } | null = await response.json().catch(() => null)
    if (response.redirected || !about?.version || typeof about.demo !== 'boolean') return 'notTelemed'
    return origin.startsWith('https:') || about.demo || __DEV__ ? null : 'insecure'
  } catch {
    return 'unreachable'
  } finally {
    clearTimeout(timer)
  }
}

async function moveTo(origin: string): Promise<void> {
  const before = serverAddress.get()
  if (origin === before) return
  if (before) {
    // A reset link or a guest's code that is still open is the old server's.
    closeLink()
    await Promise.race([signOut(), new Promise((resolve) => setTimeout(resolve, GOODBYE_MS))])
  }
  credentials.set({})
  moveToServer(origin)
  isOffline.set(false)
  void checkSession()
}
