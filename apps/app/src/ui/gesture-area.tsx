import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react'
import { type GestureResponderEvent, View, type ViewProps } from 'react-native'
import { type OnZoom, type Point, zoomByWheel } from '@/platform/input/wheel'

const DOUBLE_TAP_MS = 300
const TAP_SLOP = 12

interface GestureAreaProps extends Pick<ViewProps, 'onLayout'> {
  label: string
  onMove(by: Point): void
  onZoom: OnZoom
  /** `at` is measured from the middle of the area. */
  onDoubleTap(at: Point): void
  children: ReactNode
}

/** The fingers that are down, or the mouse: their middle, and how far apart they are. */
interface Grip extends Point {
  fingers: number
  span: number
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [a = nativeEvent, b = a] = nativeEvent.touches
  return {
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    fingers: nativeEvent.touches.length,
    span: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
  }
}

/** Fills its parent, centres its child, and reports drags, pinches, double taps and the wheel. */
export function GestureArea({ label, onMove, onZoom, onDoubleTap, ...rest }: GestureAreaProps): ReactElement {
  const view = useRef<View>(null)
  const middle = useRef<Point>({ x: 0, y: 0 })
  const last = useRef<Grip | null>(null)
  const lastTap = useRef({ x: 0, y: 0, time: 0 })
  const fromMiddle = ({ x, y }: Point): Point => ({ x: x - middle.current.x, y: y - middle.current.y })

  const onWheel = useEffectEvent(onZoom)
  useEffect(() => {
    view.current?.focus()
    return zoomByWheel(view.current, 'always', onWheel)
  }, [])

  function start(event: GestureResponderEvent): boolean {
    view.current?.measureInWindow((x, y, width, height) => {
      middle.current = { x: x + width / 2, y: y + height / 2 }
    })
    const grip = gripOf(event)
    const tap = lastTap.current
    const isDouble =
      Date.now() - tap.time < DOUBLE_TAP_MS && Math.hypot(grip.x - tap.x, grip.y - tap.y) < TAP_SLOP
    if (isDouble) onDoubleTap(fromMiddle(grip))
    lastTap.current = { ...grip, time: isDouble ? 0 : Date.now() }
    // Keeps a native scroll view or back swipe from taking over.
    return true
  }

  function move(event: GestureResponderEvent): void {
    const [before, grip] = [last.current, gripOf(event)]
    last.current = grip
    if (before?.fingers !== grip.fingers) return
    onMove({ x: grip.x - before.x, y: grip.y - before.y })
    if (before.span > 0) onZoom(grip.span / before.span, fromMiddle(grip))
  }

  const webOnly = { dataSet: { ring: 'inside' } }
  const webStyle = { touchAction: 'none', cursor: 'grab', userSelect: 'none' } as object
  return (
    <View
      {...rest}
      {...webOnly}
      ref={view}
      role="group"
      aria-label={label}
      tabIndex={0}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderStart={(event) => {
        last.current = gripOf(event)
      }}
      onResponderMove={move}
      style={[{ flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }, webStyle]}
    />
  )
}
