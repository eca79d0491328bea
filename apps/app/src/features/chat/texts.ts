import { defineTexts } from '@/ui/language'

export const useChatTexts = defineTexts({
  messages: ['Messages', 'Messages'],
  conversation: ['Conversation', 'Conversation'],
  newConversation: ['New conversation', 'Nouvelle conversation'],
  search: ['Search messages', 'Rechercher un message'],
  aboutAct: ['Messages about this act', 'Messages de cet acte'],
  notOpened: ['Could not open the conversation', 'Impossible d’ouvrir la conversation'],
  unavailable: ['Chat unavailable', 'Messagerie indisponible'],
  unavailableHelp: [
    'What you write is kept, and sent when the connection returns.',
    'Vos messages sont conservés et partiront au retour de la connexion.',
  ],
  unread: ['Unread', 'Non lus'],
  unreadCount: [
    (count: number) => `${count > 99 ? '99+' : count} unread`,
    (count: number) => `${count > 99 ? '99+' : count} non lu${count > 1 ? 's' : ''}`,
  ],
  said: [(who: string, what: string) => `${who}: ${what}`, (who: string, what: string) => `${who} : ${what}`],
  you: ['You', 'Vous'],
  withPerson: [(name: string) => `With ${name}`, (name: string) => `Avec ${name}`],
  noMessages: ['No messages yet', 'Aucun message pour l’instant'],
  removedDocument: ['Deleted document', 'Document supprimé'],
  draft: ['Draft', 'Brouillon'],
  queued: ['Queued', 'En attente'],
  sent: ['Sent', 'Envoyé'],
  delivered: ['Delivered', 'Distribué'],
  read: ['Read', 'Lu'],
  failed: ['Failed', 'Échec'],
  unsent: ['Not sent', 'Non envoyés'],
  discard: ['Discard', 'Supprimer'],
})
