import type { Result } from '@telemed/client/result'
import type { SessionView } from '@telemed/contract/accounts'
import type { ProfessionalView } from '@telemed/contract/people'
import { APP_SYSTEMS } from '@telemed/domain/accounts/device'
import { SECOND } from '@telemed/domain/time'
import { createContext, useContext } from 'react'
import { IS_PERSONAL_DEVICE } from '@/platform/device'
import { deviceShelf, onSetElsewhere, writeToken } from '@/platform/storage'
import { createStore, type Store } from '@/platform/store'
import { client, credentials, sessionDoubts } from './client'
import { serverNow } from './clock'
import { queryClient } from './query-client'
import { catchUpWithSignOuts, markSignOut, openVault, peekVault, type Vault, wipeVault } from './vault'

export interface SignedIn {
  session: SessionView
  vault: Vault
}

export type SessionState =
  | { phase: 'checking' }
  | ({ phase: 'signedIn' } & SignedIn)
  /** `ended` is anything but the person's own sign-out: a time-out or a reset. */
  | { phase: 'signedOut'; because: 'never' | 'left' | 'ended' | 'unreachable' }

/** Set while a sign-out has not reached the server, whose cookie no script can remove. */
const SIGN_OUT_OWED = 'signOutOwed'
const SIGN_OUT_RETRY_MS = 3 * SECOND

export const sessionState: Store<SessionState> = createStore<SessionState>({ phase: 'checking' })

/** Rises at each sign-in and sign-out, so that a late answer about an earlier session is ignored. */
let generation = 0
let isChecking = false
let settling: Promise<boolean> | null = null
let nextSettling: ReturnType<typeof setTimeout> | undefined

export function startSession(): void {
  catchUpWithSignOuts()
  if (deviceShelf.get(SIGN_OUT_OWED)) forget(['cache', 'kept'])
  onSetElsewhere(SIGN_OUT_OWED, () => leave('left'))
  const remembered = peekVault<SessionView>('cache', 'session')
  if (remembered && serverNow() < remembered.expiresAt) enter(remembered)
  sessionDoubts.subscribe(() => {
    if (sessionState.get().phase === 'signedIn' && !isChecking) void checkSession()
  })
  void checkSession()
}

export async function checkSession(): Promise<void> {
  const asked = generation
  isChecking = true
  const result = (await settleSignOut()) ? await client.sessions.current() : null
  isChecking = false
  if (asked !== generation) return

  const state = sessionState.get()
  if (result?.ok) enter(result.value)
  else if (result?.code === 'signed_out') leave(state.phase === 'signedIn' ? 'ended' : 'never')
  else if (state.phase !== 'signedIn') leave('unreachable')
  else if (serverNow() >= state.session.expiresAt) leave('ended')
}

export async function signIn(input: {
  email: string
  password: string
  code?: string | null | undefined
  ownDevice?: boolean | undefined
}): Promise<Result<unknown>> {
  await settleSignOut()
  const app = APP_SYSTEMS.find((system) => system === process.env.EXPO_OS)
  const result = await client.sessions.create({ ...input, app, bearer: IS_PERSONAL_DEVICE })
  if (result.ok) {
    const { token, ...session } = result.value
    generation++
    deviceShelf.set(SIGN_OUT_OWED, null)
    writeToken(token)
    credentials.set({ token })
    enter(session)
  }
  return result
}

export async function signOut(): Promise<void> {
  markSignOut()
  deviceShelf.set(SIGN_OUT_OWED, 'true')
  leave('left')
  await settleSignOut()
}

/** Says whether no sign-out is owed any more, and tries again until then. One at a time, so a sign-in can wait for it. */
function settleSignOut(): Promise<boolean> {
  clearTimeout(nextSettling)
  settling ??= endOwedSession().then((isSettled) => {
    settling = null
    if (!isSettled) nextSettling = setTimeout(settleSignOut, SIGN_OUT_RETRY_MS)
    return isSettled
  })
  return settling
}

async function endOwedSession(): Promise<boolean> {
  if (!deviceShelf.get(SIGN_OUT_OWED)) return true
  const asked = generation
  const result = await client.sessions.end()
  if (asked !== generation || (!result.ok && result.code !== 'signed_out')) return false

  deviceShelf.set(SIGN_OUT_OWED, null)
  writeToken(undefined)
  credentials.set({})
  return true
}

/** Takes in what a write has just told us about the session. */
export function amendSession(changes: Partial<SessionView>): void {
  const state = sessionState.get()
  if (state.phase === 'signedIn') enter({ ...state.session, ...changes })
}

function enter(session: SessionView): void {
  const state = sessionState.get()
  const known = state.phase === 'signedIn' ? state : null
  const isUnchanged =
    known?.session.accountId === session.accountId &&
    known.session.ownDevice === session.ownDevice &&
    // A session that is held can no longer ask what it may keep.
    (known.session.mustSetUpFactor || !session.mustSetUpFactor) &&
    known.session.professional?.status === session.professional?.status
  if (known && !isUnchanged) forget(['cache'])

  const vault = isUnchanged ? known.vault : openVault(session.accountId, session.ownDevice)
  vault.write('cache', 'session', session)
  credentials.set({ ...credentials.get(), accountId: session.accountId })
  sessionState.set({ phase: 'signedIn', session, vault })
}

function leave(because: Extract<SessionState, { phase: 'signedOut' }>['because']): void {
  generation++
  credentials.set({ token: credentials.get().token })
  sessionState.set({ phase: 'signedOut', because })
  forget(because === 'left' ? ['cache', 'kept'] : ['cache'])
}

function forget(parts: Parameters<typeof wipeVault>[0]): void {
  queryClient.clear()
  wipeVault(parts)
}

/** Provided by the shell around everything that needs someone signed in. */
export const SignedInContext = createContext<SignedIn | null>(null)

export function useSignedIn(): SignedIn {
  const signedIn = useContext(SignedInContext)
  if (!signedIn) throw new Error('Nobody is signed in here')
  return signedIn
}

export function useMe(): ProfessionalView {
  const { professional } = useSignedIn().session
  if (!professional) throw new Error('The operator has no profile')
  return professional
}
