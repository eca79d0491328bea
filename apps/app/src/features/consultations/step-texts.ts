import { defineTexts } from '@/ui/language'

type Named = (name: string) => string

/** What the panel says. The name is the nurse's for the requester, and the requester's for the nurse. */
export const useSituationTexts = defineTexts<Record<string, Named>>({
  'requester.scheduled': [() => 'The consultation is scheduled', () => 'La consultation est planifiée'],
  'requester.invited': [
    (name) => `${name} has not confirmed yet`,
    (name) => `${name} n’a pas encore confirmé`,
  ],
  'requester.accepted': [
    (name) => `${name} will be with the patient`,
    (name) => `${name} sera auprès du patient`,
  ],
  'requester.declined': [
    (name) => `${name} cannot assist. Choose another nurse.`,
    (name) => `${name} ne peut pas assister le patient. Choisissez quelqu’un d’autre.`,
  ],
  'requester.awaited': [
    (name) => `${name} has started the consultation. Join the call.`,
    (name) => `${name} a démarré la consultation. Rejoignez l’appel.`,
  ],
  'requester.in_progress': [
    () => 'The consultation has started. Sign the report to close it.',
    () => 'La consultation a commencé. Signez le compte rendu pour la clôturer.',
  ],
  'requester.completed': [() => 'You signed the report', () => 'Vous avez signé le compte rendu'],
  'nurse.invited': [
    (name) => `${name} asks you to assist this patient`,
    (name) => `${name} vous demande d’assister ce patient`,
  ],
  'nurse.accepted': [
    (name) => `You will assist this patient for ${name}`,
    (name) => `Vous assisterez ce patient pour ${name}`,
  ],
  'nurse.declined': [() => 'You declined this consultation', () => 'Vous avez refusé cette consultation'],
  'nurse.in_progress': [() => 'The consultation has started', () => 'La consultation a commencé'],
  'nurse.completed': [(name) => `${name} signed the report`, (name) => `${name} a signé le compte rendu`],
  waiting: [
    () => 'The patient is there. Join the call to see them.',
    () => 'Le patient est là. Rejoignez l’appel pour le voir.',
  ],
  cancelled: [() => 'This consultation was cancelled', () => 'Cette consultation a été annulée'],
  expired: [
    () => 'No professional joined, so this consultation expired',
    () => 'Aucun professionnel ne s’est connecté : cette consultation a expiré',
  ],
})

export const useConsultationTexts = defineTexts({
  reschedule: ['Reschedule…', 'Reporter…'],
  changeNurse: ['Change nurse…', 'Changer d’IDE…'],
  withdraw: ['Withdraw…', 'Me désister…'],
  cancel: [
    {
      title: 'Cancel this consultation',
      text: 'The invitation stops working, and the act cannot be reopened.',
      confirm: 'Cancel consultation',
    },
    {
      title: 'Annuler cette consultation',
      text: 'L’invitation ne fonctionnera plus, et l’acte ne pourra pas être rouvert.',
      confirm: 'Annuler la consultation',
    },
  ],
  decline: [
    {
      title: 'Decline this consultation',
      text: 'The requester reads your reason and chooses another nurse. You lose access to the patient’s identity and documents.',
      confirm: 'Decline consultation',
    },
    {
      title: 'Refuser cette consultation',
      text: 'Le requérant lira votre motif et choisira quelqu’un d’autre. Vous perdrez l’accès à l’identité du patient et à ses documents.',
      confirm: 'Refuser la consultation',
    },
  ],
  noShow: ['Cancel as a no-show', 'Annuler pour absence du patient'],
  closeLater: [
    'You can close the act once the call has started.',
    'Vous pourrez clôturer l’acte une fois l’appel commencé.',
  ],
  signAndClose: ['Sign and close', 'Signer et clôturer'],
  inCall: ['Written in the call', 'Messages de l’appel'],
  messages: [
    (count: number) => `${count} message${count > 1 ? 's' : ''}`,
    (count: number) => `${count} message${count > 1 ? 's' : ''}`,
  ],
  incidents: ['Technical incidents', 'Incidents techniques'],
  recovered: [
    (seconds: number) => `Connection lost for ${seconds} s, then restored`,
    (seconds: number) => `Connexion perdue ${seconds} s, puis rétablie`,
  ],
  dropped: [
    (seconds: number) => `Connection lost for ${seconds} s, which ended the call`,
    (seconds: number) => `Connexion perdue ${seconds} s, ce qui a interrompu l’appel`,
  ],
})
