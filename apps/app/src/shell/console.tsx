import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import CircleUser from 'lucide-react-native/icons/circle-user'
import Hourglass from 'lucide-react-native/icons/hourglass'
import MailWarning from 'lucide-react-native/icons/mail-warning'
import UserCheck from 'lucide-react-native/icons/user-check'
import type { ComponentType, ReactElement } from 'react'
import { View } from 'react-native'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { useSignedIn } from '@/data/session'
import { useConsoleTexts } from '@/features/operator/texts'
import { useRefreshed } from '@/features/operator/use-refreshed'
import {
  AccountScreen,
  ActivityScreen,
  DeliveriesScreen,
  ProfessionalsScreen,
  RequestsScreen,
} from '@/screens/operator-screen'
import { NavigationBar, NavigationItem, useBarLayout } from '@/ui/navigation-bar'
import { Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useWindowName } from '@/ui/window-name'
import { CrashGuard } from './crash-guard'
import { NavigationRoot } from './navigation-root'

const Tab = createBottomTabNavigator()

const SECTIONS = {
  people: { icon: UserCheck, path: '', screen: ProfessionalsScreen, counts: 'toReview' },
  requests: { icon: Hourglass, path: 'operator/requests', screen: RequestsScreen, counts: 'dueSoon' },
  mail: { icon: MailWarning, path: 'operator/mail', screen: DeliveriesScreen, counts: 'delayed' },
  activity: { icon: ChartColumn, path: 'operator/activity', screen: ActivityScreen, counts: null },
  account: { icon: CircleUser, path: 'operator/account', screen: AccountScreen, counts: null },
} as const

const ADDRESSES = {
  screens: Object.fromEntries(Object.entries(SECTIONS).map(([name, { path }]) => [name, path])),
}

/** What the operator has in place of the professionals' tabs. */
export default function Console(props: { startAt: string; onMove(path: string): void }): ReactElement {
  const layout = useBarLayout()
  return (
    <NavigationRoot addresses={ADDRESSES} {...props}>
      <Tab.Navigator
        backBehavior="fullHistory"
        tabBar={(bar) => <SectionBar {...bar} />}
        screenOptions={{ headerShown: false, ...layout }}
        screenLayout={({ route, children, navigation }) => (
          <Section name={route.name}>
            <CrashGuard onHome={() => navigation.navigate('people')}>{children}</CrashGuard>
          </Section>
        )}
      >
        {Object.entries(SECTIONS).map(([name, { screen }]) => (
          <Tab.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Tab.Navigator>
    </NavigationRoot>
  )
}

function Section({ name, children }: { name: string; children: ReactElement }): ReactElement {
  useWindowName(useConsoleTexts()[name as keyof typeof SECTIONS])
  return (
    <View role="main" style={{ flex: 1 }}>
      {children}
    </View>
  )
}

function SectionBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const texts = useConsoleTexts()
  const { email } = useSignedIn().session
  const overview = useRefreshed(useRead(client.operator.overview, {})).value
  const me = (
    <Stack gap={0} padding={12}>
      <Text strong>{texts.operator}</Text>
      <Text size="small" color="muted">
        {email}
      </Text>
    </Stack>
  )
  return (
    <NavigationBar foot={me}>
      {state.routes.map(({ key, name, params }, index) => {
        const section = name as keyof typeof SECTIONS
        const { icon, counts } = SECTIONS[section]
        const count = (counts && overview?.[counts]) ?? 0
        return (
          <NavigationItem
            key={key}
            icon={icon}
            label={texts[section]}
            count={count}
            countLabel={texts.waitingCount(count)}
            isCurrent={index === state.index}
            onPress={() => navigation.navigate(name, params)}
          />
        )
      })}
    </NavigationBar>
  )
}
