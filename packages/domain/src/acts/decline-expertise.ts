import { allow, audit, type Decision, notify, refuse } from '../decision'
import type { Instant } from '../time'
import { type Expertise, type Participant, whyClosed } from './act'

/** The reason recorded when a suspension declines for the expert. The app puts it in the reader's language. */
export const EXPERT_UNAVAILABLE = 'expert_unavailable'

export function declineExpertise(
  act: Expertise,
  actor: Participant,
  reason: string,
  now: Instant,
): Decision<Expertise> {
  if (actor.role !== 'expert') return refuse('not_your_role')
  if (act.status === 'declined') return allow(act, [])
  const closed = whyClosed(act, now)
  if (closed) return refuse(closed)
  if (act.status === 'answered') return refuse('already_answered')

  return allow({ ...act, status: 'declined', closingReason: reason, closedAt: now }, [
    audit('declined'),
    notify(act.requesterId, 'expertise_declined'),
  ])
}
