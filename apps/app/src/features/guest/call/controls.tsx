import Camera from 'lucide-react-native/icons/camera'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import Video from 'lucide-react-native/icons/video'
import VideoOff from 'lucide-react-native/icons/video-off'
import type { ReactElement } from 'react'
import { useWindowDimensions, View, type ViewStyle } from 'react-native'
import { useStore } from '@/platform/store'
import type { Glyph } from '@/ui/icon'
import { LargeButton } from '@/ui/large/button'
import { LargeText } from '@/ui/large/text'
import { Inline } from '@/ui/stack'
import type { Journey, StepProps } from '../journey'
import { useGuestCallTexts } from './texts'

interface ControlsProps {
  journey: Journey
  onOpen(panel: 'messages' | 'share'): void
}

/** The window's width as large text leaves it. */
function useRoom(): number {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale
}

/** Where words and icons do not both fit, the words stay. */
function cell(room: number, icon: Glyph): { icon: Glyph | undefined; style: ViewStyle } {
  const share = room >= 900 ? '23%' : '45%'
  return {
    icon: room >= 400 ? icon : undefined,
    style: { flexGrow: 1, flexBasis: room >= 300 ? share : '100%' },
  }
}

/** Still there for screen readers. */
const UNSEEN = { position: 'absolute', width: 1, height: 1, overflow: 'hidden' } as const

/** "Hang up" is far from every other button, so that no double tap can land on it. */
export function TopBar({ journey, visit, isCompact }: StepProps & { isCompact: boolean }): ReactElement {
  const texts = useGuestCallTexts()
  const { media } = journey.stay
  const { camera } = useStore(media)
  const room = useRoom()
  const isTitleSeen = !isCompact && room >= 900
  const title = (
    <LargeText strong level={1} style={isTitleSeen ? { flexGrow: 2, flexBasis: '47%' } : UNSEEN}>
      {texts.title(visit.appointment.professionalName)}
    </LargeText>
  )
  if (isCompact) return title

  const flip = cell(room, SwitchCamera)
  return (
    <Inline wrap>
      {title}
      {camera.isOn ? (
        <LargeButton {...flip} label={texts.flip} onPress={media.flip} />
      ) : (
        <View style={flip.style} />
      )}
      <LargeButton
        {...cell(room, PhoneOff)}
        look="danger"
        label={texts.hangUp}
        onPress={() => journey.goTo('goodbye')}
      />
    </Inline>
  )
}

export function Controls({ journey, onOpen }: ControlsProps): ReactElement {
  const texts = useGuestCallTexts()
  const { media } = journey.stay
  const { microphone, camera } = useStore(media)
  const room = useRoom()
  return (
    <Inline wrap align="stretch">
      <LargeButton
        {...cell(room, microphone.isOn ? Mic : MicOff)}
        look={microphone.isOn ? 'outline' : 'warning'}
        label={microphone.isOn ? texts.mute : texts.unmute}
        onPress={() => media.setOn('microphone', !microphone.isOn)}
      />
      <LargeButton
        {...cell(room, camera.isOn ? Video : VideoOff)}
        look={camera.isOn ? 'outline' : 'warning'}
        label={camera.isOn ? texts.cameraOff : texts.cameraOn}
        onPress={() => media.setOn('camera', !camera.isOn)}
      />
      <LargeButton {...cell(room, MessageSquare)} label={texts.messages} onPress={() => onOpen('messages')} />
      <LargeButton {...cell(room, Camera)} label={texts.share} onPress={() => onOpen('share')} />
    </Inline>
  )
}
