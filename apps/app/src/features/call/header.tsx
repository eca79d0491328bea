import type { CallState } from '@telemed/client/call/call-service'
import type { LocalMedia } from '@telemed/client/call/local-media'
import type { ActSummary } from '@telemed/contract/acts'
import { SECOND } from '@telemed/domain/time'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import Minimize2 from 'lucide-react-native/icons/minimize-2'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import { type ReactElement, useEffect, useState } from 'react'
import { patientName, useAge, usePatientLine } from '@/features/patients/naming'
import { useStore } from '@/platform/store'
import { useArrival } from '@/ui/arrival'
import { Button, IconButton } from '@/ui/button'
import { dotted } from '@/ui/format'
import { useIsInFront } from '@/ui/in-front'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { TOUCH_TARGET } from '@/ui/tokens'
import { Touchable } from '@/ui/touchable'
import { useWindowName } from '@/ui/window-name'
import { setMinimised } from './current-call'
import { useStageTexts } from './stage-texts'
import { useCallTexts } from './texts'

interface HeaderProps {
  act: ActSummary
  call: CallState
  startedAt: number | null
  onLeave(): void
}

/** "06:12", while the call is on. */
function useElapsed({ call, startedAt }: HeaderProps): string | null {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND)
    return () => clearInterval(timer)
  }, [])
  if (startedAt === null || call.phase === 'ended') return null
  const seconds = Math.max(0, Math.floor((now - startedAt) / SECOND))
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':')
}

export function Header(props: HeaderProps): ReactElement {
  const { act, call, onLeave } = props
  const texts = useCallTexts()
  const age = useAge()
  const patientLine = usePatientLine()
  const elapsed = useElapsed(props)
  const isInFront = useIsInFront()
  const { heading, page } = useArrival(isInFront)
  useWindowName(texts.inCall)
  return (
    <Inline ref={page} gap={4} style={{ paddingVertical: 8, paddingLeft: 4, paddingRight: 12 }}>
      <IconButton icon={Minimize2} label={texts.minimise} onPress={() => setMinimised(true)} />
      <Stack fill gap={0}>
        <Text strong level={1} {...heading}>
          {act.patient ? patientName(act.patient) : texts.inCall}
        </Text>
        <Text size="small" color="muted" style={{ fontVariant: ['tabular-nums'] }}>
          {elapsed
            ? dotted(act.patient && age(act.patient), texts.ofPlanned(elapsed, act.durationMin ?? 0))
            : act.patient && patientLine(act.patient)}
        </Text>
      </Stack>
      {call.phase !== 'ended' && (
        <Button look="danger" icon={PhoneOff} label={texts.leave} onPress={onLeave} />
      )}
    </Inline>
  )
}

/** The minimised call. It stays above every page, so a live microphone is never out of sight. */
export function Bar(props: HeaderProps & { media: LocalMedia }): ReactElement {
  const { act, call, media, onLeave } = props
  const texts = useCallTexts()
  const stage = useStageTexts()
  const elapsed = useElapsed(props)
  const { isOn } = useStore(media).microphone
  const expand = (): void => setMinimised(false)
  const news =
    (call.phase === 'ended' && texts.ended) ||
    (call.phase === 'reconnecting' && stage.reconnecting) ||
    (call.participants.some(({ admitted }) => !admitted) && texts.patientWaiting)
  return (
    <Inline gap={4} style={{ paddingLeft: 4, paddingRight: 8, paddingVertical: 4 }}>
      <IconButton icon={Maximize2} label={texts.expand} onPress={expand} />
      {/* A wider target for the same action. As a button, its name would change every second. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        activeStyle={{}}
        onPress={expand}
        style={{ flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' }}
      >
        <Text size="small" strong>
          {act.patient && patientName(act.patient)}
        </Text>
        <Text
          size="caption"
          role={news ? 'status' : undefined}
          strong={!!news}
          color={news ? 'warning' : 'primary'}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {news || dotted(texts.inCall, elapsed)}
        </Text>
      </Touchable>
      <IconButton
        icon={isOn ? Mic : MicOff}
        label={isOn ? texts.mute : texts.unmute}
        filled={!isOn}
        onPress={() => media.setOn('microphone', !isOn)}
      />
      <Button look="danger" icon={PhoneOff} label={texts.leave} onPress={onLeave} />
    </Inline>
  )
}
