import { type ReactElement, useContext } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { FONT_FAMILY } from '@/platform/device'
import { Announcement, Live, liveRole } from './live'
import { type Colors, TYPE, useColors } from './tokens'

export interface TextProps extends NativeTextProps {
  size?: keyof typeof TYPE
  color?: keyof Colors
  strong?: boolean
  centered?: boolean
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3
  /** Where it is not the page's own. */
  language?: string | undefined
}

export function Text({
  size = 'body',
  color = 'text',
  strong,
  centered,
  level,
  language,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const live = useContext(Live) ?? liveRole(rest.role)
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...(language && { lang: language, accessibilityLanguage: language })}
      {...rest}
      style={[
        TYPE[size],
        { color: useColors()[color], fontFamily: FONT_FAMILY, flexShrink: 1, maxWidth: '100%' },
        strong && { fontWeight: '600' },
        centered && { textAlign: 'center' },
        style,
      ]}
    >
      {children}
      {live && <Announcement kind={live} text={children} />}
    </NativeText>
  )
}
