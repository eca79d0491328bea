import { must } from '@telemed/client/result'
import { client } from '@/data/client'
import { sessionState } from '@/data/session'
import type { Vault } from '@/data/vault'
import {
  askPermission,
  dismissDelivered,
  type PushPermission,
  readPermission,
  subscribe,
  unsubscribe,
} from '@/platform/push/push'
import { deviceShelf } from '@/platform/storage'
import { createStore, type Store } from '@/platform/store'

/** `on` is a device that the server knows. `granted` is one on its way there, and `failed` one that did not arrive. */
export type PushState = PushPermission | 'on' | 'failed'

export const pushState: Store<PushState> = createStore<PushState>('unavailable')

/** Set from before subscribing until unsubscribing has worked, which may be at a later start. */
const SUBSCRIBED = 'pushSubscribed'

let registeredFor: Vault | null = null
let releasing: Promise<unknown> = Promise.resolve()
/** Rises at each attempt, so that a slow one gives way to the next. */
let latest = 0

/** Stands for the person whom this device may be notified for: a verified professional, on their own device. */
function holder(): Vault | null {
  const state = sessionState.get()
  if (state.phase !== 'signedIn' || !state.session.ownDevice) return null
  return state.session.professional?.status === 'verified' ? state.vault : null
}

/** Reads the permission, and tells the server of this device if it does not know of it yet. */
export async function registerDevice(): Promise<void> {
  const person = holder()
  if (!person) return
  const attempt = ++latest
  const isCurrent = (): boolean => attempt === latest && holder() === person
  try {
    const permission = await readPermission()
    if (!isCurrent() || (permission === 'granted' && registeredFor === person)) return
    registeredFor = null
    pushState.set(permission)
    if (permission !== 'granted') return

    await releasing
    deviceShelf.set(SUBSCRIBED, 'true')
    const address = await subscribe(async () => (await must(client.pushes.webKey({}))).publicKey)
    // A sign-out came in between, and found nothing to undo.
    if (!holder()) return release()
    if (!isCurrent()) return
    await must(
      'token' in address ? client.pushes.registerPhone(address) : client.pushes.registerBrowser(address),
    )
    if (!isCurrent()) return
    registeredFor = person
    pushState.set('on')
  } catch {
    if (isCurrent()) pushState.set('failed')
  }
}

export function registerAgain(): void {
  registeredFor = null
  void registerDevice()
}

/** Call it from a tap: a browser refuses to ask otherwise. */
export async function turnOn(): Promise<void> {
  await askPermission()
  await registerDevice()
}

/** The server forgets a device with its session, but a sign-out made offline has not reached it yet. */
function release(): void {
  releasing = Promise.allSettled([
    dismissDelivered(),
    unsubscribe().then(() => deviceShelf.set(SUBSCRIBED, null)),
  ])
}

function releaseIfUnheld(): void {
  const state = sessionState.get()
  if (state.phase === 'checking' || holder()) return
  registeredFor = null
  pushState.set('unavailable')
  if (deviceShelf.get(SUBSCRIBED)) release()
}

sessionState.subscribe(releaseIfUnheld)
releaseIfUnheld()
