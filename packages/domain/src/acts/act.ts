import { type Effect, notify } from '../decision'
import type { NotificationKind } from '../notifications'
import type { Instant } from '../time'

export const ACT_STATUSES = [
  'requested',
  'accepted',
  'declined',
  'answered',
  'completed',
  'cancelled',
  'expired',
] as const
export type ActStatus = (typeof ACT_STATUSES)[number]

export const URGENCIES = ['routine', 'urgent'] as const
export type Urgency = (typeof URGENCIES)[number]

/** A `candidate` is a member of the network that was asked, who has not accepted. */
export const ACT_ROLES = ['requester', 'expert', 'candidate'] as const
export type ActRole = (typeof ACT_ROLES)[number]

/** What the rules need of a tele-expertise. The server's row and the app's view both fit it. */
export interface Expertise {
  status: ActStatus
  requesterId: string
  expertId: string | null
  dueAt: Instant
  report: string | null
  /** Why it was declined or cancelled. */
  closingReason: string | null
  closedAt: Instant | null
}

export interface Participant {
  id: string
  role: ActRole
}

export const AWAITING_ANSWER: ActStatus[] = ['requested', 'accepted']
export const OPEN_STATUSES: ActStatus[] = [...AWAITING_ANSWER, 'answered']

/** The sweep that records an expiry may run late; the deadline may not. */
export function statusAt(act: Pick<Expertise, 'status' | 'dueAt'>, now: Instant): ActStatus {
  return AWAITING_ANSWER.includes(act.status) && now >= act.dueAt ? 'expired' : act.status
}

/** Why nothing more can happen to the act, or null while it is open. */
export function whyClosed(act: Expertise, now: Instant): 'act_expired' | 'act_closed' | null {
  const status = statusAt(act, now)
  if (OPEN_STATUSES.includes(status)) return null
  return status === 'expired' ? 'act_expired' : 'act_closed'
}

/** Why this person cannot act as the expert, or null. Of a network, the first to accept becomes the expert. */
export function whyNotExpert(act: Expertise, actor: Participant): 'not_your_role' | 'already_taken' | null {
  if (actor.role === 'candidate') return act.expertId === null ? null : 'already_taken'
  return actor.role === 'expert' ? null : 'not_your_role'
}

export function notifyOthers(act: Expertise, actor: Participant, kind: NotificationKind): Effect[] {
  return [act.requesterId, act.expertId].flatMap((id) => (id && id !== actor.id ? [notify(id, kind)] : []))
}
