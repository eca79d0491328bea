import type { ActView } from '@telemed/contract/acts'
import type { PersonView } from '@telemed/contract/people'

export type SignedAct = ActView & { report: string; signature: NonNullable<ActView['signature']> }

export function isSigned(act: ActView): act is SignedAct {
  return act.report !== null && act.signature !== null
}

export interface ActParticipant {
  role: 'requester' | 'expert' | 'practitioner' | 'nurse'
  person: PersonView
}

/** Whoever signed the report, as they were named at that moment. */
export function signerOf(act: SignedAct): PersonView {
  return { id: act.expertId ?? act.requesterId, ...act.signature.author }
}

export function participantsOf(act: ActView): ActParticipant[] {
  const signer = isSigned(act) ? signerOf(act) : null
  const roles = [
    [act.type === 'expertise' ? 'requester' : 'practitioner', act.requester],
    ['expert', act.expert],
    ['nurse', act.nurseStatus === 'accepted' ? act.nurse : null],
  ] as const
  return roles.flatMap(([role, person]) =>
    person ? [{ role, person: person.id === signer?.id ? signer : person }] : [],
  )
}

/** From the first arrival in the call to the last departure, if everyone's leaving was seen. */
export function callTimes({ audit }: ActView): { start: string | undefined; end: string | undefined } {
  const moves = audit.filter(({ action }) => action === 'joined' || action === 'left')
  const start = moves.find(({ action }) => action === 'joined')?.at
  return { start, end: start && moves.at(-1)?.action === 'left' ? moves.at(-1)?.at : undefined }
}
