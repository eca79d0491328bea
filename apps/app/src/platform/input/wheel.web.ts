import type { OnZoom } from './wheel'

/** One notch of a wheel reports some 100 pixels, and one step of a pinch only a few. */
const MAX_STEP = 25

export function zoomByWheel(view: unknown, when: 'always' | 'withControl', onZoom: OnZoom): () => void {
  const element = view as HTMLElement
  const listener = (event: WheelEvent): void => {
    if (when === 'withControl' && !event.ctrlKey && !event.metaKey) return
    event.preventDefault()
    const { left, top, width, height } = element.getBoundingClientRect()
    const step = Math.max(-MAX_STEP, Math.min(MAX_STEP, event.deltaY))
    onZoom(Math.exp(-step / 100), {
      x: event.clientX - left - width / 2,
      y: event.clientY - top - height / 2,
    })
  }
  // React's own wheel listeners are passive, and could not keep the browser from zooming the whole app.
  element.addEventListener('wheel', listener, { passive: false })
  return () => element.removeEventListener('wheel', listener)
}
