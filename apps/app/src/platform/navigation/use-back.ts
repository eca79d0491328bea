import { useEffect, useEffectEvent } from 'react'
import { onBack } from './back'

/** Takes Android's Back on a page that is outside the navigator. With null, Back leaves the app. */
export function useBack(goBack: (() => void) | null): void {
  const isWanted = goBack !== null
  const listener = useEffectEvent(() => goBack?.())
  useEffect(() => (isWanted ? onBack(() => listener()) : undefined), [isWanted])
}
