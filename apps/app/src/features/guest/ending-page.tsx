import type { ReactElement } from 'react'
import { defineTexts } from '@/ui/language'
import { LargeButton } from '@/ui/large/button'
import { LargePage } from '@/ui/large/page'
import { LargeText } from '@/ui/large/text'
import { type Outgoing, Unsent } from './call/unsent'
import { type Ending, isFinal } from './endings'
import type { Journey } from './journey'
import { useGuestTexts } from './texts'

/** What happened, what to do next, and the button that does it. */
type Wording = [title: string, next: string, button?: string]

const useTexts = defineTexts<Record<Ending | 'goodbye', Wording>>({
  goodbye: [
    [
      'You have left the call',
      'Thank you, and goodbye. You can close this page. If you left by mistake, you can go back.',
      'Rejoin',
    ],
    [
      'Vous avez quitté l’appel',
      'Merci, et au revoir. Vous pouvez fermer cette page. Si c’était une erreur, vous pouvez revenir.',
      'Reprendre l’appel',
    ],
  ],
  finished: [
    ['Your appointment is over', 'Thank you, and goodbye. You can close this page.'],
    ['Votre rendez-vous est terminé', 'Merci, et au revoir. Vous pouvez fermer cette page.'],
  ],
  cancelled: [
    ['This appointment was cancelled', 'Telephone the practice to arrange another.'],
    ['Ce rendez-vous a été annulé', 'Téléphonez au cabinet pour en prendre un autre.'],
  ],
  cancelledByYou: [
    [
      'Your appointment is cancelled',
      'The practice has been told. Telephone them if you would like another.',
    ],
    ['Votre rendez-vous est annulé', 'Le cabinet est prévenu. Téléphonez-lui si vous en souhaitez un autre.'],
  ],
  expired: [
    [
      'This code has expired',
      'The time of this appointment has passed. Telephone the practice to arrange another.',
    ],
    [
      'Ce code a expiré',
      'L’heure de ce rendez-vous est passée. Téléphonez au cabinet pour en prendre un autre.',
    ],
  ],
  nobodyCame: [
    [
      'We are sorry: nobody came',
      'You did nothing wrong. Telephone the practice to arrange another appointment. If you feel very unwell, call 15 or 112.',
    ],
    [
      'Nous sommes désolés : personne n’est venu',
      'Vous n’y êtes pour rien. Téléphonez au cabinet pour prendre un autre rendez-vous. Si vous vous sentez très mal, appelez le 15 ou le 112.',
    ],
  ],
  newCode: [
    [
      'This code was replaced',
      'The practice has made a new one. Open the link in their latest message, or telephone them to get it.',
    ],
    [
      'Ce code a été remplacé',
      'Le cabinet en a créé un nouveau. Ouvrez le lien de son dernier message, ou téléphonez-lui pour l’obtenir.',
    ],
  ],
  inUse: [
    [
      'This code is in use on another device',
      'Carry on there, or press “Leave the waiting room” there and try again here. If that device is not yours, telephone the practice for a new code.',
      'Try again',
    ],
    [
      'Ce code est utilisé sur un autre appareil',
      'Continuez sur cet autre appareil, ou quittez-y la salle d’attente puis réessayez ici. Si ce n’est pas le vôtre, demandez un nouveau code au cabinet.',
      'Réessayer',
    ],
  ],
  otherWindow: [
    [
      'Your appointment is open in another window',
      'You can close this one, or carry on here instead.',
      'Carry on here',
    ],
    [
      'Votre rendez-vous est ouvert dans une autre fenêtre',
      'Vous pouvez fermer celle-ci, ou bien continuer ici.',
      'Continuer ici',
    ],
  ],
  nobodyThere: [
    [
      'Nobody is in the call now',
      'If your appointment was not finished, wait a moment and rejoin, or telephone the practice.',
      'Rejoin',
    ],
    [
      'Il n’y a plus personne dans l’appel',
      'Si votre rendez-vous n’était pas terminé, attendez un instant et reprenez l’appel, ou téléphonez au cabinet.',
      'Reprendre l’appel',
    ],
  ],
  lost: [
    ['The connection was lost', 'Check that your Wi-Fi or mobile data is on, then rejoin.', 'Rejoin'],
    [
      'La connexion a été perdue',
      'Vérifiez votre Wi-Fi ou vos données mobiles, puis reprenez l’appel.',
      'Reprendre l’appel',
    ],
  ],
  unreachable: [
    [
      'Cannot start call',
      'We cannot connect. Check that your Wi-Fi or mobile data is on, then try again. If it still fails, telephone the practice.',
      'Try again',
    ],
    [
      'Impossible de démarrer l’appel',
      'Vérifiez votre Wi-Fi ou vos données mobiles, puis réessayez. Si cela ne suffit pas, téléphonez au cabinet.',
      'Réessayer',
    ],
  ],
  tooManyTries: [
    ['Too many tries', 'Wait a few minutes and try again, or telephone the practice.', 'Try again'],
    ['Trop d’essais', 'Attendez quelques minutes et réessayez, ou téléphonez au cabinet.', 'Réessayer'],
  ],
  left: [
    [
      'You have left the waiting room',
      'Your appointment stays booked. Your code works again, here or on another device.',
      'Come back',
    ],
    [
      'Vous avez quitté la salle d’attente',
      'Votre rendez-vous est maintenu. Votre code fonctionne de nouveau, ici ou sur un autre appareil.',
      'Revenir',
    ],
  ],
  notFreed: [
    [
      'Your code still works on this device only',
      'We could not connect to free it. Check that your Wi-Fi or mobile data is on, then try again.',
      'Try again',
    ],
    [
      'Votre code reste lié à cet appareil',
      'Nous n’avons pas pu le libérer. Vérifiez votre Wi-Fi ou vos données mobiles, puis réessayez.',
      'Réessayer',
    ],
  ],
})

export function EndingPage({
  journey,
  ending,
  ...outgoing
}: Outgoing & {
  journey: Journey
  ending: Ending | 'goodbye'
}): ReactElement {
  const [title, next, button] = useTexts()[ending]
  const { anotherCode } = useGuestTexts()
  const isGoodbye = ending === 'goodbye'
  return (
    <LargePage title={title}>
      <Unsent {...outgoing} isTooLate={!isGoodbye && (isFinal(ending) || ending === 'nobodyThere')} />
      <LargeText>{next}</LargeText>
      {button ? (
        <LargeButton
          look={isGoodbye || ending === 'left' ? 'outline' : 'filled'}
          label={button}
          onPress={isGoodbye ? () => journey.goTo('room') : journey.tryAgain}
        />
      ) : null}
      {(isGoodbye || isFinal(ending) || ending === 'inUse' || ending === 'nobodyThere') && (
        <LargeButton
          look={ending === 'newCode' ? 'filled' : 'link'}
          label={anotherCode}
          onPress={journey.enterAnotherCode}
        />
      )}
    </LargePage>
  )
}
