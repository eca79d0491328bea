import { useEffect } from 'react'
import { warnBeforeClosing } from '@/platform/navigation/closing'

let holders = 0

/** Whether leaving the call would lose something written in its chat. */
export const hasUnsentChat = (): boolean => holders > 0

export function useHoldUnsent(isUnsent: boolean): void {
  useEffect(() => {
    if (!isUnsent) return undefined
    const stopWarning = warnBeforeClosing(hasUnsentChat)
    holders++
    return () => {
      holders--
      stopWarning()
    }
  }, [isUnsent])
}
