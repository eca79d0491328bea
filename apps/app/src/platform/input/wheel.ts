export interface Point {
  x: number
  y: number
}

/** `at` is measured from the middle of the view. */
export type OnZoom = (factor: number, at: Point) => void

/** Zooms by a mouse's wheel, or by a trackpad's pinch, which browsers report as a wheel with Control held. */
export function zoomByWheel(_view: unknown, _when: 'always' | 'withControl', _onZoom: OnZoom): () => void {
  return () => {}
}
