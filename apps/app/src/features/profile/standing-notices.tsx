import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useMe } from '@/data/session'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import { FailureNotice, Notice } from '@/ui/notice'
import { useProfileTexts } from './texts'

/** What stands between this account and the whole app. */
export function StandingNotices(): ReactElement {
  const texts = useProfileTexts()
  const { status, email, emailConfirmed } = useMe()
  const write = useWrite()
  const [isResent, setResent] = useState(false)

  if (status === 'suspended')
    return <Notice tone="danger" title={texts.suspended} text={texts.suspendedHelp} />
  return (
    <>
      {status === 'pending' && <Notice tone="warning" title={texts.pending} text={texts.pendingHelp} />}
      {!emailConfirmed && (
        <Notice tone="info" text={isResent ? texts.resent : texts.unconfirmed(email)}>
          {!isResent && (
            <Button
              label={texts.resend}
              isBusy={write.isBusy}
              onPress={() => write.run(client.accounts.resendConfirmation, () => setResent(true))}
            />
          )}
        </Notice>
      )}
      <FailureNotice {...write} />
    </>
  )
}
