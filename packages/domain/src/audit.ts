export const ACT_AUDIT_ACTIONS = [
  'created',
  'viewed',
  'accepted',
  'declined',
  'information_requested',
  'information_given',
  'answered',
  'followed_up',
  'report_signed',
  'completed',
  'cancelled',
  'expired',
  'addendum_added',
  'document_added',
  'document_viewed',
  'document_exported',
  'pdf_exported',
  'fhir_exported',
  'exported_with_file',
  'rescheduled',
  'nurse_invited',
  'code_reissued',
  'consent_recorded',
  'guest_arrived',
  'guest_admitted',
  'joined',
  'left',
  'measurements_added',
  'incident',
] as const
export type ActAuditAction = (typeof ACT_AUDIT_ACTIONS)[number]

export const ACCOUNT_AUDIT_ACTIONS = [
  'verified',
  'suspended',
  'reinstated',
  'identity_approved',
  'identity_rejected',
  'second_factor_reset',
] as const

export type SecondFactorAction =
  | 'second_factor_enabled'
  | 'second_factor_replaced'
  | 'second_factor_disabled'
  | 'second_factor_reset'
  | 'recovery_codes_renewed'
  | 'recovery_code_used'

export type AuditAction =
  | ActAuditAction
  | (typeof ACCOUNT_AUDIT_ACTIONS)[number]
  | SecondFactorAction
  | 'devices_signed_out'
  | 'directory_imported'
  | 'operator_created'
  | 'backup_started'
  | 'backup_restored'
  | 'rekey_started'
  | 'rekey_finished'
  | 'document_uploaded'
  | 'document_deleted'
  | 'document_shared'
  | 'network_created'
  | 'network_renamed'
  | 'advice_line_opened'
  | 'advice_line_closed'
  | 'network_handed_over'
  | 'member_added'
  | 'member_removed'
  | 'patient_created'
  | 'patient_imported'
  | 'patient_viewed'
  | 'patient_edited'
  | 'patient_archived'
  | 'patient_restored'
  | 'patient_deleted'
  | 'file_exported'
  | 'activity_exported'
  | 'tariff_set'
