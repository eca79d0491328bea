import { Children, type ReactElement, type ReactNode } from 'react'
import { Inline, Stack } from './stack'
import { useWidth } from './width'

/** Buttons side by side. On a phone they fill each line, so that those that wrap leave no ragged edge. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const flexGrow = useWidth() === 'phone' ? 1 : 0
  return (
    <Inline wrap>
      {(Children.toArray(children) as ReactElement[]).map((button) => (
        <Stack key={button.key} style={{ flexGrow, maxWidth: '100%' }}>
          {button}
        </Stack>
      ))}
    </Inline>
  )
}
