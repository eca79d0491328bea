import type { Participant } from '@telemed/client/call/call-service'
import type { LocalMediaState } from '@telemed/client/call/local-media'
import MicOff from 'lucide-react-native/icons/mic-off'
import Signal from 'lucide-react-native/icons/signal'
import SignalLow from 'lucide-react-native/icons/signal-low'
import VideoOff from 'lucide-react-native/icons/video-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { Picture } from '@/platform/call/media-view'
import { Badge } from '@/ui/badge'
import { Icon } from '@/ui/icon'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { RADIUS, useColors } from '@/ui/tokens'
import { useStageTexts } from './stage-texts'

interface PartyTileProps {
  participant: Participant
  name: string
  isLarge: boolean
}

export function PartyTile({ participant, name, isLarge }: PartyTileProps): ReactElement {
  const texts = useStageTexts()
  const backgroundColor = useColors().sunken
  const { role, picture, link, camera, microphone, isVideoPaused } = participant
  // A picture that has stopped is covered, so that nobody examines a frozen one.
  const cover =
    (link === 'connecting' && texts.connecting) ||
    (link === 'lost' && texts.lost) ||
    (!camera && texts.cameraOff) ||
    (isVideoPaused && texts.videoPaused)
  return (
    <View role="group" aria-label={name} style={[styles.tile, { flex: 1, backgroundColor }]}>
      {picture && <Picture stream={picture} party={role} />}
      {cover && (
        <Stack gap={8} padding={16} style={[styles.cover, { backgroundColor }]}>
          {link !== 'connecting' && <Icon glyph={link === 'lost' ? WifiOff : VideoOff} size={32} />}
          <Text centered color="muted" size={isLarge ? 'heading' : 'body'}>
            {cover}
          </Text>
        </Stack>
      )}
      <Inline wrap gap={4} style={styles.signs}>
        <Plate>
          <Text strong size={isLarge ? 'heading' : 'small'} numberOfLines={1}>
            {name}
          </Text>
          {link === 'good' && (
            <View accessible role="img" aria-label={texts.good}>
              <Icon glyph={Signal} color="success" size={16} />
            </View>
          )}
        </Plate>
        {link === 'poor' && <Badge tone="warning" icon={SignalLow} label={texts.poor} />}
        {!microphone && link !== 'connecting' && <Badge tone="danger" icon={MicOff} label={texts.muted} />}
      </Inline>
    </View>
  )
}

/** One's own picture in the corner. Without one, only its label stays. */
export function OwnTile({ media, size }: { media: LocalMediaState; size: ViewStyle }): ReactElement {
  const texts = useStageTexts()
  const { canvas, divider } = useColors()
  const { preview, camera, microphone, facing } = media
  const frame = [styles.tile, size, { backgroundColor: canvas, borderWidth: 1, borderColor: divider }]
  return (
    <View role="group" aria-label={texts.you} style={[styles.corner, preview && frame]}>
      {preview && <Picture stream={preview} mirrored={facing === 'user'} party="self" />}
      <View style={{ margin: 4 }}>
        <Plate>
          <Text size="caption">{texts.you}</Text>
          {(!camera.isOn || camera.problem) && (
            <View role="img" aria-label={texts.cameraOff}>
              <Icon glyph={VideoOff} size={14} />
            </View>
          )}
          {(!microphone.isOn || microphone.problem) && (
            <View role="img" aria-label={texts.muted}>
              <Icon glyph={MicOff} color="danger" size={14} />
            </View>
          )}
        </Plate>
      </View>
    </View>
  )
}

/** An opaque ground for words that lie on a picture. */
function Plate({ children }: { children: ReactNode }): ReactElement {
  return <Inline style={[styles.plate, { backgroundColor: useColors().canvas }]}>{children}</Inline>
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.card, overflow: 'hidden' },
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', right: 8, bottom: 8, alignItems: 'flex-start', justifyContent: 'flex-end' },
  signs: { position: 'absolute', top: 8, left: 8, right: 8 },
  plate: { maxWidth: '100%', borderRadius: RADIUS.control, paddingHorizontal: 8, paddingVertical: 2 },
})
