import { Children, createContext, type ReactNode, useContext, useEffect, useRef } from 'react'
import { announce } from '@/platform/announce'
import { InView } from './in-view'

type LiveRole = 'alert' | 'status'

/** Set by a `Stack` with one of these roles, for the texts inside it. */
export const Live = createContext<LiveRole | undefined>(undefined)

export function liveRole(role: string | undefined): LiveRole | undefined {
  return role === 'alert' || role === 'status' ? role : undefined
}

/** Has a screen reader say a text when it appears or changes, unless it is out of sight. */
export function Announcement({ kind, text }: { kind: LiveRole; text: ReactNode }): null {
  const words = Children.toArray(text)
    .filter((part) => typeof part !== 'object')
    .join('')
  const isInView = useContext(InView)
  const said = useRef('')
  useEffect(() => {
    if (!isInView || words === said.current) return
    if (words) announce(words, kind === 'status' && !said.current)
    said.current = words
  }, [kind, words, isInView])
  return null
}
