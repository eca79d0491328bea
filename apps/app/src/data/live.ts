import { openSocket, type SocketState, type WebSocketClass } from '@telemed/client/socket'
import { useEffect } from 'react'
import { onWake, SERVER_URL } from '@/platform/device'
import { createStore, type Store } from '@/platform/store'
import { credentials } from './client'
import { followHint } from './hints'
import { refresh } from './query-client'
import { checkSession, useSignedIn } from './session'

export const socketState: Store<SocketState> = createStore<SocketState>('connecting')

/** Keeps what is on screen up to date for as long as someone is signed in. */
export function useLive(): void {
  const { accountId, professional } = useSignedIn().session
  const isSuspended = professional?.status === 'suspended'

  useEffect(() => {
    if (isSuspended) return onWake(checkSession)

    const socket = openSocket({
      baseUrl: SERVER_URL,
      credentials: { ...credentials.get(), accountId },
      WebSocket: WebSocket as WebSocketClass,
      onFrame: (frame) => frame.type === 'hint' && followHint(frame),
      onState(state) {
        socketState.set(state)
        // A browser is not told why a socket was refused, and anything may have changed while it was down.
        if (state !== 'connecting') void checkSession()
        if (state === 'open') void refresh()
      },
    })
    const stopWaking = onWake(socket.wake)
    return () => {
      stopWaking()
      socket.close()
    }
  }, [accountId, isSuspended])
}
