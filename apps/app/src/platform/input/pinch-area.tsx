import { type ReactNode, useRef } from 'react'
import { type GestureResponderEvent, View } from 'react-native'

export interface PinchAreaProps {
  onZoom(factor: number): void
  children: ReactNode
}

/** How far apart two fingers are. Zero with fewer. */
function spanOf({ nativeEvent }: GestureResponderEvent): number {
  const [a, b] = nativeEvent.touches
  return a && b ? Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) : 0
}

/** Takes two fingers for a pinch, and leaves one to the scroll views inside it. */
export function PinchArea({ onZoom, children }: PinchAreaProps): ReactNode {
  const span = useRef(0)
  const isPinch = (event: GestureResponderEvent): boolean => spanOf(event) > 0
  return (
    <View
      style={{ flex: 1 }}
      onStartShouldSetResponderCapture={isPinch}
      onMoveShouldSetResponderCapture={isPinch}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        span.current = spanOf(event)
        // Keeps Android's scroll views from taking over.
        return true
      }}
      onResponderMove={(event) => {
        const [before, now] = [span.current, spanOf(event)]
        span.current = now
        if (before > 0 && now > 0) onZoom(now / before)
      }}
    >
      {children}
    </View>
  )
}
