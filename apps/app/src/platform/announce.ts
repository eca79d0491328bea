import { AccessibilityInfo } from 'react-native'

/** Reads a message out. On phones the roles `alert` and `status` are silent, and iOS has no live regions. */
export function announce(words: string, _isNewStatus: boolean): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true })
}

/** A phone has no window title. */
export function nameWindow(_place: string): void {}
