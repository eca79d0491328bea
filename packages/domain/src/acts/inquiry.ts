import { allow, audit, type Decision, notify, refuse } from '../decision'
import type { Instant } from '../time'
import { type Act, type Participant, whyClosed } from './act'

export const MAX_INQUIRIES = 20

/**
 * The expert asks for more information. Neither the status nor the deadline moves.
 * A member of a network accepts first, since the reply may name the patient.
 */
export function askBack(act: Act, actor: Participant, earlier: number, now: Instant): Decision<Act> {
  if (actor.role !== 'expert') return refuse('not_your_role')
  const closed = whyClosed(act, now)
  if (closed) return refuse(closed)
  if (act.report !== null) return refuse('already_answered')
  if (act.inquiry === 'asked') return refuse('awaiting_reply')
  if (earlier >= MAX_INQUIRIES) return refuse('too_many_inquiries')

  return allow({ ...act, inquiry: 'asked' }, [
    audit('information_requested'),
    notify(act.requesterId, 'information_requested'),
  ])
}

/** Still possible once the opinion has come, so that a reply which crossed it is not lost. */
export function replyToInquiry(act: Act, actor: Participant, now: Instant): Decision<Act> {
  if (actor.role !== 'requester') return refuse('not_your_role')
  const closed = whyClosed(act, now)
  if (closed) return refuse(closed)
  if (act.inquiry !== 'asked' || !act.expertId) return refuse('already_replied')

  return allow({ ...act, inquiry: 'replied' }, [
    audit('information_given'),
    notify(act.expertId, 'information_given'),
  ])
}
