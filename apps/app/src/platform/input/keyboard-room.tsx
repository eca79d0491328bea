import { type ReactElement, type ReactNode, useRef, useState } from 'react'
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native'

export interface KeyboardRoomProps {
  style?: ViewStyle
  children: ReactNode
}

/** Shrinks for the keyboard. React Native's own view must be told how far down the window it starts. */
export function KeyboardRoom({ style, children }: KeyboardRoomProps): ReactElement {
  const frame = useRef<View>(null)
  const [top, setTop] = useState(0)
  return (
    <View
      ref={frame}
      collapsable={false}
      style={[{ flex: 1 }, style]}
      onLayout={() => frame.current?.measure((_x, _y, _width, _height, _left, pageY) => setTop(pageY ?? 0))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  )
}
