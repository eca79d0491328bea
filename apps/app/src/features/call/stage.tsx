import type { CallState, Participant } from '@telemed/client/call/call-service'
import type { LocalMediaState } from '@telemed/client/call/local-media'
import { type ReactElement, type ReactNode, useState } from 'react'
import { ActivityIndicator, useWindowDimensions, View } from 'react-native'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { RADIUS, useColors } from '@/ui/tokens'
import { Sounds } from './sounds'
import { useStageTexts } from './stage-texts'
import { OwnTile, PartyTile } from './tiles'

interface CallStageProps {
  call: CallState
  media: LocalMediaState
  /** The name on a tile, if not the one that the room gives. */
  nameOf?(participant: Participant): string
  /** Larger words, for the patient. */
  isLarge?: boolean
  /** For a caller that keeps `Sounds` somewhere that outlasts the stage. */
  isSilent?: boolean
  /** Shown while nobody else is in the call. */
  children?: ReactNode
}

/** Everyone's picture and voice. It fills the room that it is given. */
export function CallStage(props: CallStageProps): ReactElement {
  const { call, media, nameOf, isLarge = false, isSilent, children } = props
  const texts = useStageTexts()
  const colors = useColors()
  const screen = useWindowDimensions()
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 })
  const present = call.participants.filter(({ admitted }) => admitted && call.isAdmitted)
  const isWide = width > height
  const ownSide = Math.max(72, Math.min(200, Math.max(width, height) / 4.5))
  // A camera is upright when the device is, whatever shape the stage has.
  const ownSize =
    screen.width > screen.height
      ? { width: ownSide, height: ownSide * 0.75 }
      : { width: ownSide * 0.75, height: ownSide }
  const warning =
    call.phase === 'reconnecting' ? texts.reconnecting : call.isVideoPaused && texts.ownVideoPaused

  return (
    <Stack fill gap={8}>
      {warning && (
        <Inline
          role="status"
          justify="center"
          padding={8}
          style={{ backgroundColor: colors.warningSoft, borderRadius: RADIUS.control }}
        >
          {call.phase === 'reconnecting' && <ActivityIndicator aria-hidden color={colors.warning} />}
          <Text strong color="warning" size={isLarge ? 'heading' : 'body'}>
            {warning}
          </Text>
        </Inline>
      )}
      {!isSilent && <Sounds participants={present} isLarge={isLarge} />}
      <View
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={{ flex: 1, gap: 8, flexDirection: isWide ? 'row' : 'column' }}
      >
        {present.map((participant) => (
          <PartyTile
            key={participant.id}
            participant={participant}
            name={nameOf?.(participant) ?? participant.name}
            isLarge={isLarge}
          />
        ))}
        {present.length === 0 && (
          <Stack
            fill
            gap={8}
            align="center"
            justify="center"
            padding={24}
            style={[
              { backgroundColor: colors.sunken, borderRadius: RADIUS.card, overflow: 'hidden' },
              // Above an open drawer, one's own picture is level with the words.
              height < ownSize.height * 3.5 && { paddingRight: ownSize.width + 16 },
            ]}
          >
            {children}
          </Stack>
        )}
        <OwnTile media={media} size={ownSize} />
      </View>
    </Stack>
  )
}
