import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { displayName } from '@telemed/domain/accounts/professional'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useMe } from '@/data/session'
import { useActTexts } from '@/features/acts/texts'
import { useChatTexts } from '@/features/chat/texts'
import { useUnreadCount } from '@/features/chat/unread-chats'
import { useProfileTexts } from '@/features/profile/texts'
import { go } from '@/screens/routes'
import { Button, IconButton } from '@/ui/button'
import { NavigationBar, NavigationItem } from '@/ui/navigation-bar'
import { Text } from '@/ui/text'
import { RADIUS } from '@/ui/tokens'
import { Touchable } from '@/ui/touchable'
import { useWidth } from '@/ui/width'
import { TABS, type TabName, useTabTexts } from './site-map'

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { newAct } = useActTexts()
  const tabs = useTabTexts()
  const { unreadCount } = useChatTexts()
  const unread = useUnreadCount() ?? 0
  const start = { icon: Plus, label: newAct, onPress: () => go.to('NewAct') }
  const head = useWidth() === 'rail' ? <IconButton filled {...start} /> : <Button look="filled" {...start} />
  return (
    <NavigationBar head={head} foot={<Me />}>
      {state.routes.map(({ key, name }, index) => {
        const tab = name as TabName
        const isCurrent = index === state.index
        // Pressed again, a tab goes back to its list.
        const press = () =>
          isCurrent
            ? navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
            : navigation.navigate(name)
        return (
          <NavigationItem
            key={key}
            icon={TABS[tab].icon}
            label={tabs[tab].label}
            count={tab === 'messages' ? unread : 0}
            countLabel={unreadCount(unread)}
            isCurrent={isCurrent}
            onPress={press}
          />
        )
      })}
    </NavigationBar>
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
