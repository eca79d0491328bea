import { UNREACHABLE } from '@telemed/client/result'
import {
  openSocket,
  type Socket,
  type SocketCall,
  type SocketState,
  type WebSocketClass,
} from '@telemed/client/socket'
import type { ServerFrame } from '@telemed/contract/socket'
import { useEffect } from 'react'
import { onWake } from '@/platform/device'
import { leaveCrumb } from '@/platform/monitor/monitor-trail'
import { serverAddress } from '@/platform/server-address'
import { createStore, type Store } from '@/platform/store'
import { credentials } from './client'
import { followHint } from './hints'
import { isOffline, probeServer } from './offline'
import { refresh } from './query-client'
import { checkSession, useSignedIn } from './session'

export const socketState: Store<SocketState> = createStore<SocketState>('connecting')

const listeners = new Set<(frame: ServerFrame) => void>([
  (frame) => frame.type === 'hint' && followHint(frame),
])
let current: Socket | null = null

/** Hears every frame of the app's one socket, until the returned function is called. */
export function onFrame(listener: (frame: ServerFrame) => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export const callServer: SocketCall = async (endpoint, input) =>
  current ? current.call(endpoint, input) : UNREACHABLE

/** Keeps what is on screen up to date for as long as someone is signed in. */
export function useLive(): void {
  const { accountId, professional } = useSignedIn().session
  const isSuspended = professional?.status === 'suspended'

  useEffect(() => {
    if (isSuspended) return onWake(checkSession)

    const socket = openSocket({
      baseUrl: serverAddress.get(),
      credentials: { ...credentials.get(), accountId },
      WebSocket: WebSocket as WebSocketClass,
      onFrame(frame) {
        for (const listener of listeners) listener(frame)
      },
      onState(state) {
        socketState.set(state)
        leaveCrumb(`socket ${state}`)
        // A browser is not told why a socket was refused, and anything may have changed while it was down.
        if (state !== 'connecting') void checkSession()
        if (state === 'open') void refresh()
        if (state === 'open' && isOffline.get()) void probeServer()
      },
    })
    current = socket
    const stopWaking = onWake(socket.wake)
    const stopWatching = isOffline.subscribe(() => {
      if (isOffline.get()) return
      socket.wake()
      void refresh()
    })
    return () => {
      stopWaking()
      stopWatching()
      socket.close()
      current = null
      socketState.set('connecting')
    }
  }, [accountId, isSuspended])
}
