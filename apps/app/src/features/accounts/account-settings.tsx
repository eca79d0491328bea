import { LANGUAGES, type Language } from '@telemed/domain/language'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useSignedIn } from '@/data/session'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import { Choice } from '@/ui/choice'
import { chooseLanguage, LANGUAGE_NAMES, useLanguage } from '@/ui/language'
import { FailureNotice, Notice } from '@/ui/notice'
import { Divider, Facts, Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { ChangePasswordDialog } from './change-password-dialog'
import { SecuritySettings } from './security/security'
import { useAccountTexts } from './texts'

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  language,
}))

export function AccountSettings(): ReactElement {
  const texts = useAccountTexts()
  const { session } = useSignedIn()

  const write = useWrite()
  const [password, setPassword] = useState<'unchanged' | 'changing' | 'changed'>('unchanged')

  function switchTo(language: Language): void {
    chooseLanguage(language)
    void write.run(() => client.accounts.setLanguage({ language }))
  }

  return (
    <>
      <Section title={texts.account}>
        <Stack>
          <Facts facts={[[texts.email, session.email]]} />
          <Choice
            label={texts.language}
            options={LANGUAGE_OPTIONS}
            value={useLanguage()}
            onChange={switchTo}
          />
          <FailureNotice {...write} />
          {password === 'changed' && <Notice tone="success" text={texts.passwordChanged} />}
          <Inline wrap>
            <Button label={texts.changePassword} onPress={() => setPassword('changing')} />
          </Inline>
        </Stack>
        {password === 'changing' && (
          <ChangePasswordDialog
            onClose={() => setPassword('unchanged')}
            onDone={() => setPassword('changed')}
          />
        )}
      </Section>
      <Divider />
      <SecuritySettings />
    </>
  )
}
