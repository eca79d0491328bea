import type { ActSummary } from '@telemed/contract/acts'
import { joinOpensAt, whyNotJoin } from '@telemed/domain/consultations/join'
import Video from 'lucide-react-native/icons/video'
import { type ReactElement, useState } from 'react'
import { useNow } from '@/data/clock'
import { useIsOffline } from '@/data/offline'
import { useStore } from '@/platform/store'
import { Button, type ButtonProps } from '@/ui/button'
import { useFailureTexts } from '@/ui/failure-texts'
import { useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { Notice } from '@/ui/notice'
import { Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { currentCall, setMinimised } from './current-call'

const useTexts = defineTexts({
  join: ['Join call', 'Rejoindre l’appel'],
  return: ['Return to call', 'Revenir à l’appel'],
  opensAt: [
    (when: string) => `You can join the call from ${when}.`,
    (when: string) => `Ouverture de l’appel : ${when}.`,
  ],
  offline: [
    'You are offline. A call needs a connection.',
    'Vous êtes hors ligne. Un appel nécessite une connexion.',
  ],
  otherCall: ['Leave your other call first.', 'Quittez d’abord votre autre appel.'],
})

interface JoinButtonProps {
  act: ActSummary
  look?: ButtonProps['look']
}

export function JoinButton({ act, look = 'filled' }: JoinButtonProps): ReactElement {
  const texts = useTexts()
  const failures = useFailureTexts()
  const format = useFormat()
  const now = useNow()
  const isOffline = useIsOffline()
  const open = useStore(currentCall)
  const [wasTapped, setWasTapped] = useState(false)
  if (open?.act.id === act.id)
    return <Button look={look} icon={Video} label={texts.return} onPress={() => setMinimised(false)} />

  const refusal = whyNotJoin(act, now)
  if (refusal === 'too_early')
    return <Text size="small">{texts.opensAt(format.moment(joinOpensAt(act), now))}</Text>

  const awaitsNurse = refusal === 'nurse_unconfirmed'
  const reason =
    (refusal && !awaitsNurse && failures[refusal]) ||
    (isOffline && texts.offline) ||
    (open && texts.otherCall)
  return (
    <Stack gap={8}>
      <Button
        look={look}
        icon={Video}
        label={texts.join}
        disabled={!!reason}
        onPress={() => (awaitsNurse ? setWasTapped(true) : currentCall.set({ act, isMinimised: false }))}
      />
      {reason ? (
        <Text size="small" color="muted">
          {reason}
        </Text>
      ) : null}
      {awaitsNurse && wasTapped && <Notice tone="warning" title={failures.nurse_unconfirmed} />}
    </Stack>
  )
}
