import { allow, audit, type Decision, refuse } from '../decision'
import type { Instant } from '../time'
import { type Act, notifyOthers, type Participant, whyClosed } from './act'

export function cancelAct(act: Act, actor: Participant, reason: string | null, now: Instant): Decision<Act> {
  if (actor.role !== 'requester') return refuse('not_your_role')
  if (act.status === 'cancelled') return allow(act, [])
  const closed = whyClosed(act, now)
  if (closed) return refuse(closed)

  return allow({ ...act, status: 'cancelled', closingReason: reason, closedAt: now }, [
    audit('cancelled'),
    ...notifyOthers(act, actor, 'act_cancelled'),
  ])
}
