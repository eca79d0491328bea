import { beforeEach, jest } from '@jest/globals'
import type { ComponentType } from 'react'
import type { AppStateStatus, Linking, ScaledSize } from 'react-native'
import { emit, PLATFORM, replaceFile, replaceNativeModule } from '../replace'

const atFirst = () => ({
  appState: 'active' as AppStateStatus,
  launchLink: null as string | null,
  /** What the app asked the system to open. Its own page of the settings is `app-settings:`. */
  opened: [] as string[],
  window: { width: 390, height: 844, scale: 3, fontScale: 1 } satisfies ScaledSize,
  rootComponent: (): ComponentType => {
    throw new Error('The app registered no component')
  },
})

export const system = atFirst()
beforeEach(() => void Object.assign(system, atFirst()))

/** iOS passes through `inactive` on its way to the background. Android has no such state. */
export function setAppState(state: 'active' | 'inactive' | 'background'): void {
  if (state === 'inactive' && PLATFORM === 'android') return
  if (state === 'background' && system.appState === 'active') setAppState('inactive')
  system.appState = state
  emit('appStateDidChange', { app_state: state })
}

/** A link that is tapped while the app runs. */
export const openLink = (url: string): void => emit('url', { url })

/** Android's Back. When nothing in the app takes it, the app goes to the background. */
export const pressBack = (): void => emit('hardwareBackPress')

// The preset swaps these for functions that do nothing. Here they run, on the native modules below.
jest.dontMock('react-native/Libraries/AppState/AppState')
jest.dontMock('react-native/Libraries/Linking/Linking')

replaceNativeModule('AppState', () => ({
  getConstants: () => ({ initialAppState: system.appState }),
  getCurrentAppState(answer: (state: { app_state: AppStateStatus }) => void): void {
    setTimeout(() => answer({ app_state: system.appState }))
  },
}))

replaceNativeModule<Pick<typeof Linking, 'getInitialURL' | 'canOpenURL' | 'openURL' | 'openSettings'>>(
  PLATFORM === 'ios' ? 'LinkingManager' : 'IntentAndroid',
  () => ({
    getInitialURL: () => new Promise((resolve) => setTimeout(resolve, 0, system.launchLink)),
    canOpenURL: async () => true,
    openURL: async (url) => void system.opened.push(url),
    openSettings: async () => void system.opened.push('app-settings:'),
  }),
)

replaceNativeModule('DeviceEventManager', () => ({
  invokeDefaultBackPressHandler: () => setAppState('background'),
}))

replaceNativeModule('PlatformConstants', () => ({
  getConstants: () => ({
    reactNativeVersion: { major: 1000, minor: 0, patch: 0 },
    ...(PLATFORM === 'ios' ? { osVersion: '18.0', interfaceIdiom: 'phone' } : { Version: 35, Release: '15' }),
  }),
}))

replaceNativeModule('DeviceInfo', () => ({
  getConstants: () => ({ Dimensions: { window: system.window, screen: system.window } }),
}))

replaceFile<{ default: typeof import('expo').registerRootComponent }>(
  'expo',
  'src/launch/registerRootComponent',
  () => ({
    default(component) {
      system.rootComponent = () => component as ComponentType
    },
  }),
)
