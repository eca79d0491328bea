import { beforeEach } from '@jest/globals'
import type * as SecureStore from 'expo-secure-store'
import { PLATFORM, replaceFile } from '../replace'

type Options = SecureStore.SecureStoreOptions

/** By key. Each entry has the options that it was written with. */
export const keychain = new Map<string, { value: string; options: Options }>()
beforeEach(() => keychain.clear())

const ACCESSIBILITY = {
  AFTER_FIRST_UNLOCK: 0,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  ALWAYS: 2,
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 3,
  ALWAYS_THIS_DEVICE_ONLY: 4,
  WHEN_UNLOCKED: 5,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
} satisfies Partial<typeof SecureStore>

const read: typeof SecureStore.getItem = (key, options) => {
  const entry = keychain.get(key)
  return entry && entry.options.keychainService === options?.keychainService ? entry.value : null
}
const write = (value: string, key: string, options: Options): void =>
  void keychain.set(key, { value, options })

// The library's own JavaScript, above this, refuses bad keys and values.
replaceFile('expo-secure-store', 'build/ExpoSecureStore', () => ({
  default: {
    ...(PLATFORM === 'ios' && ACCESSIBILITY),
    getValueWithKeySync: read,
    getValueWithKeyAsync: async (key: string, options: Options) => read(key, options),
    setValueWithKeySync: write,
    setValueWithKeyAsync: async (value: string, key: string, options: Options) => write(value, key, options),
    deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
  },
}))
