import type { NotificationKind, PushTopic } from '@telemed/domain/notifications'

/** A push passes through other companies and shows on a locked screen, so its text is fixed: it names nobody. */
export type Wording = [topic: PushTopic, english: string, french: string]

export const WORDINGS: Record<NotificationKind, Wording> = {
  expertise_requested: ['requests', 'A colleague asks for your opinion', 'Votre avis est demandé'],
  expertise_accepted: ['answers', 'Your request was accepted', 'Votre demande a été acceptée'],
  expertise_declined: ['declines', 'Your request was declined', 'Votre demande a été refusée'],
  expertise_answered: ['answers', 'Your request has an answer', 'Votre demande a reçu une réponse'],
  expertise_expired: ['expiry', 'A request expired without an answer', 'Une demande a expiré sans réponse'],
  information_requested: ['answers', 'The expert needs more information', 'L’expert demande des précisions'],
  information_given: ['requests', 'Your question has a reply', 'Votre question a reçu une réponse'],
  answer_due_soon: [
    'expiry',
    'A request expires soon without your answer',
    'Une demande va bientôt expirer sans votre avis',
  ],
  reply_due_soon: [
    'expiry',
    'Your request expires soon, and the expert is waiting for your reply',
    'Votre demande expire bientôt, et l’expert attend vos précisions',
  ],
  still_unanswered: [
    'expiry',
    'Your request expires soon, and has no answer yet',
    'Votre demande expire bientôt et reste sans réponse',
  ],
  follow_up_due: ['reminders', 'A follow-up is due', 'Un suivi est à faire'],
  act_cancelled: ['declines', 'An act was cancelled', 'Un acte a été annulé'],
  addendum_added: ['answers', 'An addendum was added to an act', 'Un addendum a été ajouté à un acte'],
  document_added: ['other', 'A document was added to an act', 'Un document a été ajouté à un acte'],
  nurse_invited: [
    'nurse_invitations',
    'You are asked to assist a consultation',
    'Votre assistance est demandée pour une consultation',
  ],
  nurse_accepted: [
    'nurse_invitations',
    'The nurse will assist your consultation',
    'La présence infirmière est confirmée pour votre consultation',
  ],
  nurse_declined: [
    'nurse_invitations',
    'The nurse cannot come: choose another',
    'L’IDE ne peut pas venir\u00a0: choisissez quelqu’un d’autre',
  ],
  nurse_replaced: [
    'nurse_invitations',
    'You are no longer needed for a consultation',
    'Votre assistance n’est plus requise pour une consultation',
  ],
  consultation_rescheduled: [
    'nurse_invitations',
    'A consultation was moved: please confirm again',
    'Une consultation a été reportée\u00a0: merci de confirmer à nouveau',
  ],
  consultation_reminder: ['reminders', 'A consultation starts soon', 'Une consultation commence bientôt'],
  consultation_expired: [
    'expiry',
    'A consultation expired: nobody joined',
    'Une consultation a expiré\u00a0: personne ne l’a rejointe',
  ],
  patient_waiting: ['waiting_patient', 'A patient is waiting for you', 'Un patient vous attend'],
  patient_cancelled: [
    'declines',
    'A patient cancelled a consultation',
    'Un patient a annulé une consultation',
  ],
  report_signed: ['other', 'A report was signed', 'Un compte rendu a été signé'],
  network_joined: ['other', 'You were added to a network', 'Vous faites partie d’un nouveau réseau'],
  network_removed: ['other', 'You were removed from a network', 'Vous ne faites plus partie d’un réseau'],
  network_handed_over: ['other', 'A network was handed to you', 'Un réseau vous a été confié'],
  network_inherited: ['other', 'You now manage a network', 'Vous gérez désormais un réseau'],
  account_verified: ['other', 'Your account is verified', 'Votre compte est vérifié'],
  identity_approved: [
    'other',
    'Your change of identity was approved',
    'Votre changement d’identité a été accepté',
  ],
  identity_rejected: [
    'other',
    'Your change of identity was rejected',
    'Votre changement d’identité a été refusé',
  ],
}

export const URGENT_REQUEST: Wording = [
  'requests',
  'Urgent: a colleague asks for your opinion',
  'Urgent\u00a0: votre avis est demandé',
]

export const NEW_MESSAGE: Wording = ['messages', 'New message', 'Nouveau message']
