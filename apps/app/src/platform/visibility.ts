import type { ReadonlyStore } from '@telemed/client/store'
import { AppState } from 'react-native'

/** Whether the app is on screen. On the web, AppState follows the tab's visibility. */
export const isAppVisible: ReadonlyStore<boolean> = {
  get: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener)
    return () => subscription.remove()
  },
}
