import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useEffect, useId } from 'react'
import { useStore } from './store'
import { isAppVisible } from './visibility'

/** A browser may refuse, as on a low battery, and the call goes on without. */
const ignore = (): void => {}

/** Keeps the screen on. A browser lets go whenever the tab is hidden, so it is asked again at each return. */
export function useKeepAwake(isWanted = true): void {
  const tag = useId()
  const isVisible = useStore(isAppVisible)
  useEffect(() => {
    if (!isWanted || !isVisible) return undefined
    const held = activateKeepAwakeAsync(tag)
    held.catch(ignore)
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore)
  }, [tag, isWanted, isVisible])
}
