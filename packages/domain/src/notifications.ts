import { MINUTE } from './time'

export const NOTIFICATION_KINDS = [
  'expertise_requested',
  'expertise_accepted',
  'expertise_declined',
  'expertise_answered',
  'expertise_expired',
  'information_requested',
  'information_given',
  'answer_due_soon',
  'reply_due_soon',
  'still_unanswered',
  'follow_up_due',
  'act_cancelled',
  'addendum_added',
  'document_added',
  'nurse_invited',
  'nurse_accepted',
  'nurse_declined',
  'nurse_replaced',
  'consultation_rescheduled',
  'consultation_reminder',
  'consultation_expired',
  'patient_waiting',
  'patient_cancelled',
  'report_signed',
  'network_joined',
  'network_removed',
  'network_handed_over',
  'network_inherited',
  'account_verified',
  'identity_approved',
  'identity_rejected',
] as const
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number]

/** What people choose among. On Android each is also a channel, so a name never changes. */
export const PUSH_TOPICS = [
  'requests',
  'answers',
  'declines',
  'expiry',
  'nurse_invitations',
  'reminders',
  'waiting_patient',
  'messages',
  'other',
] as const
export type PushTopic = (typeof PUSH_TOPICS)[number]

/** Its pushes make no sound, and do not wake a sleeping device. */
export const QUIET_TOPIC: PushTopic = 'other'

export const TOPICS = [...PUSH_TOPICS, 'urgent_mail'] as const
export type Topic = (typeof TOPICS)[number]

/** How long an urgent request may stay unopened before a mail says so. */
export const URGENT_MAIL_MS = 30 * MINUTE
