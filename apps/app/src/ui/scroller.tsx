import { type ReactElement, useRef } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'
import { offerScrollKeys } from '@/platform/input/focus'

/** Scrolls up and down, also by keyboard when it holds nothing but text. */
export function Scroller(props: ScrollViewProps): ReactElement {
  const view = useRef<ScrollView>(null)
  const measure = (): void => offerScrollKeys(view.current)
  return (
    <ScrollView
      ref={view}
      keyboardShouldPersistTaps="handled"
      onLayout={measure}
      onContentSizeChange={measure}
      {...{ dataSet: { ring: 'inside' } }}
      {...props}
    />
  )
}
