import { createStore } from '../store'
import { type CallService, type CallState, createEmitter, IDLE, type Participant } from './call-service'
import type { LocalMedia } from './local-media'

/** A call with oneself, with no server: the other party shows one's own camera. For development and component tests. */
export function createLoopbackCall(media: LocalMedia): CallService {
  const state = createStore<CallState>(IDLE)
  const { on, emit } = createEmitter()
  let stopFollowing = (): void => {}

  function mirror(): Participant {
    const { microphone, preview } = media.get()
    const party = { id: 'loopback', role: 'guest', name: 'Loopback', admitted: true, away: false } as const
    return {
      ...party,
      link: 'good',
      microphone: microphone.isOn && microphone.track !== null,
      camera: preview !== null,
      isVideoPaused: false,
      sound: null,
      picture: preview,
    }
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    on,
    join() {
      if (state.get().phase !== 'idle') return
      const show = (): void =>
        state.set({ ...IDLE, phase: 'connected', isAdmitted: true, participants: [mirror()] })
      stopFollowing = media.subscribe(show)
      show()
      emit('participantConnected', mirror())
    },
    leave() {
      if (state.get().phase === 'ended') return
      stopFollowing()
      state.set({ ...IDLE, phase: 'ended', endedBecause: 'left' })
      media.close()
      emit('disconnected', 'left')
    },
  }
}
