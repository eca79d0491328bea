import type { CalendarDate } from '../calendar-date'
import { type Effect, notify } from '../decision'
import type { NotificationKind } from '../notifications'
import { after, type Instant, MINUTE } from '../time'

export const CONSULTATION_TYPES = ['teleconsultation', 'assisted'] as const
export const ACT_TYPES = ['expertise', ...CONSULTATION_TYPES] as const
export type ActType = (typeof ACT_TYPES)[number]

export const ACT_STATUSES = [
  'requested',
  'accepted',
  'declined',
  'answered',
  'scheduled',
  'in_progress',
  'completed',
  'cancelled',
  'expired',
] as const
export type ActStatus = (typeof ACT_STATUSES)[number]

export const URGENCIES = ['routine', 'urgent'] as const
export type Urgency = (typeof URGENCIES)[number]

export const NURSE_STATUSES = ['invited', 'accepted', 'declined'] as const
export type NurseStatus = (typeof NURSE_STATUSES)[number]

export const CONCLUSIONS = ['manage', 'see_in_clinic', 'urgent'] as const
export type Conclusion = (typeof CONCLUSIONS)[number]

export const INQUIRY_STATES = ['asked', 'replied'] as const
export type InquiryState = (typeof INQUIRY_STATES)[number]

/** `due` once the requester has been notified. */
export const FOLLOW_UP_STATES = ['planned', 'due', 'done'] as const
export type FollowUpState = (typeof FOLLOW_UP_STATES)[number]

/** A `candidate` is a member of the network that was asked, who has not accepted. */
export const ACT_ROLES = ['requester', 'expert', 'candidate', 'nurse'] as const
export type ActRole = (typeof ACT_ROLES)[number]

/** What the rules need of an act. The server's row and the app's view both fit it. */
export interface Act {
  type: ActType
  status: ActStatus
  requesterId: string
  expertId: string | null
  nurseId: string | null
  nurseStatus: NurseStatus | null
  /** The deadline of a request, or the start of a consultation. */
  dueAt: Instant
  report: string | null
  /** Where the expert's latest request for more information stands. */
  inquiry: InquiryState | null
  conclusion: Conclusion | null
  followUpOn: CalendarDate | null
  followUp: FollowUpState | null
  /** Why it was declined or cancelled. */
  closingReason: string | null
  closedAt: Instant | null
}

export interface Participant {
  id: string
  role: ActRole
}

/** The parts of a new act that every type starts without. */
export const BLANK_ACT = {
  expertId: null,
  nurseId: null,
  nurseStatus: null,
  report: null,
  inquiry: null,
  conclusion: null,
  followUpOn: null,
  followUp: null,
  closingReason: null,
  closedAt: null,
}

export const AWAITING_ANSWER: ActStatus[] = ['requested', 'accepted']
export const AWAITING_REPORT: ActStatus[] = ['scheduled', 'in_progress']
export const OPEN_STATUSES: ActStatus[] = [...AWAITING_ANSWER, 'answered', ...AWAITING_REPORT]

/** How long after its start a consultation that nobody joined expires, and its code stops working. */
export const GRACE_MS = 60 * MINUTE

/** When the act expires if nothing more happens, or null if it no longer can. */
export function expiryOf({ status, dueAt }: Pick<Act, 'status' | 'dueAt'>): Instant | null {
  if (status === 'scheduled') return after(dueAt, GRACE_MS)
  return AWAITING_ANSWER.includes(status) ? dueAt : null
}

/** The sweep that records an expiry may run late; the deadline may not. */
export function statusAt(act: Pick<Act, 'status' | 'dueAt'>, now: Instant): ActStatus {
  const expiry = expiryOf(act)
  return expiry !== null && now >= expiry ? 'expired' : act.status
}

/** Why nothing more can happen to the act, or null while it is open. */
export function whyClosed(
  act: Pick<Act, 'status' | 'dueAt'>,
  now: Instant,
): 'act_expired' | 'act_closed' | null {
  const status = statusAt(act, now)
  if (OPEN_STATUSES.includes(status)) return null
  return status === 'expired' ? 'act_expired' : 'act_closed'
}

/** Why this person cannot act as the expert, or null. Of a network, the first to accept becomes the expert. */
export function whyNotExpert(act: Act, actor: Participant): 'not_your_role' | 'already_taken' | null {
  if (actor.role === 'candidate') return act.expertId === null ? null : 'already_taken'
  return actor.role === 'expert' ? null : 'not_your_role'
}

/** The nurse has accepted, or still may. */
function hasNurse({ status, nurseStatus }: Act): boolean {
  return nurseStatus === 'accepted' || (nurseStatus === 'invited' && status === 'scheduled')
}

/**
 * A member of the network who has not accepted, or a nurse who declined or never replied. They can add
 * nothing to the act, and do not follow its course.
 */
export function isBystander(act: Act, { role }: Pick<Participant, 'role'>): boolean {
  return role === 'candidate' || (role === 'nurse' && !hasNurse(act))
}

export function attendsConsultation(act: Act, actor: Participant): boolean {
  return act.type !== 'expertise' && !isBystander(act, actor)
}

export function notifyOthers(
  act: Act,
  actor: Pick<Participant, 'id'> | null,
  kind: NotificationKind,
): Effect[] {
  const nurseId = hasNurse(act) ? act.nurseId : null
  return [act.requesterId, act.expertId, nurseId].flatMap((id) =>
    id && id !== actor?.id ? [notify(id, kind)] : [],
  )
}
