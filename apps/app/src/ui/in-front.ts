import { NavigationContext } from '@react-navigation/native'
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react'

/** False around what stays mounted out of sight without the navigator's knowing, such as the pages under a call. */
export const InView = createContext(true)

/** Whether the person is looking at this. It also works outside the navigator. */
export function useIsInFront(): boolean {
  const navigation = useContext(NavigationContext)
  const subscribe = useCallback(
    (listener: () => void) => {
      const stopFocus = navigation?.addListener('focus', listener)
      const stopBlur = navigation?.addListener('blur', listener)
      return () => {
        stopFocus?.()
        stopBlur?.()
      }
    },
    [navigation],
  )
  const isFocused = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true)
  return useContext(InView) && isFocused
}
