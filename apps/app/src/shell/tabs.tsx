import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useBarLayout } from '@/ui/navigation-bar'
import { NavigationRoot } from './navigation-root'
import { ADDRESSES, TABS } from './site-map'
import { TabBar } from './tab-bar'
import { TabStack } from './tab-stack'

const Tab = createBottomTabNavigator()

export function Tabs({ startAt, onMove }: { startAt: string; onMove(path: string): void }): ReactElement {
  const layout = useBarLayout()
  return (
    <NavigationRoot addresses={ADDRESSES} startAt={startAt} onMove={onMove}>
      <Tab.Navigator
        backBehavior="fullHistory"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, ...layout }}
      >
        {Object.keys(TABS).map((name) => (
          <Tab.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tab.Navigator>
    </NavigationRoot>
  )
}
