import { jest } from '@jest/globals'
import { cleanupAsync, render } from '@testing-library/react-native'
import { createElement } from 'react'
import { dropConnections } from './network'
import { installNativeModules } from './replace'
import { system } from './replaced/react-native'
import { installTimers, stopTimers } from './timers'

/** Starts the app from cold, by its icon or by a link. What the phone has stored in this test stays. */
export async function launchApp(link: string | null = null): Promise<void> {
  await closeApp()
  jest.resetModules()
  Object.assign(system, { launchLink: link, appState: 'active' })
  installNativeModules()
  installTimers()
  // React Native's own network classes, then Expo's additions, in the order of a real start.
  jest.requireActual('react-native/Libraries/Core/setUpXHR')
  jest.requireActual('expo/src/winter')

  jest.requireActual('../index')
  render(createElement(system.rootComponent()))
}

/** Ends the app, with its timers and connections. */
export async function closeApp(): Promise<void> {
  try {
    await cleanupAsync()
  } finally {
    dropConnections()
    stopTimers()
    hideLazyGlobals()
  }
}

/** Jest reads every listed global when it resets modules, which would load those that the app never used. */
function hideLazyGlobals(): void {
  for (const [name, { get, configurable }] of Object.entries(Object.getOwnPropertyDescriptors(globalThis)))
    if (get && configurable) Object.defineProperty(globalThis, name, { enumerable: false })
}
