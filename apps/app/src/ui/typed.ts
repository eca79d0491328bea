import { createContext, useContext, useEffect, useState } from 'react'

/** Lets a dialog count its fields that were changed. */
export const CountTyped = createContext<((change: 1 | -1) => void) | null>(null)

/** Tells the dialog around a field that closing it would lose something. */
export function useNoteTyped(value: string): void {
  const count = useContext(CountTyped)
  const [initial] = useState(value)
  const isChanged = value !== initial && value !== ''
  useEffect(() => {
    if (!isChanged || !count) return undefined
    count(1)
    return () => count(-1)
  }, [isChanged, count])
}
