import Volume2 from 'lucide-react-native/icons/volume-2'
import { type ReactElement, useState } from 'react'
import { playTestSound } from '@/platform/call/sound-check'
import { useStore } from '@/platform/store'
import { LargeButton } from '@/ui/large/button'
import { LargePage } from '@/ui/large/page'
import { LargeNote, LargeText } from '@/ui/large/text'
import { DeviceTroubles, MicrophoneMeter, OwnPicture, TurnOnButtons } from './devices'
import type { StepProps } from './journey'
import { useGuestTexts } from './texts'
import { useBusy } from './use-busy'

type Props = StepProps & { onHelp(): void }

/** Comes before the device's own prompt, which people refuse when it takes them by surprise. */
export function PermissionPage({ journey, visit, onHelp }: Props): ReactElement {
  const texts = useGuestTexts()
  const { isEarly } = useStore(journey)

  async function check(withCamera: boolean): Promise<void> {
    // Both wishes are settled before anything opens, so that one prompt asks for the two.
    const { media } = journey.stay
    await Promise.all([media.setOn('microphone', true), media.setOn('camera', withCamera)])
    journey.goTo('check')
  }

  return (
    <LargePage position={isEarly ? undefined : texts.step(2)} title={texts.permission}>
      <LargeText>{texts.permissionWhy(visit.appointment.professionalName)}</LargeText>
      <LargeText strong>{texts.permissionHow}</LargeText>
      <LargeButton look="filled" label={texts.turnOn} onPress={() => check(true)} />
      <LargeButton label={texts.soundOnly} onPress={() => check(false)} />
      <LargeButton look="link" label={texts.help} onPress={onHelp} />
      <LargeButton look="link" label={texts.back} onPress={() => journey.goTo(isEarly ? 'early' : 'code')} />
    </LargePage>
  )
}

export function CheckPage({ journey, onHelp }: Props): ReactElement {
  const texts = useGuestTexts()
  const { media } = journey.stay
  const { isEarly } = useStore(journey)
  const { camera, microphone, isOpening } = useStore(media)
  const [hasPlayed, setPlayed] = useState(false)
  const [isPlaying, play] = useBusy(() => playTestSound().then(() => setPlayed(true)))
  const lacksCamera = camera.isOn && camera.problem !== null
  const lacksMicrophone = microphone.isOn && microphone.problem !== null

  const [isEntering, goOn] = useBusy(async () => {
    if (isEarly) return journey.goTo('early')
    if (lacksCamera) void media.setOn('camera', false)
    if (lacksMicrophone) void media.setOn('microphone', false)
    await journey.enter()
  })
  const onward =
    (isEarly && texts.testDone) ||
    (lacksMicrophone && texts.withoutMicrophone) ||
    (lacksCamera && texts.soundOnly) ||
    texts.enter
  const hasTrouble = lacksCamera || lacksMicrophone
  const onwardButton = (
    <LargeButton
      look={lacksMicrophone ? 'outline' : 'filled'}
      label={onward}
      isBusy={isEntering}
      onPress={goOn}
    />
  )

  return (
    <LargePage position={isEarly ? undefined : texts.step(2)} title={texts.check}>
      {isOpening && !microphone.track && !lacksMicrophone && (
        <LargeNote tone="info" text={texts.chooseAllow} />
      )}
      <DeviceTroubles media={media} />
      {hasTrouble && onwardButton}
      <OwnPicture media={media} />
      {microphone.track && <MicrophoneMeter track={microphone.track} />}
      <LargeButton icon={Volume2} label={texts.playSound} isBusy={isPlaying} onPress={play} />
      {hasPlayed && <LargeText role="status">{texts.soundHelp}</LargeText>}
      {!hasTrouble && onwardButton}
      <TurnOnButtons media={media} />
      <LargeButton look="link" label={texts.help} onPress={onHelp} />
    </LargePage>
  )
}
