import { useEffect, useId } from 'react'
import { useStore } from '../store'
import { isAppVisible } from '../visibility'
import { holdScreenOn } from './wake-lock'

/** A browser may refuse, as on a low battery, and the call goes on without. */
const ignore = (): void => {}

/** Keeps the screen on. A browser lets go whenever the tab is hidden, so it is asked again at each return. */
export function useKeepAwake(isWanted = true): void {
  const tag = useId()
  const isVisible = useStore(isAppVisible)
  useEffect(() => {
    if (!isWanted || !isVisible) return undefined
    const held = holdScreenOn(tag)
    held.catch(ignore)
    return () => void held.then((letGo) => letGo()).catch(ignore)
  }, [tag, isWanted, isVisible])
}
