import { type Act, attendsConsultation, type Participant, whyClosed } from '../acts/act'
import type { Refusal } from '../decision'
import type { Instant } from '../time'

/** A patient who shares the nurse's device ticks nothing, so a professional records that they consent. */
export function whyNotRecordConsent(act: Act, actor: Participant, now: Instant): Refusal | null {
  if (!attendsConsultation(act, actor)) return 'not_your_role'
  if (actor.role === 'nurse' && act.nurseStatus !== 'accepted') return 'nurse_unconfirmed'
  return whyClosed(act, now)
}
