import { type Clocks, isLockDue } from '@telemed/domain/phones/app-lock'
import { AppState, type AppStateStatus } from 'react-native'
import { credentials } from '@/data/client'
import { checkOwner, type OwnerCheck } from '@/platform/owner-check'
import { deviceShelf } from '@/platform/storage'
import { createStore, type Store } from '@/platform/store'

export interface LockState {
  isLocked: boolean
  isInSight: boolean
  /** Whether to ask for the passcode without a tap. Once for each return, or cancelling would ask again. */
  shouldAsk: boolean
  lastCheck: OwnerCheck | 'asking' | null
}

/** Set only while the app is out of sight and unlocked, so a crash or a locked app starts locked. */
const LEFT = 'leftAt'

/** In React Native `performance.now()` is the phone's uptime, which holds from one run of the app to the next. */
const clocks = (): Clocks => ({ wallMs: Date.now(), uptimeMs: performance.now() })
const isDue = (): boolean => isLockDue(JSON.parse(deviceShelf.get(LEFT) ?? 'null'), clocks())
const noteLeaving = (): boolean => deviceShelf.set(LEFT, JSON.stringify(clocks()))

export const lock: Store<LockState> = createStore<LockState>({
  isLocked: isDue(),
  isInSight: false,
  shouldAsk: true,
  lastCheck: null,
})

const change = (changes: Partial<LockState>): void => lock.set({ ...lock.get(), ...changes })

function follow(status: AppStateStatus): void {
  const { isLocked, isInSight, lastCheck } = lock.get()
  if (status !== 'active') {
    if (isInSight && !isLocked) noteLeaving()
    // The system's prompt also takes the app out of sight.
    change({ isInSight: false, ...(lastCheck !== 'asking' && { shouldAsk: true }) })
  } else if (!isInSight) {
    change({ isInSight: true, isLocked: isLocked || isDue() })
    deviceShelf.set(LEFT, null)
  }
}

function open(): void {
  // The prompt may answer before the app is back in sight.
  if (!lock.get().isInSight) noteLeaving()
  change({ isLocked: false, lastCheck: null })
}

export async function unlock(prompt: string, cancelLabel: string): Promise<void> {
  if (lock.get().lastCheck === 'asking') return
  change({ shouldAsk: false, lastCheck: 'asking' })
  const lastCheck = await checkOwner(prompt, cancelLabel)
  if (lastCheck === 'passed') open()
  else change({ lastCheck })
}

follow(AppState.currentState)
AppState.addEventListener('change', follow)

// Only a password gets a new token.
let knownToken = credentials.get().token
credentials.subscribe(() => {
  const { token } = credentials.get()
  if (token && token !== knownToken) open()
  knownToken = token
})
