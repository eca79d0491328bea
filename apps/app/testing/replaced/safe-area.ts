import { createElement, type ReactElement, useEffect, useEffectEvent } from 'react'
import type { NativeSafeAreaProviderProps } from 'react-native-safe-area-context'
import { replaceFile } from '../replace'
import { system } from './react-native'

export const INSETS = { top: 47, bottom: 34, left: 0, right: 0 }

/** The library draws nothing until its native view has measured the screen. */
function NativeSafeAreaProvider({ onInsetsChange, children }: NativeSafeAreaProviderProps): ReactElement {
  const measure = useEffectEvent(() => {
    const nativeEvent = { insets: INSETS, frame: { x: 0, y: 0, ...system.window } }
    onInsetsChange({ nativeEvent } as unknown as Parameters<typeof onInsetsChange>[0])
  })
  useEffect(() => measure(), [])
  return createElement('View', null, children)
}

replaceFile('react-native-safe-area-context', 'lib/commonjs/NativeSafeAreaProvider', () => ({
  NativeSafeAreaProvider,
}))
