import type { Topic } from '@telemed/domain/notifications'
import type { PermissionPlace } from '@/platform/call/permissions'
import { defineTexts } from '@/ui/language'

export const useTexts = defineTexts({
  notifications: ['Notifications', 'Notifications'],
  offer: ['Know when you are needed', 'Sachez quand on a besoin de vous'],
  offerHelp: [
    'Get a notification for a request, an answer or a waiting patient. It never names a patient.',
    'Recevez une notification pour une demande, une réponse ou un patient qui attend. Elle ne nomme jamais un patient.',
  ],
  turnOn: ['Turn on notifications', 'Activer les notifications'],
  notNow: ['Not now', 'Plus tard'],
  denied: ['Notifications are off', 'Les notifications sont désactivées'],
  deniedHelp: [
    'Check Home regularly, or you may miss an urgent request.',
    'Consultez régulièrement l’accueil pour ne pas manquer une demande urgente.',
  ],
  openSettings: ['Open settings', 'Ouvrir les réglages'],
  failed: ['Notifications could not be turned on', 'Les notifications n’ont pas pu être activées'],
  on: ['Notifications are on for this device.', 'Les notifications sont activées sur cet appareil.'],
  granted: ['Turning notifications on…', 'Activation des notifications…'],
  unavailable: [
    'This device cannot get notifications. They are all in the inbox, on Home.',
    'Cet appareil ne peut pas recevoir de notifications. Vous les retrouvez toutes depuis l’accueil.',
  ],
  shared: [
    'A shared computer gets no notifications. On your own, tick “This is my own device” when you sign in.',
    'Un ordinateur partagé ne reçoit pas de notifications. Sur le vôtre, indiquez à la connexion qu’il s’agit de votre appareil.',
  ],
  choices: ['What you are told about', 'Ce qui vous est signalé'],
  chosen: [
    (count: number, total: number) => `${count} of ${total}`,
    (count: number, total: number) => `${count} sur ${total}`,
  ],
  choicesHelp: [
    'For all your devices. What you turn off still shows in the app.',
    'Pour tous vos appareils. Ce que vous désactivez reste visible dans l’application.',
  ],
})

const IN_SETTINGS: [string, string] = [
  'To get them, allow notifications in the settings.',
  'Pour les recevoir, autorisez les notifications dans les réglages.',
]
const BESIDE_ADDRESS: [string, string] = [
  'To get them, open the icon to the left of the address, and allow notifications.',
  'Pour les recevoir, ouvrez l’icône à gauche de l’adresse et autorisez les notifications.',
]

export const useHowToAllow = defineTexts<Record<PermissionPlace, string>>({
  iosApp: IN_SETTINGS,
  androidApp: IN_SETTINGS,
  iosBrowser: [
    'To get them, open Settings, then Notifications, then Telemed.',
    'Pour les recevoir, ouvrez Réglages, puis Notifications, puis Telemed.',
  ],
  safari: [
    'To get them, open Safari’s Settings, then Websites, then Notifications.',
    'Pour les recevoir, ouvrez les réglages de Safari, puis Sites web, puis Notifications.',
  ],
  androidBrowser: BESIDE_ADDRESS,
  browser: BESIDE_ADDRESS,
})

export const useTopicTexts = defineTexts<Record<Topic, { label: string; hint?: string }>>({
  requests: [{ label: 'Requests for your opinion' }, { label: 'Demandes d’avis' }],
  answers: [{ label: 'Answers to your requests' }, { label: 'Réponses à vos demandes' }],
  declines: [{ label: 'Declines and cancellations' }, { label: 'Refus et annulations' }],
  expiry: [{ label: 'Deadlines and expiry' }, { label: 'Échéances et expirations' }],
  nurse_invitations: [
    { label: 'Nurse invitations and replies' },
    { label: 'Invitations à assister et réponses' },
  ],
  reminders: [
    { label: 'Reminders', hint: 'Before a consultation, and when a follow-up is due' },
    { label: 'Rappels', hint: 'Avant une consultation, et quand un suivi est à faire' },
  ],
  waiting_patient: [{ label: 'A patient is waiting' }, { label: 'Patient en salle d’attente' }],
  messages: [{ label: 'Messages' }, { label: 'Messages' }],
  other: [
    { label: 'Other news', hint: 'Documents, reports, networks and your account' },
    { label: 'Autres informations', hint: 'Documents, comptes rendus, réseaux et votre compte' },
  ],
  urgent_mail: [
    { label: 'E-mail for an urgent request', hint: 'If you have not opened it after 30 minutes' },
    { label: 'E-mail pour une demande urgente', hint: 'Si vous ne l’avez pas ouverte après 30 minutes' },
  ],
})
