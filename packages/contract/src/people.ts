import { PROFESSIONAL_STATUSES, PROFESSIONS } from '@telemed/domain/accounts/professional'
import type { InferType } from 'yup'
import * as view from './view'

const identityFields = {
  firstName: view.text,
  lastName: view.text,
  profession: view.oneOf(PROFESSIONS),
  professionalId: view.text,
}

export const identityView = view.shape(identityFields)

/** A professional as colleagues see them. */
export const personFields = { id: view.id, ...identityFields }
export const personView = view.shape(personFields)
export type PersonView = InferType<typeof personView>

/** A professional as they and the operator see them. */
export const professionalFields = {
  ...personFields,
  email: view.text,
  emailConfirmed: view.flag,
  status: view.oneOf(PROFESSIONAL_STATUSES),
  competences: view.listOf(view.text),
  acceptsExpertise: view.flag,
  profileSetUp: view.flag,
  requestedIdentity: identityView.nullable(),
  createdAt: view.instant,
}
export const professionalView = view.shape(professionalFields)
export type ProfessionalView = InferType<typeof professionalView>
