import type { InfiniteData } from '@tanstack/react-query'
import { type ConversationSummary, chat } from '@telemed/contract/chat'
import { keyOf, queryClient, refresh } from './query-client'

const PAUSE_MS = 300

let isStale = false
let isRefreshing = false

/** One read at a time, with a pause: in a busy channel, reads that cancel each other would never finish. */
export async function refreshChatLists(): Promise<void> {
  isStale = true
  if (isRefreshing) return
  isRefreshing = true
  while (isStale) {
    isStale = false
    await Promise.all([chat.list, chat.unread, chat.search].map((one) => refresh({ queryKey: keyOf(one) })))
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS))
  }
  isRefreshing = false
}

type Page = { items: ConversationSummary[] } | null

/** What the lists that were already read say of a conversation. It asks nothing of the server. */
export function listedConversation(
  isWanted: (conversation: ConversationSummary) => boolean,
): ConversationSummary | undefined {
  const pages = queryClient.getQueryData<InfiniteData<Page>>(keyOf(chat.list))?.pages ?? []
  return [...pages, queryClient.getQueryData<Page>(keyOf(chat.unread))]
    .flatMap((page) => page?.items ?? [])
    .find(isWanted)
}
