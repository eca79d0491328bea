import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Count } from './badge'
import { type Glyph, Icon } from './icon'
import { Scroller } from './scroller'
import { SkipLink } from './skip-link'
import { Inline, Stack } from './stack'
import { Text } from './text'
import { RADIUS, TOUCH_TARGET, useColors } from './tokens'
import { Touchable } from './touchable'
import { useWidth } from './width'

/** The options that place a tab navigator's bar and pages at this width. */
export function useBarLayout(): { tabBarPosition: 'bottom' | 'left'; sceneStyle: { paddingBottom: number } } {
  const isPhone = useWidth() === 'phone'
  const { bottom } = useSafeAreaInsets()
  // With no tab bar below them, the pages must clear the home bar themselves.
  return { tabBarPosition: isPhone ? 'bottom' : 'left', sceneStyle: { paddingBottom: isPhone ? 0 : bottom } }
}

interface NavigationBarProps {
  /** Above the items, on a rail or a sidebar. */
  head?: ReactNode
  /** Below them, on a sidebar. */
  foot?: ReactNode
  children: ReactNode
}

/** Tabs at the bottom of a phone, and a rail or a sidebar on a wider screen. */
export function NavigationBar({ head, foot, children }: NavigationBarProps): ReactElement {
  const { canvas, surface, divider } = useColors()
  const { bottom } = useSafeAreaInsets()
  const width = useWidth()
  if (width === 'phone') {
    return (
      <Inline
        role="navigation"
        wrap
        gap={0}
        style={{ backgroundColor: surface, borderTopWidth: 1, borderColor: divider, paddingBottom: bottom }}
      >
        {children}
      </Inline>
    )
  }

  const isRail = width === 'rail'
  // Only the items' words, at a large size, make the bar wider.
  const inner = { maxWidth: 199 }
  return (
    <View
      role="navigation"
      style={{
        minWidth: isRail ? 88 : 232,
        backgroundColor: canvas,
        borderRightWidth: 1,
        borderColor: divider,
      }}
    >
      <Scroller
        contentContainerStyle={{
          flexGrow: 1,
          gap: 16,
          padding: isRail ? 8 : 16,
          paddingTop: 16,
          paddingBottom: Math.max(bottom, isRail ? 8 : 16),
        }}
      >
        <SkipLink />
        {head ? (
          <Stack align={isRail ? 'center' : 'stretch'} style={inner}>
            {head}
          </Stack>
        ) : null}
        <Stack gap={4} style={{ flexGrow: 1 }}>
          {children}
        </Stack>
        {!isRail && <View style={inner}>{foot}</View>}
      </Scroller>
    </View>
  )
}

interface NavigationItemProps {
  icon: Glyph
  label: string
  count: number
  /** The count in words, for screen readers. */
  countLabel: string
  isCurrent: boolean
  onPress(): void
}

export function NavigationItem({
  icon,
  label,
  count,
  countLabel,
  isCurrent,
  onPress,
}: NavigationItemProps): ReactElement {
  const { primarySoft } = useColors()
  const width = useWidth()
  const isLine = width === 'sidebar'
  return (
    <Touchable
      ringInside
      aria-current={isCurrent && 'page'}
      aria-label={count > 0 ? `${label}, ${countLabel}` : label}
      onPress={onPress}
      activeStyle={isCurrent ? {} : undefined}
      style={[
        { alignItems: 'center', minHeight: TOUCH_TARGET },
        isLine
          ? { flexDirection: 'row', gap: 12, paddingHorizontal: 16 }
          : { justifyContent: 'center', gap: 2, paddingVertical: 8 },
        width === 'phone'
          ? { flexGrow: 1, minWidth: '20%', paddingHorizontal: 2 }
          : { borderRadius: RADIUS.control, backgroundColor: isCurrent ? primarySoft : undefined },
      ]}
    >
      <Icon glyph={icon} size={isLine ? 20 : 22} color={isCurrent ? 'primary' : 'muted'} />
      <Text size={isLine ? 'body' : 'caption'} strong={isCurrent} color={isCurrent ? 'primary' : 'text'}>
        {label}
      </Text>
      <View
        style={isLine ? { marginLeft: 'auto' } : { position: 'absolute', top: 2, left: '50%', marginLeft: 5 }}
      >
        <Count value={count} />
      </View>
    </Touchable>
  )
}
