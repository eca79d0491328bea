import type { ReactElement } from 'react'
import { ActivityIndicator, type ViewStyle } from 'react-native'
import { BUTTON_LOOKS, type Look } from '../button-looks'
import { type Glyph, Icon } from '../icon'
import { RADIUS, useColors } from '../tokens'
import { Touchable } from '../touchable'
import { LARGE_TARGET, LargeText } from './text'

const { quiet: link, ...usual } = BUTTON_LOOKS
const LOOKS = {
  ...usual,
  link,
  /** For a control that is not in its usual position, such as a muted microphone. */
  warning: { ink: 'text', edge: 'warning', fill: 'warningSoft', active: 'warningSoft' },
} satisfies Record<string, Look>

interface LargeButtonProps {
  label: string
  onPress(): void
  look?: keyof typeof LOOKS
  icon?: Glyph | undefined
  isBusy?: boolean
  /** Of the label, where it is not the page's own. */
  language?: string
  style?: ViewStyle
}

export function LargeButton(props: LargeButtonProps): ReactElement {
  const { label, onPress, look = 'outline', icon, isBusy = false, language, style } = props
  const colors = useColors()
  const { ink, fill, active, edge }: Look = LOOKS[look]
  const isLink = look === 'link'
  return (
    <Touchable
      onPress={() => isBusy || onPress()}
      aria-busy={isBusy}
      accessibilityLanguage={language}
      activeStyle={{ backgroundColor: colors[active] }}
      style={[
        {
          minHeight: LARGE_TARGET,
          paddingHorizontal: 8,
          paddingVertical: 4,
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: 10,
          borderRadius: RADIUS.control,
          borderWidth: edge ? 2 : 0,
          borderColor: edge && colors[edge],
          backgroundColor: fill && colors[fill],
        },
        isLink && { alignSelf: 'flex-start', marginHorizontal: -8 },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} size={28} />
      )}
      <LargeText
        language={language}
        strong={!isLink}
        centered={!isLink}
        color={ink}
        style={[{ lineHeight: 26 }, isLink && { textDecorationLine: 'underline' }]}
      >
        {label}
      </LargeText>
    </Touchable>
  )
}
