import type { ReactNode } from 'react'
import type { PinchAreaProps } from './pinch-area'

/** A browser zooms the page itself. */
export function PinchArea({ children }: PinchAreaProps): ReactNode {
  return children
}
