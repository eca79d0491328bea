import type { Shelf } from './storage'

function shelfOn(storage: Storage): Shelf {
  return {
    get: (key) => storage.getItem(key),
    set(key, value) {
      try {
        if (value === null) storage.removeItem(key)
        else storage.setItem(key, value)
        return true
      } catch {
        return false
      }
    },
    keys: () => Object.keys(storage),
  }
}

export const deviceShelf: Shelf = shelfOn(localStorage)
export const tabShelf: Shelf = shelfOn(sessionStorage)

export function onSetElsewhere(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => event.key === key && event.newValue !== null && listener())
}

/** A browser's token is an HttpOnly cookie, which no script sees. */
export function readToken(): string | undefined {
  return undefined
}

export function writeToken(_token: string | undefined): void {}
