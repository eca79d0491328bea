import { SECOND } from '@telemed/domain/time'
import { useEffect, useRef } from 'react'
import { useIsInFront } from '@/ui/in-front'

/** The operator gets no hint of acts or mail, so these are read again on coming back, and now and then. */
export function useRefreshed<Reading extends { retry(): void }>(
  reading: Reading,
  everyMs = 15 * SECOND,
): Reading {
  const isInFront = useIsInFront()
  const wasLeft = useRef(false)
  const { retry } = reading
  useEffect(() => {
    if (!isInFront) {
      wasLeft.current = true
      return undefined
    }
    if (wasLeft.current) retry()
    const timer = setInterval(() => retry(), everyMs)
    return () => clearInterval(timer)
  }, [isInFront, retry, everyMs])
  return reading
}
