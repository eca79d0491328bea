import type { ActView } from '@telemed/contract/acts'
import { reasonInWords } from '@telemed/domain/acts/closing-reason'
import { de, à } from '@telemed/domain/french'
import { defineTexts, useLanguage } from '@/ui/language'

type Named = (name: string) => string

/** What the panel says, by role and status. The name is the other participant's or, until someone accepts, the network's. */
export const useHeadlineTexts = defineTexts<Record<string, Named>>({
  'candidate.requested': [
    (name) => `${name} is asking your network for an opinion`,
    (name) => `${name} demande un avis à votre réseau`,
  ],
  'candidate.expired': [
    () => 'This request expired without an answer',
    () => 'Cette demande a expiré sans réponse',
  ],
  'expert.requested': [
    (name) => `${name} is asking for your opinion`,
    (name) => `${name} demande votre avis`,
  ],
  'expert.accepted': [
    (name) => `${name} is waiting for your answer`,
    (name) => `${name} attend votre réponse`,
  ],
  'expert.asked': [
    (name) => `You asked ${name} for more information`,
    (name) => `Vous avez demandé des précisions ${à(name)}`,
  ],
  'expert.answered': [
    (name) => `Your opinion was sent to ${name}`,
    (name) => `Votre avis a été envoyé ${à(name)}`,
  ],
  'expert.completed': [(name) => `${name} closed this act`, (name) => `${name} a clôturé cet acte`],
  'expert.declined': [() => 'You declined this request', () => 'Vous avez refusé cette demande'],
  'expert.cancelled': [
    (name) => `${name} cancelled this request`,
    (name) => `${name} a annulé cette demande`,
  ],
  'expert.expired': [
    () => 'This request expired without an answer',
    () => 'Cette demande a expiré sans réponse',
  ],
  'requester.requested': [(name) => `Waiting for ${name}`, (name) => `En attente ${de(name)}`],
  'requester.accepted': [
    (name) => `${name} accepted, and will answer`,
    (name) => `${name} a accepté, et va répondre`,
  ],
  'requester.asked': [
    (name) => `${name} needs more information. Reply below.`,
    (name) => `${name} a besoin de précisions. Répondez ci-dessous.`,
  ],
  'requester.answered': [
    (name) => `${name} has answered. Close the act once you have read it.`,
    (name) => `${name} a répondu. Clôturez l’acte après lecture.`,
  ],
  'requester.completed': [() => 'You closed this act', () => 'Vous avez clôturé cet acte'],
  'requester.declined': [
    (name) => `${name} declined this request`,
    (name) => `${name} a refusé cette demande`,
  ],
  'requester.cancelled': [() => 'You cancelled this request', () => 'Vous avez annulé cette demande'],
  'requester.expired': [
    (name) => `${name} did not answer in time`,
    (name) => `${name} n’a pas répondu à temps`,
  ],
})

export const useStepTexts = defineTexts({
  accept: ['Accept', 'Accepter'],
  answer: ['Answer', 'Répondre'],
  askBack: ['Ask for more information', 'Demander des précisions'],
  sendAgain: ['Send again', 'Renvoyer la demande'],
  decline: ['Decline…', 'Refuser…'],
  declineTitle: ['Decline this request', 'Refuser cette demande'],
  declineText: [
    'The requester reads your reason. You lose access to the patient’s identity and documents.',
    'Le requérant lira votre motif. Vous perdrez l’accès à l’identité du patient et à ses documents.',
  ],
  stepAsideText: [
    'The requester may read your reason. The other members can still accept, and you no longer see the request.',
    'Le requérant pourra lire votre motif. Les autres membres pourront encore accepter, et vous ne verrez plus la demande.',
  ],
  declineConfirm: ['Decline request', 'Refuser la demande'],
  cancel: ['Cancel…', 'Annuler…'],
  cancelTitle: ['Cancel this request', 'Annuler cette demande'],
  cancelText: [
    'The expert is told. What was written stays on record.',
    'L’expert sera prévenu. Ce qui a été écrit reste au dossier.',
  ],
  cancelConfirm: ['Cancel request', 'Annuler la demande'],
  keep: ['Keep it', 'La conserver'],
  reason: ['Reason', 'Motif'],
  reasonIs: [(reason: string) => `Reason: ${reason}`, (reason: string) => `Motif : ${reason}`],
  close: ['Close act', 'Clôturer l’acte'],
  closeLater: [
    'You can close the act once it is answered.',
    'Vous pourrez clôturer l’acte une fois l’avis rendu.',
  ],
  dismiss: ['Remove from Home', 'Retirer de l’accueil'],
})

export function useReasonInWords({ type }: Pick<ActView, 'type'>): (reason: string) => string {
  const language = useLanguage()
  return (reason) => reasonInWords(reason, type, language)
}
