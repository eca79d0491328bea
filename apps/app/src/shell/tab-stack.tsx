import {
  CommonActions,
  useNavigationState,
  usePreventRemoveContext,
  useRoute,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { type ComponentType, createContext, type ReactElement, type ReactNode, useContext } from 'react'
import { View } from 'react-native'
import { useReducedMotion } from '@/platform/reduced-motion'
import { go, navigation, type Routes } from '@/screens/routes'
import { BackContext } from '@/ui/page'
import { Empty } from '@/ui/states'
import { useColors } from '@/ui/tokens'
import { useWidth } from '@/ui/width'
import { useWindowName } from '@/ui/window-name'
import { CrashGuard } from './crash-guard'
import { usePageTitles } from './page-titles'
import { LIST_ROUTE, PAGES, TABS, type TabName, useTabTexts } from './site-map'

const Stack = createNativeStackNavigator()
const TabContext = createContext<TabName>('home')

/** Each selection is a step that Back undoes, so a stack grows all day. Only its top pages stay mounted. */
const MOUNTED_PAGES = 4

/** A tab's list with the pages opened from it: on top of it on a phone, beside it on a wider screen. */
export function TabStack({ route }: { route: { name: string } }): ReactElement {
  const tab = route.name as TabName
  const width = useWidth()
  const isStill = useReducedMotion() || width !== 'phone'
  const { divider } = useColors()
  const { list: List } = TABS[tab]
  return (
    <TabContext value={tab}>
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {width !== 'phone' && (
          <View
            role="complementary"
            style={{ width: width === 'rail' ? 320 : 380, borderRightWidth: 1, borderColor: divider }}
          >
            <CrashGuard onHome={goHome}>
              <List />
            </CrashGuard>
          </View>
        )}
        <View role="main" style={{ flex: 1 }}>
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: isStill ? 'none' : 'default' }}
            screenLayout={({ children }) => <StackedPage>{children}</StackedPage>}
          >
            <Stack.Screen name={LIST_ROUTE} component={FirstPage} />
            {Object.entries(PAGES).map(([name, { screen }]) => (
              <Stack.Screen key={name} name={name} component={screen as ComponentType} />
            ))}
          </Stack.Navigator>
        </View>
      </View>
    </TabContext>
  )
}

/** Closes the page in front first, or its tab would come back to it. */
export function goHome(): void {
  if ((navigation.getCurrentRoute()?.name as string) !== LIST_ROUTE) go.back()
  navigation.dispatch(CommonActions.navigate('home', { screen: LIST_ROUTE, pop: true }))
}

function FirstPage(): ReactElement {
  const tab = useContext(TabContext)
  const { invitation } = useTabTexts()[tab]
  const { list: List, icon } = TABS[tab]
  if (useWidth() === 'phone') return <List />
  return (
    <View style={{ flex: 1, justifyContent: 'center' }}>
      <Empty icon={icon} text={invitation} />
    </View>
  )
}

function StackedPage({ children }: { children: ReactNode }): ReactNode {
  const { key, name } = useRoute()
  const tab = useContext(TabContext)
  const { opens } = TABS[tab]
  const { label } = useTabTexts()[tab]
  useWindowName(usePageTitles()[name as keyof Routes] ?? label)
  const isPhone = useWidth() === 'phone'
  const position = useNavigationState(({ routes }) => routes.findIndex((route) => route.key === key))
  const isNearTop = useNavigationState(({ index }) => position === 0 || index - position < MOUNTED_PAGES)
  const holdsUnsaved = usePreventRemoveContext().preventedRoutes[key]?.preventRemove
  const followsList = useNavigationState(
    ({ routes }) => position === 1 || (name === opens && routes[position - 1]?.name === opens),
  )

  const hasBack = position > 0 && (isPhone || !followsList)
  return (
    <BackContext value={hasBack ? go.back : null}>
      {(isNearTop || holdsUnsaved) && <CrashGuard onHome={goHome}>{children}</CrashGuard>}
    </BackContext>
  )
}
