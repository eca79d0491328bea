import { beforeEach } from '@jest/globals'
import type { Permission, PermissionsAndroid } from 'react-native'
import type Service from 'react-native-background-actions'
import type { BackgroundTaskOptions } from 'react-native-background-actions'
import { allowed } from '../permissions'
import { replaceNativeModule, replacePackage } from '../replace'
import { system } from './react-native'

/** Android's foreground service. */
export const service = { running: null as BackgroundTaskOptions | null }

replacePackage<{ default: Pick<typeof Service, 'start' | 'stop'> }>('react-native-background-actions', () => {
  let isStarting = false
  service.running = null
  // Each of these ends the process on Android 14. A logged error fails the test.
  const crash = (cause: string): void => console.error(`The foreground service crashed the app: ${cause}`)
  return {
    default: {
      async start(task, options) {
        if (!allowed.microphone) crash('no permission for the microphone')
        if (system.appState !== 'active') crash('started from the background')
        isStarting = true
        setTimeout(() => {
          isStarting = false
          service.running = options
          void task()
        })
      },
      async stop() {
        if (isStarting) crash('stopped before it had started')
        service.running = null
      },
    },
  }
})

/** What was asked of Android through React Native itself, and granted. */
export const granted = new Set<Permission>()
beforeEach(() => granted.clear())

replaceNativeModule<{
  checkPermission: (typeof PermissionsAndroid)['check']
  requestPermission: (typeof PermissionsAndroid)['request']
}>('PermissionsAndroid', () => ({
  checkPermission: async (permission) => granted.has(permission),
  async requestPermission(permission) {
    granted.add(permission)
    return 'granted'
  },
}))
