import { type Act, BLANK_ACT, type CONSULTATION_TYPES, type Participant, whyClosed } from '../acts/act'
import { allow, audit, type Decision, notify, type Refusal, refuse } from '../decision'
import { after, DAY, type Instant, MINUTE } from '../time'

export const DURATIONS_MIN = [15, 30, 45] as const
export const REMINDER_MS = 30 * MINUTE

/** "Now" is a few minutes old by the time a form is sent. */
const LATE_ALLOWANCE_MS = 10 * MINUTE
const HORIZON_MS = 366 * DAY

export function whyNotAt(scheduledAt: Instant, now: Instant): Refusal | null {
  if (scheduledAt < after(now, -LATE_ALLOWANCE_MS)) return 'in_the_past'
  return scheduledAt > after(now, HORIZON_MS) ? 'too_far_ahead' : null
}

export interface Booking {
  type: (typeof CONSULTATION_TYPES)[number]
  requesterId: string
  patient: { archived: boolean }
  nurseId: string | null
  scheduledAt: Instant
}

export function scheduleConsultation(booking: Booking, now: Instant): Decision<Act> {
  const { type, requesterId, patient, nurseId, scheduledAt } = booking
  if (patient.archived) return refuse('patient_archived')
  if (nurseId === requesterId) return refuse('request_to_self')
  const badTime = whyNotAt(scheduledAt, now)
  if (badTime) return refuse(badTime)

  const act: Act = { ...BLANK_ACT, type, status: 'scheduled', requesterId, dueAt: scheduledAt }
  if (!nurseId) return allow(act, [audit('created')])
  return allow({ ...act, nurseId, nurseStatus: 'invited' }, [
    audit('created'),
    notify(nurseId, 'nurse_invited'),
  ])
}

/** Why the requester can no longer rearrange a consultation, or null. */
export function whyNotRearrange(act: Act, actor: Participant, now: Instant): Refusal | null {
  if (act.type === 'expertise' || actor.role !== 'requester') return 'not_your_role'
  return whyClosed(act, now) ?? (act.status === 'scheduled' ? null : 'already_started')
}

/** The nurse said yes to another time, so is asked again. */
export function reschedule(act: Act, actor: Participant, scheduledAt: Instant, now: Instant): Decision<Act> {
  const refusal = whyNotRearrange(act, actor, now) ?? whyNotAt(scheduledAt, now)
  if (refusal) return refuse(refusal)

  const moved = { ...act, dueAt: scheduledAt }
  if (!act.nurseId || act.nurseStatus === 'declined') return allow(moved, [audit('rescheduled')])
  return allow({ ...moved, nurseStatus: 'invited' }, [
    audit('rescheduled'),
    notify(act.nurseId, 'consultation_rescheduled'),
  ])
}
