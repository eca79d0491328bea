import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { KeyboardRoomProps } from './keyboard-room'

/** A browser makes room for its keyboard itself. */
export function KeyboardRoom({ style, children }: KeyboardRoomProps): ReactElement {
  return <View style={[{ flex: 1 }, style]}>{children}</View>
}
