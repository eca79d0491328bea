import type { Point } from '@/platform/input/wheel'

export interface Size {
  width: number
  height: number
}

/** How a document lies on the stage. `x` and `y` are how far its middle is from the stage's. */
export interface Framing extends Point {
  /** 1 fits it to the stage. */
  zoom: number
  /** Quarter turns, clockwise. */
  turns: number
}

export interface ZoomRange {
  min: number
  max: number
}

export const FITTED: Framing = { zoom: 1, turns: 0, x: 0, y: 0 }
export const IMAGE_ZOOM: ZoomRange = { min: 1, max: 12 }
export const PDF_ZOOM: ZoomRange = { min: 0.5, max: 4 }

const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value))

/** What lies under `at` stays there. */
export function zoomed(framing: Framing, range: ZoomRange, factor: number, at: Point = FITTED): Framing {
  const zoom = clamp(framing.zoom * factor, range.min, range.max)
  const change = zoom / framing.zoom
  return { ...framing, zoom, x: at.x + (framing.x - at.x) * change, y: at.y + (framing.y - at.y) * change }
}

export function moved(framing: Framing, by: Point): Framing {
  return { ...framing, x: framing.x + by.x, y: framing.y + by.y }
}

/** What is in the middle stays there. */
export function turned(framing: Framing): Framing {
  return { ...framing, turns: (framing.turns + 1) % 4, x: -framing.y, y: framing.x }
}

export function fitted({ turns }: Framing): Framing {
  return { ...FITTED, turns }
}

/** Where an image goes, before it is turned: never so far aside that the stage shows a needless gap. */
export function place(framing: Framing, image: Size, stage: Size): Size & Point {
  const [across, down] = framing.turns % 2 === 0 ? [image.width, image.height] : [image.height, image.width]
  const scale = Math.min(stage.width / across, stage.height / down) * framing.zoom
  const slackX = Math.max(0, (across * scale - stage.width) / 2)
  const slackY = Math.max(0, (down * scale - stage.height) / 2)
  return {
    width: image.width * scale,
    height: image.height * scale,
    x: clamp(framing.x, -slackX, slackX),
    y: clamp(framing.y, -slackY, slackY),
  }
}
