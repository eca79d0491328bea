import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { FONT_FAMILY } from '@/platform/device'
import { type Colors, TYPE, useColors } from './tokens'

export interface TextProps extends NativeTextProps {
  size?: keyof typeof TYPE
  color?: keyof Colors
  strong?: boolean
  centered?: boolean
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3
}

export function Text({
  size = 'body',
  color = 'text',
  strong,
  centered,
  level,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        TYPE[size],
        { color: useColors()[color], fontFamily: FONT_FAMILY, flexShrink: 1 },
        strong && { fontWeight: '600' },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  )
}
