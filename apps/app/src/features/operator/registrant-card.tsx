import type { RegistrantView } from '@telemed/contract/operator'
import { displayName } from '@telemed/domain/accounts/professional'
import Ban from 'lucide-react-native/icons/ban'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { ResetFactorButton } from '@/features/accounts/reset-factor-button'
import { useIdentityLine } from '@/features/profile/identity-section'
import { useProfessionTexts } from '@/features/profile/texts'
import { Badge } from '@/ui/badge'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialog'
import { dotted, useFormat } from '@/ui/format'
import { FailureNotice, Notice } from '@/ui/notice'
import { Panel } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { DirectoryFinding, useDirectoryCheckTexts } from './directory-check'
import { SuspendDialog } from './suspend-dialog'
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
  const verdicts = useDirectoryCheckTexts()
  const write = useWrite()
  const [isSuspending, setSuspending] = useState(false)
  const {
    id: accountId,
    revision,
    status,
    requestedIdentity,
    requestedDirectory,
    emailConfirmed,
    history,
  } = registrant

  async function review(step: Review): Promise<void> {
    if (step === 'suspend') return setSuspending(true)
    if (step === 'verify') {
      const title = `${texts.verify} ${displayName(registrant)}`
      const text = `${verdicts[registrant.directory.verdict]}. ${texts.verifyText}`
      if (!(await confirm({ title, text, confirmLabel: texts.verify }))) return
    }
    await write.run(() => client.operator[step]({ accountId, revision }))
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
          {dotted(professions[registrant.profession], `RPPS\u00a0${registrant.professionalId}`)}
        </Text>
        <Text selectable>{registrant.email}</Text>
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
      <DirectoryFinding check={registrant.directory} isDeciding={status === 'pending'} />
      {requestedIdentity && requestedDirectory && (
        <Panel>
          <Notice tone="info" title={texts.asksToBecome} text={identityLine(requestedIdentity)} />
          <DirectoryFinding check={requestedDirectory} isDeciding />
        </Panel>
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
        <ResetFactorButton email={registrant.email} isOffered={registrant.hasSecondFactor} />
      </Inline>
      {isSuspending && <SuspendDialog registrant={registrant} onClose={() => setSuspending(false)} />}
    </Stack>
  )
}
