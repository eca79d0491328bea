import type { ReactElement, ReactNode } from 'react'
import { Inline } from './stack'
import { RADIUS, useColors } from './tokens'

/** A dashed frame that says that files may be dropped, and lights up while some are held over the window. */
export function DropArea({ isActive, children }: { isActive: boolean; children: ReactNode }): ReactElement {
  const { primary, primarySoft, border } = useColors()
  return (
    <Inline
      wrap
      gap={12}
      padding={12}
      style={{
        borderWidth: 1,
        borderStyle: 'dashed',
        borderRadius: RADIUS.card,
        borderColor: isActive ? primary : border,
        backgroundColor: isActive ? primarySoft : undefined,
      }}
    >
      {children}
    </Inline>
  )
}
