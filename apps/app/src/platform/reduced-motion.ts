import { AccessibilityInfo } from 'react-native'
import { createStore, useStore } from './store'

const isReduced = createStore(false)
void AccessibilityInfo.isReduceMotionEnabled().then(isReduced.set)
AccessibilityInfo.addEventListener('reduceMotionChanged', isReduced.set)

/** Whether the person has asked the system for less motion. */
export function useReducedMotion(): boolean {
  return useStore(isReduced)
}
