import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { displayName } from '@telemed/domain/accounts/professional'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useMe } from '@/data/session'
import { useActTexts } from '@/features/acts/texts'
import { useChatTexts } from '@/features/chat/texts'
import { useUnreadCount } from '@/features/chat/unread-chats'
import { useProfileTexts } from '@/features/profile/texts'
import { go } from '@/screens/routes'
import { Count } from '@/ui/badge'
import { Button, IconButton } from '@/ui/button'
import { Icon } from '@/ui/icon'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { RADIUS, TOUCH_TARGET, useColors } from '@/ui/tokens'
import { Touchable } from '@/ui/touchable'
import { useWidth } from '@/ui/width'
import { TABS, type TabName, useTabTexts } from './site-map'

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { newAct } = useActTexts()
  const { canvas, surface, divider } = useColors()
  const width = useWidth()
  const items = state.routes.map(({ key, name }, index) => {
    const isCurrent = index === state.index
    // Pressed again, a tab goes back to its list.
    const press = () =>
      isCurrent
        ? navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
        : navigation.navigate(name)
    return <TabItem key={key} tab={name as TabName} isCurrent={isCurrent} onPress={press} />
  })

  if (width === 'phone') {
    return (
      <Inline
        role="navigation"
        gap={0}
        style={{
          backgroundColor: surface,
          borderTopWidth: 1,
          borderColor: divider,
          paddingBottom: insets.bottom,
        }}
      >
        {items}
      </Inline>
    )
  }

  const isRail = width === 'rail'
  const start = { icon: Plus, label: newAct, onPress: () => go.to('NewAct') }
  return (
    <Stack
      role="navigation"
      padding={isRail ? 8 : 16}
      style={{
        width: isRail ? 88 : 232,
        paddingTop: 16,
        paddingBottom: Math.max(insets.bottom, isRail ? 8 : 16),
        backgroundColor: canvas,
        borderRightWidth: 1,
        borderColor: divider,
      }}
    >
      <Stack align={isRail ? 'center' : 'stretch'}>
        {isRail ? <IconButton filled {...start} /> : <Button look="filled" {...start} />}
      </Stack>
      <Stack gap={4} fill>
        {items}
      </Stack>
      {!isRail && <Me />}
    </Stack>
  )
}

function TabItem({
  tab,
  isCurrent,
  onPress,
}: {
  tab: TabName
  isCurrent: boolean
  onPress(): void
}): ReactElement {
  const { label } = useTabTexts()[tab]
  const { primarySoft } = useColors()
  const width = useWidth()
  const isLine = width === 'sidebar'
  const { unreadCount } = useChatTexts()
  const unread = useUnreadCount() ?? 0
  const count = tab === 'messages' ? unread : 0
  return (
    <Touchable
      ringInside
      aria-current={isCurrent && 'page'}
      aria-label={count > 0 ? `${label}, ${unreadCount(count)}` : label}
      onPress={onPress}
      activeStyle={isCurrent ? {} : undefined}
      style={[
        { alignItems: 'center', minHeight: TOUCH_TARGET },
        isLine
          ? { flexDirection: 'row', gap: 12, paddingHorizontal: 16 }
          : { justifyContent: 'center', gap: 2, paddingVertical: 8 },
        width === 'phone'
          ? { flex: 1 }
          : { borderRadius: RADIUS.control, backgroundColor: isCurrent ? primarySoft : undefined },
      ]}
    >
      <Icon glyph={TABS[tab].icon} size={isLine ? 20 : 22} color={isCurrent ? 'primary' : 'muted'} />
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

function Me(): ReactElement {
  const texts = useProfileTexts()
  const me = useMe()
  return (
    <Touchable onPress={() => go.to('Profile')} style={{ padding: 12, borderRadius: RADIUS.control }}>
      <Text strong>{displayName(me)}</Text>
      <Text size="small" color="muted">
        {me.acceptsExpertise ? texts.accepting : texts.notAccepting}
      </Text>
    </Touchable>
  )
}
