import type { ReactNode } from 'react'

/** A page knows its server, and a shared browser has a time-out in place of a lock. */
export function DeviceFrame({ children }: { children: ReactNode }): ReactNode {
  return children
}
