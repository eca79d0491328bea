import { type ReactElement, useEffect, useRef, useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { nameWindow } from '@/platform/announce'
import { useBack } from '@/platform/navigation/use-back'
import { useStore } from '@/platform/store'
import { LargeButton } from '@/ui/large/button'
import { LargeNote, LargeText } from '@/ui/large/text'
import { Stack } from '@/ui/stack'
import { useDeviceTroubles } from '../../call/device-texts'
import { CallStage } from '../../call/stage'
import { DeviceTroubles } from '../devices'
import type { StepProps } from '../journey'
import { useGuestTexts } from '../texts'
import { Controls, TopBar } from './controls'
import { DocumentPanel, type SharedDocument } from './document-panel'
import { MessagesPanel, useMessages } from './messages-panel'
import { SharePanel } from './share-panel'
import { useGuestCallTexts } from './texts'
import type { Outgoing } from './unsent'

type Panel = 'messages' | 'share' | 'devices' | SharedDocument

/** The stage stays in place, smaller, above whatever is opened: the voices go on, and nobody wonders if the call did. */
export function CallPage({ journey, visit, draft, uploads }: StepProps & Outgoing): ReactElement {
  const texts = useGuestCallTexts()
  const guest = useGuestTexts()
  const { stay, client } = journey
  const call = useStore(stay)
  const media = useStore(stay.media)
  const { height } = useWindowDimensions()
  const [trouble] = useDeviceTroubles(media)
  const [chosen, setPanel] = useState<Panel | null>(null)
  const panel = chosen === 'devices' && !trouble ? null : chosen
  const messages = useMessages(journey, panel === 'messages')

  // With no panel open it does nothing, since leaving the app by Back could end the call.
  useBack(() => setPanel(null))
  const place = texts.title(visit.appointment.professionalName)
  useEffect(() => nameWindow(place), [place])
  const main = useRef<View>(null)
  // The button that changed the panel has gone, with the focus
  useEffect(() => main.current?.focus(), [panel])

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={panel ? { flex: 1 } : { flexGrow: 1 }}
    >
      <Stack
        ref={main}
        tabIndex={-1}
        role="main"
        gap={8}
        padding={8}
        style={{ flex: 1, width: '100%', maxWidth: 960, alignSelf: 'center' }}
      >
        <TopBar journey={journey} visit={visit} isCompact={panel !== null} />
        {/* With the keyboard open there is room for the message alone. */}
        <View
          style={
            panel
              ? { height: height < 480 ? 0 : height / 5, overflow: 'hidden' }
              : { flex: 1, minHeight: 200 }
          }
        >
          <CallStage isLarge call={call} media={media}>
            {!panel && <LargeText centered>{call.isAdmitted ? texts.alone : guest.returning}</LargeText>}
          </CallStage>
        </View>

        {!panel && !media.microphone.isOn && <LargeNote isPlain tone="warning" text={texts.muted} />}
        {!panel && trouble && (
          <LargeButton
            look="warning"
            label={texts.whatToDo(trouble.title)}
            onPress={() => setPanel('devices')}
          />
        )}
        {!panel && messages.unread && (
          <LargeButton
            look="filled"
            label={texts.unread(messages.unread.authorName)}
            onPress={() => setPanel('messages')}
          />
        )}
        {!panel && uploads.hasFailed && (
          <LargeButton
            look="warning"
            label={texts.whatToDo(texts.uploadFailed)}
            onPress={() => setPanel('share')}
          />
        )}
        {!panel && <Controls journey={journey} onOpen={setPanel} />}

        {panel === 'messages' && <MessagesPanel messages={messages} draft={draft} onOpen={setPanel} />}
        {panel === 'share' && <SharePanel uploads={uploads} />}
        {panel === 'devices' && (
          <ScrollView style={{ flex: 1 }} contentContainerStyle={{ padding: 8 }}>
            <DeviceTroubles media={stay.media} />
          </ScrollView>
        )}
        {typeof panel === 'string' && <LargeButton label={texts.backToCall} onPress={() => setPanel(null)} />}
        {panel && typeof panel === 'object' && (
          <DocumentPanel client={client} document={panel} onClose={() => setPanel('messages')} />
        )}
      </Stack>
    </ScrollView>
  )
}
