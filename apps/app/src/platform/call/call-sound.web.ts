import type { CallSound } from './call-sound'

/** A browser chooses the loudspeaker itself, and keeps a hidden tab's call going. */
export function useCallSound(_call: CallSound): void {}
