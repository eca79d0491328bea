import type { LocalMedia } from '@telemed/client/call/local-media'
import { useSyncExternalStore } from 'react'
import { useCallSound } from '@/platform/call/call-sound'
import { useKeepAwake } from '@/platform/call/keep-awake'
import { useStageTexts } from './stage-texts'

/** Keeps the screen on and the sound going, for professionals and guests alike. */
export function useDeviceInCall(media: LocalMedia, isInCall: boolean): void {
  const hasMicrophone = useSyncExternalStore(media.subscribe, () => media.get().microphone.track !== null)
  useKeepAwake(isInCall)
  useCallSound({ isInCall, hasMicrophone, notice: useStageTexts().inProgress })
}
