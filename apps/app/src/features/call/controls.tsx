import type { LocalMedia } from '@telemed/client/call/local-media'
import FilePenLine from 'lucide-react-native/icons/file-pen-line'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import Paperclip from 'lucide-react-native/icons/paperclip'
import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import Video from 'lucide-react-native/icons/video'
import VideoOff from 'lucide-react-native/icons/video-off'
import type { ReactElement } from 'react'
import { useStore } from '@/platform/store'
import type { Glyph } from '@/ui/icon'
import { RoundButton } from '@/ui/round-button'
import { Inline } from '@/ui/stack'
import { useWidth } from '@/ui/width'
import type { Pane, PanelState } from './panel/use-panel'
import { useCallTexts } from './texts'

interface ControlsProps {
  media: LocalMedia
  panel: PanelState
  hasStarted: boolean
}

export function Controls({ media, panel, hasStarted }: ControlsProps): ReactElement {
  const texts = useCallTexts()
  const isPhone = useWidth() === 'phone'
  const { microphone, camera } = useStore(media)
  const isFilming = camera.isOn && !camera.problem

  function opener(pane: Pane, label: string, icon: Glyph): ReactElement {
    const isOpen = hasStarted && panel.pane === pane && !panel.document
    return (
      <RoundButton
        icon={icon}
        label={label}
        look={isOpen ? 'open' : 'plain'}
        disabled={!hasStarted}
        count={panel.unseen[pane]}
        countLabel={texts.unseen(panel.unseen[pane])}
        onPress={() => panel.show(isOpen && isPhone ? null : pane)}
      />
    )
  }

  // A phone has room for one of the two: the measurements when they are the nurse's job, or news.
  const hasReport = panel.panes.includes('report')
  const showsMeasurements = !isPhone || !hasReport || panel.unseen.measurements > 0
  return (
    <Inline
      wrap
      gap={0}
      align="flex-start"
      style={{ width: '100%', maxWidth: 680, alignSelf: 'center', paddingVertical: 8, paddingHorizontal: 4 }}
    >
      <RoundButton
        icon={microphone.isOn && !microphone.problem ? Mic : MicOff}
        label={microphone.isOn ? texts.mute : texts.unmute}
        look={microphone.isOn ? 'plain' : 'off'}
        onPress={() => media.setOn('microphone', !microphone.isOn)}
      />
      <RoundButton
        icon={isFilming ? Video : VideoOff}
        label={texts.camera}
        look={isFilming ? 'plain' : 'off'}
        isPressed={isFilming}
        onPress={() => media.setOn('camera', !isFilming)}
      />
      <RoundButton icon={SwitchCamera} label={texts.flip} disabled={!camera.isOn} onPress={media.flip} />
      {opener('documents', texts.share, Paperclip)}
      {opener('chat', texts.chat, MessageSquare)}
      {showsMeasurements && opener('measurements', texts.measurements, HeartPulse)}
      {hasReport && !(isPhone && showsMeasurements) && opener('report', texts.report, FilePenLine)}
    </Inline>
  )
}
