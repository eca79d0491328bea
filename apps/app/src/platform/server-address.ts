import { readAddress } from '@telemed/domain/phones/server-address'
import { deviceShelf, writeToken } from './storage'
import { createStore, type Store } from './store'

const KEY = 'server'

const builtIn = readAddress(process.env.EXPO_PUBLIC_SERVER_URL ?? '')
const builtInOrigin = builtIn && `${builtIn.scheme ?? 'https'}://${builtIn.host}`

/** Whether the address was set when the app was built. */
export const IS_SERVER_FIXED: boolean = builtIn !== null

/** The server's origin. Empty until one is chosen. */
export const serverAddress: Store<string> = createStore(deviceShelf.get(KEY) ?? '')

/** Nothing that one server gave may reach another, so the token and all that is stored go first. */
export function moveToServer(origin: string): void {
  writeToken(undefined)
  for (const key of deviceShelf.keys()) if (key !== 'language') deviceShelf.set(key, null)
  remember(origin)
}

function remember(origin: string): void {
  deviceShelf.set(KEY, origin)
  serverAddress.set(origin)
}

// An iPhone's keychain outlives the app, so a token beside an empty shelf is an earlier installation's.
// Version 0.1.0 stored no address, and what it left is its built-in server's.
if (builtInOrigin && builtInOrigin !== serverAddress.get()) {
  if (serverAddress.get() || deviceShelf.keys().length === 0) moveToServer(builtInOrigin)
  else remember(builtInOrigin)
}
