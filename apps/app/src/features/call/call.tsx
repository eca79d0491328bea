import type { Participant } from '@telemed/client/call/call-service'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { patientName } from '@/features/patients/naming'
import { KeyboardRoom } from '@/platform/input/keyboard-room'
import { onBack } from '@/platform/navigation/back'
import { useStore } from '@/platform/store'
import { confirm } from '@/ui/dialog'
import { Layer } from '@/ui/layer'
import { Stack } from '@/ui/stack'
import { useWidth } from '@/ui/width'
import { Controls } from './controls'
import { type CurrentCall, currentCall } from './current-call'
import { DeviceNotices } from './device-notices'
import { Ending } from './ending'
import { Bar, Header } from './header'
import { Panel } from './panel/panel'
import { hasUnsentChat } from './panel/unsent'
import { usePanel } from './panel/use-panel'
import { Sounds } from './sounds'
import { CallStage } from './stage'
import { useCallTexts } from './texts'
import { useStay } from './use-stay'
import { Alone, WaitingGuest } from './waiting'

export interface CallProps extends CurrentCall {
  onOpenAct(): void
}

/** A professional's call, from the tap on "Join call". Every track ends when it is unmounted. */
export function Call({ act: joined, isMinimised, onOpenAct }: CallProps): ReactElement {
  const texts = useCallTexts()
  const { bottom } = useSafeAreaInsets()
  const isPhone = useWidth() === 'phone'
  const reading = useRead(client.acts.get, { actId: joined.id })
  const act = reading.value ?? joined
  const { stay, call, startedAt } = useStay(joined.id)
  const media = useStore(stay.media)
  const panel = usePanel(act, reading.value, call.lastMessageSeq)
  const [hadCompany, setHadCompany] = useState(false)
  if (!hadCompany && call.participants.some(({ admitted }) => admitted)) setHadCompany(true)

  const fileName = act.patient ? patientName(act.patient) : ''
  const hasEnded = call.phase === 'ended'
  const waiting = call.participants.filter(({ admitted }) => !admitted)
  const owesReport = act.role === 'requester' && startedAt !== null
  const nameOf = ({ role, name }: Participant): string =>
    role === 'guest' ? texts.bothNames(fileName, name) : name

  async function leave(): Promise<void> {
    const question = {
      title: texts.unsentTitle,
      text: texts.unsentText,
      confirmLabel: texts.leave,
      cancelLabel: texts.stay,
    }
    if (hasUnsentChat() && !(await confirm({ ...question, isDestructive: true }))) return
    stay.leave()
    currentCall.set(null)
    if (owesReport) onOpenAct()
  }

  const goBack = useEffectEvent(() => (panel.document || (isPhone && panel.pane) ? panel.back() : leave()))
  useEffect(() => (isMinimised ? undefined : onBack(() => goBack())), [isMinimised])

  // Signing the report from the act's page ends the call, and that page already says so.
  const isDone = hasEnded && isMinimised && act.role === 'requester' && call.endedBecause === 'act_closed'
  useEffect(() => void (isDone && currentCall.set(null)), [isDone])

  const heading = { act, call, startedAt, onLeave: leave }
  return (
    <>
      {isMinimised && <Bar {...heading} media={stay.media} />}
      <Layer isShown={!isMinimised}>
        <KeyboardRoom>
          <Header {...heading} />
          <View style={{ flex: 1, gap: 8, paddingHorizontal: 12, flexDirection: isPhone ? 'column' : 'row' }}>
            <Stack fill gap={8} style={{ overflow: 'hidden' }}>
              {hasEnded ? (
                <Ending
                  call={call}
                  hasStarted={startedAt !== null}
                  owesReport={owesReport && act.status === 'in_progress'}
                  onRejoin={stay.join}
                  onClose={leave}
                />
              ) : (
                <>
                  {waiting.map((guest) => (
                    <WaitingGuest key={guest.id} actId={act.id} guest={guest} fileName={fileName} />
                  ))}
                  <DeviceNotices media={stay.media} />
                  <CallStage isSilent call={call} media={media} nameOf={nameOf}>
                    <Alone call={call} hadCompany={hadCompany} />
                  </CallStage>
                </>
              )}
            </Stack>
            {startedAt !== null && <Panel panel={panel} actId={act.id} reading={reading} />}
          </View>
          <Controls media={stay.media} panel={panel} hasStarted={startedAt !== null} />
        </KeyboardRoom>
      </Layer>
      <Sounds participants={call.participants} />
      {!isMinimised && <View style={{ height: bottom }} />}
    </>
  )
}
