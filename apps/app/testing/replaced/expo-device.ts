import type * as Application from 'expo-application'
import type * as Device from 'expo-device'
import { PLATFORM, replacePackage } from '../replace'

// Both are constants that Bugsnag's SDK reads, and the app does not.
replacePackage<typeof Device>('expo-device', () => ({
  isDevice: true,
  totalMemory: 6 * 1024 ** 3,
  ...(PLATFORM === 'ios'
    ? { manufacturer: 'Apple', modelName: 'iPhone 15', modelId: 'iPhone15,4', osVersion: '18.1' }
    : { manufacturer: 'Google', modelName: 'Pixel 8', modelId: null, osVersion: '15' }),
}))

replacePackage<typeof Application>('expo-application', () => ({ nativeBuildVersion: '1' }))
