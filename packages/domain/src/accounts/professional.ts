import { allow, audit, type Decision, notify, refuse } from '../decision'

export const PROFESSIONS = ['physician', 'nurse', 'other'] as const
export type Profession = (typeof PROFESSIONS)[number]

export const PROFESSIONAL_STATUSES = ['pending', 'verified', 'suspended'] as const
export type ProfessionalStatus = (typeof PROFESSIONAL_STATUSES)[number]

/** The part of a profile that the operator checks. */
export interface Identity {
  firstName: string
  lastName: string
  profession: Profession
  professionalId: string
}

export interface Professional extends Identity {
  id: string
  status: ProfessionalStatus
  /** A change that waits for the operator, while the verified values stay in force. */
  requestedIdentity: Identity | null
}

export function displayName(person: Pick<Identity, 'firstName' | 'lastName' | 'profession'>): string {
  return `${person.profession === 'physician' ? 'Dr ' : ''}${person.firstName} ${person.lastName}`
}

export function changeIdentity(professional: Professional, identity: Identity): Decision<Professional> {
  if (professional.status === 'pending') return allow({ ...professional, ...identity }, [])

  const fields = ['firstName', 'lastName', 'profession', 'professionalId'] as const
  const unchanged = fields.every((field) => identity[field] === professional[field])
  return allow({ ...professional, requestedIdentity: unchanged ? null : identity }, [])
}

export function approveIdentity(professional: Professional): Decision<Professional> {
  if (!professional.requestedIdentity) return allow(professional, [])

  return allow({ ...professional, ...professional.requestedIdentity, requestedIdentity: null }, [
    audit('identity_approved'),
    notify(professional.id, 'identity_approved'),
  ])
}

export function rejectIdentity(professional: Professional): Decision<Professional> {
  if (!professional.requestedIdentity) return allow(professional, [])

  return allow({ ...professional, requestedIdentity: null }, [
    audit('identity_rejected'),
    notify(professional.id, 'identity_rejected'),
  ])
}

export function verifyProfessional(professional: Professional): Decision<Professional> {
  if (professional.status === 'verified') return allow(professional, [])
  if (professional.status !== 'pending') return refuse('wrong_account_status')

  return allow({ ...professional, status: 'verified' }, [
    audit('verified'),
    notify(professional.id, 'account_verified'),
  ])
}

export function suspendProfessional(professional: Professional): Decision<Professional> {
  if (professional.status === 'suspended') return allow(professional, [])

  return allow({ ...professional, status: 'suspended' }, [audit('suspended')])
}

/** Someone who was suspended before they were ever verified goes back to the queue. */
export function reinstateProfessional(
  professional: Professional,
  wasVerified: boolean,
): Decision<Professional> {
  const status = wasVerified ? 'verified' : 'pending'
  if (professional.status === status) return allow(professional, [])

  return allow({ ...professional, status }, [audit('reinstated')])
}
