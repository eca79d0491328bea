import { getRandomBytes } from 'expo-crypto'
import * as SecureStore from 'expo-secure-store'
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite'

export interface Shelf {
  get(key: string): string | null
  /** Null removes the key. Says whether there was room. */
  set(key: string, value: string | null): boolean
  keys(): string[]
}

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** A SQLCipher database whose key is in the keychain. A new key names a new file, so the two never mismatch. */
function openEncrypted(): SQLiteDatabase {
  let key = SecureStore.getItem('shelf-key', THIS_DEVICE_ONLY)
  if (!key) {
    key = Array.from(getRandomBytes(36), (byte) => byte.toString(16).padStart(2, '0')).join('')
    SecureStore.setItem('shelf-key', key, THIS_DEVICE_ONLY)
  }
  const database = openDatabaseSync(`shelf-${key.slice(64)}.db`)
  database.execSync(`pragma key = "x'${key.slice(0, 64)}'"`)
  database.execSync(
    'pragma secure_delete = on; create table if not exists shelf (key text primary key, value text not null)',
  )
  return database
}

const database = openEncrypted()

/** Outlives the app. */
export const deviceShelf: Shelf = {
  get: (key) =>
    database.getFirstSync<{ value: string }>('select value from shelf where key = ?', key)?.value ?? null,
  set(key, value) {
    try {
      if (value === null) database.runSync('delete from shelf where key = ?', key)
      else database.runSync('replace into shelf values (?, ?)', key, value)
      return true
    } catch {
      return false
    }
  },
  keys: () => database.getAllSync<{ key: string }>('select key from shelf').map(({ key }) => key),
}

/** In a browser, dies with the tab. A phone has no such thing. */
export const tabShelf: Shelf = deviceShelf

/** Hears another tab of the browser set a key of the device's shelf. */
export function onSetElsewhere(_key: string, _listener: () => void): void {}

export function readToken(): string | undefined {
  return SecureStore.getItem('token', THIS_DEVICE_ONLY) || undefined
}

export function writeToken(token: string | undefined): void {
  SecureStore.setItem('token', token ?? '', THIS_DEVICE_ONLY)
}
