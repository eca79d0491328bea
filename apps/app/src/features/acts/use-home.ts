import type { ActSummary } from '@telemed/contract/acts'
import { useEffect, useRef } from 'react'
import { client } from '@/data/client'
import { serverNow, useNow } from '@/data/clock'
import { type Pages, readAhead, usePages } from '@/data/read'
import { localDate } from '@/ui/format'
import { endOfDay } from '@/ui/wall-time'

/** The day's end stays out of the cache's key, so that yesterday's list still opens without a network. */
const readHome = Object.assign(
  (input: Parameters<typeof client.home.get>[0]) =>
    client.home.get({ ...input, until: endOfDay(serverNow()), today: localDate(serverNow()) }),
  client.home.get,
)

export function readHomeAhead(): void {
  for (const group of ['todo', 'waiting'] as const) readAhead(readHome, { group })
}

/** One of Home's two lists, for the viewer's day. It is read again at midnight. */
export function useHome(group: 'todo' | 'waiting'): Pages<ActSummary> {
  const pages = usePages(readHome, { group })
  const until = endOfDay(useNow())
  const readUntil = useRef(until)
  useEffect(() => {
    if (readUntil.current !== until) pages.retry()
    readUntil.current = until
  })
  return pages
}
