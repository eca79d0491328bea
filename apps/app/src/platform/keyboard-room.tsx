import { type ReactElement, type ReactNode, useRef, useState } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'

/** Shrinks for the keyboard. React Native's own view must be told how far down the window it starts. */
export function KeyboardRoom({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<View>(null)
  const [top, setTop] = useState(0)
  return (
    <View
      ref={frame}
      style={{ flex: 1 }}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  )
}
