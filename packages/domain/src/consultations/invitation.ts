import { type Act, GRACE_MS, notifyOthers, whyClosed } from '../acts/act'
import { allow, audit, type Decision, type Refusal, refuse } from '../decision'
import { after, type Instant, MINUTE } from '../time'

/** Without 0, O, 1, I and L, which people take for each other. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'
export const CODE_LENGTH = 8
export const CODE_EARLY_MS = 30 * MINUTE

/** The reason recorded when the holder of the code cancels. `reasonInWords` puts it in the reader's language. */
export const CANCELLED_BY_PATIENT = 'cancelled_by_patient'
export const NO_SHOW = 'no_show'

/** Case, spaces and dashes count for nothing. */
export function readCode(typed: string): string {
  return typed.replace(/[\s\p{Pd}\p{Cf}.]/gu, '').toUpperCase()
}

export function spacedCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`
}

/** The code is in the fragment, which browsers send to no server. */
export function invitationLink(origin: string, code: string): string {
  return `${origin}/join#${code}`
}

export function codeWindow({ dueAt }: Pick<Act, 'dueAt'>): { opensAt: Instant; closesAt: Instant } {
  return { opensAt: after(dueAt, -CODE_EARLY_MS), closesAt: after(dueAt, GRACE_MS) }
}

/** Why a code shows nothing any more, or null. */
export function whyCodeIsVoid(act: Act, now: Instant): Refusal | null {
  if (now >= codeWindow(act).closesAt) return 'code_expired'
  return act.status === 'cancelled' ? 'act_cancelled' : whyClosed(act, now)
}

export interface Arrival {
  /** Which device the code is bound to. */
  boundTo: 'nobody' | 'this device' | 'another device'
  wasAdmitted: boolean
  isProfessionalPresent: boolean
}

/** Why a guest cannot come into the waiting room, or back into the call. */
export function whyNotEnter(act: Act, arrival: Arrival, now: Instant): Refusal | null {
  const isReturning =
    arrival.boundTo === 'this device' && arrival.wasAdmitted && arrival.isProfessionalPresent
  if (isReturning && !whyClosed(act, now)) return null
  const isVoid = whyCodeIsVoid(act, now)
  if (isVoid) return isVoid
  if (now < codeWindow(act).opensAt) return 'too_early'
  return arrival.boundTo === 'another device' ? 'code_in_use' : null
}

export function cancelAsGuest(act: Act, now: Instant): Decision<Act> {
  if (act.closingReason === CANCELLED_BY_PATIENT) return allow(act, [])
  const refusal = whyCodeIsVoid(act, now) ?? (act.status === 'scheduled' ? null : 'already_started')
  if (refusal) return refuse(refusal)

  return allow({ ...act, status: 'cancelled', closingReason: CANCELLED_BY_PATIENT, closedAt: now }, [
    audit('cancelled'),
    ...notifyOthers(act, null, 'patient_cancelled'),
  ])
}
