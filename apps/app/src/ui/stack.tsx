import type { ReactElement, Ref } from 'react'
import { View, type ViewProps, type ViewStyle } from 'react-native'
import { Live, liveRole } from './live'
import type { Space } from './tokens'

interface StackProps extends ViewProps {
  ref?: Ref<View>
  gap?: Space
  padding?: Space
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  /** Takes the room that its neighbours leave. */
  fill?: boolean
}

/** Children one below the other. */
export function Stack({ gap = 16, padding, align, justify, fill, style, ...rest }: StackProps): ReactElement {
  const layout: ViewStyle = { gap, padding, alignItems: align, justifyContent: justify }
  const view = <View {...rest} style={[layout, fill && { flex: 1, minWidth: 0 }, style]} />
  const live = liveRole(rest.role)
  return live ? <Live value={live}>{view}</Live> : view
}

/** Children side by side. */
export function Inline({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      gap={8}
      align="center"
      {...rest}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  )
}
