import { type RefObject, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react'
import type { OnZoom, Point } from '../../input/wheel'
import { zoomByWheel } from '../../input/wheel.web'

const MIDDLE: Point = { x: 0, y: 0 }

/**
 * Zooms a scrolling element by wheel and by two fingers. Whenever `layout` changes, what was under the
 * pointer, or else in the middle, stays there.
 */
export function useAnchoredZoom(
  scroller: RefObject<HTMLElement | null>,
  layout: string,
  onZoom: (factor: number) => void,
): void {
  const anchor = useRef(MIDDLE)
  const zoom = useEffectEvent<OnZoom>((factor, at) => {
    anchor.current = at
    onZoom(factor)
  })

  useEffect(() => {
    const element = scroller.current
    if (!element) return undefined
    const stops = [zoomByWheel(element, 'withControl', zoom), zoomByPinch(element, zoom)]
    return () => {
      for (const stop of stops) stop()
    }
  }, [scroller])

  // Read while rendering, since the old layout is gone by the time that an effect runs.
  const shown = useRef(layout)
  const before = shown.current !== layout && scroller.current ? measure(scroller.current) : null
  useLayoutEffect(() => {
    const element = scroller.current
    shown.current = layout
    if (!element || !before) return
    const x = element.clientWidth / 2 + anchor.current.x
    // By button, the top of the first page stays in view.
    const y = before.top === 0 && anchor.current === MIDDLE ? 0 : element.clientHeight / 2 + anchor.current.y
    element.scrollTo(
      ((before.left + x) / before.width) * element.scrollWidth - x,
      ((before.top + y) / before.height) * element.scrollHeight - y,
    )
    anchor.current = MIDDLE
  })
}

function measure(element: HTMLElement): Record<'left' | 'top' | 'width' | 'height', number> {
  const { scrollLeft, scrollTop, scrollWidth, scrollHeight } = element
  return { left: scrollLeft, top: scrollTop, width: scrollWidth, height: scrollHeight }
}

function zoomByPinch(element: HTMLElement, onZoom: OnZoom): () => void {
  let lastSpan = 0
  const listener = (event: TouchEvent): void => {
    const [a, b] = event.touches
    const span = a && b ? Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY) : 0
    if (a && b && lastSpan > 0 && event.type === 'touchmove') {
      if (event.cancelable) event.preventDefault()
      const { left, top, width, height } = element.getBoundingClientRect()
      onZoom(span / lastSpan, {
        x: (a.clientX + b.clientX - width) / 2 - left,
        y: (a.clientY + b.clientY - height) / 2 - top,
      })
    }
    lastSpan = span
  }
  const listening = new AbortController()
  for (const type of ['touchstart', 'touchmove'] as const) {
    element.addEventListener(type, listener, { passive: false, signal: listening.signal })
  }
  return () => listening.abort()
}
