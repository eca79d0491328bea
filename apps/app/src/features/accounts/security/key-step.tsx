import { type FactorSetupView, secondFactor } from '@telemed/contract/second-factor'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { openAuthenticator } from '@/platform/authenticator'
import { Button } from '@/ui/button'
import { useForm } from '@/ui/form'
import { FailureNotice, Notice } from '@/ui/notice'
import { QrCode } from '@/ui/qr-code'
import { Panel } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useWidth } from '@/ui/width'
import { CodeField } from '../fields'
import { CopyButton } from './copy-button'
import type { StepFrame } from './password-step'
import { useSecurityTexts } from './texts'

interface KeyStepProps {
  Frame: StepFrame
  setup: FactorSetupView
  onDone(): void
  onRestart(): void
  onClose(): void
}

export function KeyStep({ Frame, setup, onDone, onRestart, onClose }: KeyStepProps): ReactElement {
  const texts = useSecurityTexts()
  const write = useWrite()
  const [hasNoApp, setHasNoApp] = useState(false)
  const isPhone = useWidth() === 'phone'
  const form = useForm({
    schema: secondFactor.confirm.input,
    initial: { code: '' },
    failure: write.failure,
    onValid: (input) => write.run(() => client.secondFactor.confirm(input), onDone),
  })
  const action =
    write.failure?.code === 'setup_expired' ? (
      <Button look="filled" label={texts.startAgain} onPress={onRestart} />
    ) : (
      <Button look="filled" label={texts.turnOn} onPress={form.submit} isBusy={write.isBusy} />
    )
  const open = () => openAuthenticator(setup.uri).catch(() => setHasNoApp(true))

  return (
    <Frame title={texts.keyTitle} onClose={onClose} action={action}>
      <Text>{isPhone ? texts.openOrScan : texts.scan}</Text>
      {isPhone && <Button label={texts.openApp} onPress={open} />}
      {hasNoApp && <Notice tone="warning" text={texts.noApp} />}
      <QrCode content={setup.uri} label={texts.qrCode} />
      <Panel look="sunken">
        <Stack gap={4}>
          <Text size="small" color="muted">
            {texts.orTypeKey}
          </Text>
          <Text strong selectable>
            {setup.secret.replace(/.{4}(?=.)/g, '$& ')}
          </Text>
          <Inline wrap gap={0} style={{ marginHorizontal: -12, marginBottom: -12 }}>
            <CopyButton look="quiet" label={texts.copyKey} content={setup.secret} />
            {!isPhone && <Button look="quiet" label={texts.openApp} onPress={open} />}
          </Inline>
        </Stack>
      </Panel>
      <CodeField {...form.field('code')} onSubmitEditing={form.submit} />
      <FailureNotice failure={form.failure} retry={form.submit} />
    </Frame>
  )
}
