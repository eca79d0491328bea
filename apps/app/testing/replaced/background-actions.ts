import type Service from 'react-native-background-actions'
import type { BackgroundTaskOptions } from 'react-native-background-actions'
import { allowed } from '../permissions'
import { replacePackage } from '../replace'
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
