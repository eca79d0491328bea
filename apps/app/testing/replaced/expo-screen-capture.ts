import type * as Library from 'expo-screen-capture'
import { codedError, PLATFORM, replacePackage } from '../replace'

export const switcher = { showsApp: true }

replacePackage<typeof Library>('expo-screen-capture', () => {
  switcher.showsApp = true
  const set = (showsApp: boolean) => async () => void Object.assign(switcher, { showsApp })
  const onIos = (work: () => Promise<void>) =>
    PLATFORM === 'ios' ? work : () => Promise.reject(codedError('ERR_UNAVAILABLE', 'Not on Android'))
  return {
    preventScreenCaptureAsync: set(false),
    allowScreenCaptureAsync: set(true),
    enableAppSwitcherProtectionAsync: onIos(set(false)),
    disableAppSwitcherProtectionAsync: onIos(set(true)),
  }
})
