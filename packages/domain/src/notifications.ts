export const NOTIFICATION_KINDS = [
  'expertise_requested',
  'expertise_accepted',
  'expertise_declined',
  'expertise_answered',
  'expertise_expired',
  'act_cancelled',
  'addendum_added',
  'document_added',
  'network_joined',
  'network_removed',
  'network_handed_over',
  'account_verified',
  'identity_approved',
  'identity_rejected',
] as const
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number]
