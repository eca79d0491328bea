import { allow, audit, type Decision, refuse } from '../decision'
import type { Instant } from '../time'
import { type Act, type Participant, whyClosed } from './act'

export function completeExpertise(act: Act, actor: Participant, now: Instant): Decision<Act> {
  if (actor.role !== 'requester') return refuse('not_your_role')
  if (act.status === 'completed') return allow(act, [])
  const closed = whyClosed(act, now)
  if (closed) return refuse(closed)
  if (act.status !== 'answered') return refuse('not_answered')

  return allow({ ...act, status: 'completed', closedAt: now }, [audit('completed')])
}
