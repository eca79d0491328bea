import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useWidth } from '@/ui/width'
import { NavigationRoot } from './navigation-root'
import { ADDRESSES, TABS } from './site-map'
import { TabBar } from './tab-bar'
import { TabStack } from './tab-stack'

const Tab = createBottomTabNavigator()

export function Tabs({ startAt, onMove }: { startAt: string; onMove(path: string): void }): ReactElement {
  const tabBarPosition = useWidth() === 'phone' ? 'bottom' : 'left'
  const { bottom } = useSafeAreaInsets()
  // With no tab bar below them, the pages must clear the home bar themselves.
  const sceneStyle = { paddingBottom: tabBarPosition === 'left' ? bottom : 0 }
  return (
    <NavigationRoot addresses={ADDRESSES} startAt={startAt} onMove={onMove}>
      <Tab.Navigator
        backBehavior="fullHistory"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition, sceneStyle }}
      >
        {Object.keys(TABS).map((name) => (
          <Tab.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tab.Navigator>
    </NavigationRoot>
  )
}
