import type { CallEnding } from '@telemed/client/call/call-service'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import Video from 'lucide-react-native/icons/video'
import type { ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { Button } from '@/ui/button'
import { useFailureTexts } from '@/ui/failure-texts'
import { Icon } from '@/ui/icon'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { RADIUS, useColors } from '@/ui/tokens'
import type { StayState } from './stay'
import { useCallTexts } from './texts'

/** After these, another try would get the same answer. */
const FINAL: CallEnding[] = ['act_closed', 'act_cancelled', 'act_expired', 'not_found', 'not_your_role']

interface EndingProps {
  call: StayState
  hasStarted: boolean
  owesReport: boolean
  onRejoin(): void
  onClose(): void
}

/** Why the call ended or could not start, and what can be done next. */
export function Ending({ call, hasStarted, owesReport, onRejoin, onClose }: EndingProps): ReactElement {
  const texts = useCallTexts()
  const common = useCommonTexts()
  const causes = { ...useFailureTexts(), lost: texts.lost, replaced: texts.replaced, left: texts.left }
  const because = call.endedBecause ?? 'left'
  return (
    <ScrollView
      style={{ backgroundColor: useColors().sunken, borderRadius: RADIUS.card }}
      contentContainerStyle={{
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 16,
        padding: 16,
      }}
    >
      <Icon glyph={PhoneOff} size={32} />
      <Stack gap={4} role="alert" style={{ maxWidth: 400 }}>
        <Text size="subheading" level={2} centered>
          {hasStarted && !call.refusal ? texts.ended : texts.cannotStart}
        </Text>
        <Text color="muted" centered>
          {causes[because]}
        </Text>
      </Stack>
      <Inline wrap justify="center">
        {!FINAL.includes(because) && (
          <Button
            look="filled"
            icon={Video}
            label={hasStarted ? texts.rejoin : texts.tryAgain}
            onPress={onRejoin}
          />
        )}
        <Button label={owesReport ? texts.writeReport : common.close} onPress={onClose} />
      </Inline>
    </ScrollView>
  )
}
