import { allow, audit, type Decision, notify, refuse } from '../decision'
import type { Instant } from '../time'
import { type Act, type Participant, whyClosed, whyNotExpert } from './act'
import { isFollowUpDate } from './follow-up'

/** What an opinion may carry beside its text. */
export type Advice = Pick<Act, 'conclusion' | 'followUpOn'>

const NO_ADVICE: Advice = { conclusion: null, followUpOn: null }

export function answerExpertise(
  act: Act,
  actor: Participant,
  report: string,
  now: Instant,
  { conclusion, followUpOn }: Advice = NO_ADVICE,
): Decision<Act> {
  const notExpert = whyNotExpert(act, actor)
  if (notExpert) return refuse(notExpert)
  if (act.report !== null) {
    const isRetry = act.report === report && act.conclusion === conclusion && act.followUpOn === followUpOn
    return isRetry ? allow(act, []) : refuse('already_answered')
  }
  const closed = whyClosed(act, now)
  if (closed) return refuse(closed)
  if (followUpOn && !isFollowUpDate(followUpOn, now)) return refuse('follow_up_date')

  const followUp = followUpOn ? 'planned' : null
  return allow({ ...act, status: 'answered', expertId: actor.id, report, conclusion, followUpOn, followUp }, [
    ...(act.status === 'requested' ? [audit('accepted')] : []),
    audit('answered'),
    audit('report_signed'),
    notify(act.requesterId, 'expertise_answered'),
  ])
}
