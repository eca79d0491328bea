import {
  type CallEnding,
  type CallEvents,
  type CallService,
  type CallState,
  IDLE,
  type TicketSource,
} from '@telemed/client/call/call-service'
import { createLocalMedia, type LocalMedia } from '@telemed/client/call/local-media'
import { createLoopbackCall } from '@telemed/client/call/loopback-call'
import { createWebRtcCall } from '@telemed/client/call/webrtc-call'
import type { Failure } from '@telemed/client/result'
import { createStore, type ReadonlyStore } from '@telemed/client/store'
import type { Ticket } from '@telemed/contract/call-views'
import { rtc } from '@/platform/call/rtc'
import { newId } from '@/platform/device'
import { leaveCrumb } from '@/platform/monitor/monitor-trail'
import { onPageExit } from '@/platform/navigation/page-exit'
import { serverAddress } from '@/platform/server-address'

export interface StayState extends CallState {
  /** Why the server gave no ticket. The phase is then `ended`, and `endedBecause` is its code. */
  refusal: Failure | null
}

/** One person's time in one room, over any number of rejoins. Mute and camera-off last through all of them. */
export interface Stay extends ReadonlyStore<StayState> {
  /** May be opened before joining, for a check. */
  media: LocalMedia
  /** Joins, or rejoins after an end. */
  join(): Promise<void>
  /** Ends every track, at any moment: also during a permission prompt or the request for a ticket. */
  leave(): void
}

export interface StayOptions {
  newTicket: TicketSource
  onDropped?(drop: CallEvents['dropped']): void
}

export function createStay({ newTicket, onDropped }: StayOptions): Stay {
  const media = createLocalMedia(rtc)
  const state = createStore<StayState>({ ...IDLE, refusal: null })
  let phaseNoted = IDLE.phase
  state.subscribe(() => {
    if (phaseNoted === state.get().phase) return
    phaseNoted = state.get().phase
    leaveCrumb(`call ${phaseNoted}`)
  })
  let call: CallService | null = null
  let attempt = 0
  let stopWatchingPage = (): void => {}

  function createCall({ iceServers }: Ticket): CallService {
    if (__DEV__ && process.env.EXPO_PUBLIC_LOOPBACK_CALL) return createLoopbackCall(media)
    return createWebRtcCall({
      rtc,
      media,
      iceServers,
      newTicket,
      newId,
      baseUrl: serverAddress.get(),
      WebSocket,
    })
  }

  function end(endedBecause: CallEnding | null, refusal: Failure | null = null): void {
    attempt++
    call = null
    stopWatchingPage()
    media.close()
    state.set({ ...IDLE, phase: 'ended', endedBecause, refusal })
  }

  function leave(): void {
    if (call) call.leave()
    else if (state.get().phase === 'joining') end('left')
    else media.close()
  }

  async function join(): Promise<void> {
    const { phase } = state.get()
    if (phase !== 'idle' && phase !== 'ended') return
    const mine = ++attempt
    stopWatchingPage = onPageExit(leave)
    state.set({ ...IDLE, phase: 'joining', refusal: null })
    // Nothing waits for the devices: someone who is still reading the prompt already sees the others.
    void media.open()

    const ticket = await newTicket()
    if (mine !== attempt) return
    if (!ticket.ok) return end(ticket.code, ticket)

    const joined = createCall(ticket.value)
    call = joined
    if (onDropped) joined.on('dropped', onDropped)
    joined.subscribe(() => {
      const next = joined.get()
      if (call !== joined) return
      if (next.phase === 'ended') end(next.endedBecause)
      else state.set({ ...next, refusal: null })
    })
    joined.join(ticket.value.roomName, ticket.value.token)
  }

  return { get: state.get, subscribe: state.subscribe, media, join, leave }
}
