import { AccessibilityInfo, type View } from 'react-native'

/** Takes the reader to a page that has come to the front. */
export function arriveAt(heading: View | null, _page: View | null): void {
  if (heading) AccessibilityInfo.sendAccessibilityEvent(heading, 'focus')
}

/** Null where the system has its own ways to move past the navigation. */
export const skipToContent: (() => void) | null = null

/** The props that leave a group of radios or tabs one keyboard stop. Android would stop pressing the others. */
export function groupStop(_isStop: boolean): { tabIndex?: 0 | -1 } {
  return {}
}

/** For the key presses inside a group of radios or tabs. */
export function moveByArrow(_event: unknown, _chooses: boolean): void {}

/** Gives a scroll view a keyboard stop while it overflows and holds no other. */
export function offerScrollKeys(_scroller: unknown): void {}
