import { type Chat, createChat } from '@telemed/client/chat/chat'
import { useEffect } from 'react'
import { newId } from '@/platform/device'
import { warnBeforeClosing } from '@/platform/navigation/closing'
import { onOtherTabWrite } from '@/platform/other-tabs'
import { isAppVisible } from '@/platform/visibility'
import { refreshChatLists } from './chat-lists'
import { holdsUnsentMessages, OUTGOING, queueStorageIn, threadCacheIn } from './chat-storage'
import { client } from './client'
import { serverNow } from './clock'
import { callServer, onFrame } from './live'
import { type SignedIn, sessionState, useSignedIn } from './session'
import type { Vault } from './vault'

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
    onListChange: refreshChatLists,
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

/** Sends and receives for as long as a verified professional is signed in, whichever screen is in front. */
export function useRunningChat(): void {
  const signedIn = useSignedIn()
  const { run } = engineOf(signedIn)
  const mayChat = signedIn.session.professional?.status === 'verified'
  useEffect(() => (mayChat ? run() : undefined), [run, mayChat])
}

// On a shared browser, what is unsent dies with the tab.
warnBeforeClosing(() => {
  const state = sessionState.get()
  return state.phase === 'signedIn' && !state.session.ownDevice && holdsUnsentMessages(state.vault)
})
