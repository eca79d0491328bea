import { type ReactElement, useState } from 'react'
import { checkSession } from '@/data/session'
import { ConfirmEmailForm, OperatorSetupForm, ResetForm } from '@/features/accounts/link-forms'
import { useAccountTexts } from '@/features/accounts/texts'
import { closeLink } from '@/platform/navigation/links'
import { Button } from '@/ui/button'
import { Entrance } from '@/ui/entrance'
import { Notice } from '@/ui/notice'

export interface MailedLink {
  purpose: 'reset' | 'confirm' | 'setup'
  token: string
}

/** Where a link from a mail, or from the first start, leads, whoever is signed in. */
export default function LinkScreen({ purpose, token }: MailedLink): ReactElement {
  const texts = useAccountTexts()
  const [isDone, setDone] = useState(false)

  if (purpose === 'setup') {
    return (
      <Entrance title={texts.setupTitle} text={texts.setupIntro}>
        <OperatorSetupForm token={token} onDone={closeLink} />
        <Button look="quiet" label={texts.backToSignIn} onPress={closeLink} />
      </Entrance>
    )
  }

  function finish(): void {
    setDone(true)
    void checkSession()
  }
  const Form = purpose === 'reset' ? ResetForm : ConfirmEmailForm
  return (
    <Entrance title={texts[`${purpose}Title`]}>
      {isDone ? (
        <Notice tone="success" text={texts[`${purpose}Done`]} />
      ) : (
        <Form token={token} onDone={finish} />
      )}
      <Button
        look={isDone ? 'filled' : 'quiet'}
        label={isDone ? texts.proceed : texts.backToSignIn}
        onPress={closeLink}
      />
    </Entrance>
  )
}
