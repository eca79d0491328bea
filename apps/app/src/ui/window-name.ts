import { useEffect } from 'react'
import { nameWindow } from '@/platform/announce'
import { useIsInFront } from './in-front'

/** Titles the browser's tab while this is in front. The title goes into its history, so it names no patient. */
export function useWindowName(place: string | undefined): void {
  const isInFront = useIsInFront()
  useEffect(() => void (isInFront && place && nameWindow(place)), [isInFront, place])
}
