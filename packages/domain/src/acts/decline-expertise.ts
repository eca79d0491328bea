import { allow, audit, type Decision, notify, refuse } from '../decision'
import type { Instant } from '../time'
import { type Act, type Participant, whyClosed, whyNotExpert } from './act'

/** The reason recorded when a suspension declines for the expert. `reasonInWords` puts it in the reader's language. */
export const EXPERT_UNAVAILABLE = 'expert_unavailable'

/** The reason recorded when no member of the network is left to answer. */
export const NOBODY_LEFT = 'nobody_left'

/** `othersLeft` is how many other members of the network may still accept. */
export function declineExpertise(
  act: Act,
  actor: Participant,
  reason: string,
  now: Instant,
  othersLeft = 0,
): Decision<Act> {
  const notExpert = whyNotExpert(act, actor)
  if (notExpert) return refuse(notExpert)
  if (act.status === 'declined') return allow(act, [])
  const closed = whyClosed(act, now)
  if (closed) return refuse(closed)
  if (act.status === 'answered') return refuse('already_answered')
  if (actor.role === 'candidate' && othersLeft > 0) return allow(act, [audit('declined')])

  return allow({ ...act, status: 'declined', closingReason: reason, closedAt: now }, [
    audit('declined'),
    notify(act.requesterId, 'expertise_declined'),
  ])
}
