import type { LocalMedia } from '@telemed/client/call/local-media'
import { type ReactElement, useEffect, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Picture } from '@/platform/call/media-view'
import { openSettings } from '@/platform/call/permissions'
import { watchLoudness } from '@/platform/call/sound-check'
import { useStore } from '@/platform/store'
import { LargeButton } from '@/ui/large/button'
import { LargeBar, LargeNote, LargeText, NumberedSteps } from '@/ui/large/text'
import { Stack } from '@/ui/stack'
import { RADIUS, useColors } from '@/ui/tokens'
import { useDeviceTroubles } from '../call/device-texts'
import { useGuestTexts } from './texts'
import { useBusy } from './use-busy'

/** A peak above a quiet room's hum. */
const VOICE = 0.04

export function OwnPicture({ media }: { media: LocalMedia }): ReactElement | null {
  const texts = useGuestTexts()
  const backgroundColor = useColors().sunken
  // Low enough that a small phone shows that there are buttons below.
  const height = Math.min(280, Math.max(140, useWindowDimensions().height - 560))
  const { preview, camera, facing } = useStore(media)
  if (!camera.isOn) return <LargeNote tone="info" text={texts.noPicture} />
  if (camera.problem && !preview) return null
  return (
    <View
      role="img"
      aria-label={texts.yourPicture}
      style={{ height, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor }}
    >
      {preview && <Picture stream={preview} mirrored={facing === 'user'} party="self" />}
    </View>
  )
}

export function MicrophoneMeter({ track }: { track: MediaStreamTrack }): ReactElement {
  const texts = useGuestTexts()
  const [level, setLevel] = useState(0)
  const [wasHeard, setHeard] = useState(false)
  useEffect(
    () =>
      watchLoudness(track, (loudness) => {
        // It falls slowly, or it would flicker between syllables.
        setLevel((before) => Math.max(Math.min(1, Math.sqrt(loudness)), before - 0.1))
        if (loudness > VOICE) setHeard(true)
      }),
    [track],
  )
  return (
    <Stack gap={8}>
      {/* Two lines' room, so that the buttons below do not move under a finger. */}
      <Stack justify="center" style={{ minHeight: 60 }}>
        <LargeNote isPlain tone={wasHeard ? 'success' : 'info'} text={wasHeard ? texts.heard : texts.speak} />
      </Stack>
      <LargeBar role="meter" label={texts.loudness} value={level} />
    </Stack>
  )
}

/** What is wrong with the camera or microphone, and the steps that mend it on this kind of device. */
export function DeviceTroubles({ media }: { media: LocalMedia }): ReactElement | null {
  const texts = useGuestTexts()
  const troubles = useDeviceTroubles(useStore(media))
  const [hasTried, setTried] = useState(false)
  const [isBusy, tryAgain] = useBusy(() => media.open().then(() => setTried(true)))
  if (troubles.length === 0) return null
  return (
    <Stack>
      {troubles.map(({ subject, title, steps }) => (
        <Stack key={subject}>
          <LargeNote tone="danger" text={title} />
          <NumberedSteps steps={[...steps, texts.thenTryAgain]} />
        </Stack>
      ))}
      {openSettings && <LargeButton label={texts.openSettings} onPress={openSettings} />}
      <LargeButton label={texts.tryAgain} isBusy={isBusy} onPress={tryAgain} />
      {hasTried && (
        <LargeText role="status">{openSettings ? texts.stillNot : texts.stillNotReload}</LargeText>
      )}
    </Stack>
  )
}

/** The way back from "sound only", or from going on without a microphone. */
export function TurnOnButtons({ media }: { media: LocalMedia }): ReactElement {
  const texts = useGuestTexts()
  const { camera, microphone } = useStore(media)
  return (
    <>
      {!camera.isOn && <LargeButton label={texts.useCamera} onPress={() => media.setOn('camera', true)} />}
      {!microphone.isOn && <LargeNote tone="warning" text={texts.microphoneOff} />}
      {!microphone.isOn && (
        <LargeButton label={texts.useMicrophone} onPress={() => media.setOn('microphone', true)} />
      )}
    </>
  )
}
