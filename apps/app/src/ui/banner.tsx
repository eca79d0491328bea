import type { ReactElement } from 'react'
import { type Glyph, Icon } from './icon'
import { Inline } from './stack'
import { Text } from './text'
import { type Tone, useColors } from './tokens'
import { Touchable } from './touchable'

interface BannerProps {
  tone: Tone
  icon: Glyph
  title: string
  text: string
  action?: { label: string; onPress(): void }
}

/** A strip across the top of the whole app. */
export function Banner({ tone, icon, title, text, action }: BannerProps): ReactElement {
  return (
    <Inline
      role="status"
      style={{ backgroundColor: useColors()[`${tone}Soft`], paddingLeft: 16, minHeight: 36 }}
    >
      <Icon glyph={icon} color={tone} size={16} />
      <Inline fill wrap gap={0} style={{ columnGap: 8, paddingVertical: 2, paddingRight: action ? 0 : 16 }}>
        <Text size="small" strong color={tone}>
          {title}
        </Text>
        <Text size="small" color={tone}>
          {text}
        </Text>
      </Inline>
      {action && (
        <Touchable
          ringInside
          onPress={action.onPress}
          style={{ minHeight: 44, maxWidth: '45%', paddingHorizontal: 16, justifyContent: 'center' }}
        >
          <Text size="small" strong color={tone} style={{ textDecorationLine: 'underline' }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  )
}
