import { MINUTE, msBetween } from '@telemed/domain/time'
import { type ReactElement, useEffect, useState } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { amendSession, checkSession, useSignedIn } from '@/data/session'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { Notice } from '@/ui/notice'
import { Text } from '@/ui/text'

const WARNING_MS = 2 * MINUTE

const useTexts = defineTexts({
  title: ['Your session is about to end', 'Votre session va prendre fin'],
  text: [
    (time: string) => `You will be signed out at ${time}. Drafts and unsent messages are kept for you.`,
    (time: string) =>
      `La déconnexion aura lieu à ${time}. Vos brouillons et messages non envoyés sont conservés.`,
  ],
  stay: ['Stay signed in', 'Prolonger la session'],
  atLimit: [
    'On a shared computer, a session lasts 12 hours at most. Save your work, then sign in again.',
    'Sur un ordinateur partagé, une session dure 12 heures au plus. Enregistrez votre travail, puis reconnectez-vous.',
  ],
  unreachable: [
    'The server cannot be reached, so the session was not extended.',
    'Le serveur est injoignable : la session n’a pas été prolongée.',
  ],
})

/** Warns a shared browser two minutes before its session ends. */
export function TimeOutWarning(): ReactElement | null {
  const { ownDevice, expiresAt } = useSignedIn().session
  const isNear = msBetween(useNow(), expiresAt) <= WARNING_MS
  return !ownDevice && isNear ? <Warning key={expiresAt} expiresAt={expiresAt} /> : null
}

function Warning({ expiresAt }: { expiresAt: string }): ReactElement | null {
  const texts = useTexts()
  const format = useFormat()
  const [isOpen, setOpen] = useState(false)
  const [refusal, setRefusal] = useState<'atLimit' | 'unreachable' | null>(null)
  // A call or another tab may have extended it.
  useEffect(() => void checkSession().then(() => setOpen(true)), [])

  async function stay(): Promise<void> {
    const result = await client.sessions.keepAlive()
    if (result.ok && result.value.expiresAt > expiresAt) amendSession(result.value)
    else setRefusal(result.ok ? 'atLimit' : 'unreachable')
  }

  if (!isOpen) return null
  return (
    <Dialog
      title={texts.title}
      onClose={() => setOpen(false)}
      action={refusal !== 'atLimit' && <Button look="filled" label={texts.stay} onPress={stay} />}
    >
      <Text role="status">{texts.text(format.time(expiresAt))}</Text>
      {refusal && <Notice tone="warning" text={texts[refusal]} />}
    </Dialog>
  )
}
