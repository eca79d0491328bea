import type InCallManager from 'react-native-incall-manager'
import { replacePackage } from '../replace'

type Used = Pick<typeof InCallManager, 'start' | 'stop' | 'startRingback' | 'stopRingback'>

export const audio = { route: 'earpiece' as 'earpiece' | 'loudspeaker', isRinging: false }

replacePackage<{ default: Used }>('react-native-incall-manager', () => {
  const set = (changes: Partial<typeof audio>): void => void Object.assign(audio, changes)
  set({ route: 'earpiece', isRinging: false })
  return {
    default: {
      start: (setup) => set({ route: setup?.media === 'video' ? 'loudspeaker' : 'earpiece' }),
      stop: () => set({ route: 'earpiece' }),
      startRingback: () => set({ isRinging: true }),
      stopRingback: () => set({ isRinging: false }),
    },
  }
})
