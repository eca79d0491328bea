import {
  DefaultTheme,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native'
import { type ReactElement, type ReactNode, useMemo, useState } from 'react'
import { enableScreens } from 'react-native-screens'
import { currentParams, navigation } from '@/screens/routes'
import { useColors } from '@/ui/tokens'

// Without this, on the web, the pages behind the one in front keep their keyboard stops.
enableScreens()

interface NavigationRootProps {
  addresses: NonNullable<LinkingOptions<object>['config']>
  startAt: string
  onMove?(path: string): void
  children: ReactNode
}

export function NavigationRoot({ addresses, startAt, onMove, children }: NavigationRootProps): ReactElement {
  const colors = useColors()
  const [initialState] = useState(
    () => getStateFromPath(startAt.replace(/#.*/, ''), addresses) ?? getStateFromPath('/', addresses),
  )
  const linking = useMemo(() => ({ prefixes: ['telemed://'], config: addresses }), [addresses])
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } }),
    [colors],
  )

  function noteMove(): void {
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
