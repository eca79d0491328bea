import {
  CommonActions,
  DefaultTheme,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native'
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react'
import { enableScreens } from 'react-native-screens'
import { leaveCrumb } from '@/platform/monitor/monitor-trail'
import { openedLink } from '@/platform/navigation/links'
import { currentParams, go, navigation } from '@/screens/routes'
import { useColors } from '@/ui/tokens'

// Without this, on the web, the pages behind the one in front keep their keyboard stops.
enableScreens()

interface NavigationRootProps {
  addresses: NonNullable<LinkingOptions<object>['config']>
  startAt: string
  onMove?(path: string): void
  children: ReactNode
}

function stateAt(
  link: string,
  addresses: NavigationRootProps['addresses'],
): ReturnType<typeof getStateFromPath> {
  return getStateFromPath(link.replace(/#.*/, ''), addresses)
}

/** Opens a page on top of what is shown, so that nothing typed is lost and Back returns there. */
function openPage(link: string, addresses: NavigationRootProps['addresses']): void {
  const state = link === '/' ? undefined : stateAt(link, addresses)
  const page = state && findFocusedRoute(state)
  const tab = state?.routes[0]
  // While signed out, the link waits for the sign-in.
  if (!page || !tab?.state || !navigation.isReady()) return
  if (tab.state.routes.length > 1) go.to(...([page.name, page.params] as Parameters<typeof go.to>))
  else navigation.dispatch(CommonActions.navigate(tab.name))
}

export function NavigationRoot({ addresses, startAt, onMove, children }: NavigationRootProps): ReactElement {
  const colors = useColors()
  const [initialState] = useState(() => stateAt(startAt, addresses) ?? stateAt('/', addresses))
  // This keeps a browser's address bar. A phone's links come through `openedLink`, which checks whose they are.
  const linking = useMemo(
    () => ({ prefixes: [], config: addresses, getInitialURL: () => null, subscribe: () => undefined }),
    [addresses],
  )
  const [linkAtStart] = useState(openedLink.get)
  useEffect(() => {
    const follow = (): void => openPage(openedLink.get(), addresses)
    if (openedLink.get() !== linkAtStart) follow()
    return openedLink.subscribe(follow)
  }, [addresses, linkAtStart])
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } }),
    [colors],
  )

  function noteMove(): void {
    leaveCrumb(`screen ${navigation.getCurrentRoute()?.name}`)
    currentParams.set(navigation.getCurrentRoute()?.params)
    const state = navigation.getRootState()
    if (state) onMove?.(getPathFromState(state, addresses))
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={initialState}
      // A title would put a patient's name into the browser's history.
      documentTitle={{ enabled: false }}
      onReady={noteMove}
      onStateChange={noteMove}
    >
      {children}
    </NavigationContainer>
  )
}
