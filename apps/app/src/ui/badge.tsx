import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { type Glyph, Icon } from './icon'
import { Inline } from './stack'
import { Text } from './text'
import { useCommonTexts } from './texts'
import { TOUCH_TARGET, type Tone, useColors } from './tokens'
import { Touchable } from './touchable'

export interface BadgeProps {
  tone: Tone
  icon: Glyph
  label: string
}

export function Badge({ tone, icon, label }: BadgeProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Soft`]
  return (
    <Inline
      gap={4}
      style={{
        backgroundColor,
        borderRadius: 12,
        paddingHorizontal: 8,
        paddingVertical: 3,
        maxWidth: '100%',
      }}
    >
      <Icon glyph={icon} color={tone} size={14} />
      <Text size="caption" strong color={tone} style={{ fontVariant: ['tabular-nums'] }}>
        {label}
      </Text>
    </Inline>
  )
}

export function Count({ value }: { value: number }): ReactElement | null {
  const backgroundColor = useColors().primary
  if (value === 0) return null
  return (
    <View
      style={{ backgroundColor, borderRadius: 10, minWidth: 20, paddingHorizontal: 5, paddingVertical: 1 }}
    >
      <Text size="caption" strong centered color="onPrimary">
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  )
}

/** Something that was chosen. Pressing it takes it away. */
export function Chip({ label, onRemove }: { label: string; onRemove(): void }): ReactElement {
  return (
    <Touchable
      aria-label={useCommonTexts().remove(label)}
      onPress={onRemove}
      style={{
        minHeight: TOUCH_TARGET - 4,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingLeft: 16,
        paddingRight: 12,
        borderRadius: TOUCH_TARGET / 2,
        backgroundColor: useColors().primarySoft,
      }}
    >
      <Text size="small" strong color="primary">
        {label}
      </Text>
      <Icon glyph={X} color="primary" size={16} />
    </Touchable>
  )
}
