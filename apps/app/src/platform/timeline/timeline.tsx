import { type ReactElement, type ReactNode, useEffect, useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { type Sight, sightOf, TARGET_MARGIN, type Target } from './timeline-sight'

export interface TimelineProps {
  label: string
  /** Oldest first, each with a key that lasts. */
  rows: ReactElement[]
  header: ReactNode
  footer: ReactNode
  /** Each new object scrolls there, once. */
  target: Target
  /** Whether a view that is at the end stays there as rows are added. */
  follows: boolean
  /** Called after every scroll, resize and render. */
  onSight(sight: Sight): void
}

/** A list that grows at both ends without moving what is being read. */
export function Timeline(props: TimelineProps): ReactElement {
  const { label, rows, header, footer, target, follows, onSight } = props
  const scroller = useRef<ScrollView>(null)
  const held = useRef({
    tops: new Map<string | null, number>(),
    box: { scrollTop: 0, clientHeight: 0, scrollHeight: 0 },
    reached: null as Target | null,
    isAtEnd: true,
  }).current
  const { tops, box } = held

  function scrollTo(y: number): void {
    box.scrollTop = Math.max(0, Math.min(y, box.scrollHeight - box.clientHeight))
    scroller.current?.scrollTo({ y: box.scrollTop, animated: false })
  }

  function report(): void {
    const bottom = box.scrollTop + box.clientHeight
    const last = rows.findLast(({ key }) => (tops.get(key) ?? bottom) < bottom)
    const sight = sightOf(box, last?.key ?? null)
    held.isAtEnd = sight.isAtEnd
    if (held.reached === target) onSight(sight)
  }

  function settle(): void {
    if (box.clientHeight === 0 || rows.some(({ key }) => !tops.has(key))) return
    if (held.reached !== target) scrollTo((tops.get(target.key) ?? Number.POSITIVE_INFINITY) - TARGET_MARGIN)
    else if (held.isAtEnd && follows) scrollTo(Number.POSITIVE_INFINITY)
    held.reached = target
    report()
  }

  // Layout events come one by one, so the view settles in the frame after the last.
  const frame = useRef(0)
  function settleSoon(): void {
    cancelAnimationFrame(frame.current)
    frame.current = requestAnimationFrame(settle)
  }
  useEffect(() => {
    settleSoon()
    return () => cancelAnimationFrame(frame.current)
  })

  return (
    <ScrollView
      ref={scroller}
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      // The header and the first row both change when older rows come.
      maintainVisibleContentPosition={{ minIndexForVisible: 2 }}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end' }}
      scrollEventThrottle={50}
      onLayout={({ nativeEvent }) => {
        box.clientHeight = nativeEvent.layout.height
        settleSoon()
      }}
      onContentSizeChange={(_width, height) => {
        box.scrollHeight = height
        settleSoon()
      }}
      onScroll={({ nativeEvent }) => {
        box.scrollTop = nativeEvent.contentOffset.y
        report()
      }}
    >
      <View collapsable={false}>{header}</View>
      {rows.map((row) => (
        <View
          key={row.key}
          onLayout={({ nativeEvent }) => {
            tops.set(row.key, nativeEvent.layout.y)
            settleSoon()
          }}
        >
          {row}
        </View>
      ))}
      {footer}
    </ScrollView>
  )
}
