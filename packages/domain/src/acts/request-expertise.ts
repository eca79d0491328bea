import type { ProfessionalStatus } from '../accounts/professional'
import { allow, audit, type Decision, notify, refuse } from '../decision'
import { after, DAY, type Instant } from '../time'
import type { Expertise, Urgency } from './act'

export const TIME_TO_ANSWER_MS: Record<Urgency, number> = { urgent: DAY, routine: 7 * DAY }

export interface ExpertiseRequest {
  requesterId: string
  patient: { archived: boolean }
  expert: { id: string; status: ProfessionalStatus; acceptsExpertise: boolean }
  urgency: Urgency
}

export function requestExpertise(request: ExpertiseRequest, now: Instant): Decision<Expertise> {
  const { requesterId, patient, expert, urgency } = request
  if (patient.archived) return refuse('patient_archived')
  if (expert.id === requesterId) return refuse('request_to_self')
  if (expert.status !== 'verified' || !expert.acceptsExpertise) return refuse('expert_unavailable')

  const act: Expertise = {
    status: 'requested',
    requesterId,
    expertId: expert.id,
    dueAt: after(now, TIME_TO_ANSWER_MS[urgency]),
    report: null,
    closingReason: null,
    closedAt: null,
  }
  return allow(act, [audit('created'), notify(expert.id, 'expertise_requested')])
}
