import { dirname, join } from 'node:path'
import { jest } from '@jest/globals'
import { NativeModules } from 'react-native'
import { host } from './host'

export const PLATFORM = process.env.EXPO_OS === 'ios' ? 'ios' : 'android'

/**
 * Replaces a package. `make` runs once in each launch of the app, so what it holds dies with the app, as
 * listeners do. What the phone keeps belongs outside it, and is reset in a `beforeEach`.
 */
export function replacePackage<Library>(name: string, make: () => Partial<Library>): void {
  jest.doMock(name, () => ({ __esModule: true, ...make() }))
}

/** Replaces the one file through which a package reaches its native side, so that the rest of it runs. */
export function replaceFile<Exports extends object>(name: string, file: string, make: () => Exports): void {
  replacePackage<Exports>(join(dirname(host.require.resolve(`${name}/package.json`)), file), make)
}

const nativeModules = new Map<string, () => unknown>()

/** Replaces an entry of React Native's `NativeModules`, under which the library's own JavaScript runs. */
export function replaceNativeModule<Module>(name: string, make: () => Module): void {
  if (nativeModules.has(name)) throw new Error(`Two files replace the native module ${name}`)
  nativeModules.set(name, make)
}

export function installNativeModules(): void {
  for (const [name, make] of nativeModules) {
    const value = Object.assign({ addListener() {}, removeListeners() {} }, make())
    Object.defineProperty(NativeModules, name, { configurable: true, value })
  }
}

/** Sends an event from the native side to the app that is running. */
export function emit(event: string, payload?: unknown): void {
  jest.requireActual<typeof import('react-native')>('react-native').DeviceEventEmitter.emit(event, payload)
}

/** What Expo's modules reject with. */
export function codedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code })
}
