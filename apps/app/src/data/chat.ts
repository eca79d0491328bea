import { type Chat, createChat } from '@telemed/client/chat/chat'
import { api } from '@telemed/contract/api'
import { useEffect } from 'react'
import { warnBeforeClosing } from '@/platform/closing'
import { newId } from '@/platform/device'
import { onOtherTabWrite } from '@/platform/other-tabs'
import { isAppVisible } from '@/platform/visibility'
import { holdsUnsentMessages, OUTGOING, queueStorageIn, threadCacheIn } from './chat-storage'
import { client } from './client'
import { serverNow } from './clock'
import { callServer, onFrame } from './live'
import { keyOf, refresh } from './query-client'
import { type SignedIn, sessionState, useSignedIn } from './session'
import type { Vault } from './vault'

const LIST_PAUSE_MS = 300

interface Engine {
  chat: Chat
  /** Ties it to the socket and the device, until the returned function ends it. */
  run(): () => void
}

const engines = new WeakMap<Vault, Engine>()

function engineOf({ session, vault }: SignedIn): Engine {
  const known = engines.get(vault)
  if (known) return known

  const threadCache = threadCacheIn(vault)
  const chat = createChat({
    me: session.accountId,
    client,
    call: callServer,
    queueStorage: queueStorageIn(vault),
    threadCache,
    now: serverNow,
    newId,
    onListChange: refreshLists,
  })

  function run(): () => void {
    const stops = [
      onFrame(chat.onFrame),
      onOtherTabWrite((key) => key.includes(OUTGOING) && chat.queue.drain()),
      isAppVisible.subscribe(threadCache.flush),
    ]
    chat.queue.drain()
    return () => {
      for (const stop of stops) stop()
      chat.close()
      engines.delete(vault)
    }
  }

  engines.set(vault, { chat, run })
  return { chat, run }
}

/** The chat of whoever is signed in. */
export function useChat(): Chat {
  return engineOf(useSignedIn()).chat
}

/** Sends and receives for as long as someone is signed in, whichever screen is in front. */
export function useRunningChat(): void {
  const { run } = engineOf(useSignedIn())
  useEffect(run, [run])
}

let isListStale = false
let isRefreshing = false

/** One read at a time, with a pause: in a busy channel, reads that cancel each other would never finish. */
async function refreshLists(): Promise<void> {
  isListStale = true
  if (isRefreshing) return
  isRefreshing = true
  while (isListStale) {
    isListStale = false
    await Promise.all([api.chat.list, api.chat.unread].map((one) => refresh({ queryKey: keyOf(one) })))
    await new Promise((resolve) => setTimeout(resolve, LIST_PAUSE_MS))
  }
  isRefreshing = false
}

// On a shared browser, what is unsent dies with the tab.
warnBeforeClosing(() => {
  const state = sessionState.get()
  return state.phase === 'signedIn' && !state.session.ownDevice && holdsUnsentMessages(state.vault)
})
