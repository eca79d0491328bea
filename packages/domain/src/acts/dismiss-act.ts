import type { Refusal } from '../decision'
import type { Instant } from '../time'
import { type Act, type Participant, statusAt, whyClosed } from './act'

/** A request that came to nothing stays on Home until its requester has taken note. An open one cannot leave. */
export function whyNotDismiss(act: Act, actor: Participant, now: Instant): Refusal | null {
  if (actor.role !== 'requester') return 'not_your_role'
  if (!whyClosed(act, now)) return 'act_open'
  return ['declined', 'expired'].includes(statusAt(act, now)) ? null : 'act_closed'
}
