import { type RefObject, useEffect, useRef } from 'react'
import type { View } from 'react-native'
import { arriveAt } from '@/platform/input/focus'

/** Moves the focus to a page's heading when it comes to the front, or back to where it was on that page. */
export function useArrival(isInFront: boolean): {
  heading: { ref: RefObject<never> }
  page: RefObject<View | null>
} {
  const heading = useRef<View>(null)
  const page = useRef<View>(null)
  useEffect(() => void (isInFront && arriveAt(heading.current, page.current)), [isInFront])
  return { heading: { ref: heading as RefObject<never> }, page }
}
