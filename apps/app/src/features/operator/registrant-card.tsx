import type { RegistrantView } from '@telemed/contract/operator'
import { displayName } from '@telemed/domain/accounts/professional'
import Ban from 'lucide-react-native/icons/ban'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { useIdentityLine } from '@/features/profile/identity-section'
import { useProfessionTexts } from '@/features/profile/texts'
import { Badge } from '@/ui/badge'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialog'
import { dotted, useFormat } from '@/ui/format'
import { FailureNotice, Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useOperatorTexts } from './texts'

type Review = 'verify' | 'suspend' | 'reinstate' | 'approveIdentity' | 'rejectIdentity'

const STATUS_LOOKS = {
  pending: { tone: 'info', icon: Clock },
  verified: { tone: 'success', icon: CircleCheck },
  suspended: { tone: 'danger', icon: Ban },
} as const

export function RegistrantCard({ registrant }: { registrant: RegistrantView }): ReactElement {
  const texts = useOperatorTexts()
  const professions = useProfessionTexts()
  const identityLine = useIdentityLine()
  const format = useFormat()
  const write = useWrite()
  const { id: accountId, revision, status, requestedIdentity, emailConfirmed, history } = registrant

  async function review(step: Review): Promise<void> {
    if (step === 'verify' || step === 'suspend') {
      const title = `${texts[step]} ${displayName(registrant)}`
      if (
        !(await confirm({
          title,
          text: texts[`${step}Text`],
          confirmLabel: texts[step],
          isDestructive: step === 'suspend',
        }))
      )
        return
    }
    // A suspension must not fail because its subject keeps editing their name.
    await write.run(() => client.operator[step]({ accountId, ...(step !== 'suspend' && { revision }) }))
  }

  const steps: Review[] = status === 'suspended' ? ['reinstate'] : ['suspend']
  if (status === 'pending') steps.unshift('verify')
  if (status === 'verified' && requestedIdentity) steps.unshift('approveIdentity', 'rejectIdentity')
  const events = [{ action: 'registered' as const, at: registrant.createdAt }, ...history]

  return (
    <Stack padding={16} gap={12}>
      <Stack gap={0}>
        <Text size="subheading" level={2}>
          {displayName(registrant)}
        </Text>
        <Text selectable>
          {dotted(professions[registrant.profession], `RPPS ${registrant.professionalId}`, registrant.email)}
        </Text>
      </Stack>
      <Inline wrap>
        <Badge {...STATUS_LOOKS[status]} label={texts[status]} />
        {emailConfirmed ? (
          <Badge tone="muted" icon={CircleCheck} label={texts.emailConfirmed} />
        ) : (
          <Badge tone="warning" icon={TriangleAlert} label={texts.emailUnconfirmed} />
        )}
        {registrant.idFailsCheck && <Badge tone="warning" icon={TriangleAlert} label={texts.idFailsCheck} />}
      </Inline>
      {requestedIdentity && (
        <Notice tone="info" title={texts.asksToBecome} text={identityLine(requestedIdentity)} />
      )}
      <Text size="small" color="muted">
        {events.map(({ action, at }) => dotted(texts[action], format.dateTime(at))).join('\n')}
      </Text>
      <FailureNotice {...write} />
      <Inline wrap>
        {steps.map((step) => (
          <Button
            key={step}
            look={step === 'verify' ? 'filled' : 'outline'}
            label={texts[step]}
            onPress={() => review(step)}
          />
        ))}
      </Inline>
    </Stack>
  )
}
