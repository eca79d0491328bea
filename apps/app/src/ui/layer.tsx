import { type ReactElement, type ReactNode, useContext } from 'react'
import { View } from 'react-native'
import { InView } from './in-view'

interface LayerProps {
  isShown: boolean
  children: ReactNode
}

/** Keeps what was typed and scrolled while something else takes its place. */
export function Layer({ isShown, children }: LayerProps): ReactElement {
  const isInView = useContext(InView) && isShown
  return (
    <InView value={isInView}>
      <View style={{ flex: 1, display: isShown ? 'flex' : 'none' }}>{children}</View>
    </InView>
  )
}

/** Like a `Layer`, but it keeps its place under what covers it, out of reach of keyboard and screen reader. */
export function Underlay({ isShown, children }: LayerProps): ReactElement {
  const covered = { opacity: 0, visibility: 'hidden' }
  return (
    <InView value={useContext(InView) && isShown}>
      <View collapsable={false} aria-hidden={!isShown} style={[{ flex: 1 }, !isShown && covered]}>
        {children}
      </View>
    </InView>
  )
}
