import { defineTexts } from '@/ui/language'

export const useInboxTexts = defineTexts({
  inbox: ['Notifications', 'Notifications'],
  withCount: [
    (count: number) => `Notifications, ${count} unread`,
    (count: number) => `Notifications, ${count} non lue${count > 1 ? 's' : ''}`,
  ],
  unread: ['New', 'Nouveau'],
  markAllRead: ['Mark all as read', 'Tout marquer comme lu'],
  empty: ['No notifications', 'Aucune notification'],
  emptyHelp: [
    'Requests, answers and deadlines show here.',
    'Les demandes, réponses et échéances s’affichent ici.',
  ],
})
