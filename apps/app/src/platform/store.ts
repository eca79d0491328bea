import type { ReadonlyStore } from '@telemed/client/store'
import { useSyncExternalStore } from 'react'

export { createStore, type Store } from '@telemed/client/store'

/** Follows a value that lives outside React. */
export function useStore<Value>(store: ReadonlyStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.get)
}
