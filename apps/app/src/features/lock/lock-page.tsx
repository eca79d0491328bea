import LockOpen from 'lucide-react-native/icons/lock-open'
import { type ReactElement, useEffect, useState } from 'react'
import { BackHandler, Keyboard } from 'react-native'
import { client } from '@/data/client'
import { checkSession, signOut } from '@/data/session'
import type { Vault } from '@/data/vault'
import { holdsUnsentWork } from '@/features/accounts/unsent-work'
import { currentCall } from '@/features/call/current-call'
import { onBack } from '@/platform/navigation/back'
import { useStore } from '@/platform/store'
import { Button } from '@/ui/button'
import { Entrance } from '@/ui/entrance'
import { Notice } from '@/ui/notice'
import { Stack } from '@/ui/stack'
import { useCommonTexts } from '@/ui/texts'
import { lock, unlock } from './lock'
import { useLockTexts } from './texts'

export function LockPage({ vault }: { vault: Vault }): ReactElement {
  const texts = useLockTexts()
  const common = useCommonTexts()
  const { lastCheck, shouldAsk, isInSight } = useStore(lock)
  const isInCall = useStore(currentCall) !== null
  const [step, setStep] = useState<'ending' | 'unreachable' | 'unsent' | null>(null)
  const ask = (): void => void unlock(texts.prompt, common.cancel)

  useEffect(() => void (shouldAsk && isInSight && ask()))
  useEffect(() => Keyboard.dismiss(), [])
  // Back would otherwise reach what is behind, and hang up a call.
  useEffect(() => onBack(() => BackHandler.exitApp()), [])

  /** Ends the session as a time-out does, which keeps unsent work for the same person. */
  async function endSession(): Promise<void> {
    setStep('ending')
    const result = await client.sessions.end()
    if (result.ok || result.code === 'signed_out') await checkSession()
    setStep('unreachable')
  }

  function leave(): void {
    if (holdsUnsentWork(vault)) setStep('unsent')
    else void signOut()
  }

  return (
    <Entrance title={texts.title} text={texts.intro}>
      <Stack>
        {isInCall && <Notice tone="info" text={texts.inCall} />}
        {(lastCheck === 'failed' || lastCheck === 'noPasscode') && (
          <Notice tone="warning" text={texts[lastCheck]} />
        )}
        <Button look="filled" icon={LockOpen} label={texts.unlock} onPress={ask} />
        <Button label={texts.usePassword} onPress={endSession} isBusy={step === 'ending'} />
        {step === 'unreachable' && <Notice tone="danger" text={texts.unreachable} />}
        {step === 'unsent' ? (
          <Notice tone="danger" text={texts.unsent}>
            <Button look="danger" label={texts.signOutAnyway} onPress={signOut} />
          </Notice>
        ) : (
          <Button look="quiet" label={texts.signOut} onPress={leave} />
        )}
      </Stack>
    </Entrance>
  )
}
