import type { ProfessionalStatus } from '../accounts/professional'
import { allow, audit, type Decision, notify, refuse } from '../decision'
import { after, DAY, type Instant } from '../time'
import { type Act, BLANK_ACT, type Urgency } from './act'

export const TIME_TO_ANSWER_MS: Record<Urgency, number> = { urgent: DAY, routine: 7 * DAY }

export type Addressee =
  | { expert: { id: string; status: ProfessionalStatus; acceptsExpertise: boolean } }
  /** The verified members of a network. */
  | { memberIds: string[] }

export type ExpertiseRequest = Addressee & {
  requesterId: string
  patient: { archived: boolean }
  urgency: Urgency
}

export function requestExpertise(request: ExpertiseRequest, now: Instant): Decision<Act> {
  const { requesterId, patient, urgency } = request
  const expert = 'expert' in request ? request.expert : null
  const askedIds = ('expert' in request ? [request.expert.id] : request.memberIds).filter(
    (id) => id !== requesterId,
  )
  if (patient.archived) return refuse('patient_archived')
  if (askedIds.length === 0) return refuse(expert ? 'request_to_self' : 'network_empty')
  if (expert && (expert.status !== 'verified' || !expert.acceptsExpertise))
    return refuse('expert_unavailable')

  const act: Act = {
    ...BLANK_ACT,
    type: 'expertise',
    status: 'requested',
    requesterId,
    expertId: expert?.id ?? null,
    dueAt: after(now, TIME_TO_ANSWER_MS[urgency]),
  }
  return allow(act, [audit('created'), ...askedIds.map((id) => notify(id, 'expertise_requested'))])
}
