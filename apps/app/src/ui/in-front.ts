import { NavigationContext } from '@react-navigation/native'
import { useCallback, useContext, useSyncExternalStore } from 'react'
import { InView } from './in-view'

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
