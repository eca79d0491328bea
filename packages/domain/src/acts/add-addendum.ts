import { allow, audit, type Decision, refuse } from '../decision'
import type { Instant } from '../time'
import { AWAITING_ANSWER, type Expertise, notifyOthers, type Participant, statusAt } from './act'

/** An addendum follows a report, or carries the opinion that an expiry or a cancellation cut short. */
export function addAddendum(act: Expertise, actor: Participant, now: Instant): Decision<Expertise> {
  if (actor.role === 'candidate') return refuse('not_your_role')
  const status = statusAt(act, now)
  if (AWAITING_ANSWER.includes(status)) return refuse('not_answered')
  if (status === 'declined') return refuse('act_closed')

  return allow(act, [audit('addendum_added'), ...notifyOthers(act, actor, 'addendum_added')])
}
