import type { AuditAction } from './audit'
import type { NotificationKind } from './notifications'

export type Refusal =
  | 'act_closed'
  | 'act_expired'
  | 'act_open'
  | 'already_answered'
  | 'already_replied'
  | 'already_taken'
  | 'awaiting_reply'
  | 'follow_up_date'
  | 'no_follow_up'
  | 'too_many_inquiries'
  | 'act_cancelled'
  | 'already_started'
  | 'code_expired'
  | 'code_in_use'
  | 'in_the_past'
  | 'not_started'
  | 'nurse_unconfirmed'
  | 'report_required'
  | 'too_early'
  | 'too_far_ahead'
  | 'expert_unavailable'
  | 'hand_over_first'
  | 'network_empty'
  | 'network_full'
  | 'not_a_member'
  | 'not_answered'
  | 'not_your_role'
  | 'other_patient'
  | 'patient_archived'
  | 'patient_has_acts'
  | 'request_to_self'
  | 'too_many_documents'
  | 'wrong_account_status'

export type Effect =
  | { type: 'audit'; action: AuditAction; documentId?: string }
  | { type: 'notify'; recipientId: string; kind: NotificationKind }

/** What a rule concludes. A repeated step is allowed, with the same state and no effects. */
export type Decision<State> = { ok: true; next: State; effects: Effect[] } | { ok: false; code: Refusal }

export function allow<State>(next: State, effects: Effect[]): Decision<State> {
  return { ok: true, next, effects }
}

export function refuse(code: Refusal): Decision<never> {
  return { ok: false, code }
}

/** Whether the step would do something, as opposed to being refused or already done. */
export function isProgress(decision: Decision<unknown>): boolean {
  return decision.ok && decision.effects.length > 0
}

export function audit(action: AuditAction, documentId?: string): Effect {
  return { type: 'audit', action, ...(documentId && { documentId }) }
}

export function notify(recipientId: string, kind: NotificationKind): Effect {
  return { type: 'notify', recipientId, kind }
}
