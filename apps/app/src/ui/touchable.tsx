import type { ReactElement, ReactNode, Ref } from 'react'
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native'
import { useColors } from './tokens'

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void
  style?: StyleProp<ViewStyle>
  /** Replaces the usual tint while it is pressed or hovered. */
  activeStyle?: StyleProp<ViewStyle>
  /** Draws the focus ring inside, where a container would clip it. */
  ringInside?: boolean
  'aria-current'?: boolean | 'page' | undefined
  'aria-pressed'?: boolean | undefined
  ref?: Ref<View> | undefined
  children: ReactNode
}

/** The base of everything that can be pressed, by touch, mouse or keyboard. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  activeStyle,
  ringInside,
  ...rest
}: TouchableProps): ReactElement {
  const colors = useColors()
  const webOnly = {
    dataSet: ringInside ? { ring: 'inside' } : undefined,
    // On the web, Space presses only what has the role of a button.
    onKeyDown(event: { key: string; preventDefault(): void }): void {
      if (event.key !== ' ' || role === 'button' || rest.disabled) return
      event.preventDefault()
      onPress()
    },
  }
  return (
    <Pressable
      {...rest}
      {...webOnly}
      role={role}
      // Phones know neither of these two, and say "selected" instead.
      accessibilityState={rest['aria-current'] || rest['aria-pressed'] ? { selected: true } : undefined}
      onPress={() => onPress()}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) && (activeStyle ?? { backgroundColor: colors.sunken }),
        pressed && { opacity: 0.85 },
      ]}
    />
  )
}
