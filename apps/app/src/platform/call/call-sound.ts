import { SECOND } from '@telemed/domain/time'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'
import BackgroundService from 'react-native-background-actions'
import { isAppVisible } from '../visibility'
import { allowWirelessHeadsets, holdLoudspeaker } from './loudspeaker'

export interface CallSound {
  isInCall: boolean
  hasMicrophone: boolean
  /** What Android shows while the call goes on behind other apps. */
  notice: string
}

const START_MS = 10 * SECOND

const ignore = (): void => {}

/** Sends a call's sound to the loudspeaker or a headset, and keeps it going while the app is out of sight. */
export function useCallSound({ isInCall, hasMicrophone, notice }: CallSound): void {
  useEffect(() => (isInCall ? holdLoudspeaker() : undefined), [isInCall])

  const hold = useEffectEvent(() => holdMicrophone(notice))
  // On iOS, the audio background mode is all that it takes.
  const needsService = Platform.OS === 'android' && isInCall && hasMicrophone
  useEffect(() => (needsService ? hold() : undefined), [needsService])
}

/** The library runs one service at a time, so each waits for the end of the one before. */
let lastService: Promise<void> = Promise.resolve()

/**
 * Android silences the microphone of an app that is out of sight, and React Native stops its timers, unless a
 * foreground service runs. Starting one without the microphone's permission, or from the background, is a crash.
 */
function holdMicrophone(notice: string): () => void {
  let isHeld = true
  let wake = ignore
  const stopWatching = isAppVisible.subscribe(() => wake())
  const woken = (): Promise<void> =>
    new Promise((resolve) => {
      wake = resolve
    })

  async function serve(): Promise<void> {
    while (isHeld && !isAppVisible.get()) await woken()
    if (!isHeld) return
    await startService(notice)
    if (isHeld) allowWirelessHeadsets().catch(ignore)
    while (isHeld) await woken()
    await BackgroundService.stop()
  }
  lastService = lastService.then(serve).catch(ignore)
  return () => {
    isHeld = false
    stopWatching()
    wake()
  }
}

/** Resolves once the service runs its task, since stopping it any sooner is a crash too. */
function startService(notice: string): Promise<void> {
  return new Promise((resolve, reject) => {
    function task(): Promise<void> {
      resolve()
      return new Promise(ignore)
    }
    BackgroundService.start(task, {
      taskName: 'call',
      taskTitle: notice,
      taskDesc: '',
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['microphone'],
    }).catch(reject)
    // When Android refuses the service, the library says nothing.
    setTimeout(resolve, START_MS)
  })
}
