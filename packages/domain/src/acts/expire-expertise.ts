import { allow, audit, type Decision, notify } from '../decision'
import type { Instant } from '../time'
import { type Expertise, statusAt } from './act'

export function expireExpertise(act: Expertise, now: Instant): Decision<Expertise> {
  if (statusAt(act, now) === act.status) return allow(act, [])

  return allow({ ...act, status: 'expired', closedAt: act.dueAt }, [
    audit('expired'),
    notify(act.requesterId, 'expertise_expired'),
  ])
}
