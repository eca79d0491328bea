import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { type Colors, useColors } from './tokens'

/** Import each one by itself, from `lucide-react-native/icons/…`: the package's index holds megabytes. */
export type Glyph = LucideIcon

interface IconProps {
  glyph: Glyph
  color?: keyof Colors
  size?: number
}

export function Icon({ glyph: Drawing, color = 'muted', size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} strokeWidth={1.75} />
    </View>
  )
}
