import type { Ticket } from '@telemed/contract/call-views'
import type { Party, RoomEnding } from '@telemed/contract/room'
import type { Result } from '../result'
import type { ReadonlyStore } from '../store'

export type LinkQuality = 'connecting' | 'good' | 'poor' | 'lost'

export const isUp = (link: LinkQuality): boolean => link === 'good' || link === 'poor'

export interface Participant extends Party {
  link: LinkQuality
  /** What they say that they are sending. */
  microphone: boolean
  camera: boolean
  /** They have paused their picture to save the sound. */
  isVideoPaused: boolean
  /** Apart, since a video element with a track that has no frames stays silent. Null until both sides are admitted. */
  sound: MediaStream | null
  picture: MediaStream | null
}

export type CallEnding = RoomEnding | 'left' | 'unreachable'

export interface CallState {
  phase: 'idle' | 'joining' | 'connected' | 'reconnecting' | 'ended'
  endedBecause: CallEnding | null
  /** False for a guest in the waiting room. */
  isAdmitted: boolean
  /** The others. */
  participants: Participant[]
  /** We have paused our own picture to someone, to save the sound. */
  isVideoPaused: boolean
  lastMessageSeq: number
}

export const IDLE: CallState = {
  phase: 'idle',
  endedBecause: null,
  isAdmitted: false,
  participants: [],
  isVideoPaused: false,
  lastMessageSeq: 0,
}

export interface CallEvents {
  participantConnected: Participant
  reconnecting: undefined
  disconnected: CallEnding
  /** A connection that was up went down, and has come back or been given up. */
  dropped: { msAgo: number; recovered: boolean }
}

/** One stay in one room. To rejoin, make another, on the same `LocalMedia`. */
export interface CallService extends ReadonlyStore<CallState> {
  join(roomName: string, token: string): void
  leave(): void
  on<Name extends keyof CallEvents>(event: Name, listener: (detail: CallEvents[Name]) => void): () => void
}

/** Asks the server for a new token and new relay credentials, at each reconnection. */
export type TicketSource = () => Promise<Result<Ticket>>

export interface Emitter extends Pick<CallService, 'on'> {
  emit<Name extends keyof CallEvents>(event: Name, detail: CallEvents[Name]): void
}

export function createEmitter(): Emitter {
  const listeners = new Set<{ event: keyof CallEvents; listener(detail: never): void }>()
  return {
    on(event, listener) {
      const entry = { event, listener }
      listeners.add(entry)
      return () => listeners.delete(entry)
    },
    emit(event, detail) {
      for (const entry of [...listeners]) if (entry.event === event) entry.listener(detail as never)
    },
  }
}
