import { defineTexts } from '@/ui/language'

export const useThreadTexts = defineTexts({
  openAct: ['Open the act', 'Ouvrir l’acte'],
  openNetwork: ['Open the network', 'Ouvrir le réseau'],
  today: ['Today', 'Aujourd’hui'],
  yesterday: ['Yesterday', 'Hier'],
  firstUnread: ['Unread messages', 'Messages non lus'],
  newMessages: ['New messages', 'Nouveaux messages'],
  latest: ['Latest messages', 'Derniers messages'],
  written: [(when: string) => `Written ${when}`, (when: string) => `Rédigé ${when}`],
  at: [(time: string) => `at ${time}`, (time: string) => `à ${time}`],
  on: [(day: string) => `on ${day}`, (day: string) => `le ${day}`],
  readBy: [
    (name: string) => `Only you and ${name} can read this conversation.`,
    (name: string) => `Cette conversation n’est lisible que par ${name} et vous.`,
  ],
  readByNetwork: [
    'Every member of the network can read this conversation, its history included.',
    'Tous les membres du réseau peuvent lire cette conversation, historique compris.',
  ],
  notOnDevice: [
    'Other messages will load when the connection returns.',
    'Les autres messages se chargeront au retour de la connexion.',
  ],
  lost: ['You have no access to this conversation', 'Vous n’avez pas accès à cette conversation'],
  lostHelp: [
    'You may have left its network or been removed, or its act may have ended.',
    'Vous ne faites peut-être plus partie de son réseau, ou son acte a pris fin.',
  ],
  discardTitle: ['Discard this message?', 'Supprimer ce message ?'],
  discardText: [
    'It was not sent, and its text will be lost.',
    'Il n’a pas été envoyé, et son texte sera perdu.',
  ],
  message: ['Message', 'Message'],
  send: ['Send', 'Envoyer'],
  attach: ['Attach a document', 'Joindre un document'],
  drop: ['Drop to attach', 'Déposez pour joindre'],
  tooLong: [
    (length: number, max: number) => `Too long to send: ${length} characters, and a message holds ${max}.`,
    (length: number, max: number) =>
      `Trop long : ${length} caractères, pour un maximum de ${max} par message.`,
  ],
  stillUploading: [
    'A document is not uploaded yet. Wait for it or remove it, then send.',
    'Un document est encore en cours de transfert. Attendez la fin ou retirez-le, puis envoyez.',
  ],
  noRoom: [
    'Not sent: this device has no room to store the message. Free some space and send it again.',
    'Non envoyé : cet appareil n’a plus de place pour le message. Libérez de l’espace, puis renvoyez-le.',
  ],
})
