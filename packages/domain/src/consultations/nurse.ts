import { type Act, type Participant, whyClosed } from '../acts/act'
import { allow, audit, type Decision, notify, refuse } from '../decision'
import type { Instant } from '../time'
import { whyNotRearrange } from './schedule'

/** Accepts the invitation, or declines it. A nurse who has accepted may withdraw until the call starts. */
export function replyAsNurse(
  act: Act,
  actor: Participant,
  reply: 'accepted' | 'declined',
  now: Instant,
): Decision<Act> {
  if (actor.role !== 'nurse') return refuse('not_your_role')
  if (act.nurseStatus === reply) return allow(act, [])
  if (act.nurseStatus === 'declined') return refuse('not_your_role')
  const closed = whyClosed(act, now)
  if (closed) return refuse(closed)
  if (act.status !== 'scheduled') return refuse('already_started')

  return allow({ ...act, nurseStatus: reply }, [audit(reply), notify(act.requesterId, `nurse_${reply}`)])
}

export function chooseNurse(act: Act, actor: Participant, nurseId: string, now: Instant): Decision<Act> {
  const refusal = act.type === 'assisted' ? whyNotRearrange(act, actor, now) : 'not_your_role'
  if (refusal) return refuse(refusal)
  if (nurseId === actor.id) return refuse('request_to_self')
  const standing = act.nurseStatus === 'declined' ? null : act.nurseId
  if (nurseId === standing) return allow(act, [])

  return allow({ ...act, nurseId, nurseStatus: 'invited' }, [
    audit('nurse_invited'),
    notify(nurseId, 'nurse_invited'),
    ...(standing ? [notify(standing, 'nurse_replaced')] : []),
  ])
}
