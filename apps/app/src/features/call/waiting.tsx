import type { CallState, Participant } from '@telemed/client/call/call-service'
import DoorOpen from 'lucide-react-native/icons/door-open'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { holdRefreshes } from '@/data/query-client'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import { FailureNotice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { RADIUS, useColors } from '@/ui/tokens'
import { useStageTexts } from './stage-texts'
import { useCallTexts } from './texts'

/** Time for the guest's picture to come, before the pages behind the call are read again. */
const FIRST_PICTURE_MS = 300

interface WaitingGuestProps {
  actId: string
  guest: Participant
  fileName: string
}

/** Whoever holds the code types a name, so it is shown beside the file's for the professional to judge. */
export function WaitingGuest({ actId, guest, fileName }: WaitingGuestProps): ReactElement {
  const texts = useCallTexts()
  const stage = useStageTexts()
  const write = useWrite()
  function admit(): ReturnType<typeof client.calls.admit> {
    holdRefreshes(FIRST_PICTURE_MS)
    return client.calls.admit({ actId, partyId: guest.id })
  }
  return (
    <Stack
      gap={8}
      padding={12}
      style={{ backgroundColor: useColors().successSoft, borderRadius: RADIUS.card }}
    >
      <Inline gap={12}>
        <Stack fill gap={0} role="alert">
          <Text strong color="success">
            {texts.isWaiting(guest.name)}
          </Text>
          <Text size="small">{texts.inFile(fileName)}</Text>
          {guest.away && (
            <Text size="small" color="warning">
              {stage.lost}
            </Text>
          )}
        </Stack>
        <Button
          look="filled"
          icon={DoorOpen}
          label={texts.admit}
          isBusy={write.isBusy}
          onPress={() => write.run(admit)}
        />
      </Inline>
      <FailureNotice {...write} title={texts.admitFailed} />
    </Stack>
  )
}

/** What the stage says while it has nobody to show. */
export function Alone({ call, hadCompany }: { call: CallState; hadCompany: boolean }): ReactElement {
  const texts = useCallTexts()
  const stage = useStageTexts()
  if (call.phase === 'idle' || call.phase === 'joining') return <Text color="muted">{stage.connecting}</Text>
  const hasGuest = call.participants.length > 0
  return (
    <>
      {!hasGuest && (
        <Text strong centered>
          {hadCompany ? texts.aloneAgain : texts.alone}
        </Text>
      )}
      <Text size="small" color="muted" centered>
        {hasGuest ? texts.notAdmitted : texts.aloneHelp}
      </Text>
    </>
  )
}
