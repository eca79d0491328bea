import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Count } from './badge'
import { type Glyph, Icon } from './icon'
import { Text } from './text'
import { RADIUS, TOUCH_TARGET, useColors } from './tokens'
import { Touchable } from './touchable'

interface RoundButtonProps {
  label: string
  icon: Glyph
  onPress(): void
  /** `off` for a device that is switched off, `open` for a panel that is showing. */
  look?: 'plain' | 'off' | 'open'
  /** Makes it a toggle for screen readers. */
  isPressed?: boolean
  disabled?: boolean
  count?: number
  /** What the count means, for screen readers. */
  countLabel?: string
}

const LOOKS = {
  plain: { fill: 'sunken', ink: 'text' },
  off: { fill: 'text', ink: 'canvas' },
  open: { fill: 'primary', ink: 'onPrimary' },
} as const

/** An icon over its word. Several share a row, which wraps when their words need it. */
export function RoundButton(props: RoundButtonProps): ReactElement {
  const { label, icon, onPress, look = 'plain', isPressed, disabled = false, count = 0, countLabel } = props
  const colors = useColors()
  const { fill, ink } = LOOKS[look]
  return (
    <Touchable
      ringInside
      aria-label={count > 0 ? `${label}, ${countLabel}` : label}
      aria-pressed={isPressed}
      disabled={disabled}
      onPress={onPress}
      activeStyle={{ backgroundColor: colors.surface }}
      style={{
        flexGrow: 1,
        maxWidth: '100%',
        paddingHorizontal: 2,
        alignItems: 'center',
        gap: 4,
        paddingVertical: 4,
        borderRadius: RADIUS.control,
        opacity: disabled ? 0.45 : 1,
      }}
    >
      <View
        style={{
          width: TOUCH_TARGET,
          height: TOUCH_TARGET,
          borderRadius: TOUCH_TARGET / 2,
          alignItems: 'center',
          justifyContent: 'center',
          backgroundColor: colors[fill],
        }}
      >
        <Icon glyph={icon} color={ink} size={22} />
        <View style={{ position: 'absolute', top: -2, right: -4 }}>
          <Count value={count} />
        </View>
      </View>
      <Text size="caption" centered>
        {label}
      </Text>
    </Touchable>
  )
}
