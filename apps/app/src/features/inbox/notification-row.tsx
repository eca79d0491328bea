import type { NotificationView } from '@telemed/contract/notifications'
import { displayName } from '@telemed/domain/accounts/professional'
import type { NotificationKind } from '@telemed/domain/notifications'
import Bell from 'lucide-react-native/icons/bell'
import type { ReactElement } from 'react'
import { useNow } from '@/data/clock'
import { patientName } from '@/features/patients/naming'
import { Badge } from '@/ui/badge'
import { dotted, useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { Row } from '@/ui/list'
import { useInboxTexts } from './texts'

/** The name is the actor's, or empty when something happened by itself. */
const useKindTexts = defineTexts<Record<NotificationKind, (name: string) => string>>({
  expertise_requested: [(name) => `${name} asks for your opinion`, (name) => `${name} demande votre avis`],
  expertise_accepted: [
    (name) => `${name} accepted your request`,
    (name) => `${name} a accepté votre demande`,
  ],
  expertise_declined: [
    (name) => (name ? `${name} declined your request` : 'Your request was declined'),
    (name) => (name ? `${name} a refusé votre demande` : 'Votre demande a été refusée'),
  ],
  expertise_answered: [
    (name) => `${name} answered your request`,
    (name) => `${name} a répondu à votre demande`,
  ],
  expertise_expired: [
    () => 'Your request expired without an answer',
    () => 'Votre demande a expiré sans réponse',
  ],
  information_requested: [
    (name) => `${name} needs more information`,
    (name) => `${name} demande des précisions`,
  ],
  information_given: [
    (name) => `${name} replied to your question`,
    (name) => `${name} a répondu à votre question`,
  ],
  answer_due_soon: [
    () => 'A request expires soon without your answer',
    () => 'Une demande va bientôt expirer sans votre avis',
  ],
  reply_due_soon: [
    () => 'Your request expires soon, and the expert is waiting for your reply',
    () => 'Votre demande expire bientôt, et l’expert attend vos précisions',
  ],
  still_unanswered: [
    () => 'Your request expires soon, and has no answer yet',
    () => 'Votre demande expire bientôt et reste sans réponse',
  ],
  follow_up_due: [() => 'A follow-up is due', () => 'Un suivi est à faire'],
  act_cancelled: [
    (name) => (name ? `${name} cancelled an act` : 'An act was cancelled'),
    (name) => (name ? `${name} a annulé un acte` : 'Un acte a été annulé'),
  ],
  addendum_added: [(name) => `${name} added an addendum`, (name) => `${name} a ajouté un addendum`],
  document_added: [(name) => `${name} added a document`, (name) => `${name} a ajouté un document`],
  nurse_invited: [
    (name) => `${name} asks you to assist a consultation`,
    (name) => `${name} demande votre assistance pour une consultation`,
  ],
  nurse_accepted: [
    (name) => `${name} will assist your consultation`,
    (name) => `${name} a confirmé sa présence auprès du patient`,
  ],
  nurse_declined: [
    () => 'The nurse cannot come: choose another',
    () => 'L’IDE ne peut pas venir : choisissez quelqu’un d’autre',
  ],
  nurse_replaced: [
    (name) => `${name} asked another nurse instead`,
    (name) => `${name} a fait appel à quelqu’un d’autre`,
  ],
  consultation_rescheduled: [
    (name) => `${name} moved a consultation: please confirm again`,
    (name) => `${name} a reporté une consultation : merci de confirmer à nouveau`,
  ],
  consultation_reminder: [() => 'A consultation starts soon', () => 'Une consultation commence bientôt'],
  consultation_expired: [
    () => 'A consultation expired: nobody joined',
    () => 'Une consultation a expiré : personne ne l’a rejointe',
  ],
  patient_waiting: [() => 'Patient is waiting', () => 'Le patient attend'],
  patient_cancelled: [
    () => 'The patient cancelled a consultation',
    () => 'Le patient a annulé une consultation',
  ],
  report_signed: [(name) => `${name} signed the report`, (name) => `${name} a signé le compte rendu`],
  network_joined: [
    (name) => `${name} added you to a network`,
    (name) => `${name} vous a fait entrer dans un réseau`,
  ],
  network_removed: [
    (name) => `${name} removed you from a network`,
    (name) => `${name} a mis fin à votre participation à un réseau`,
  ],
  network_handed_over: [
    (name) => `${name} handed a network to you`,
    (name) => `${name} vous a confié un réseau`,
  ],
  network_inherited: [
    () => 'You now manage a network, since its owner is unavailable',
    () => 'Vous gérez désormais un réseau, son responsable étant indisponible',
  ],
  account_verified: [() => 'Your account is verified', () => 'Votre compte est vérifié'],
  identity_approved: [
    () => 'Your change of identity was approved',
    () => 'Votre changement d’identité a été accepté',
  ],
  identity_rejected: [
    () => 'Your change of identity was rejected',
    () => 'Votre changement d’identité a été refusé',
  ],
})

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: NotificationView
  onPress(): void
}): ReactElement {
  const texts = useInboxTexts()
  const kinds = useKindTexts()
  const format = useFormat()
  const now = useNow()
  const { kind, actor, patient, createdAt, read } = notification
  return (
    <Row
      title={kinds[kind](actor ? displayName(actor) : '')}
      subtitle={dotted(
        patient && patientName(patient),
        notification.networkName,
        format.moment(createdAt, now),
      )}
      trailing={!read && <Badge tone="primary" icon={Bell} label={texts.unread} />}
      onPress={onPress}
    />
  )
}
