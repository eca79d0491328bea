import Camera from 'lucide-react-native/icons/camera'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import Video from 'lucide-react-native/icons/video'
import VideoOff from 'lucide-react-native/icons/video-off'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { useStore } from '@/platform/store'
import type { Glyph } from '@/ui/icon'
import { LargeButton } from '@/ui/large/button'
import { Inline } from '@/ui/stack'
import type { Journey } from '../journey'
import { useCallTexts } from './texts'

interface ControlsProps {
  journey: Journey
  onOpen(panel: 'messages' | 'share'): void
}

/** Each button keeps its place, whatever its state. Where words and icons do not both fit, the words stay. */
export function Controls({ journey, onOpen }: ControlsProps): ReactElement {
  const texts = useCallTexts()
  const { media } = journey.stay
  const { microphone, camera } = useStore(media)
  const { width, fontScale } = useWindowDimensions()
  const room = width / fontScale
  const cell = (icon: Glyph) => ({
    icon: room >= 400 ? icon : undefined,
    style: { flexGrow: 1, flexBasis: room >= 640 ? '30%' : room >= 300 ? '45%' : '100%' } as const,
  })

  return (
    <Inline wrap align="stretch">
      <LargeButton
        {...cell(microphone.isOn ? Mic : MicOff)}
        look={microphone.isOn ? 'outline' : 'warning'}
        label={microphone.isOn ? texts.mute : texts.unmute}
        onPress={() => media.setOn('microphone', !microphone.isOn)}
      />
      <LargeButton
        {...cell(camera.isOn ? Video : VideoOff)}
        look={camera.isOn ? 'outline' : 'warning'}
        label={camera.isOn ? texts.cameraOff : texts.cameraOn}
        onPress={() => media.setOn('camera', !camera.isOn)}
      />
      <LargeButton {...cell(MessageSquare)} label={texts.messages} onPress={() => onOpen('messages')} />
      <LargeButton {...cell(Camera)} label={texts.share} onPress={() => onOpen('share')} />
      <LargeButton {...cell(SwitchCamera)} label={texts.flip} onPress={media.flip} />
      <LargeButton
        {...cell(PhoneOff)}
        look="danger"
        label={texts.hangUp}
        onPress={() => journey.goTo('goodbye')}
      />
    </Inline>
  )
}
