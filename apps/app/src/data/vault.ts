import { newId } from '@/platform/device'
import { deviceShelf, type Shelf, tabShelf } from '@/platform/storage'

/** `cache` goes whenever a session ends. `kept` is unsent work, which waits out a time-out for the same person. */
export type Part = 'cache' | 'kept'

/** What the device holds for one person. */
export interface Vault {
  read<Value>(part: Part, name: string): Value | undefined
  /** Undefined removes the entry. Says whether there was room. */
  write(part: Part, name: string, value: unknown): boolean
  names(part: Part, prefix?: string): string[]
}

const PREFIX = 'vault/'
const SHELVES = [...new Set([tabShelf, deviceShelf])]

let closeCurrent = (): void => {}

/** Anything left by someone else goes, and this person's own unsent work moves to where it now belongs. */
export function openVault(accountId: string, ownDevice: boolean): Vault {
  catchUpWithSignOuts()
  const own = `${PREFIX}${accountId}/`
  const shelf = ownDevice ? deviceShelf : tabShelf
  forEachEntry((from, key) => {
    if (key.startsWith(own) && (from === shelf || !shelf.set(key, from.get(key)))) return
    from.set(key, null)
  })

  // A write that was still on its way when the session ended must not bring anything back.
  let isOpen = true
  closeCurrent = () => {
    isOpen = false
  }

  /** Unsent work comes before what can be fetched again, so the largest entries of the cache give way to it. */
  function makeRoom(fits: () => boolean): boolean {
    const entries = shelf
      .keys()
      .filter((key) => key.startsWith(`${own}cache/`))
      .map((key) => ({ key, size: shelf.get(key)?.length ?? 0 }))
    return entries.sort((a, b) => b.size - a.size).some(({ key }) => shelf.set(key, null) && fits())
  }

  return {
    read: (part, name) => JSON.parse(shelf.get(`${own}${part}/${name}`) ?? 'null') ?? undefined,
    write(part, name, value) {
      const put = (): boolean => shelf.set(`${own}${part}/${name}`, JSON.stringify(value) ?? null)
      return isOpen && (put() || (part === 'kept' && makeRoom(put)))
    },
    names: (part, prefix = '') =>
      shelf
        .keys()
        .flatMap((key) =>
          key.startsWith(`${own}${part}/${prefix}`) ? [key.slice(own.length + part.length + 1)] : [],
        ),
  }
}

/** An entry of whoever used the device last, before the server has said who that is. */
export function peekVault<Value>(part: Part, name: string): Value | undefined {
  let found: Value | undefined
  forEachEntry((shelf, key) => {
    if (key.endsWith(`/${part}/${name}`)) found ??= JSON.parse(shelf.get(key) ?? 'null')
  })
  return found
}

export function wipeVault(parts: Part[]): void {
  closeCurrent()
  forEachEntry((shelf, key) => {
    if (parts.includes(key.split('/')[2] as Part)) shelf.set(key, null)
  })
}

/** Changes at each sign-out. A tab keeps the value that it last saw. */
const SIGN_OUT_MARK = 'lastSignOut'
const MARK_SEEN = 'lastSignOutSeen'

export function markSignOut(): void {
  deviceShelf.set(SIGN_OUT_MARK, newId())
  catchUpWithSignOuts()
}

/** A tab that was discarded, or on another site, during a sign-out heard nothing of it and still holds its own copy. */
export function catchUpWithSignOuts(): void {
  const mark = deviceShelf.get(SIGN_OUT_MARK)
  if (tabShelf.get(MARK_SEEN) === mark) return
  forEachEntry((shelf, key) => shelf === tabShelf && shelf.set(key, null))
  tabShelf.set(MARK_SEEN, mark)
}

function forEachEntry(visit: (shelf: Shelf, key: string) => void): void {
  for (const shelf of SHELVES) for (const key of shelf.keys()) if (key.startsWith(PREFIX)) visit(shelf, key)
}
