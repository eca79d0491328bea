import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useColors } from './tokens'

/** `value` runs from 0 to 1. */
export function Progress({ label, value }: { label: string; value: number }): ReactElement {
  const { primary, divider } = useColors()
  const percent = Math.floor(value * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: divider }}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: primary }} />
    </View>
  )
}
