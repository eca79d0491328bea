import { allow, audit, type Decision, notify, refuse } from '../decision'
import type { Instant } from '../time'
import { type Act, type Participant, whyClosed, whyNotExpert } from './act'

export function answerExpertise(act: Act, actor: Participant, report: string, now: Instant): Decision<Act> {
  const notExpert = whyNotExpert(act, actor)
  if (notExpert) return refuse(notExpert)
  if (act.report !== null) return act.report === report ? allow(act, []) : refuse('already_answered')
  const closed = whyClosed(act, now)
  if (closed) return refuse(closed)

  return allow({ ...act, status: 'answered', expertId: actor.id, report }, [
    ...(act.status === 'requested' ? [audit('accepted')] : []),
    audit('answered'),
    audit('report_signed'),
    notify(act.requesterId, 'expertise_answered'),
  ])
}
