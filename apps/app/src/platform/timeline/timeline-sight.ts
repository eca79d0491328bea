/** The row to bring to the top, or null for the end. */
export interface Target {
  key: string | null
}

/** What a timeline shows. */
export interface Sight {
  /** The lowest row in view. */
  lastKey: string | null
  isNearStart: boolean
  isNearEnd: boolean
  isAtEnd: boolean
}

/** Leaves a glimpse of what came before a target. */
export const TARGET_MARGIN = 72
const NEAR = 600
const AT = 24

export function sightOf(
  box: { scrollTop: number; clientHeight: number; scrollHeight: number },
  lastKey: string | null,
): Sight {
  const below = box.scrollHeight - box.clientHeight - box.scrollTop
  return { lastKey, isNearStart: box.scrollTop < NEAR, isNearEnd: below < NEAR, isAtEnd: below < AT }
}
