import type { Query } from '@tanstack/react-query'
import type { Chat } from '@telemed/client/chat/chat'
import { isPassing } from '@telemed/client/result'
import { MAX_CHECKED_IDS } from '@telemed/contract/cache'
import type { Hint } from '@telemed/contract/socket'
import { SECOND } from '@telemed/domain/time'
import { useEffect } from 'react'
import { groundsOf } from './cacheable'
import { useChat } from './chat'
import { storedThreadIds } from './chat-storage'
import { client } from './client'
import { onFrame } from './live'
import { isOffline } from './offline'
import { queryClient } from './query-client'
import { isLoss } from './read'
import { useSignedIn } from './session'
import { restoreQueries } from './stored-queries'
import type { Vault } from './vault'

const MAY_REVOKE: Hint['kind'][] = ['act', 'network', 'conversation', 'patient', 'document', 'clock']
/** One change sends several hints. */
const GATHER_MS = SECOND / 4
const RETRY_MS = 10 * SECOND

/** Takes off the device, at each contact, whatever its reader may no longer see. */
export function useRevocation(): void {
  const { vault } = useSignedIn()
  const chat = useChat()

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    let retry: ReturnType<typeof setTimeout> | undefined
    let isStopped = false
    function checkSoon(): void {
      clearTimeout(retry)
      timer ??= setTimeout(async () => {
        timer = undefined
        if (isOffline.get() || (await dropRevoked(vault, chat)) || isStopped) return
        clearTimeout(retry)
        retry = setTimeout(checkSoon, RETRY_MS)
      }, GATHER_MS)
    }

    // Without waiting for the socket, which a proxy may refuse.
    checkSoon()
    const stops = [
      isOffline.subscribe(checkSoon),
      onFrame((frame) => {
        if (frame.type === 'ready' || (frame.type === 'hint' && MAY_REVOKE.includes(frame.kind))) checkSoon()
      }),
    ]
    return () => {
      isStopped = true
      for (const stop of stops) stop()
      clearTimeout(timer)
      clearTimeout(retry)
    }
  }, [vault, chat])
}

/** Asks by id, since reading things again would record them as viewed. Says whether the matter is settled. */
async function dropRevoked(vault: Vault, chat: Chat): Promise<boolean> {
  const cache = queryClient.getQueryCache()
  // What is on screen is being read again, and changes better by itself than by being emptied.
  await Promise.allSettled(cache.findAll({ fetchStatus: 'fetching' }).map(({ promise }) => promise))
  restoreQueries()
  const threadIds = storedThreadIds(vault)
  const held = [...new Set([...threadIds, ...cache.getAll().flatMap(idsIn)])]

  for (let from = 0; from < held.length; from += MAX_CHECKED_IDS) {
    const ids = held.slice(from, from + MAX_CHECKED_IDS)
    const result = await client.cache.check({ ids })
    if (!result.ok) return !isPassing(result)

    const lost = new Set(ids)
    for (const id of result.value.keep) lost.delete(id)
    for (const id of threadIds) if (lost.has(id)) chat.forget(id)
    for (const query of cache.getAll()) if (idsIn(query).some((id) => lost.has(id))) strip(query, lost)
  }
  return true
}

/** A reading is one view, a page of rows, or pages of rows. */
interface Held {
  pages?: Held[]
  items?: Held[]
}

function rowsOf(data: Held | undefined): Held[] {
  if (!data || isLoss(data)) return []
  return data.pages?.flatMap(rowsOf) ?? data.items ?? [data]
}

function idsIn({ queryKey, state }: Query): string[] {
  return rowsOf(state.data as Held | undefined).flatMap((row) => groundsOf(queryKey, row))
}

/** A list keeps its other rows, for reading offline. */
function strip({ queryKey, state }: Query, lost: Set<string>): void {
  const isKept = (row: Held): boolean => !groundsOf(queryKey, row).some((id) => lost.has(id))
  const { pages } = state.data as Held
  if (!pages) return void queryClient.resetQueries({ queryKey, exact: true })

  queryClient.setQueryData(queryKey, {
    ...(state.data as Held),
    pages: pages.map((page) => ({ ...page, items: page.items?.filter(isKept) })),
  })
  void queryClient.invalidateQueries({ queryKey, exact: true })
}
