import type { ReactElement } from 'react'
import { defineTexts } from '@/ui/language'
import { LargeButton } from '@/ui/large/button'
import { LargePage } from '@/ui/large/page'
import { LargeNote, LargeText } from '@/ui/large/text'
import { Stack } from '@/ui/stack'
import { useGuestTexts } from './texts'

const useTexts = defineTexts({
  title: ['Help', 'Aide'],
  emergency: [
    'If you feel very unwell, do not wait: call 15 or 112.',
    'Si vous vous sentez très mal, n’attendez pas : appelez le 15 ou le 112.',
  ],
  stillWaiting: [
    'You keep your place while you read this.',
    'Vous gardez votre place pendant cette lecture.',
  ],
  before: [
    [
      ['Where is my code?', 'It is in the message, e-mail or sheet that the practice gave you.'],
      ['Who will see me?', 'Only the professionals of your appointment. The call is not recorded.'],
      ['I cannot manage', 'Someone close to you may help. Or telephone the practice.'],
    ],
    [
      ['Où est mon code ?', 'Il figure dans le message, l’e-mail ou la feuille que le cabinet vous a remis.'],
      ['Qui me verra ?', 'Seulement les professionnels de votre rendez-vous. L’appel n’est pas enregistré.'],
      ['Je n’y arrive pas', 'Un proche peut vous aider. Ou téléphonez au cabinet.'],
    ],
  ],
  waiting: [
    [
      ['Nobody has come', 'Appointments often run late. After 15 minutes, telephone the practice.'],
      ['I closed the page', 'Open your link again on this device. It brings you back here.'],
      [
        'I want to use another device',
        'Leave the waiting room first, then open your link on the other device.',
      ],
    ],
    [
      ['Personne ne vient', 'Un retard est fréquent. Après 15 minutes, téléphonez au cabinet.'],
      ['J’ai fermé la page', 'Rouvrez votre lien sur cet appareil. Il vous ramène ici.'],
      [
        'Je veux changer d’appareil',
        'Quittez d’abord la salle d’attente, puis ouvrez votre lien sur l’autre appareil.',
      ],
    ],
  ],
})

interface HelpPageProps {
  topic: 'before' | 'waiting'
  onBack(): void
  /** Absent when there is no appointment that could be cancelled. */
  onCancel: (() => void) | undefined
}

export function HelpPage({ topic, onBack, onCancel }: HelpPageProps): ReactElement {
  const texts = useTexts()
  const guest = useGuestTexts()
  return (
    <LargePage title={texts.title}>
      <LargeNote tone="warning" text={texts.emergency} />
      {topic === 'waiting' && <LargeText>{texts.stillWaiting}</LargeText>}
      {texts[topic].map(([question, answer]) => (
        <Stack key={question} gap={0}>
          <LargeText strong level={2}>
            {question}
          </LargeText>
          <LargeText>{answer}</LargeText>
        </Stack>
      ))}
      <LargeButton look="filled" label={guest.back} onPress={onBack} />
      {onCancel && <LargeButton look="link" label={guest.cancel} onPress={onCancel} />}
    </LargePage>
  )
}
