import { type Act, notifyOthers, type Participant, whyClosed } from '../acts/act'
import { allow, audit, type Decision, refuse } from '../decision'
import type { Instant } from '../time'

/** Saving the report signs it and closes the act. */
export function completeConsultation(
  act: Act,
  actor: Participant,
  report: string | null,
  now: Instant,
): Decision<Act> {
  if (actor.role !== 'requester') return refuse('not_your_role')
  if (act.status === 'completed' && report === act.report) return allow(act, [])
  const closed = whyClosed(act, now)
  if (closed) return refuse(closed)
  if (act.status !== 'in_progress') return refuse('not_started')
  if (!report) return refuse('report_required')

  return allow({ ...act, status: 'completed', report, closedAt: now }, [
    audit('report_signed'),
    audit('completed'),
    ...notifyOthers(act, actor, 'report_signed'),
  ])
}
