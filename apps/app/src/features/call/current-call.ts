import type { ActSummary } from '@telemed/contract/acts'
import { createStore, type Store } from '@/platform/store'

export interface CurrentCall {
  /** As it was when the call was joined. */
  act: ActSummary
  isMinimised: boolean
}

/** The one call that is open. The shell shows it above the navigator. */
export const currentCall: Store<CurrentCall | null> = createStore<CurrentCall | null>(null)

export function setMinimised(isMinimised: boolean): void {
  const call = currentCall.get()
  if (call) currentCall.set({ ...call, isMinimised })
}
