import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Count } from './badge'
import { BUTTON_LOOKS, type Look } from './button-looks'
import { type Glyph, Icon } from './icon'
import { Text } from './text'
import { RADIUS, TOUCH_TARGET, useColors } from './tokens'
import { Touchable } from './touchable'

export interface ButtonProps {
  label: string
  onPress(): void
  look?: keyof typeof BUTTON_LOOKS
  icon?: Glyph
  isBusy?: boolean
  /** Say why beside it: a blocked action stays visible, with its reason. */
  disabled?: boolean
  /** Of the label, where it is not the page's own. */
  language?: string
}

export function Button({
  label,
  onPress,
  look = 'outline',
  icon,
  isBusy = false,
  disabled = false,
  language,
}: ButtonProps): ReactElement {
  const colors = useColors()
  const { ink, fill, active, edge }: Look = BUTTON_LOOKS[look]
  return (
    <Touchable
      // A busy button keeps the keyboard's focus, which a disabled one would lose.
      onPress={() => isBusy || onPress()}
      disabled={disabled}
      aria-busy={isBusy}
      accessibilityLanguage={language}
      activeStyle={{ backgroundColor: colors[active] }}
      style={{
        minHeight: TOUCH_TARGET,
        maxWidth: '100%',
        flexShrink: 1,
        paddingHorizontal: look === 'quiet' ? 12 : 16,
        paddingVertical: 8,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        borderRadius: RADIUS.control,
        borderWidth: edge ? 1 : 0,
        borderColor: edge && colors[edge],
        backgroundColor: fill && colors[fill],
        opacity: disabled ? 0.45 : 1,
      }}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} />
      )}
      <Text strong centered color={ink} language={language}>
        {label}
      </Text>
    </Touchable>
  )
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: Glyph
  filled?: boolean
  count?: number
}

export function IconButton({
  label,
  onPress,
  icon,
  filled,
  count = 0,
  disabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors()
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      activeStyle={{ backgroundColor: filled ? colors.primaryPressed : colors.sunken }}
      style={{
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
        backgroundColor: filled ? colors.primary : undefined,
        opacity: disabled ? 0.45 : 1,
      }}
    >
      <Icon glyph={icon} size={22} color={filled ? 'onPrimary' : 'text'} />
      <View aria-hidden style={{ position: 'absolute', top: 3, right: 1 }}>
        <Count value={count} />
      </View>
    </Touchable>
  )
}
