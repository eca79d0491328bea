import { hashKey, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query'
import { BUILD } from '@/platform/network'
import { mayBeStored } from './cacheable'
import { queryClient } from './query-client'
import { sessionState } from './session'
import type { Vault } from './vault'

const PREFIX = 'query/'
/** A fraction of what any browser allows, so that unsent work always finds room. */
const MAX_STORED_CHARACTERS = 1_000_000
/** Each page of a restored list is read again, one after the other. */
const MAX_STORED_PAGES = 10

interface Entry {
  /** Another build may expect answers of another shape. */
  build: string
  key: QueryKey
  at: number
  data: unknown
}

let vault: Vault | null = null
/** The size of each entry, the least recently read first. */
const sizes = new Map<string, number>()

/** Mirrors the query cache in the vault, an entry for each reading, so that tabs do not undo each other's writes. */
export function storeQueries(): void {
  sessionState.subscribe(() => {
    const state = sessionState.get()
    const current = state.phase === 'signedIn' ? state.vault : null
    if (current === vault) return
    vault = current
    sizes.clear()
    restoreQueries()
  })

  const cache = queryClient.getQueryCache()
  cache.subscribe((event) => {
    const { query } = event
    if (event.type === 'removed') remove(PREFIX + query.queryHash)
    else if (event.type === 'updated' && ['success', 'setState'].includes(event.action.type))
      if (cache.get(query.queryHash) === query && mayBeStored(query.queryKey)) store(query)
  })
}

let isRestoring = false

/** Takes in what is stored and newer than what this tab knows, except under a list that is being read. */
export function restoreQueries(): void {
  const stored = (vault?.names('cache', PREFIX) ?? [])
    .map((name) => ({ name, entry: vault?.read<Entry>('cache', name) }))
    .sort((a, b) => (a.entry?.at ?? 0) - (b.entry?.at ?? 0))

  isRestoring = true
  for (const { name, entry } of stored) {
    if (entry?.build !== BUILD) remove(name)
    else if (isNews(entry)) {
      queryClient.setQueryData(entry.key, entry.data, { updatedAt: entry.at })
      count(name, entry)
    }
  }
  isRestoring = false
}

function isNews({ key, at }: Entry): boolean {
  const known = queryClient.getQueryCache().get(hashKey(key))
  return !known || (!known.isActive() && at > known.state.dataUpdatedAt)
}

function store({ queryHash, queryKey, state }: Query): void {
  if (isRestoring) return
  const name = PREFIX + queryHash
  const entry: Entry = { build: BUILD, key: queryKey, at: state.dataUpdatedAt, data: firstPages(state.data) }
  // An older entry must not stand in for one that found no room.
  if (state.data !== undefined && vault?.write('cache', name, entry)) count(name, entry)
  else remove(name)
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams = [] } = (data ?? {}) as Partial<InfiniteData<unknown>>
  if (!pages) return data
  return { pages: pages.slice(0, MAX_STORED_PAGES), pageParams: pageParams.slice(0, MAX_STORED_PAGES) }
}

function count(name: string, entry: Entry): void {
  sizes.delete(name)
  sizes.set(name, name.length + JSON.stringify(entry).length)
  let total = [...sizes.values()].reduce((sum, size) => sum + size, 0)
  for (const [oldest, size] of sizes) {
    if (total <= MAX_STORED_CHARACTERS) break
    remove(oldest)
    total -= size
  }
}

function remove(name: string): void {
  sizes.delete(name)
  vault?.write('cache', name, undefined)
}
