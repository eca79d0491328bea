import { allow, audit, type Decision, notify } from '../decision'
import type { Instant } from '../time'
import { type Act, expiryOf, notifyOthers, statusAt } from './act'

export function expireAct(act: Act, now: Instant): Decision<Act> {
  if (statusAt(act, now) === act.status) return allow(act, [])

  return allow({ ...act, status: 'expired', closedAt: expiryOf(act) }, [
    audit('expired'),
    ...(act.type === 'expertise'
      ? [notify(act.requesterId, 'expertise_expired')]
      : notifyOthers(act, null, 'consultation_expired')),
  ])
}
