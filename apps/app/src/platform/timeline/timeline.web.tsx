import {
  type ReactElement,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
} from 'react'
import type { TimelineProps } from './timeline'
import { sightOf, TARGET_MARGIN, type Target } from './timeline-sight'

/** More than a tall window holds. A list that opens at its end draws these first, and the older ones just after. */
const FIRST_ROWS = 16

/** How things stood when the view last settled. */
interface Stance {
  target: Target
  /** At the end, and meant to stay there. */
  isPinned: boolean
  isWhole: boolean
  scrollTop: number
  end: number
  anchor: HTMLElement | undefined
  anchorTop: number
}

/** Keeps its own place: Safari has no scroll anchoring, and other browsers suspend theirs at the very top. */
export function Timeline(props: TimelineProps): ReactElement {
  const { label, header, footer, target, follows, onSight } = props
  const hadRows = useDeferredValue(props.rows.length > 0, false)
  const rows = hadRows || target.key !== null ? props.rows : props.rows.slice(-FIRST_ROWS)
  const isWhole = rows.length === props.rows.length
  const scroller = useRef<HTMLDivElement>(null)
  const list = useRef<HTMLOListElement>(null)
  const stance = useRef<Stance>(null)

  function settle(): void {
    const box = scroller.current
    // A page behind another has no size.
    if (!box?.clientHeight || !list.current) return
    const items = list.current.children as HTMLCollectionOf<HTMLElement>
    const end = box.scrollHeight - box.clientHeight
    const before = stance.current

    if (before?.target !== target) {
      const item = items[rows.findIndex(({ key }) => key === target.key)]
      box.scrollTop = item ? item.offsetTop - TARGET_MARGIN : end
    } else if (before.isPinned && box.scrollTop >= Math.min(before.scrollTop, end) - 1) {
      if (end !== before.end) box.scrollTop = end
    } else if (before.anchor?.isConnected && before.anchor.offsetTop !== before.anchorTop) {
      box.scrollTop += before.anchor.offsetTop - before.anchorTop
    }

    const { scrollTop, clientHeight } = box
    const last = Array.from(items).findLastIndex(({ offsetTop }) => offsetTop < scrollTop + clientHeight - 16)
    const sight = sightOf(box, rows[last]?.key ?? null)
    const anchor = items[last]
    const isPinned = follows && sight.isAtEnd
    stance.current = { target, isPinned, isWhole, scrollTop, end, anchor, anchorTop: anchor?.offsetTop ?? 0 }
    if (isWhole) onSight(sight)
  }

  useLayoutEffect(settle)
  const onResize = useEffectEvent(settle)
  useEffect(() => {
    const observer = new ResizeObserver(() => onResize())
    for (const element of [scroller.current, list.current]) if (element) observer.observe(element)
    return () => observer.disconnect()
  }, [])

  return (
    <div
      ref={scroller}
      role="log"
      aria-label={label}
      // Pages of history are not read aloud as they load.
      aria-live={stance.current?.isPinned && stance.current.isWhole ? 'polite' : 'off'}
      // biome-ignore lint/a11y/noNoninteractiveTabindex: the keyboard must be able to scroll it
      tabIndex={0}
      data-ring="inside"
      onScroll={settle}
      style={{
        flex: '1 1 0',
        display: 'flex',
        flexDirection: 'column',
        position: 'relative',
        overflow: 'hidden auto',
        overflowAnchor: 'none',
      }}
    >
      <div style={{ marginTop: 'auto' }}>{header}</div>
      <ol ref={list} style={{ listStyle: 'none', margin: 0, padding: 0 }}>
        {rows.map((row) => (
          <li key={row.key}>{row}</li>
        ))}
      </ol>
      {footer}
    </div>
  )
}
