import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { Badge } from '@/ui/badge'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { useFormat } from '@/ui/format'
import { Notice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { CodesStep } from './codes-step'
import { PasswordStep } from './password-step'
import { SetupSteps } from './setup-steps'
import { useSecurityTexts } from './texts'

const FEW_CODES = 2

type Change = 'setUp' | 'replace' | 'renew' | 'turnOff'

export function FactorSettings(): ReactElement {
  const texts = useSecurityTexts()
  const format = useFormat()
  const reading = useRead(client.secondFactor.get, {})
  const [change, setChange] = useState<Change>()
  const button = (name: Change): ReactElement => (
    <Button label={texts[name]} onPress={() => setChange(name)} />
  )

  return (
    <Section title={texts.twoStep}>
      <Loaded reading={reading}>
        {({ setUpAt, recoveryCodesLeft, isRequired }) =>
          setUpAt ? (
            <Stack gap={12}>
              <Inline wrap>
                <Badge tone="success" icon={ShieldCheck} label={texts.onSince(format.dateTime(setUpAt))} />
              </Inline>
              {recoveryCodesLeft > FEW_CODES ? (
                <Text>{texts.codesLeft(recoveryCodesLeft)}</Text>
              ) : (
                <Notice tone="warning" title={texts.codesLeft(recoveryCodesLeft)} text={texts.fewCodes} />
              )}
              <Inline wrap>
                {button('renew')}
                {button('replace')}
                {!isRequired && button('turnOff')}
              </Inline>
            </Stack>
          ) : (
            <Stack gap={12} align="flex-start">
              <Text>{texts.off}</Text>
              {button('setUp')}
            </Stack>
          )
        }
      </Loaded>
      {change && <ChangeDialog change={change} onClose={() => setChange(undefined)} />}
    </Section>
  )
}

function ChangeDialog({ change, onClose }: { change: Change; onClose(): void }): ReactElement {
  const texts = useSecurityTexts()
  const [codes, setCodes] = useState<string[]>()
  const step = { Frame: Dialog, title: texts[change], text: texts[`${change}Text`], onClose }

  if (change === 'setUp' || change === 'replace') return <SetupSteps {...step} onDone={onClose} />
  if (change === 'turnOff') {
    return (
      <PasswordStep
        {...step}
        label={texts.turnOff}
        isDestructive
        send={client.secondFactor.disable}
        onDone={onClose}
      />
    )
  }
  if (codes) return <CodesStep Frame={Dialog} codes={codes} onDone={onClose} />
  return (
    <PasswordStep
      {...step}
      label={texts.renew}
      send={client.secondFactor.renewCodes}
      onDone={({ recoveryCodes }) => setCodes(recoveryCodes)}
    />
  )
}
