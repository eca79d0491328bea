import { allow, audit, type Decision, refuse } from '../decision'
import type { Instant } from '../time'
import {
  type Act,
  AWAITING_ANSWER,
  AWAITING_REPORT,
  isBystander,
  notifyOthers,
  type Participant,
  statusAt,
} from './act'

/** An addendum follows a report, or carries the opinion that an expiry or a cancellation cut short. */
export function addAddendum(act: Act, actor: Participant, now: Instant): Decision<Act> {
  const status = statusAt(act, now)
  const current = { ...act, status }
  if (isBystander(current, actor)) return refuse('not_your_role')
  if (AWAITING_ANSWER.includes(status)) return refuse('not_answered')
  if (AWAITING_REPORT.includes(status)) return refuse('report_required')
  if (status === 'declined') return refuse('act_closed')

  return allow(act, [audit('addendum_added'), ...notifyOthers(current, actor, 'addendum_added')])
}
