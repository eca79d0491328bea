import { type Act, attendsConsultation, type Participant, whyClosed } from '../acts/act'
import { allow, audit, type Decision, type Refusal, refuse } from '../decision'
import { after, type Instant, MINUTE } from '../time'

export const JOIN_EARLY_MS = 10 * MINUTE

export function joinOpensAt(act: Pick<Act, 'dueAt'>): Instant {
  return after(act.dueAt, -JOIN_EARLY_MS)
}

/** The planned duration never cuts a call, and a consultation in progress can be joined until it is closed. */
export function whyNotJoin(
  act: Pick<Act, 'type' | 'status' | 'dueAt' | 'nurseStatus'>,
  now: Instant,
): Refusal | null {
  if (act.type === 'expertise') return 'not_your_role'
  const closed = whyClosed(act, now)
  if (closed) return closed
  if (act.status === 'in_progress') return null
  if (act.type === 'assisted' && act.nurseStatus !== 'accepted') return 'nurse_unconfirmed'
  return now < joinOpensAt(act) ? 'too_early' : null
}

export function joinCall(act: Act, actor: Participant, now: Instant): Decision<Act> {
  const refusal = attendsConsultation(act, actor) ? whyNotJoin(act, now) : 'not_your_role'
  if (refusal) return refuse(refusal)
  return allow(act.status === 'scheduled' ? { ...act, status: 'in_progress' } : act, [audit('joined')])
}
